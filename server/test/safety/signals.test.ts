import { DAY_MS, HELPER_SIGNAL_KINDS, SECOND_MS } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import { createMemberAt } from '../support/alarms';
import type { TestMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listNotices(member: TestMember) {
  return (await member.get('/notices')).body.notices;
}

test("the sender's signal reaches a recipient's socket", async () => {
  const { sender, bystander, path } = await createAlarmScenario(server);
  const socket = await connectSocket(server, bystander);

  const response = await sender.put(`${path}/signals/followed`);

  expect(response.body.sentSignalKinds).toEqual(['followed']);
  expect((await socket.waitForFrame('alarm.updated')).progress.signals).toEqual(
    [{ kind: 'followed', count: 1, sentAt: server.getTimestamp() }],
  );
});

test('a member who is alerted later fetches the earlier signals', async () => {
  const { sender, origin, path } = await createAlarmScenario(server);
  await sender.put(`${path}/signals/indoors`);

  const lateRecipient = await createMemberAt(server, origin);

  expect((await lateRecipient.get('/alarms')).body.alarms).toMatchObject([
    { signals: [{ kind: 'indoors' }] },
  ]);
});

test('only the circle and going helpers get a stored notice', async () => {
  const { sender, helper, contact, bystander, path, putResponse } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');

  await sender.put(`${path}/signals/call_112`);

  const expected = [{ type: 'alarm.signal', kind: 'call_112' }];
  expect(await listNotices(helper)).toMatchObject(expected);
  expect(await listNotices(contact)).toMatchObject(expected);
  expect(await listNotices(bystander)).toEqual([]);
});

test('a repeated signal changes nothing', async () => {
  const { sender, contact, path } = await createAlarmScenario(server);
  const first = await sender.put(`${path}/signals/hurt`);
  await server.advanceClock(SECOND_MS);

  const repeat = await sender.put(`${path}/signals/hurt`);

  expect(repeat.body.signals).toEqual(first.body.signals);
  expect(await listNotices(contact)).toHaveLength(1);
});

test('a retraction removes the signal and its undelivered notices', async () => {
  const { sender, contact, path, readAlarm } =
    await createAlarmScenario(server);
  await sender.put(`${path}/signals/hurt`);

  await sender.delete(`${path}/signals/hurt`);

  expect((await readAlarm(contact)).signals).toBeUndefined();
  expect(await listNotices(contact)).toEqual([]);
});

test('the sender sees who called 112, and a recipient only the count', async () => {
  const { sender, contact, bystander, path, readAlarm } =
    await createAlarmScenario(server);

  await contact.put(`${path}/signals/called_112`);

  expect((await readAlarm(sender)).helperSignals).toMatchObject([
    { kind: 'called_112', member: { displayName: 'Karen Lund' } },
  ]);
  const receivedAlarm = await readAlarm(bystander);
  expect(receivedAlarm.signals).toMatchObject([
    { kind: 'called_112', count: 1 },
  ]);
  expect(JSON.stringify(receivedAlarm)).not.toContain(contact.id);
});

test('"close" is hidden once its author withdraws', async () => {
  const { sender, helper, path, putResponse, readAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await helper.put(`${path}/signals/close`);
  expect((await readAlarm(sender)).helperSignals).toHaveLength(1);

  await putResponse(helper, 'declined');

  expect((await readAlarm(sender)).helperSignals).toBeUndefined();
});

test.each([
  { role: 'sender', kind: 'close', status: 403 },
  { role: 'contact', kind: 'hurt', status: 403 },
  { role: 'contact', kind: 'close', status: 403 },
  { role: 'bystander', kind: 'called_112', status: 403 },
  { role: 'sender', kind: 'hello', status: 400 },
] as const)(
  '$kind from $role returns $status',
  async ({ role, kind, status }) => {
    const scenario = await createAlarmScenario(server);

    const response = await scenario[role].put(
      `${scenario.path}/signals/${kind}`,
    );

    expect(response.status).toBe(status);
  },
);

test('the sixth send of one kind is refused', async () => {
  const { sender, path, readAlarm } = await createAlarmScenario(server);
  for (let sendCount = 0; sendCount < 5; sendCount += 1) {
    expect((await sender.put(`${path}/signals/hurt`)).status).toBe(200);
    await sender.delete(`${path}/signals/hurt`);
  }

  const response = await sender.put(`${path}/signals/hurt`);

  expect(response.body.error.code).toBe('signal_limit_reached');
  expect((await readAlarm(sender)).signals).toBeUndefined();
});

test('an ended alarm neither shows nor accepts signals', async () => {
  const { sender, contact, path, readAlarm } =
    await createAlarmScenario(server);
  await sender.put(`${path}/signals/hurt`);

  await sender.post(`${path}/cancel`, { pin: PIN });

  expect((await readAlarm(contact)).signals).toBeUndefined();
  expect(
    (await contact.put(`${path}/signals/called_112`)).body.error.code,
  ).toBe('alarm_ended');
});

test('the end of the alarm deletes undelivered signal notices', async () => {
  const { sender, contact, path } = await createAlarmScenario(server);
  await sender.put(`${path}/signals/call_112`);

  await sender.post(`${path}/cancel`, { pin: PIN });

  expect(await listNotices(contact)).toMatchObject([{ type: 'alarm.ended' }]);
});

test('totals equal the sent signals after any concurrent sends and retractions', async () => {
  const changeArbitrary = fc.record({
    role: fc.constantFrom('helper' as const, 'contact' as const),
    method: fc.constantFrom('put' as const, 'delete' as const),
    kind: fc.constantFrom(...HELPER_SIGNAL_KINDS),
  });
  const property = fc.asyncProperty(
    fc.array(changeArbitrary, { minLength: 8 }),
    async changes => {
      const scenario = await createAlarmScenario(server);
      const { sender, helper, contact, path, putResponse, readAlarm } =
        scenario;
      await Promise.all(
        [helper, contact].map(member => putResponse(member, 'going')),
      );

      await Promise.all(
        changes.map(({ role, method, kind }) =>
          scenario[role][method](`${path}/signals/${kind}`),
        ),
      );

      const alarms = await Promise.all([helper, contact].map(readAlarm));
      const { signals = [] } = await readAlarm(sender);
      expect(
        signals.flatMap(({ kind, count }) => Array(count).fill(kind)).sort(),
      ).toEqual(alarms.flatMap(alarm => alarm.sentSignalKinds ?? []).sort());
    },
  );
  await fc.assert(property, { numRuns: 5 });
});

test("signals are exported until the alarm's trail is deleted", async () => {
  const { sender, path } = await createAlarmScenario(server);
  const exportSignals = async () =>
    (await sender.post('/me/export', { pin: PIN })).body.safety.signals;
  await sender.put(`${path}/signals/hurt`);
  await sender.post(`${path}/cancel`, { pin: PIN });
  expect(await exportSignals()).toMatchObject([{ kind: 'hurt' }]);

  await server.advanceClock(2 * DAY_MS);

  expect(await exportSignals()).toEqual([]);
});
