import { MINUTE_MS, type Position } from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import { formatTimestamp } from '../db/formatTimestamp';
import { getFreshnessCutoff } from './datePoint';

const TRAVEL_WINDOW_MS = 15 * MINUTE_MS;
const MAX_TRAVEL_M = 50_000;
/** Counted when the radius was off since the last report, so that toggling it hides no travel. */
const UNKNOWN_TRAVEL_M = 20_000;

export interface PresenceReport extends Position {
  memberKey: number;
}

function getEpochMinute(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS);
}

function getTravelWindowStart(now: Date): Date {
  return new Date(now.getTime() - TRAVEL_WINDOW_MS);
}

function selectRecentTravel(now: Date) {
  return sql`
    SELECT key::integer AS minute, value::float8 AS meters
    FROM jsonb_each(presences.meters_by_minute)
    WHERE key::integer >= ${getEpochMinute(getTravelWindowStart(now))}
  `;
}

/** SQL condition on `presences`: the reports moved at most 50 km in the last 15 minutes. */
export function isWithinTravelLimit(now: Date) {
  return sql<boolean>`(
    SELECT coalesce(sum(meters), 0) <= ${MAX_TRAVEL_M} FROM (${selectRecentTravel(now)}) AS travel
  )`;
}

/** SQL subquery: the member's position as JSON, if it is fresh. */
export function selectFreshPosition(
  memberKey: number | RawBuilder<unknown>,
  now: Date,
) {
  return sql<Position | null>`(
    SELECT jsonb_build_object(
      'lat', lat, 'lng', lng, 'accuracyM', accuracy_m,
      'at', ${formatTimestamp('located_at')}
    )
    FROM presences WHERE member_key = ${memberKey} AND located_at > ${getFreshnessCutoff(now)}
  )`;
}

/** SQL statement that returns the new rows. It skips a member whose radius is off or whose report is older. */
export function upsertPresences(reports: readonly PresenceReport[], now: Date) {
  // The row lock orders this statement with a concurrent change of the radius.
  return sql`
    INSERT INTO presences (member_key, lat, lng, accuracy_m, located_at, radius_m, reported_at)
    SELECT report.*, radius_m, ${now}
    FROM (
      SELECT DISTINCT ON ("memberKey") * FROM json_to_recordset(${JSON.stringify(reports)})
        AS ("memberKey" integer, lat float8, lng float8, "accuracyM" float8, at timestamptz)
      ORDER BY "memberKey", at DESC
    ) AS report, LATERAL (
      SELECT alert_radius_km * 1000 AS radius_m FROM members
      WHERE key = "memberKey" AND alert_radius_km IS NOT NULL FOR SHARE
    ) AS member
    ON CONFLICT (member_key) DO UPDATE SET
      lat = excluded.lat,
      lng = excluded.lng,
      accuracy_m = excluded.accuracy_m,
      located_at = excluded.located_at,
      radius_m = excluded.radius_m,
      reported_at = excluded.reported_at,
      meters_by_minute = (
        SELECT coalesce(jsonb_object_agg(minute, meters), '{}') FROM (
          SELECT minute, round(sum(meters)) AS meters FROM (
            ${selectRecentTravel(now)}
            UNION ALL
            SELECT ${getEpochMinute(now)}, coalesce(
              get_distance_m(presences.lat, presences.lng, excluded.lat, excluded.lng),
              ${UNKNOWN_TRAVEL_M}
            )
            WHERE presences.reported_at >= ${getTravelWindowStart(now)}
          ) AS moves GROUP BY minute
        ) AS totals
      )
    WHERE presences.located_at IS NULL OR presences.located_at <= excluded.located_at
    RETURNING *
  `;
}

/** SQL statement that copies `members.alert_radius_km`, and erases the position if it is null. */
export function updatePresenceRadius(memberKey: number) {
  return sql`
    UPDATE presences SET (radius_m, lat, lng, accuracy_m, located_at) = (
      SELECT alert_radius_km * 1000, lat, lng, accuracy_m, located_at
      FROM members WHERE key = member_key AND alert_radius_km IS NOT NULL
    )
    WHERE member_key = ${memberKey}
    RETURNING *
  `;
}
