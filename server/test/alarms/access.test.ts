import { randomUUID } from 'node:crypto';
import {
  ALARM_EXPIRY_MS,
  DAY_MS,
  HOUR_MS,
  offsetCoordinates,
  SECOND_MS,
} from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createMemberAt, reportPosition } from '../support/alarms';
import { createAlarmScenario, PIN } from '../support/alarmScenario';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createScenario() {
  const scenario = await createAlarmScenario(server);
  const nextPosition = offsetCoordinates(scenario.origin, { northM: 20 });
  async function moveSender() {
    await server.advanceClock(5 * SECOND_MS, { shouldSweep: false });
    await reportPosition(server, scenario.sender, {
      ...nextPosition,
      parentId: scenario.alarm.id,
    });
  }
  return { ...scenario, nextPosition, moveSender };
}

test('a member who was not alerted gets the answer for an unknown id from every route', async () => {
  const { origin, path } = await createScenario();
  const stranger = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 5000 }),
  );
  const { body: expectedBody } = await stranger.get(`/alarms/${randomUUID()}`);

  const responses = await Promise.all([
    stranger.get(path),
    stranger.get(`${path}/trail`),
    stranger.put(`${path}/receipt`),
    stranger.put(`${path}/response`, { state: 'going' }),
    stranger.post(`${path}/contact`, { helperId: stranger.id }),
    stranger.post(`${path}/cancel`, { pin: PIN }),
  ]);

  expect(responses).toMatchObject(
    Array(6).fill({ status: 404, body: expectedBody }),
  );
  expect((await stranger.get('/alarms')).body.alarms).toEqual([]);
});

test('a member who was not alerted gets no event', async () => {
  const { origin, helper, putResponse, moveSender, cancelAlarm } =
    await createScenario();
  const stranger = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 5000 }),
  );
  const socket = await connectSocket(server, stranger);

  await putResponse(helper, 'going');
  await moveSender();
  await cancelAlarm();

  await socket.flush();
  expect(socket.frames.filter(({ type }) => type !== 'pong')).toEqual([]);
});

test('a recipient reads nothing about other helpers but their count', async () => {
  const { helper, bystander, putResponse, readAlarm } = await createScenario();
  await putResponse(helper, 'going');

  const alarm = await readAlarm(bystander);

  expect(alarm.goingCount).toBe(1);
  expect(JSON.stringify(alarm)).not.toMatch(new RegExp(`Mads|${helper.id}`));
});

test('a recipient gets the live position', async () => {
  const { alarm, bystander, nextPosition, moveSender } = await createScenario();
  const socket = await connectSocket(server, bystander);

  await moveSender();

  expect(await socket.readFrames('location.updated')).toMatchObject([
    { parentType: 'alarm', parentId: alarm.id, location: nextPosition },
  ]);
});

test('declining stops the live position outside the circle', async () => {
  const { helper, putResponse, moveSender, readAlarm } = await createScenario();
  const socket = await connectSocket(server, helper);

  await putResponse(helper, 'declined');
  await moveSender();

  expect(await socket.readFrames('location.updated')).toEqual([]);
  expect((await readAlarm(helper)).lastLocation).toBeNull();
});

test('a contact who declines keeps the live position', async () => {
  const { contact, nextPosition, putResponse, moveSender, readAlarm } =
    await createScenario();
  const socket = await connectSocket(server, contact);

  await putResponse(contact, 'declined');
  await moveSender();

  expect(await socket.readFrames('location.updated')).toHaveLength(1);
  expect((await readAlarm(contact)).lastLocation).toMatchObject(nextPosition);
});

test('a removed contact loses access at once, also on an open socket', async () => {
  const { contact, link, path, moveSender, cancelAlarm } =
    await createScenario();
  const socket = await connectSocket(server, contact);

  await server.context.db
    .deleteFrom('circleLinks')
    .where('id', '=', link.id)
    .execute();
  await moveSender();
  expect((await contact.get(path)).status).toBe(404);
  await cancelAlarm();

  await socket.flush();
  expect(socket.frames.filter(({ type }) => type !== 'pong')).toEqual([]);
});

test('after the end, helpers read no position and the circle none that is newer', async () => {
  const {
    origin,
    helper,
    contact,
    putResponse,
    cancelAlarm,
    moveSender,
    readAlarm,
  } = await createScenario();
  await putResponse(helper, 'going');
  const socket = await connectSocket(server, contact);

  await cancelAlarm();
  await moveSender();

  expect((await readAlarm(helper)).lastLocation).toBeNull();
  expect((await readAlarm(contact)).lastLocation).toMatchObject(origin);
  expect(await socket.readFrames('location.updated')).toEqual([]);
});

test("after the end, the sender reads no helper's position", async () => {
  const { origin, sender, helper, putResponse, cancelAlarm, readAlarm } =
    await createScenario();
  await putResponse(helper, 'going');

  await cancelAlarm();
  await reportPosition(server, helper, origin);

  expect((await readAlarm(sender)).helpers).toMatchObject([
    { id: helper.id, location: null },
  ]);
});

test('only the sender reads the trail of an alarm that ended safely', async () => {
  const {
    origin,
    sender,
    contact,
    path,
    nextPosition,
    moveSender,
    cancelAlarm,
  } = await createScenario();
  await moveSender();

  await cancelAlarm();

  expect((await sender.get(`${path}/trail`)).body.points).toMatchObject([
    origin,
    nextPosition,
  ]);
  expect((await contact.get(`${path}/trail`)).status).toBe(403);
});

test('the circle, but no nearby member, reads the trail of an expired alarm up to its end', async () => {
  const { origin, helper, contact, path, moveSender } = await createScenario();

  await server.advanceClock(ALARM_EXPIRY_MS);
  await moveSender();

  expect((await contact.get(`${path}/trail`)).body.points).toMatchObject([
    origin,
  ]);
  expect((await helper.get(`${path}/trail`)).status).toBe(403);
});

test.each([
  { state: 'resolved_pin', retentionMs: 48 * HOUR_MS },
  { state: 'expired', retentionMs: 30 * DAY_MS },
])(
  'the trail is deleted $retentionMs ms after the state became $state',
  async ({ state, retentionMs }) => {
    const { alarm, sender, path, cancelAlarm, readAlarm } =
      await createScenario();
    await (state === 'expired'
      ? server.advanceClock(ALARM_EXPIRY_MS)
      : cancelAlarm());

    await server.advanceClock(retentionMs - 1);
    expect((await sender.get(`${path}/trail`)).body.points).toHaveLength(1);

    await server.advanceClock(1);
    expect(await readAlarm(sender)).toMatchObject({
      state,
      lastLocation: null,
    });
    expect(
      await server.context.db
        .selectFrom('locationPoints')
        .selectAll()
        .where('parentId', '=', alarm.id)
        .execute(),
    ).toEqual([]);
  },
);

test('a trail past its retention is unreadable before the sweep has run', async () => {
  const { sender, path, cancelAlarm } = await createScenario();
  await cancelAlarm();

  await server.advanceClock(48 * HOUR_MS, { shouldSweep: false });

  expect((await sender.get(`${path}/trail`)).body.points).toEqual([]);
});
