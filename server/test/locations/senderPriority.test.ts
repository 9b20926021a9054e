import { expect, onTestFinished, test } from 'vitest';
import type { Database } from '../../src/db/database';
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
const { db, locationDb, settings } = server.context;

/** Takes or queues for every connection of `pool`, until the test ends. */
function exhaustPool(pool: Database) {
  const testEnd = new Promise<void>(resolve => onTestFinished(() => resolve()));
  void Promise.allSettled(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, () =>
      pool.connection().execute(() => testEnd),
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
  const senderSocket = await connectSocket(server, sender);
  await sender.post('/walks', createWalkRequest());
  const alarm = await raiseAlarm(server, sender, null);
  exhaustPool(locationDb);
  exhaustPool(db);
  const point = { ...origin, parentId: alarm.id };
  return { sender, senderSocket, helperSocket, point };
}

test("a sender's request alerts a helper while the main and location pools are exhausted", async () => {
  const { sender, helperSocket, point } = await createOverloadScenario();

  await reportPosition(server, sender, point);

  expect(await helperSocket.readFrames('alarm.new')).toHaveLength(1);
});

test("a sender's frame is acknowledged while the main and location pools are exhausted", async () => {
  const { senderSocket, point } = await createOverloadScenario();
  const sentAt = server.getTimestamp();

  senderSocket.send({
    type: 'location',
    requestId: 1,
    sentAt,
    points: [{ ...point, accuracyM: 10, at: sentAt }],
  });

  expect(await senderSocket.readFrames('location.ack')).toHaveLength(1);
});
