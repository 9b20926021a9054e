import { randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@bavn/protocol';
import { expect, test, vi } from 'vitest';
import {
  deliverNotice,
  type Notice,
  storeNotice,
} from '../../src/realtime/notices';
import { getPushedEvents, registerPushToken } from '../support/push';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { context } = server;

async function createStoredNotice() {
  const subject = await createMember(server);
  const recipient = await createMember(server);
  await registerPushToken(recipient);
  const notice: Notice = {
    recipientKeys: [recipient.key],
    subjectKey: subject.key,
    event: {
      type: 'alarm.ended',
      noticeId: randomUUID(),
      alarmId: randomUUID(),
      sender: { id: subject.id, displayName: 'Freja Lund' },
      state: 'resolved_pin',
      endedAt: server.getTimestamp(),
    },
  };
  await storeNotice(context.db, notice, context.clock.now());
  const listNotices = async () =>
    (await recipient.get('/notices')).body.notices;
  return { subject, recipient, notice, listNotices };
}

test('a connected member gets a notice by socket and not by push', async () => {
  const { recipient, notice } = await createStoredNotice();
  const socket = await connectSocket(server, recipient);

  await deliverNotice(context, notice);

  expect(await socket.readFrames('alarm.ended')).toEqual([notice.event]);
  expect(getPushedEvents(server, recipient)).toEqual([]);
});

test('a member without a socket gets a notice by push, once', async () => {
  const { recipient, notice } = await createStoredNotice();

  await deliverNotice(context, notice);
  await server.advanceClock(10 * SECOND_MS);

  expect(getPushedEvents(server, recipient)).toEqual([notice.event]);
});

test('a notice that a socket does not acknowledge is pushed, once', async () => {
  const { recipient, notice } = await createStoredNotice();
  await connectSocket(server, recipient);
  await deliverNotice(context, notice);

  await server.advanceClock(5 * SECOND_MS);
  await server.advanceClock(5 * SECOND_MS);

  expect(getPushedEvents(server, recipient)).toEqual([notice.event]);
});

test('a notice that was stored but never sent makes the client fetch', async () => {
  const { recipient } = await createStoredNotice();
  const socket = await connectSocket(server, recipient);

  await server.advanceClock(5 * SECOND_MS);

  expect(await socket.readFrames('resync')).toHaveLength(1);
});

test('a failed push is retried', async () => {
  const { recipient, notice } = await createStoredNotice();
  vi.spyOn(context.pushSender!, 'send').mockRejectedValueOnce(
    new Error('unreachable'),
  );
  await deliverNotice(context, notice);
  expect(getPushedEvents(server, recipient)).toEqual([]);

  await server.advanceClock(5 * SECOND_MS);

  expect(getPushedEvents(server, recipient)).toEqual([notice.event]);
});

test('a notice is listed until its recipient acknowledges it', async () => {
  const { subject, recipient, notice, listNotices } =
    await createStoredNotice();
  const path = `/notices/${notice.event.noticeId}`;

  await subject.delete(path);
  expect(await listNotices()).toEqual([notice.event]);

  expect((await recipient.delete(path)).status).toBe(204);
  expect(await listNotices()).toEqual([]);
});

test('deleting the member whom a notice names deletes the notice', async () => {
  const { subject, listNotices } = await createStoredNotice();

  await context.db
    .deleteFrom('members')
    .where('key', '=', subject.key)
    .execute();

  expect(await listNotices()).toEqual([]);
});

test('a notice is deleted after 30 days', async () => {
  const { listNotices } = await createStoredNotice();

  await server.advanceClock(30 * DAY_MS - 1);
  expect(await listNotices()).toHaveLength(1);

  await server.advanceClock(1);
  expect(await listNotices()).toEqual([]);
});
