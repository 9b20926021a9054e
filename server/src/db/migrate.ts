import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database';
import { DatabaseUnavailableError } from './DatabaseUnavailableError';
import * as members from './migrations/001_members';
import * as identity from './migrations/002_identity';
import * as circle from './migrations/003_circle';
import * as locations from './migrations/004_locations';
import * as alarms from './migrations/005_alarms';
import * as realtime from './migrations/006_realtime';
import * as recordings from './migrations/007_recordings';
import * as places from './migrations/008_places';
import * as walks from './migrations/009_walks';
import * as billing from './migrations/010_billing';
import * as reports from './migrations/011_reports';
import * as safety from './migrations/012_safety';
import * as duress from './migrations/013_duress';
import * as boundingBoxGrid from './migrations/014_bounding_box_grid';
import * as pinAttempts from './migrations/015_pin_attempts';
import * as recipientBuckets from './migrations/016_recipient_buckets';
import * as pinAttemptsReset from './migrations/017_pin_attempts_reset';

export const migrations = {
  '001_members': members,
  '002_identity': identity,
  '003_circle': circle,
  '004_locations': locations,
  '005_alarms': alarms,
  '006_realtime': realtime,
  '007_recordings': recordings,
  '008_places': places,
  '009_walks': walks,
  '010_billing': billing,
  '011_reports': reports,
  '012_safety': safety,
  '013_duress': duress,
  '014_bounding_box_grid': boundingBoxGrid,
  '015_pin_attempts': pinAttempts,
  '016_recipient_buckets': recipientBuckets,
  '017_pin_attempts_reset': pinAttemptsReset,
};

/**
 * Includes a no-op for each migration that a newer version has applied. Kysely
 * rejects an unknown one, which would prevent a rollback or a restart during an update.
 */
async function listMigrations(
  db: Database,
): Promise<Record<string, Migration>> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)}
  `.execute(db);
  const appliedMigrations = Object.fromEntries(
    rows.map(({ name }) => [name, { up: () => Promise.resolve() }]),
  );
  return { ...appliedMigrations, ...migrations };
}

/** Kysely holds an advisory lock, so servers may start concurrently. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => listMigrations(db) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof DatabaseUnavailableError) {
    throw error;
  }
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
