import { ALARM_EXPIRY_MS, HOUR_MS, SECOND_MS } from '@bavn/protocol';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { lockActiveAlarm } from '../../src/alarms/lockActiveAlarm';
import { runSweeps } from '../../src/sweeps';
import { reportPosition } from '../support/alarms';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function countBlockedStatements() {
  const { rows } = await sql`
    SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(server.context.db);
  return rows.length;
}

test('acceptance 5: five wrong PINs lock entry for 60 s and the alarm stays active', async () => {
  const { sender, cancelAlarm, readAlarm } = await createAlarmScenario(server);
  for (let attempt = 1; attempt <= 4; attempt++) {
    expect((await cancelAlarm('9999')).status).toBe(403);
  }
  await cancelAlarm('9999');

  await server.advanceClock(59 * SECOND_MS);
  expect(await cancelAlarm()).toMatchObject({
    status: 429,
    body: { error: { code: 'pin_locked' } },
  });
  expect((await readAlarm(sender)).state).toBe('active');

  await server.advanceClock(SECOND_MS);
  expect((await cancelAlarm()).body.state).toBe('resolved_pin');
});

test('acceptance 6: the correct PIN resolves the alarm and a going helper gets an end notice', async () => {
  const { alarm, helper, putResponse, cancelAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  const socket = await connectSocket(server, helper);

  const { body } = await cancelAlarm();

  expect(body).toMatchObject({
    state: 'resolved_pin',
    endedAt: server.getTimestamp(),
  });
  expect(await socket.readFrames('alarm.ended')).toMatchObject([
    { alarmId: alarm.id, state: 'resolved_pin', noticeId: expect.any(String) },
  ]);
});

test('an offline contact who never responded finds the end notice on return', async () => {
  const { alarm, contact, cancelAlarm } = await createAlarmScenario(server);

  await cancelAlarm();

  expect((await contact.get('/alarms')).body.alarms).toEqual([]);
  expect((await contact.get('/notices')).body.notices).toMatchObject([
    { type: 'alarm.ended', alarmId: alarm.id },
  ]);
});

test('a nearby member who is not going gets the end without a notice', async () => {
  const { bystander, cancelAlarm } = await createAlarmScenario(server);
  const socket = await connectSocket(server, bystander);

  await cancelAlarm();

  expect(await socket.waitForFrame('alarm.ended')).not.toHaveProperty(
    'noticeId',
  );
  expect((await bystander.get('/notices')).body.notices).toEqual([]);
});

test('a recipient cannot cancel', async () => {
  const { contact, path } = await createAlarmScenario(server);

  expect(
    (await contact.post(`${path}/cancel`, { pin: PIN })).body.error.code,
  ).toBe('forbidden');
});

test.each([
  ['sender', 'helper'],
  ['helper', 'sender'],
] as const)(
  'contact confirmed by the %s and then the %s ends the alarm',
  async (first, second) => {
    const scenario = await createAlarmScenario(server);
    await scenario.putResponse(scenario.helper, 'going');

    expect((await scenario.confirmContact(scenario[first])).body.state).toBe(
      'active',
    );
    expect(
      (await scenario.confirmContact(scenario[second])).body,
    ).toMatchObject({
      state: 'resolved_contact',
      resolvedByHelperId: scenario.helper.id,
    });
  },
);

test('concurrent confirmations from both sides end the alarm', async () => {
  const { sender, helper, putResponse, confirmContact, readAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');

  await Promise.all([confirmContact(sender), confirmContact(helper)]);

  expect((await readAlarm(sender)).state).toBe('resolved_contact');
});

test("the helper is told of the sender's confirmation", async () => {
  const { sender, helper, putResponse, confirmContact } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  const socket = await connectSocket(server, helper);

  await confirmContact(sender);

  expect(await socket.readFrames('response.updated')).toMatchObject([
    { alarm: { response: { state: 'going', isConfirmedBySender: true } } },
  ]);
});

test('confirmations of different pairings do not end the alarm', async () => {
  const { sender, helper, bystander, putResponse, confirmContact } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await putResponse(bystander, 'going');

  await confirmContact(bystander, bystander.id);

  expect((await confirmContact(sender, helper.id)).body.state).toBe('active');
});

test('withdrawing clears the pairing', async () => {
  const { sender, helper, putResponse, confirmContact } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await confirmContact(sender);

  await putResponse(helper, 'declined');
  await putResponse(helper, 'going');

  expect((await confirmContact(helper)).body).toMatchObject({
    state: 'active',
    response: { state: 'arrived', isConfirmedBySender: false },
  });
});

test.each(['sender', 'helper'] as const)(
  'the %s cannot confirm a helper who is not going',
  async role => {
    const scenario = await createAlarmScenario(server);

    expect(
      (await scenario.confirmContact(scenario[role])).body.error.code,
    ).toBe('helper_not_going');
  },
);

test('a recipient cannot confirm for another helper', async () => {
  const { helper, bystander, putResponse, confirmContact } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');

  expect((await confirmContact(bystander, helper.id)).body.error.code).toBe(
    'forbidden',
  );
});

test('safe contact works during the PIN lockout', async () => {
  const { sender, helper, putResponse, confirmContact, cancelAlarm } =
    await createAlarmScenario(server);
  await Promise.all(Array.from({ length: 5 }, () => cancelAlarm('9999')));
  await putResponse(helper, 'going');
  await confirmContact(helper);

  expect((await confirmContact(sender)).body.state).toBe('resolved_contact');
});

test('a PIN that races with contact gives one end state and one notice', async () => {
  const { alarm, sender, helper, putResponse, confirmContact, cancelAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await confirmContact(helper);
  const blocker = await server.context.db.startTransaction().execute();
  await lockActiveAlarm(blocker, alarm.id);

  const requests = Promise.all([cancelAlarm(), confirmContact(sender)]);
  await expect.poll(countBlockedStatements).toBe(2);
  await blocker.rollback().execute();

  const [{ body: cancelled }, { body: confirmed }] = await requests;
  expect(cancelled.state).toBe(confirmed.state);
  expect((await helper.get('/notices')).body.notices).toMatchObject([
    { state: confirmed.state },
  ]);
});

test('an alarm expires 2 hours after the last report of its sender', async () => {
  const { origin, sender, readAlarm } = await createAlarmScenario(server);
  await server.advanceClock(HOUR_MS);
  await reportPosition(server, sender, origin);

  await server.advanceClock(ALARM_EXPIRY_MS - 1);
  expect((await readAlarm(sender)).state).toBe('active');

  await server.advanceClock(1);
  expect((await readAlarm(sender)).state).toBe('expired');
});

test("a helper's activity does not postpone expiry", async () => {
  const { origin, helper, putResponse, confirmContact, readAlarm } =
    await createAlarmScenario(server);
  await server.advanceClock(HOUR_MS);
  await putResponse(helper, 'going');
  await reportPosition(server, helper, origin);
  await confirmContact(helper);

  await server.advanceClock(HOUR_MS);

  expect((await readAlarm(helper)).state).toBe('expired');
});

test('concurrent sweeps store one expiry notice', async () => {
  const { contact } = await createAlarmScenario(server);
  await server.advanceClock(ALARM_EXPIRY_MS, { shouldSweep: false });

  await Promise.all([runSweeps(server.context), runSweeps(server.context)]);

  expect((await contact.get('/notices')).body.notices).toMatchObject([
    { state: 'expired' },
  ]);
});
