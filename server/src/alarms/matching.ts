import { sql } from 'kysely';
import { getFreshnessCutoff } from '../locations/datePoint';
import { selectBlockedKeys, selectSuspendedKeys } from '../safety/exclusions';

/**
 * SQL condition on `presences` and `origin (excluded_keys, lat, lng)`: the member
 * is to be alerted as nearby. Raising and both kinds of re-matching use this one rule.
 */
export function isNearOrigin(now: Date) {
  return sql<boolean>`(
    presences.bounding_box @> box(point(origin.lng, origin.lat))
    AND presences.located_at > ${getFreshnessCutoff(now)}
    -- 1 mm absorbs the rounding of a distance that equals the radius.
    AND get_distance_m(presences.lat, presences.lng, origin.lat, origin.lng) <= presences.radius_m + 0.001
    AND presences.member_key <> ALL(origin.excluded_keys)
    AND presences.member_key NOT IN (${selectSuspendedKeys})
  )`;
}

/** SQL query: the keys of the contacts who are alerted at any distance. */
export function selectContactKeys(senderKey: number) {
  return sql`
    SELECT contact_key FROM circle_links WHERE owner_key = ${senderKey} AND status = 'accepted'
  `;
}

/** SQL query: the `origin` row of each active alarm. */
export const selectActiveOrigins = sql`
  SELECT id, sender_key || ${selectBlockedKeys(sql`alarms.sender_key`)} AS excluded_keys,
    (last_location -> 'lat')::float8 AS lat, (last_location -> 'lng')::float8 AS lng
  FROM alarms JOIN trails ON parent_id = id
  WHERE state = 'active'
`;
