import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '@bavn/protocol';
import { expect, test, vi } from 'vitest';
import { insertAlarm } from '../../src/alarms/insertAlarm';
import { findCaller } from '../../src/identity/sessions';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { getPushedEvents, registerPushToken } from '../support/push';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const REDELIVERY_DELAY_MS = 5 * SECOND_MS;

const server = await startTestServer();
const { context } = server;

async function createScenario({ pin }: { pin?: string } = {}) {
  const origin = createOrigin();
  const sender = await createMemberAt(server, origin, { pin });
  const helper = await createMemberAt(server, origin);
  await registerPushToken(helper);
  return {
    origin,
    sender,
    helper,
    async raiseAndPush() {
      const alarm = await raiseAlarm(server, sender, origin);
      await context.backgroundTasks.waitForRunningTasks();
      return alarm;
    },
    readReachedCount: async () =>
      (await sender.get('/alarms')).body.alarms[0].reachedCount,
  };
}

test('a recipient without a socket gets one push', async () => {
  const { helper, raiseAndPush } = await createScenario();

  const { id } = await raiseAndPush();
  expect(getPushedEvents(server, helper)).toMatchObject([
    { type: 'alarm.new', alarm: { id } },
  ]);

  await server.advanceClock(REDELIVERY_DELAY_MS);
  expect(getPushedEvents(server, helper)).toHaveLength(1);
});

test('a recipient whose socket acknowledges gets no push', async () => {
  const { helper, raiseAndPush, readReachedCount } = await createScenario();
  const socket = await connectSocket(server, helper);

  socket.send({ type: 'alarm.ack', alarmId: (await raiseAndPush()).id });
  await expect.poll(readReachedCount).toBe(1);
  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, helper)).toEqual([]);
});

test('a recipient whose socket does not acknowledge gets one push after 5 s', async () => {
  const { helper, raiseAndPush } = await createScenario();
  await connectSocket(server, helper);
  await raiseAndPush();
  expect(getPushedEvents(server, helper)).toEqual([]);

  await server.advanceClock(REDELIVERY_DELAY_MS);
  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, helper)).toHaveLength(1);
});

test('a failed push is retried', async () => {
  const { helper, raiseAndPush } = await createScenario();
  vi.spyOn(context.pushSender!, 'send').mockRejectedValueOnce(
    new Error('unreachable'),
  );
  await raiseAndPush();
  expect(getPushedEvents(server, helper)).toEqual([]);

  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, helper)).toHaveLength(1);
});

test('an alarm that was committed but never sent makes the recipient fetch', async () => {
  const { sender, helper } = await createScenario();
  const socket = await connectSocket(server, helper);
  const caller = await findCaller(context, sender.token);
  await insertAlarm(context.db, caller!, {
    id: randomUUID(),
    point: null,
    now: context.clock.now(),
  });

  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(await socket.readFrames('resync')).toHaveLength(1);
  expect((await helper.get('/alarms')).body.alarms).toHaveLength(1);
});

test('an alarm that has ended is not redelivered', async () => {
  const { sender, helper, raiseAndPush } = await createScenario({
    pin: '1234',
  });
  await connectSocket(server, helper);
  const { id } = await raiseAndPush();
  await sender.post(`/alarms/${id}/cancel`, { pin: '1234' });

  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, helper)).toEqual([]);
});

test('a repeated receipt counts once', async () => {
  const { helper, raiseAndPush, readReachedCount } = await createScenario();
  const { id } = await raiseAndPush();

  await Promise.all([
    helper.put(`/alarms/${id}/receipt`),
    helper.put(`/alarms/${id}/receipt`),
  ]);

  expect(await readReachedCount()).toBe(1);
});

test('an acknowledgement from a member who was not alerted does not count', async () => {
  const { raiseAndPush, readReachedCount } = await createScenario();
  const socket = await connectSocket(server, await createMember(server));

  socket.send({ type: 'alarm.ack', alarmId: (await raiseAndPush()).id });
  await socket.flush();
  await context.backgroundTasks.waitForRunningTasks();

  expect(await readReachedCount()).toBe(0);
});

test('the sender gets the total of a burst of acknowledgements in fewer events', async () => {
  const { origin, sender, raiseAndPush } = await createScenario();
  const senderSocket = await connectSocket(server, sender);
  const sockets = await Promise.all(
    Array.from({ length: 70 }, async () =>
      connectSocket(server, await createMemberAt(server, origin)),
    ),
  );
  const { id } = await raiseAndPush();

  sockets.forEach(socket => socket.send({ type: 'alarm.ack', alarmId: id }));

  await senderSocket.waitForFrame(
    'response.updated',
    ({ alarm }) => alarm.role === 'sender' && alarm.reachedCount === 70,
  );
  expect(
    (await senderSocket.readFrames('response.updated')).length,
  ).toBeLessThan(10);
});
