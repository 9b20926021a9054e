import { randomUUID } from 'node:crypto';
import { Migrator, sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databaseAdmin';
import { countRecipients, wasAlerted } from '../../src/alarms/recipients';
import { type Database, runWithDatabase } from '../../src/db/database';
import { migrateDatabase, migrations } from '../../src/db/migrate';

/** Stores an alarm to the keys 32 to 95, of which 32 to 63 have acknowledged it. */
async function storeAlarmIn32Buckets(db: Database) {
  await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateTo('015_pin_attempts');
  await sql`
    WITH sender AS (
      INSERT INTO members (issuer, pseudonym_id, identity_hash, language, trial_ends_at, access_ends_at, created_at)
      VALUES ('issuer', 'sender', 'hash', 'da', now(), now(), now()) RETURNING key
    ), alarm AS (
      INSERT INTO alarms (id, sender_key, started_at, expires_at)
      SELECT ${randomUUID()}, key, now(), now() FROM sender RETURNING id
    )
    INSERT INTO alarm_recipients (alarm_id, bucket, member_keys, reached_keys)
    SELECT id, bucket, ARRAY[bucket + 32, bucket + 64], ARRAY[bucket + 32]
    FROM alarm, generate_series(0, 31) AS bucket
  `.execute(db);
}

test('recipients stored in 32 buckets are found after the migration', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const alarm = await runWithDatabase(databaseUrl, async db => {
    await storeAlarmIn32Buckets(db);
    await migrateDatabase(db);
    return db
      .selectFrom('alarms')
      .select([
        sql`ARRAY(SELECT key FROM generate_series(1, 100) AS key WHERE ${wasAlerted(sql`key`)})`.as(
          'alertedKeys',
        ),
        countRecipients('reachedKeys').as('reachedCount'),
      ])
      .executeTakeFirstOrThrow();
  });

  expect(alarm).toEqual({
    alertedKeys: Array.from({ length: 64 }, (_, index) => index + 32),
    reachedCount: 32,
  });
});
