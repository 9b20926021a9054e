import type { Position } from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Caller } from '../identity/sessions';
import type { DatedPoint } from '../locations/datePoint';
import { selectFreshPosition } from '../locations/presence';
import { selectBlockedKeys } from '../safety/exclusions';
import { isNearOrigin, selectContactKeys } from './matching';
import { getExpiryTime } from './postponeAlarmExpiry';
import { insertRecipients } from './recipients';

interface NewAlarm {
  id: string;
  point: DatedPoint | null;
  now: Date;
  /** Raised by the duress PIN. It needs no subscription, and survives a concurrent sign-out. */
  isConcealed?: boolean;
}

export interface InsertResult {
  hasAccess: boolean;
  /** `false` without access, with an active alarm, or if the id is in use. */
  isInserted: boolean;
  displayName: string | null;
  location: Position | null;
  circleKeys: number[];
  nearbyKeys: number[];
}

/**
 * Checks the session and access, matches, and stores the alarm, its trail and its recipients
 * in one statement. Returns `undefined` if the session has been revoked.
 */
export async function insertAlarm(
  db: Database,
  { memberKey, sessionId }: Caller,
  { id, point, now, isConcealed = false }: NewAlarm,
): Promise<InsertResult | undefined> {
  const deviceTimeMs = point?.deviceTimeMs ?? null;
  const concealedAt = isConcealed ? now : null;
  const recipientKeys = sql`SELECT unnest(circle_keys || nearby_keys) FROM matches`;
  const { rows } = await sql<InsertResult>`
    WITH session AS (
      SELECT id FROM sessions WHERE id = ${sessionId} AND (NOT is_upload_only OR ${isConcealed}) FOR KEY SHARE
    ), sender AS (
      SELECT key, display_name,
        access_ends_at > ${now} OR ${isConcealed}
          OR EXISTS (SELECT FROM walks WHERE walker_key = key AND ended_at IS NULL) AS has_access,
        coalesce(${point?.position ?? null}::jsonb, ${selectFreshPosition(memberKey, now)}) AS location,
        ARRAY(${selectContactKeys(memberKey)}) AS circle_keys
      FROM members WHERE key = ${memberKey} AND (EXISTS (TABLE session) OR ${isConcealed})
    ), origin AS MATERIALIZED (
      SELECT key || circle_keys || ${selectBlockedKeys(memberKey)} AS excluded_keys,
        (location -> 'lat')::float8 AS lat, (location -> 'lng')::float8 AS lng
      FROM sender
    ), alarm AS (
      INSERT INTO alarms (id, sender_key, session_id, circle_keys, started_at, expires_at,
        duress_at, concealed_at, is_unlisted)
      SELECT ${id}, key, (TABLE session),
        circle_keys, ${now}, ${getExpiryTime(now)}, ${concealedAt}, ${concealedAt}, ${isConcealed}
      FROM sender
      WHERE has_access AND NOT EXISTS (SELECT FROM trails WHERE parent_id = ${id})
      ON CONFLICT DO NOTHING
      RETURNING id, circle_keys
    ), trail AS (
      INSERT INTO trails (parent_id, parent_type, member_key, last_location, started_at)
      SELECT id, 'alarm', key, location, ${now} FROM alarm, sender
    ), first_point AS (
      INSERT INTO location_points (parent_id, device_time_ms, lat, lng, accuracy_m, at)
      SELECT id, coalesce(${deviceTimeMs}::float8, 0), point.*
      FROM alarm, sender,
        jsonb_to_record(location) AS point (lat float8, lng float8, "accuracyM" float8, at timestamptz)
      WHERE location IS NOT NULL
    ), matches AS (
      SELECT circle_keys,
        ARRAY(SELECT member_key FROM origin, presences WHERE ${isNearOrigin(now)}) AS nearby_keys
      FROM alarm
    ), buckets AS (${insertRecipients(id, recipientKeys, now)})
    SELECT has_access, display_name, location, circle_keys,
      EXISTS (SELECT FROM alarm) AS is_inserted,
      -- Faster than to_json, and faster for the driver to parse than an array.
      format('[%s]', array_to_string((SELECT nearby_keys FROM matches), ','))::json AS nearby_keys
    FROM sender
  `.execute(db);
  return rows[0];
}
