import { randomUUID } from 'node:crypto';
import { HISTORY_PAGE_SIZE, HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createAlarmScenario } from '../support/alarmScenario';
import { createMember } from '../support/members';
import { createRecordingAlarm } from '../support/recordings';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('an ended alarm tells what happened and who came', async () => {
  const { sender, helper, alarm, origin, putResponse, confirmContact } =
    await createAlarmScenario(server);
  const goingAt = server.getTimestamp();
  await putResponse(helper, 'going');
  await server.advanceClock(4 * MINUTE_MS);
  await confirmContact(helper);
  await confirmContact(sender);

  const { body } = await sender.get(`/history/alarms/${alarm.id}`);

  const summary = { id: helper.id, displayName: 'Mads Holm' };
  expect(body).toMatchObject({
    state: 'resolved_contact',
    endedAt: server.getTimestamp(),
    resolvedBy: summary,
    alertedCount: 3,
    helperEvents: [
      { type: 'going', at: goingAt, helper: summary, distanceM: 400 },
      { type: 'arrived', at: server.getTimestamp(), helper: summary },
    ],
    trail: [origin],
  });
});

test('a member who declined or withdrew is not named', async () => {
  const { sender, helper, bystander, alarm, putResponse, cancelAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await putResponse(helper, 'declined');
  await putResponse(bystander, 'declined');
  await cancelAlarm();
  expect(
    (await sender.get(`/history/alarms/${alarm.id}`)).body.helperEvents,
  ).toEqual([]);
});

test("an alarm is in no recipient's history", async () => {
  const { helper, contact, alarm, putResponse, cancelAlarm } =
    await createAlarmScenario(server);
  await putResponse(helper, 'going');
  await cancelAlarm();
  for (const member of [helper, contact]) {
    expect((await member.get('/history')).body.entries).toEqual([]);
    expect((await member.get(`/history/alarms/${alarm.id}`)).status).toBe(404);
  }
});

test('an active alarm is not in the history', async () => {
  const { sender, alarm } = await createRecordingAlarm(server);
  expect((await sender.get('/history')).body).toEqual({
    entries: [],
    nextCursor: null,
  });
  expect((await sender.get(`/history/alarms/${alarm.id}`)).status).toBe(404);
});

test('an entry has a recording deadline only while a chunk is stored', async () => {
  const { sender, putChunk } = await createRecordingAlarm(server);
  const deleteAt = server.getTimestamp(48 * HOUR_MS);
  const getDeadline = async () =>
    (await sender.get('/history')).body.entries[0].recordingDeleteAt;

  await server.advanceClock(3 * HOUR_MS);
  expect(await getDeadline()).toBeNull();
  await putChunk(1);
  expect(await getDeadline()).toBe(deleteAt);
  await server.advanceClock(45 * HOUR_MS, { shouldSweep: false });
  expect(await getDeadline()).toBeNull();
});

test('the pages hold every entry once, newest first, also with equal start times', async () => {
  const sender = await createMember(server);
  const alarms = Array.from({ length: 2 * HISTORY_PAGE_SIZE }, (_, index) => {
    const startedAt = server.getTimestamp(-Math.floor(index / 3) * HOUR_MS);
    return {
      id: randomUUID(),
      senderKey: sender.key,
      state: 'resolved_pin',
      startedAt,
      endedAt: startedAt,
      expiresAt: startedAt,
    };
  });
  await server.context.db.insertInto('alarms').values(alarms).execute();

  const { body: firstPage } = await sender.get('/history');
  const { body: lastPage } = await sender.get(
    `/history?cursor=${firstPage.nextCursor}`,
  );

  const entries = [...firstPage.entries, ...lastPage.entries];
  expect(entries.map(({ startedAt }) => startedAt)).toEqual(
    alarms.map(({ startedAt }) => startedAt),
  );
  expect(new Set(entries.map(({ id }) => id)).size).toBe(alarms.length);
  expect(lastPage.nextCursor).toBeNull();
});

test.each(['x', '1_2', `${'9'.repeat(20)}_${randomUUID()}`, '%00'])(
  'malformed cursor %# gets 400',
  async cursor => {
    const member = await createMember(server);
    expect((await member.get(`/history?cursor=${cursor}`)).status).toBe(400);
  },
);
