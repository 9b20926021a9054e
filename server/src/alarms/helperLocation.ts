import type { Position } from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { scheduleSenderUpdate } from './scheduleUpdates';

interface ResponseKey {
  alarmId: string;
  helperKey: number;
}

/**
 * `reports` is a query of (helper key, position). Stores each position on the
 * response, if the helper still shares it and it is the newest.
 */
export async function storeHelperLocations(
  db: Database,
  alarmId: string,
  reports: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    UPDATE alarm_responses SET
      location = new_location,
      distance_km = coalesce(distance_km, get_distance_m(new_location, last_location) / 1000)
    FROM trails, (${reports}) AS report (key, new_location)
    WHERE alarm_id = ${alarmId} AND parent_id = alarm_id AND helper_key = report.key
      AND is_sharing_location
      AND (location IS NULL OR (location ->> 'at')::timestamptz <= (new_location ->> 'at')::timestamptz)
  `.execute(db);
}

/** Takes no lock on the alarm, so that the reports of many helpers cannot delay its end. */
export async function handleHelperReport(
  context: ServerContext,
  { alarmId, helperKey }: ResponseKey,
  position: Position,
): Promise<void> {
  await storeHelperLocations(
    context.locationDb,
    alarmId,
    sql`SELECT ${helperKey}::integer, ${position}::jsonb`,
  );
  scheduleSenderUpdate(context, alarmId);
}
