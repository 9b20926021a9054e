import type { Position } from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { scheduleSenderUpdate } from './scheduleUpdates';

interface ResponseKey {
  alarmId: string;
  helperKey: number;
}

/** Stores `position` on the response, if the helper still shares it and it is the newest. */
export async function storeHelperLocation(
  db: Database,
  { alarmId, helperKey }: ResponseKey,
  position: RawBuilder<Position | null>,
): Promise<void> {
  await sql`
    UPDATE alarm_responses SET
      location = new_location,
      distance_km = coalesce(distance_km, get_distance_m(new_location, last_location) / 1000)
    FROM trails, (SELECT ${position} AS new_location) AS report
    WHERE alarm_id = ${alarmId} AND parent_id = alarm_id AND helper_key = ${helperKey}
      AND is_sharing_location
      AND (location IS NULL OR (location ->> 'at')::timestamptz <= (new_location ->> 'at')::timestamptz)
  `.execute(db);
}

/** Takes no lock on the alarm, so that the reports of many helpers cannot delay its end. */
export async function handleHelperReport(
  context: ServerContext,
  responseKey: ResponseKey,
  position: Position,
): Promise<void> {
  await storeHelperLocation(
    context.locationDb,
    responseKey,
    sql`${position}::jsonb`,
  );
  scheduleSenderUpdate(context, responseKey.alarmId);
}
