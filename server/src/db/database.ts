import { SECOND_MS } from '@bavn/protocol';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { AlarmTables } from '../alarms/tables';
import type { BillingTables } from '../billing/tables';
import type { CircleTables } from '../circle/tables';
import type { IdentityTables } from '../identity/tables';
import type { LocationTables } from '../locations/tables';
import type { MemberTables } from '../members/tables';
import type { PlaceTables } from '../places/tables';
import type { RealtimeTables } from '../realtime/tables';
import type { RecordingTables } from '../recordings/tables';
import type { ReportTables } from '../reports/tables';
import type { SafetyTables } from '../safety/tables';
import type { WalkTables } from '../walks/tables';

export type Tables = MemberTables &
  IdentityTables &
  CircleTables &
  LocationTables &
  AlarmTables &
  RealtimeTables &
  RecordingTables &
  PlaceTables &
  WalkTables &
  BillingTables &
  ReportTables &
  SafetyTables;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export function connectDatabase(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. Checked-out clients emit their own.
  pool.on('error', onConnectionError);
  pool.on('connect', client => client.on('error', onConnectionError));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
