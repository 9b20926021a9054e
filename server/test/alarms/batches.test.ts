import { type Coordinates, offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { readReceivedAlarms } from '../../src/alarms/readReceivedAlarms';
import { writePresencesAndRematch } from '../../src/alarms/rematch';
import { applyResponse } from '../../src/alarms/responses';
import { findCallerInBatch } from '../../src/identity/sessions';
import {
  type PresenceReport,
  upsertPresences,
} from '../../src/locations/presence';
import { createMemberAt, createOrigin } from '../support/alarms';
import { createAlarmScenario } from '../support/alarmScenario';
import { createMember, type TestMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { context } = server;

function createReport(member: TestMember, coordinates: Coordinates, ageMs = 0) {
  return {
    memberKey: member.key,
    ...coordinates,
    accuracyM: 10,
    at: server.getTimestamp(-ageMs),
  };
}

function writePresenceBatch(reports: PresenceReport[]) {
  return writePresencesAndRematch(
    context,
    upsertPresences(reports, context.clock.now()),
  );
}

/** Calls that are made in one tick share a batch. */
function sendResponse(
  alarm: { id: string },
  helper: TestMember,
  state: 'going' | 'declined',
) {
  return applyResponse(context, {
    alarmId: alarm.id,
    helperKey: helper.key,
    state,
  });
}

test('a batch of positions alerts only the members who came into range', async () => {
  const { origin, path } = await createAlarmScenario(server);
  const nearMember = await createMember(server);
  const farMember = await createMember(server);

  await writePresenceBatch([
    createReport(farMember, offsetCoordinates(origin, { eastM: 3000 })),
    createReport(nearMember, origin),
  ]);

  expect((await nearMember.get(path)).status).toBe(200);
  expect((await farMember.get(path)).status).toBe(404);
});

test("a batch stores the newest of a member's positions", async () => {
  const member = await createMember(server);
  const newest = createOrigin();

  await writePresenceBatch([
    createReport(member, createOrigin(), 2 * SECOND_MS),
    createReport(member, newest),
    createReport(member, createOrigin(), SECOND_MS),
  ]);

  const presence = await context.db
    .selectFrom('presences')
    .select(['lat', 'lng'])
    .where('memberKey', '=', member.key)
    .executeTakeFirst();
  expect(presence).toEqual(newest);
});

test('a batch of responses subtracts only the helpers who were going', async () => {
  const { alarm, sender, helper, bystander, contact, readAlarm } =
    await createAlarmScenario(server);
  await sendResponse(alarm, helper, 'going');

  await Promise.all([
    sendResponse(alarm, helper, 'declined'),
    sendResponse(alarm, bystander, 'declined'),
    sendResponse(alarm, contact, 'going'),
  ]);

  expect(await readAlarm(sender)).toMatchObject({
    goingCount: 1,
    helpers: [{ id: contact.id }],
  });
});

test('a batch of responses refuses only those to an ended alarm', async () => {
  const active = await createAlarmScenario(server);
  const ended = await createAlarmScenario(server);
  await ended.cancelAlarm();

  const results = await Promise.all([
    sendResponse(ended.alarm, ended.helper, 'going'),
    sendResponse(active.alarm, active.helper, 'going'),
  ]);

  expect(results).toEqual([false, true]);
});

test('name-protected helpers in one batch get different codes', async () => {
  const { origin, alarm, sender, readAlarm } =
    await createAlarmScenario(server);
  const first = await createMemberAt(server, origin, { name: null });
  const second = await createMemberAt(server, origin, { name: null });

  await Promise.all([
    sendResponse(alarm, first, 'going'),
    sendResponse(alarm, second, 'going'),
  ]);

  const { helpers } = await readAlarm(sender);
  expect(helpers[0].helperCode).not.toBe(helpers[1].helperCode);
});

test('a batch of reads returns each member her own view, or none', async () => {
  const { alarm, helper, contact } = await createAlarmScenario(server);
  const stranger = await createMember(server);

  const results = await Promise.all(
    [helper, stranger, contact].map(({ key }) =>
      readReceivedAlarms(context, { memberKey: key, alarmId: alarm.id }),
    ),
  );

  expect(results).toMatchObject([
    [{ role: 'nearby' }],
    [],
    [{ role: 'circle' }],
  ]);
});

test('a batch of token lookups returns each token its own caller, or none', async () => {
  const first = await createMember(server);
  const second = await createMember(server);

  const callers = await Promise.all(
    [second.token, 'unknown', first.token].map(token =>
      findCallerInBatch(context, token),
    ),
  );

  expect(callers.map(caller => caller?.memberId)).toEqual([
    second.id,
    undefined,
    first.id,
  ]);
});
