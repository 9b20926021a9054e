import {
  getDistanceM,
  MINUTE_MS,
  offsetCoordinates,
  PRESENCE_MAX_AGE_MS,
  SECOND_MS,
} from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readAudience } from '../../src/alarms/audience';
import {
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import {
  addCircleContact,
  createMember,
  type TestMember,
} from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server.context;

async function listAlarms(member: TestMember) {
  return (await member.get('/alarms')).body.alarms;
}

test('matching equals brute force, also at the poles and the antimeridian', async () => {
  const sender = await createMember(server);
  const members = await Promise.all(
    Array.from({ length: 40 }, () => createMember(server)),
  );
  const createDegrees = (min: number, max: number) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);
  const originArbitrary = fc.record({
    lat: fc.oneof(createDegrees(54, 58), createDegrees(-90, 90)),
    lng: fc.oneof(createDegrees(-180, 180), fc.constantFrom(-179.99, 180)),
  });
  const offsetArbitrary = fc.integer({ min: -10_500, max: 10_500 });
  const candidateArbitrary = fc.record({
    northM: offsetArbitrary,
    eastM: offsetArbitrary,
    // The radius is the distance plus this margin, so that most cases lie near the boundary.
    marginM: fc.constantFrom(-1000, -0.1, 0.1, 1000),
    ageMs: fc.constantFrom(
      0,
      MINUTE_MS,
      PRESENCE_MAX_AGE_MS - 1,
      PRESENCE_MAX_AGE_MS,
    ),
  });
  const candidatesArbitrary = fc.array(candidateArbitrary, {
    minLength: 40,
    maxLength: 40,
  });

  await fc.assert(
    fc
      .asyncProperty(
        originArbitrary,
        candidatesArbitrary,
        async (origin, candidates) => {
          const presences = candidates.map((candidate, index) => {
            const { lat, lng } = offsetCoordinates(origin, candidate);
            const position = {
              lat: Math.max(-90, Math.min(90, lat)),
              lng: (((lng % 360) + 540) % 360) - 180,
            };
            const distanceM = getDistanceM(origin, position);
            return {
              ...position,
              memberKey: members[index]!.key,
              radiusM: Math.max(
                500,
                Math.min(10_000, distanceM + candidate.marginM),
              ),
              locatedAt: new Date(server.getTimestamp(-candidate.ageMs)),
              reportedAt: server.context.clock.now(),
            };
          });
          const cutoff = new Date(server.getTimestamp(-PRESENCE_MAX_AGE_MS));
          const expectedKeys = presences
            .filter(
              row =>
                row.locatedAt > cutoff &&
                getDistanceM(origin, row) <= row.radiusM,
            )
            .map(row => row.memberKey);
          await db.insertInto('presences').values(presences).execute();

          const { id } = await raiseAlarm(server, sender, origin);

          const { nearbyKeys } = await readAudience(db, id);
          expect(nearbyKeys.sort()).toEqual(expectedKeys.sort());
        },
      )
      .afterEach(async () => {
        await db.deleteFrom('alarms').execute();
        await db.deleteFrom('presences').execute();
      }),
  );
});

test.each([
  { ageS: 14 * 60 + 59, alertedCount: 1 },
  { ageS: 15 * 60, alertedCount: 0 },
])(
  'a position that is $ageS s old gives $alertedCount recipients',
  async ({ ageS, alertedCount }) => {
    const origin = createOrigin();
    await createMemberAt(server, origin);
    await server.advanceClock(ageS * SECOND_MS);

    expect(
      await raiseAlarm(server, await createMember(server), origin),
    ).toMatchObject({ alertedCount });
  },
);

test('a device that reports the same position for 40 minutes is alerted', async () => {
  const origin = createOrigin();
  const helper = await createMemberAt(server, origin);
  for (let reportCount = 0; reportCount < 8; reportCount++) {
    await server.advanceClock(5 * MINUTE_MS);
    await reportPosition(server, helper, origin);
  }

  await raiseAlarm(server, await createMember(server), origin);

  expect(await listAlarms(helper)).toHaveLength(1);
});

test('a sender who moves alerts the members that she comes near', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const helper = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 2100 }),
  );
  await raiseAlarm(server, sender, origin);
  expect(await listAlarms(helper)).toEqual([]);

  await server.advanceClock(MINUTE_MS);
  await reportPosition(
    server,
    sender,
    offsetCoordinates(origin, { northM: 200 }),
  );

  expect(await listAlarms(helper)).toHaveLength(1);
});

test('a member who moves into range is alerted once, also by concurrent reports', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const helper = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 3000 }),
  );
  const socket = await connectSocket(server, helper);
  await raiseAlarm(server, sender, origin);

  await Promise.all(
    [helper, helper, helper, sender].map(member =>
      reportPosition(server, member, origin),
    ),
  );

  expect(await socket.readFrames('alarm.new')).toHaveLength(1);
  expect(await listAlarms(sender)).toMatchObject([{ alertedCount: 1 }]);
});

test('a member who widens the radius is alerted to a running alarm', async () => {
  const origin = createOrigin();
  const helper = await createMemberAt(
    server,
    offsetCoordinates(origin, { northM: 3000 }),
  );
  await raiseAlarm(server, await createMember(server), origin);

  await helper.patch('/me', { alertRadiusKm: 5 });

  expect(await listAlarms(helper)).toHaveLength(1);
});

test("a contact who is added during an alarm is alerted at the sender's next report", async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const contact = await createMember(server);
  await raiseAlarm(server, sender, origin);

  await addCircleContact(server, sender, contact);
  await reportPosition(server, sender, origin);

  expect(await listAlarms(contact)).toMatchObject([{ role: 'circle' }]);
});

/** A running alarm, and a member whose reports lead to it along `eastOffsetsKm`. */
async function travelToAlarm(eastOffsetsKm: number[]) {
  const origin = createOrigin();
  const sender = await createMember(server);
  const traveller = await createMember(server);
  await raiseAlarm(server, sender, origin);
  for (const offsetKm of eastOffsetsKm) {
    await server.advanceClock(MINUTE_MS);
    await reportPosition(
      server,
      traveller,
      offsetCoordinates(origin, { eastM: offsetKm * 1000 }),
    );
  }
  await reportPosition(server, sender, origin);
  return { origin, traveller };
}

test.each([
  { eastOffsetsKm: [49, 0], alarmCount: 1 },
  { eastOffsetsKm: [51, 0], alarmCount: 0 },
  { eastOffsetsKm: [10, 25, 10, 25, 0], alarmCount: 0 },
])(
  'travel along $eastOffsetsKm km matches $alarmCount running alarms',
  async ({ eastOffsetsKm, alarmCount }) => {
    const { traveller } = await travelToAlarm(eastOffsetsKm);

    expect(await listAlarms(traveller)).toHaveLength(alarmCount);
  },
);

test('a member over the travel limit is still alerted to a new alarm', async () => {
  const { origin, traveller } = await travelToAlarm([200, 0]);

  const { id } = await raiseAlarm(server, await createMember(server), origin);

  expect(await listAlarms(traveller)).toMatchObject([{ id }]);
});

test('travel stops counting after the 15-minute window', async () => {
  const { origin, traveller } = await travelToAlarm([200, 0]);

  await server.advanceClock(16 * MINUTE_MS);
  await reportPosition(server, traveller, origin);

  expect(await listAlarms(traveller)).toHaveLength(1);
});

test('a long move between reports an hour apart does not count as travel', async () => {
  const { origin, traveller } = await travelToAlarm([200]);

  await server.advanceClock(60 * MINUTE_MS);
  await reportPosition(server, traveller, origin);

  expect(await listAlarms(traveller)).toHaveLength(1);
});

test('turning the radius off between reports does not avoid the travel limit', async () => {
  const { origin, traveller } = await travelToAlarm([300]);

  for (const eastM of [200_000, 100_000, 0]) {
    await traveller.patch('/me', { alertRadiusKm: null });
    await traveller.patch('/me', { alertRadiusKm: 10 });
    await reportPosition(
      server,
      traveller,
      offsetCoordinates(origin, { eastM }),
    );
  }

  expect(await listAlarms(traveller)).toEqual([]);
});
