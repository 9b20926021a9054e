import type { Position } from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { scheduleSenderUpdate } from './scheduleUpdates';

/** Stores `position` on the response, if the helper is still going and it is the newest. */
export async function storeHelperLocation(
  db: Database,
  { alarmId, helperKey }: { alarmId: string; helperKey: number },
  position: RawBuilder<Position | null>,
): Promise<void> {
  // The lock keeps a position from being stored after the end has erased the others.
  await sql`
    WITH report AS (
      SELECT alarms.id, last_location AS sender_location, ${position} AS helper_location
      FROM alarms JOIN trails ON parent_id = alarms.id
      WHERE alarms.id = ${alarmId} AND alarms.state = 'active' FOR SHARE OF alarms
    )
    UPDATE alarm_responses SET
      location = helper_location,
      distance_km = coalesce(distance_km, get_distance_m(helper_location, sender_location) / 1000)
    FROM report
    WHERE alarm_id = report.id AND helper_key = ${helperKey} AND state <> 'declined' AND (
      location IS NULL OR (location ->> 'at')::timestamptz <= (helper_location ->> 'at')::timestamptz
    )
  `.execute(db);
}

export async function handleHelperReport(
  context: ServerContext,
  response: { alarmId: string; helperKey: number },
  position: Position,
): Promise<void> {
  await storeHelperLocation(
    context.locationDb,
    response,
    sql`${position}::jsonb`,
  );
  scheduleSenderUpdate(context, response.alarmId);
}
