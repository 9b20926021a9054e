import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { connectReservedDatabase } from '../../src/db/database';
import { DatabaseUnavailableError } from '../../src/db/DatabaseUnavailableError';
import { createMember } from '../support/members';
import { startTcpProxy } from '../support/tcpProxy';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function connectThroughProxy({ onTestFinished }) {
  const proxy = await startTcpProxy(server.context.settings.DATABASE_URL, 5432);
  const db = connectReservedDatabase(proxy.url, () => {});
  onTestFinished(async () => {
    proxy.close();
    await db.destroy();
  });
  return { proxy, db, selectOne: () => sql`SELECT 1 AS value`.execute(db) };
}

describe.concurrent('when traffic is dropped silently', () => {
  test('one timeout replaces every open connection', async context => {
    const { proxy, selectOne } = await connectThroughProxy(context);
    await Promise.all([selectOne(), selectOne(), selectOne()]);

    proxy.dropTraffic();

    await expect(selectOne()).rejects.toThrow(DatabaseUnavailableError);
    expect((await selectOne()).rows).toEqual([{ value: 1 }]);
  });

  test('the row locks of an open transaction are released', async context => {
    const { proxy, db } = await connectThroughProxy(context);
    const member = await createMember(server);

    const commit = db.transaction().execute(async transaction => {
      await sql`SELECT FROM members WHERE key = ${member.key} FOR UPDATE`.execute(
        transaction,
      );
      proxy.dropTraffic();
    });

    await expect(commit).rejects.toThrow(DatabaseUnavailableError);
    expect((await member.patch('/me', { language: 'da' })).status).toBe(200);
  });
});

test('an error in a statement is not reported as an outage', async () => {
  await expect(
    sql`SELECT 1 / 0`.execute(server.context.db),
  ).rejects.not.toBeInstanceOf(DatabaseUnavailableError);
});
