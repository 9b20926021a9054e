import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  MINUTE_MS,
  offsetCoordinates,
  type ReportedPoint,
  SECOND_MS,
} from '@bavn/protocol';
import { expect, test } from 'vitest';
import { readTrail } from '../../src/locations/trails';
import {
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import { createMember, type TestMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, clock } = server.context;

function readPresence(member: TestMember) {
  return db
    .selectFrom('presences')
    .select(['lat', 'lng', 'locatedAt'])
    .where('memberKey', '=', member.key)
    .executeTakeFirst();
}

/** An alarm that was raised without a fix ten minutes ago. */
async function createTrackedAlarm({ pin }: { pin?: string } = {}) {
  const origin = createOrigin();
  const sender = await createMember(server, { pin });
  const { id, startedAt } = await raiseAlarm(server, sender, null);
  await server.advanceClock(10 * MINUTE_MS, { shouldSweep: false });
  return {
    id,
    origin,
    sender,
    createPoint: (elapsedS: number, northM = 0) => ({
      ...offsetCoordinates(origin, { northM }),
      accuracyM: 10,
      at: new Date(Date.parse(startedAt) + elapsedS * SECOND_MS).toISOString(),
    }),
    sendPoints: (...points: ReportedPoint[]) =>
      sender.put('/me/location', { sentAt: server.getTimestamp(), points }),
    readMarker: async () =>
      (await sender.get(`/alarms/${id}`)).body.lastLocation,
    readPoints: async () =>
      (await sender.get(`/alarms/${id}/trail`)).body.points,
  };
}

test.each([-9 * HOUR_MS, 9 * HOUR_MS])(
  'a device clock that is off by %i ms does not affect the date',
  async skewMs => {
    const member = await createMember(server);

    await member.put('/me/location', {
      sentAt: server.getTimestamp(skewMs),
      points: [
        {
          ...createOrigin(),
          accuracyM: 5,
          at: server.getTimestamp(skewMs - MINUTE_MS),
        },
      ],
    });

    expect((await readPresence(member))?.locatedAt).toEqual(
      new Date(server.getTimestamp(-MINUTE_MS)),
    );
  },
);

test('a point is never dated in the future', async () => {
  const member = await createMember(server);

  await reportPosition(server, member, {
    ...createOrigin(),
    at: '9999-12-31T23:59:59Z',
  });

  expect((await readPresence(member))?.locatedAt).toEqual(clock.now());
});

test('a point from the year 0 does not replace a newer presence', async () => {
  const origin = createOrigin();
  const member = await createMemberAt(server, origin);

  await reportPosition(server, member, {
    ...createOrigin(),
    at: '0000-01-01T00:00:00Z',
  });

  expect(await readPresence(member)).toMatchObject(origin);
});

test.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
  { lat: 1e-200, lng: Number.MIN_VALUE },
])('the coordinates $lat, $lng are stored and matched', async coordinates => {
  const helper = await createMemberAt(server, { lat: 0, lng: 0 });
  await reportPosition(server, helper, coordinates);
  await createMemberAt(server, { lat: 0, lng: 0 });

  const { id } = await raiseAlarm(
    server,
    await createMember(server),
    coordinates,
  );

  expect((await helper.get(`/alarms/${id}`)).status).toBe(200);
});

test('with the radius off, the stored position is erased and no new one is kept', async () => {
  const member = await createMemberAt(server, createOrigin());

  await member.patch('/me', { alertRadiusKm: null });
  await reportPosition(server, member, createOrigin());

  expect(await readPresence(member)).toEqual({
    lat: null,
    lng: null,
    locatedAt: null,
  });
});

test('a late point that arrives twice is stored once and leaves the marker', async () => {
  const { createPoint, sendPoints, readMarker, readPoints } =
    await createTrackedAlarm();
  const [earlyPoint, latePoint] = [createPoint(10, 10), createPoint(30, 30)];

  await sendPoints(latePoint);
  await sendPoints(earlyPoint);
  await sendPoints(earlyPoint);

  expect(await readMarker()).toEqual(latePoint);
  expect(await readPoints()).toEqual([earlyPoint, latePoint]);
});

test('120 points from ten minutes offline are stored once, by socket and by request', async () => {
  const { sender, createPoint, sendPoints, readPoints } =
    await createTrackedAlarm();
  const points = Array.from({ length: 120 }, (_, index) =>
    createPoint((index + 1) * 5, index),
  );
  const socket = await connectSocket(server, sender);
  const sentAt = server.getTimestamp();

  socket.send({
    type: 'location',
    requestId: 1,
    sentAt,
    points: points.slice(-1),
  });
  socket.send({ type: 'location', requestId: 2, sentAt, points });
  await socket.waitForFrame('location.ack', ({ requestId }) => requestId === 2);
  expect(await readPoints()).toEqual(points);

  await sendPoints(...points);
  expect(await readPoints()).toEqual(points);
});

test('one point at an impossible speed moves nothing and alerts nobody, also when replayed', async () => {
  const { origin, sender, createPoint, sendPoints, readMarker, readPoints } =
    await createTrackedAlarm();
  const distantMember = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 8000 }),
  );
  await sendPoints(createPoint(5));

  await sendPoints(createPoint(10, 8000));
  await sendPoints(createPoint(10, 8000));

  expect(await readMarker()).toEqual(createPoint(5));
  expect(await readPoints()).toEqual([createPoint(5)]);
  expect(await readPresence(sender)).toMatchObject(origin);
  expect((await distantMember.get('/alarms')).body.alarms).toEqual([]);
});

test('two consecutive points that agree are accepted', async () => {
  const { createPoint, sendPoints, readMarker } = await createTrackedAlarm();

  for (const point of [
    createPoint(5),
    createPoint(10, 8000),
    createPoint(15, 8010),
  ]) {
    await sendPoints(point);
  }

  expect(await readMarker()).toEqual(createPoint(15, 8010));
});

test('a point that names an ended alarm is stored there and not in the running one', async () => {
  const { id, sender, createPoint, sendPoints, readPoints } =
    await createTrackedAlarm({ pin: '1234' });
  await sender.post(`/alarms/${id}/cancel`, { pin: '1234' });
  const runningAlarm = await raiseAlarm(server, sender, null);

  await sendPoints({ ...createPoint(5), parentId: id });

  expect(await readPoints()).toEqual([createPoint(5)]);
  expect(await readTrail(db, runningAlarm.id)).toEqual([]);
});

test("a point that names another member's alarm does not reach it", async () => {
  const { id, origin, readPoints } = await createTrackedAlarm();

  await reportPosition(server, await createMember(server), {
    ...origin,
    parentId: id,
  });

  expect(await readPoints()).toEqual([]);
});

test('a point that names the alarm also feeds a running walk', async () => {
  const { id, sender, createPoint, sendPoints } = await createTrackedAlarm();
  const walkId = randomUUID();
  await sender.post('/walks', {
    id: walkId,
    origin: null,
    destination: { ...createOrigin(), label: 'Home' },
    durationMin: 20,
  });

  await sendPoints({ ...createPoint(600), parentId: id });

  expect(await readTrail(db, walkId)).toContainEqual(createPoint(600));
});

test('an upload-only session feeds the alarm that it raised, and not the presence', async () => {
  const { id, sender, createPoint, sendPoints } = await createTrackedAlarm();
  await db
    .updateTable('sessions')
    .set({ isUploadOnly: true })
    .where('memberKey', '=', sender.key)
    .execute();

  const { body } = await sendPoints(createPoint(600));

  expect(body).toEqual({ isAlarmActive: true });
  expect(await readTrail(db, id)).toEqual([createPoint(600)]);
  expect(await readPresence(sender)).toBeUndefined();
});

test('an upload-only session does not feed an alarm that another session raised', async () => {
  const { id, sender, createPoint, sendPoints } = await createTrackedAlarm();
  await db
    .updateTable('sessions')
    .set({ isUploadOnly: true })
    .where('memberKey', '=', sender.key)
    .execute();
  await db
    .updateTable('alarms')
    .set({ sessionId: null })
    .where('id', '=', id)
    .execute();

  const { body } = await sendPoints({ ...createPoint(600), parentId: id });

  expect(body).toEqual({ isAlarmActive: false });
  expect(await readTrail(db, id)).toEqual([]);
});
