import { randomUUID } from 'node:crypto';
import { HOUR_MS, SESSION_REVOKED_CLOSE_CODE } from '@bavn/protocol';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { insertAlarm } from '../../src/alarms/insertAlarm';
import { findCaller } from '../../src/identity/sessions';
import { COPENHAGEN, createMemberAt, raiseAlarm } from '../support/alarms';
import { createMember, type TestMember } from '../support/members';
import { signIn, startServerWithBroker } from '../support/signIn';
import { connectSocket } from '../support/socketClient';

const server = await startServerWithBroker();
const { db, clock } = server.context;

beforeEach(async () => {
  await db.deleteFrom('members').execute();
});

async function uploadPoint(member: TestMember, parentId: string) {
  const sentAt = server.getTimestamp();
  const points = [{ ...COPENHAGEN, accuracyM: 10, at: sentAt, parentId }];
  return (await member.put('/me/location', { sentAt, points })).status;
}

async function isStatementBlocked() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'
  `.execute(db);
  return rows.length > 0;
}

describe('a new sign-in', () => {
  test('ends the old token', async () => {
    const oldDevice = await signIn(server, 'freja');
    await signIn(server, 'freja');
    expect(await uploadPoint(oldDevice, randomUUID())).toBe(401);
  });

  test('closes the old socket', async () => {
    const { closeCode } = await connectSocket(
      server,
      await signIn(server, 'freja'),
    );
    await signIn(server, 'freja');
    expect(await closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
  });

  test("removes the old device's push token", async () => {
    const oldDevice = await signIn(server, 'freja');
    await oldDevice.put('/me/push-token', { pushToken: 'old-device' });
    await signIn(server, 'freja');
    expect(
      await db.selectFrom('members').select('pushToken').execute(),
    ).toEqual([{ pushToken: null }]);
  });

  test('leaves one session when several run concurrently', async () => {
    const devices = await Promise.all(
      [1, 2, 3].map(() => signIn(server, 'freja')),
    );
    const responses = await Promise.all(
      devices.map(device => device.get('/me')),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });
});

describe('the replaced session that raised an alarm', () => {
  async function replaceSessionInAlarm() {
    const oldDevice = await signIn(server, 'freja');
    const alarm = await raiseAlarm(server, oldDevice);
    await signIn(server, 'freja');
    return { oldDevice, alarm };
  }

  test('uploads points', async () => {
    const { oldDevice, alarm } = await replaceSessionInAlarm();
    await server.advanceClock(HOUR_MS);
    expect(await uploadPoint(oldDevice, alarm.id)).toBe(200);
  });

  test('uploads points if the alarm was committed during the sign-in', async () => {
    const oldDevice = await signIn(server, 'freja');
    const caller = await findCaller(server.context, oldDevice.token);
    const alarm = { id: randomUUID(), point: null, now: clock.now() };
    const transaction = await db.startTransaction().execute();
    await insertAlarm(transaction, caller!, alarm);

    const pendingSignIn = signIn(server, 'freja');
    await vi.waitUntil(isStatementBlocked, { timeout: 15_000 });
    await transaction.commit().execute();
    await pendingSignIn;

    expect(await uploadPoint(oldDevice, alarm.id)).toBe(200);
  });

  test('reads nothing', async () => {
    const { oldDevice, alarm } = await replaceSessionInAlarm();
    for (const path of ['/me', '/alarms', `/alarms/${alarm.id}`]) {
      expect((await oldDevice.get(path)).status).toBe(401);
    }
  });

  test('ends 48 hours after the start of the alarm', async () => {
    const { oldDevice, alarm } = await replaceSessionInAlarm();
    await server.advanceClock(47 * HOUR_MS);
    expect(await uploadPoint(oldDevice, alarm.id)).toBe(200);
    await server.advanceClock(HOUR_MS);
    expect(await uploadPoint(oldDevice, alarm.id)).toBe(401);
  });
});

describe('sign-out', () => {
  test('ends the token and its socket', async () => {
    const member = await createMember(server);
    const { closeCode } = await connectSocket(server, member);
    expect((await member.delete('/me/session')).status).toBe(204);
    expect(await closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
    expect((await member.get('/me')).status).toBe(401);
  });

  test('stops the member from counting as alerted', async () => {
    const member = await createMemberAt(server, COPENHAGEN);
    await member.delete('/me/session');
    const alarm = await raiseAlarm(server, await createMember(server));
    expect(alarm.alertedCount).toBe(0);
  });

  test('is refused during an alarm', async () => {
    const member = await createMember(server);
    await raiseAlarm(server, member);
    expect((await member.delete('/me/session')).body.error.code).toBe(
      'alarm_active',
    );
    expect((await member.get('/me')).status).toBe(200);
  });

  test('is refused during a walk', async () => {
    const member = await createMember(server);
    const now = clock.now();
    await db
      .insertInto('walks')
      .values({
        id: randomUUID(),
        walkerKey: member.key,
        state: 'active',
        graceMin: 10,
        startedAt: now,
        etaAt: now,
        overdueAt: now,
        lastContactAt: now,
      })
      .execute();
    expect((await member.delete('/me/session')).body.error.code).toBe(
      'walk_active',
    );
  });
});
