import { expect, onTestFinished, test } from 'vitest';
import {
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createWalkRequest } from '../support/walks';

const server = await startTestServer();
const { locationDb, settings } = server.context;

/** Takes or queues for every connection of `locationDb`, until the test ends. */
function exhaustLocationPool() {
  const testEnd = new Promise<void>(resolve => onTestFinished(() => resolve()));
  void Promise.allSettled(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, () =>
      locationDb.connection().execute(() => testEnd),
    ),
  );
}

/** The sender is on a walk and has no position yet, so her first report also alerts the helper. */
async function createOverloadScenario() {
  const origin = createOrigin();
  const sender = await createMember(server);
  const helperSocket = await connectSocket(
    server,
    await createMemberAt(server, origin),
  );
  await sender.post('/walks', createWalkRequest());
  const alarm = await raiseAlarm(server, sender, null);
  exhaustLocationPool();
  return { sender, helperSocket, point: { ...origin, parentId: alarm.id } };
}

test("a sender's request alerts a helper while other positions use every connection", async () => {
  const { sender, helperSocket, point } = await createOverloadScenario();

  await reportPosition(server, sender, point);

  expect(await helperSocket.readFrames('alarm.new')).toHaveLength(1);
});

test("a sender's frame is acknowledged while other positions use every connection", async () => {
  const { sender, point } = await createOverloadScenario();
  const socket = await connectSocket(server, sender);
  const sentAt = server.getTimestamp();

  socket.send({
    type: 'location',
    requestId: 1,
    sentAt,
    points: [{ ...point, accuracyM: 10, at: sentAt }],
  });

  expect(await socket.readFrames('location.ack')).toHaveLength(1);
});
