import { type RawBuilder, sql } from 'kysely';

/** SQL expression: the keys of the members whom this member has blocked, or who have blocked her. */
export function selectBlockedKeys(memberKey: number | RawBuilder<unknown>) {
  return sql<number[]>`ARRAY(
    SELECT blocked.key FROM members AS blocked
    WHERE blocked.identity_hash = ANY(ARRAY(SELECT identity_hash FROM blocks WHERE blocker_key = ${memberKey}))
    UNION ALL
    SELECT blocker_key FROM blocks
    WHERE identity_hash = (SELECT identity_hash FROM members AS own WHERE own.key = ${memberKey})
  )`;
}

/** SQL query: the keys of the members who get no alarms from outside their circles. */
export const selectSuspendedKeys = sql`
  SELECT key FROM members WHERE identity_hash = ANY(ARRAY(SELECT identity_hash FROM suspensions))
`;

/** SQL expression on `alarms`: the members who have no access to it, even if they were alerted. */
export const excludedKeys = sql<number[]>`(
  ${selectBlockedKeys(sql`alarms.sender_key`)}
  || ARRAY(${selectSuspendedKeys} AND key <> ALL(alarms.circle_keys))
)`;
