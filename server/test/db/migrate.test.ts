import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate';
import { startTestServer } from '../support/testServer';

const { db } = (await startTestServer()).context;

test('accepts a database that a newer version has migrated', async () => {
  await sql`
    INSERT INTO ${sql.table(DEFAULT_MIGRATION_TABLE)} (name, timestamp)
    VALUES ('999_newer_version', ${new Date().toISOString()})
  `.execute(db);

  await expect(migrateDatabase(db)).resolves.toBeUndefined();
});
