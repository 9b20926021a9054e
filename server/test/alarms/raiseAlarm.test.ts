import { randomUUID } from 'node:crypto';
import { MINUTE_MS, offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import {
  createAlarmRequest,
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from '../support/alarms';
import { createAlarmScenario } from '../support/alarmScenario';
import {
  addCircleContact,
  createMember,
  type TestMember,
} from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db, clock } = server.context;

async function expireSubscription(member: TestMember) {
  await db
    .updateTable('members')
    .set({ accessEndsAt: clock.now() })
    .where('key', '=', member.key)
    .execute();
}

test('acceptance 3: at 2 km, a 5 km radius is notified and a 1 km radius is not', async () => {
  const origin = createOrigin();
  const position = offsetCoordinates(origin, { northM: 2000 });
  const socketA = await connectSocket(
    server,
    await createMemberAt(server, position, { radiusKm: 5 }),
  );
  const socketB = await connectSocket(
    server,
    await createMemberAt(server, position, { radiusKm: 1 }),
  );

  const alarm = await raiseAlarm(server, await createMember(server), origin);

  expect(alarm.alertedCount).toBe(1);
  expect(await socketA.readFrames('alarm.new')).toMatchObject([
    {
      alarm: {
        id: alarm.id,
        role: 'nearby',
        sender: { displayName: 'Freja Lund' },
        lastLocation: origin,
      },
    },
  ]);
  expect(await socketB.readFrames('alarm.new')).toEqual([]);
});

test('acceptance 4: a circle contact 300 km away with the radius off is notified', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const contact = await createMemberAt(
    server,
    offsetCoordinates(origin, { eastM: 300_000 }),
    { radiusKm: null },
  );
  await addCircleContact(server, sender, contact);
  const socket = await connectSocket(server, contact);

  const { id } = await raiseAlarm(server, sender, origin);

  expect(await socket.readFrames('alarm.new')).toMatchObject([
    { alarm: { id, role: 'circle' } },
  ]);
});

test('alarm.new and the response equal what a fetch returns', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const helper = await createMemberAt(server, origin);
  const socket = await connectSocket(server, helper);

  const ownAlarm = await raiseAlarm(server, sender, origin);

  const { alarm } = await socket.waitForFrame('alarm.new');
  expect((await helper.get('/alarms')).body).toEqual({ alarms: [alarm] });
  expect((await sender.get('/alarms')).body).toEqual({ alarms: [ownAlarm] });
});

test('a nearby contact is alerted once, as circle', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const contact = await createMemberAt(server, origin);
  await addCircleContact(server, sender, contact);
  const socket = await connectSocket(server, contact);

  const alarm = await raiseAlarm(server, sender, origin);

  expect(alarm.alertedCount).toBe(1);
  expect(await socket.readFrames('alarm.new')).toMatchObject([
    { alarm: { role: 'circle' } },
  ]);
});

test('the sender, a pending contact and the owner of a reverse link are not alerted', async () => {
  const origin = createOrigin();
  const sender = await createMemberAt(server, origin);
  const link = await addCircleContact(
    server,
    sender,
    await createMember(server),
  );
  await db
    .updateTable('circleLinks')
    .set({ status: 'pending' })
    .where('id', '=', link.id)
    .execute();
  await addCircleContact(server, await createMember(server), sender);

  expect(await raiseAlarm(server, sender, origin)).toMatchObject({
    alertedCount: 0,
  });
});

test('with no fix the circle is alerted at once, and nearby members once at the first fix', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const contact = await createMember(server);
  await addCircleContact(server, sender, contact);
  const contactSocket = await connectSocket(server, contact);
  const helperSocket = await connectSocket(
    server,
    await createMemberAt(server, origin),
  );

  await raiseAlarm(server, sender, null);
  expect(await contactSocket.readFrames('alarm.new')).toMatchObject([
    { alarm: { lastLocation: null } },
  ]);
  expect(await helperSocket.readFrames('alarm.new')).toEqual([]);

  for (const delayS of [20, 5]) {
    await server.advanceClock(delayS * SECOND_MS);
    await reportPosition(server, sender, origin);
  }
  expect(await contactSocket.readFrames('alarm.new')).toHaveLength(1);
  expect(await helperSocket.readFrames('alarm.new')).toMatchObject([
    { alarm: { lastLocation: origin } },
  ]);
});

test('with no fix, matching uses a last position that is under 15 minutes old', async () => {
  const origin = createOrigin();
  const at = server.getTimestamp();
  const sender = await createMemberAt(server, origin);
  await server.advanceClock(15 * MINUTE_MS - SECOND_MS);
  await createMemberAt(server, origin);

  expect(await raiseAlarm(server, sender, null)).toMatchObject({
    alertedCount: 1,
    lastLocation: { ...origin, at },
  });
});

test('a fix and a last position that are 15 minutes old count as no fix', async () => {
  const origin = createOrigin();
  const sender = await createMemberAt(server, origin);
  const request = createAlarmRequest(server, origin);
  await server.advanceClock(15 * MINUTE_MS);
  await createMemberAt(server, origin);

  const { body } = await sender.post('/alarms', {
    ...request,
    sentAt: server.getTimestamp(),
  });

  expect(body).toMatchObject({
    state: 'active',
    alertedCount: 0,
    lastLocation: null,
  });
});

test.each([
  { name: 'the same id', createId: (id: string) => id },
  { name: 'different ids', createId: () => randomUUID() },
])('concurrent requests with $name create one alarm', async ({ createId }) => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const socket = await connectSocket(
    server,
    await createMemberAt(server, origin),
  );
  const request = createAlarmRequest(server, origin);

  const responses = await Promise.all(
    Array.from({ length: 8 }, () =>
      sender.post('/alarms', { ...request, id: createId(request.id) }),
    ),
  );

  const events = await socket.readFrames('alarm.new');
  expect(events).toHaveLength(1);
  expect(responses.map(({ body }) => body.id)).toEqual(
    Array(8).fill(events[0]?.alarm.id),
  );
});

test('a retry after the end returns the ended alarm', async () => {
  const { origin, sender, alarm, cancelAlarm } =
    await createAlarmScenario(server);
  await cancelAlarm();

  const { body } = await sender.post('/alarms', {
    ...createAlarmRequest(server, origin),
    id: alarm.id,
  });

  expect(body).toMatchObject({ id: alarm.id, state: 'resolved_pin' });
  expect((await sender.get('/alarms')).body.alarms).toEqual([]);
});

test("the id of another member's alarm is refused", async () => {
  const { origin, helper, alarm } = await createAlarmScenario(server);

  const { body } = await helper.post('/alarms', {
    ...createAlarmRequest(server, origin),
    id: alarm.id,
  });

  expect(body.error.code).toBe('conflict');
});

test('an expired subscription refuses a new alarm', async () => {
  const sender = await createMember(server);
  await expireSubscription(sender);

  const { status } = await sender.post(
    '/alarms',
    createAlarmRequest(server, null),
  );

  expect(status).toBe(402);
  expect((await sender.get('/alarms')).body.alarms).toEqual([]);
});

test('a subscription that expires during an alarm affects neither a retry nor the cancel', async () => {
  const { origin, sender, alarm, cancelAlarm } =
    await createAlarmScenario(server);
  await expireSubscription(sender);

  expect((await raiseAlarm(server, sender, origin)).id).toBe(alarm.id);
  expect((await cancelAlarm()).body.state).toBe('resolved_pin');
});

test('an expired subscription allows an alarm during a running walk', async () => {
  const sender = await createMember(server);
  const now = clock.now();
  await db
    .insertInto('walks')
    .values({
      id: randomUUID(),
      walkerKey: sender.key,
      state: 'overdue',
      startedAt: now,
      etaAt: now,
      graceMin: 10,
      overdueAt: now,
      lastContactAt: now,
    })
    .execute();
  await expireSubscription(sender);

  expect((await raiseAlarm(server, sender, null)).state).toBe('active');
});

test('an alarm is delivered while every connection of the main pool is busy', async () => {
  const origin = createOrigin();
  const sender = await createMember(server);
  const socket = await connectSocket(
    server,
    await createMemberAt(server, origin),
  );
  const transactions = await Promise.all(
    Array.from({ length: server.context.settings.DATABASE_POOL_SIZE }, () =>
      db.startTransaction().execute(),
    ),
  );

  try {
    await raiseAlarm(server, sender, origin);
    expect(await socket.readFrames('alarm.new')).toHaveLength(1);
  } finally {
    await Promise.all(
      transactions.map(transaction => transaction.rollback().execute()),
    );
  }
});
