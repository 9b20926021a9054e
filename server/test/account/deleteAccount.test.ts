import { existsSync } from 'node:fs';
import { DAY_MS, SESSION_REVOKED_CLOSE_CODE } from '@bavn/protocol';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAccountScenario } from '../support/accountScenario';
import { raiseAlarm } from '../support/alarms';
import { PIN } from '../support/alarmScenario';
import { createCancelledAlarm } from '../support/duress';
import { createMember, type TestMember } from '../support/members';
import { createTestStore } from '../support/purchases';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createWalkRequest } from '../support/walks';

const store = createTestStore();
const server = await startTestServer({ purchaseVerifier: store.verifier });
const { db, hub } = server.context;

const deleteAccount = (member: TestMember, pin = PIN) =>
  member.delete('/me', { pin });

/** The tables in the catalogue that have a row whose text holds one of `values` as a whole word. */
async function findTablesContaining(values: (string | number)[]) {
  const pattern = `\\m(${values.join('|')})\\M`;
  const tableNames: string[] = [];
  for (const {
    name,
    schema = 'public',
  } of await db.introspection.getTables()) {
    const { rows } = await sql`
      SELECT 1 FROM ${sql.id(schema, name)} AS stored WHERE stored::text ~ ${pattern} LIMIT 1
    `.execute(db);
    if (rows.length > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

async function listTablesReferencingMembers() {
  const { rows } = await sql<{ name: string }>`
    SELECT DISTINCT conrelid::regclass::text AS name
    FROM pg_constraint WHERE confrelid = 'members'::regclass
  `.execute(db);
  return rows.map(({ name }) => name);
}

test('the scenario gives the member a row in every table that references members', async () => {
  const { member } = await createAccountScenario(server, store);
  await connectSocket(server, member);
  const coveredTables = await findTablesContaining([member.key]);
  const uncoveredTables = (await listTablesReferencingMembers()).filter(
    name => !coveredTables.includes(name),
  );
  expect(uncoveredTables, 'add rows in createAccountScenario').toEqual([]);
  expect(coveredTables).toContain('alarm_recipients');
});

describe('after the deletion', async () => {
  const name = 'Thyra Slettet';
  const {
    member,
    friend,
    ownAlarm,
    helpedAlarm,
    activeAlarm,
    walk,
    chunks,
    proof,
  } = await createAccountScenario(server, store, name);
  const memberSocket = await connectSocket(server, member);
  const friendSocket = await connectSocket(server, friend);
  const response = await deleteAccount(member);

  test('no table holds a trace of the member', async () => {
    expect(response.status).toBe(204);
    expect(
      await findTablesContaining([
        name,
        member.id,
        member.key,
        member.identity.pseudonymId,
        ownAlarm.id,
        walk.id,
        proof,
      ]),
    ).toEqual([]);
  });

  test('her media directory is gone', () => {
    expect(existsSync(chunks.directory)).toBe(false);
  });

  test('her token and her socket are ended', async () => {
    expect((await member.get('/me')).status).toBe(401);
    expect(await memberSocket.closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
  });

  test('the alarm that she was going to no longer counts on her', async () => {
    expect((await friend.get(`/alarms/${activeAlarm.id}`)).body).toMatchObject({
      state: 'active',
      goingCount: 0,
      helpers: [],
    });
  });

  test('the history of a member whom she helped opens without her', async () => {
    expect(
      (await friend.get(`/history/alarms/${helpedAlarm.id}`)).body,
    ).toMatchObject({
      state: 'resolved_contact',
      resolvedBy: null,
      helperEvents: [],
    });
  });

  test('an ended alarm still counts her as alerted', async () => {
    const { body } = await friend.get(`/history/alarms/${helpedAlarm.id}`);
    expect(body.alertedCount).toBe(helpedAlarm.alertedCount);
  });

  test('her contact is told once to fetch the circle', async () => {
    expect(await friendSocket.readFrames('circle.updated')).toHaveLength(1);
  });
});

test('a contact who was retained on a concealed alarm leaves no key in it', async () => {
  const { sender, contact, link, alarm } = await createCancelledAlarm(server);
  await sender.delete(`/circle/links/${link.id}`);
  await contact.put('/me/pin', { pin: PIN });

  await deleteAccount(contact);

  expect(
    await db
      .selectFrom('alarms')
      .select(['circleKeys', 'retainedContactKeys'])
      .where('id', '=', alarm.id)
      .executeTakeFirst(),
  ).toEqual({ circleKeys: [], retainedContactKeys: [] });
});

describe('a refusal', () => {
  test('for a wrong PIN keeps the account', async () => {
    const member = await createMember(server, { pin: PIN });
    expect((await deleteAccount(member, '9999')).body.error.code).toBe(
      'pin_wrong',
    );
    expect((await member.get('/me')).status).toBe(200);
  });

  test('for an active alarm keeps the alarm', async () => {
    const member = await createMember(server, { pin: PIN });
    const alarm = await raiseAlarm(server, member, null);
    expect((await deleteAccount(member)).body.error.code).toBe('alarm_active');
    expect((await member.get(`/alarms/${alarm.id}`)).body.state).toBe('active');
  });

  test('for a running walk does not withdraw her as a helper', async () => {
    const { member, friend, activeAlarm } = await createAccountScenario(
      server,
      store,
    );
    await member.post('/walks', createWalkRequest());
    expect((await deleteAccount(member)).body.error.code).toBe('walk_active');
    expect(
      (await friend.get(`/alarms/${activeAlarm.id}`)).body.goingCount,
    ).toBe(1);
  });
});

describe('an interruption', () => {
  test('before the commit leaves the session, the circle and the media', async () => {
    const { member, chunks } = await createAccountScenario(server, store);
    // The foreign key fails the transaction's last statement.
    await sql`CREATE TABLE deletion_blockers (key integer REFERENCES members (key))`.execute(
      db,
    );
    onTestFinished(async () => {
      await sql`DROP TABLE deletion_blockers`.execute(db);
    });
    await sql`INSERT INTO deletion_blockers VALUES (${member.key})`.execute(db);

    expect((await deleteAccount(member)).status).toBe(500);
    expect((await member.get('/circle')).body.links).toHaveLength(2);
    expect((await chunks.getChunk(0)).status).toBe(200);
  });

  test('after the commit leaves the media to the next sweep', async () => {
    const { member, chunks } = await createAccountScenario(server, store);
    vi.spyOn(hub, 'closeSessions').mockImplementationOnce(() => {
      throw new Error('Interrupted after the commit');
    });
    await deleteAccount(member);
    expect(existsSync(chunks.directory)).toBe(true);
    await server.advanceClock(0);
    expect(existsSync(chunks.directory)).toBe(false);
  });
});

test('deletion needs no subscription', async () => {
  const member = await createMember(server, { pin: PIN });
  await server.advanceClock(93 * DAY_MS);
  expect((await deleteAccount(member)).status).toBe(204);
});
