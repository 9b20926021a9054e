import { sql } from 'kysely';
import type { Database } from '../db/database';
import { excludedKeys } from '../safety/exclusions';

/** The recipients who may still read an alarm. A removed, blocked or suspended one is in no list. */
interface Audience {
  circleKeys: number[];
  nearbyKeys: number[];
  /** The circle, and the nearby members in state `going` or `arrived`. */
  noticeKeys: number[];
  /** The circle, and the nearby members who have not declined. */
  livePositionKeys: number[];
}

/** SQL expression on `alarms`: those of `circle_keys` whose link still exists or is retained. */
export const linkedCircleKeys = sql<number[]>`ARRAY(
  SELECT contact_key FROM circle_links
  WHERE owner_key = alarms.sender_key AND status = 'accepted' AND contact_key = ANY(alarms.circle_keys)
  UNION (SELECT unnest(alarms.retained_contact_keys) INTERSECT SELECT unnest(alarms.circle_keys))
)`;

export async function readAudience(
  db: Database,
  alarmId: string,
): Promise<Audience> {
  // JSON arrays parse faster than PostgreSQL arrays.
  const row = await db
    .selectFrom('alarms')
    .select([
      'circleKeys',
      linkedCircleKeys.as('linkedKeys'),
      excludedKeys.as('excludedKeys'),
      sql<number[][]>`(
        SELECT coalesce(json_agg(member_keys), '[]') FROM alarm_recipients WHERE alarm_id = alarms.id
      )`.as('buckets'),
      sql<Record<number, string>>`(
        SELECT coalesce(json_object_agg(helper_key, state), '{}')
        FROM alarm_responses WHERE alarm_id = alarms.id
      )`.as('statesByKey'),
    ])
    .where('id', '=', alarmId)
    .executeTakeFirstOrThrow();

  const { statesByKey } = row;
  const hasAccess = (key: number) => !row.excludedKeys.includes(key);
  const circleKeys = row.linkedKeys.filter(hasAccess);
  const nearbyKeys = row.buckets
    .flat()
    .filter(key => hasAccess(key) && !row.circleKeys.includes(key));
  const hasNotDeclined = (key: number) => statesByKey[key] !== 'declined';
  const isHelper = (key: number) => key in statesByKey && hasNotDeclined(key);
  return {
    circleKeys,
    nearbyKeys,
    noticeKeys: [...circleKeys, ...nearbyKeys.filter(isHelper)],
    livePositionKeys: [...circleKeys, ...nearbyKeys.filter(hasNotDeclined)],
  };
}
