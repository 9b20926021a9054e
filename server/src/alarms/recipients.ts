import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../db/database';
import { getRedeliveryTime } from '../realtime/push';

/** Stored rows depend on this value. An alarm writes at most this many; a lookup reads one. */
const BUCKET_COUNT = sql.lit(8);

/** SQL condition: the member was alerted to the alarm in `alarmIdColumn`. */
export function wasAlerted(
  memberKey: number | RawBuilder<unknown>,
  alarmIdColumn = 'alarms.id',
) {
  return sql<boolean>`coalesce((
    SELECT ${memberKey} = ANY(member_keys) FROM alarm_recipients
    WHERE alarm_id = ${sql.ref(alarmIdColumn)} AND bucket = ${memberKey} % ${BUCKET_COUNT}
  ), false)`;
}

/** SQL expression on `alarms`: the number of keys in `column`. */
export function countRecipients(column: 'memberKeys' | 'reachedKeys') {
  return sql<number>`(
    SELECT coalesce(sum(cardinality(${sql.ref(column)})), 0)::integer
    FROM alarm_recipients WHERE alarm_id = alarms.id
  )`;
}

/** SQL array: the ids of all alarms that the member was alerted to. Each branch has its own index. */
export function selectAlertedAlarmIds(memberKey: number) {
  return sql<string[]>`ARRAY(
    SELECT alarm_id FROM alarm_recipients
    WHERE is_archived AND member_keys @> ARRAY[${memberKey}::integer]
    UNION ALL
    SELECT alarm_id FROM alarm_recipients
    WHERE NOT is_archived AND bucket = ${memberKey} % ${BUCKET_COUNT} AND ${memberKey} = ANY(member_keys)
  )`;
}

/** SQL statement that stores the member keys that `keyQuery` returns, for an alarm that has none. */
export function insertRecipients(
  alarmId: string,
  keyQuery: RawBuilder<unknown>,
  now: Date,
) {
  return sql`
    INSERT INTO alarm_recipients AS stored (alarm_id, bucket, member_keys, redeliver_at)
    SELECT ${alarmId}, key % ${BUCKET_COUNT}, array_agg(key), ${getRedeliveryTime(now)}
    FROM (${keyQuery}) AS recipients (key)
    GROUP BY key % ${BUCKET_COUNT}
  `;
}

/** SQL statement that appends the member keys that `keyQuery` returns, which must be new. */
export function appendRecipients(
  alarmId: string,
  keyQuery: RawBuilder<unknown>,
  now: Date,
) {
  return sql`
    ${insertRecipients(alarmId, keyQuery, now)}
    ON CONFLICT (alarm_id, bucket) DO UPDATE SET
      member_keys = stored.member_keys || excluded.member_keys,
      redeliver_at = least(stored.redeliver_at, excluded.redeliver_at)
  `;
}

/** SQL subquery: the alarm's id, with its row locked. Writers of several buckets cannot deadlock. */
export function selectLockedAlarmId(alarmId: string) {
  return sql`(SELECT id FROM alarms WHERE id = ${alarmId} FOR NO KEY UPDATE)`;
}

/** Adds those of `memberKeys` that are recipients to `column`. Idempotent. Returns whether a row matched. */
export async function markRecipients(
  db: Database,
  alarmId: string,
  column: 'reachedKeys' | 'pushedKeys',
  memberKeys: readonly number[],
): Promise<boolean> {
  if (memberKeys.length === 0) {
    return false;
  }
  const { numAffectedRows } = await sql`
    UPDATE alarm_recipients SET ${sql.ref(column)} = ARRAY(
      SELECT unnest(${sql.ref(column)})
      UNION (SELECT unnest(batch.keys) INTERSECT SELECT unnest(member_keys))
    )
    FROM (
      SELECT key % ${BUCKET_COUNT} AS bucket, array_agg(key) AS keys
      FROM unnest(${memberKeys}::integer[]) AS key GROUP BY 1
    ) AS batch
    WHERE alarm_id = ${selectLockedAlarmId(alarmId)} AND alarm_recipients.bucket = batch.bucket
  `.execute(db);
  return Boolean(numAffectedRows);
}

/** No member has this key. */
const DELETED_MEMBER_KEY = sql.lit(0);

/** Removes `memberKey` from the recipients of every alarm. An ended alarm keeps its count. */
export async function eraseRecipientKey(
  db: Database,
  memberKey: number,
): Promise<void> {
  await sql`
    WITH alerted_alarms AS (
      UPDATE alarms SET circle_keys = array_remove(circle_keys, ${memberKey}),
        retained_contact_keys = array_remove(retained_contact_keys, ${memberKey})
      WHERE id = ANY(${selectAlertedAlarmIds(memberKey)})
      RETURNING id, state
    )
    UPDATE alarm_recipients SET
      member_keys = CASE state
        WHEN 'active' THEN array_remove(member_keys, ${memberKey})
        ELSE array_replace(member_keys, ${memberKey}, ${DELETED_MEMBER_KEY})
      END,
      reached_keys = array_remove(reached_keys, ${memberKey}),
      pushed_keys = array_remove(pushed_keys, ${memberKey})
    FROM alerted_alarms
    WHERE alarm_id = alerted_alarms.id AND bucket = ${memberKey} % ${BUCKET_COUNT}
  `.execute(db);
}
