import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { redeliverAlarms } from '../../src/alarms/redeliverAlarms';
import {
  deliverNotice,
  type Notice,
  redeliverNotices,
  storeNotice,
} from '../../src/realtime/notices';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import {
  addCircleContact,
  createMember,
  type TestMember,
} from '../support/members';
import { getPushedEvents, registerPushToken } from '../support/push';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const REDELIVERY_DELAY_MS = 5 * SECOND_MS;

const server = await startTestServer();
const { context } = server;

/** A call with a message for `failingMember` goes to `failedPush`, and sends nothing. */
async function createScenario() {
  const origin = createOrigin();
  const failingMember = await createMemberAt(server, origin);
  const otherMember = await createMemberAt(server, origin);
  await Promise.all([failingMember, otherMember].map(registerPushToken));

  const pushSender = context.pushSender!;
  const sendMessages = pushSender.send.bind(pushSender);
  const failedPush = vi
    .fn<() => Promise<void>>()
    .mockRejectedValue(new Error('Invalid token'));
  const send = vi
    .spyOn(pushSender, 'send')
    .mockImplementation(messages =>
      messages.some(({ pushToken }) => pushToken === failingMember.id)
        ? failedPush()
        : sendMessages(messages),
    );
  onTestFinished(() => send.mockRestore());
  return { origin, failingMember, otherMember, failedPush };
}

async function storeNoticeFor(...recipients: TestMember[]) {
  const subject = await createMember(server);
  const notice: Notice = {
    recipientKeys: recipients.map(({ key }) => key),
    subjectKey: subject.key,
    event: {
      type: 'alarm.duress',
      noticeId: randomUUID(),
      alarmId: randomUUID(),
      sender: { id: subject.id, displayName: 'Freja Lund' },
    },
  };
  await storeNotice(context.db, notice, context.clock.now());
  return notice;
}

test("an invalid token does not delay another recipient's alarm", async () => {
  const { origin, otherMember } = await createScenario();

  await raiseAlarm(server, await createMember(server), origin);
  await context.backgroundTasks.waitForRunningTasks();

  expect(getPushedEvents(server, otherMember)).toHaveLength(1);
});

test("a contact's invalid token neither blocks nor repeats an alarm's redelivery to a helper", async () => {
  const { origin, failingMember, otherMember } = await createScenario();
  const sender = await createMember(server);
  await addCircleContact(server, sender, failingMember);
  await connectSocket(server, otherMember);
  await raiseAlarm(server, sender, origin);

  await server.advanceClock(REDELIVERY_DELAY_MS);
  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, otherMember)).toHaveLength(1);
});

test("an invalid token does not delay another recipient's notice", async () => {
  const { failingMember, otherMember } = await createScenario();
  const notice = await storeNoticeFor(failingMember, otherMember);

  await deliverNotice(context, notice);

  expect(getPushedEvents(server, otherMember)).toEqual([notice.event]);
});

test("an invalid token neither blocks nor repeats the redelivery of another member's notices", async () => {
  const { failingMember, otherMember } = await createScenario();
  const sharedNotice = await storeNoticeFor(failingMember, otherMember);
  const laterNotice = await storeNoticeFor(otherMember);

  await server.advanceClock(REDELIVERY_DELAY_MS);
  await server.advanceClock(REDELIVERY_DELAY_MS);

  expect(getPushedEvents(server, otherMember)).toEqual([
    sharedNotice.event,
    laterNotice.event,
  ]);
});

test('the retries of a failing notice back off to a tenth of its age', async () => {
  const { failingMember, failedPush } = await createScenario();
  await storeNoticeFor(failingMember);
  await server.advanceClock(HOUR_MS);

  await server.advanceClock(6 * MINUTE_MS - 1);
  expect(failedPush).toHaveBeenCalledTimes(1);

  await server.advanceClock(1);
  expect(failedPush).toHaveBeenCalledTimes(2);
});

test.each([
  ['deliverNotice', deliverNotice],
  ['redeliverNotices', redeliverNotices],
  ['redeliverAlarms', redeliverAlarms],
])('%s does not wait for a push that hangs', async (_name, deliver) => {
  const { origin, failingMember, failedPush } = await createScenario();
  await raiseAlarm(server, await createMember(server), origin);
  const notice = await storeNoticeFor(failingMember);
  await server.advanceClock(REDELIVERY_DELAY_MS, { shouldSweep: false });
  await context.backgroundTasks.waitForRunningTasks();
  failedPush.mockReturnValue(
    new Promise(resolve => onTestFinished(() => resolve())),
  );

  await deliver(context, notice);

  expect(failedPush).toHaveBeenCalledTimes(2);
  expect(server.logLines.join()).not.toContain('pushSender.send exceeded');
});
