import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { isWithinTravelLimit } from '../locations/presence';
import { readActiveSnapshot } from './alarmSnapshot';
import { deliverAlarm, type Recipients } from './deliverAlarm';
import { lockActiveAlarm } from './lockActiveAlarm';
import {
  isNearOrigin,
  selectActiveOrigins,
  selectContactKeys,
} from './matching';
import { appendRecipients, wasAlerted } from './recipients';
import { scheduleSenderUpdate } from './scheduleUpdates';

/** Stores and returns the members who match now and were not alerted before. */
async function insertNewRecipients(
  transaction: Database,
  {
    alarmId,
    memberKeys,
    now,
  }: { alarmId: string; memberKeys?: number[]; now: Date },
): Promise<Recipients | undefined> {
  // The lock precedes the statement, so its snapshot holds every earlier recipient.
  const alarm = await lockActiveAlarm(transaction, alarmId);
  if (!alarm) {
    return undefined;
  }
  // MATERIALIZED keeps a search among a few members off the spatial index.
  const candidates = memberKeys
    ? sql`MATERIALIZED (SELECT * FROM presences WHERE member_key = ANY(${memberKeys}))`
    : sql`(TABLE presences)`;
  const newKeys = sql`TABLE new_circle UNION ALL TABLE new_nearby`;
  const { rows } = await sql<Recipients>`
    WITH origin AS MATERIALIZED (${selectActiveOrigins} AND id = ${alarmId}),
    candidates AS ${candidates},
    alerted (key) AS (SELECT unnest(member_keys) FROM alarm_recipients WHERE alarm_id = ${alarmId}),
    contacts (key) AS (${selectContactKeys(alarm.senderKey)}),
    new_circle AS (SELECT key FROM contacts WHERE key NOT IN (TABLE alerted)),
    new_nearby (key) AS (
      SELECT member_key FROM origin, candidates AS presences
      WHERE member_key NOT IN (TABLE alerted UNION ALL TABLE contacts)
        AND ${isNearOrigin(now)} AND ${isWithinTravelLimit(now)}
    ),
    circle_update AS (
      UPDATE alarms SET circle_keys = ARRAY(SELECT unnest(circle_keys) UNION TABLE contacts)
      WHERE id = ${alarmId} AND NOT circle_keys @> ARRAY(TABLE contacts)
    ),
    buckets AS (${appendRecipients(alarmId, newKeys, now)})
    SELECT ARRAY(TABLE new_circle) AS circle_keys, to_json(ARRAY(TABLE new_nearby)) AS nearby_keys
  `.execute(transaction);
  return rows[0];
}

/** Alerts new contacts and new nearby members, once each. `memberKeys` limits the nearby search. */
export async function rematchAlarm(
  context: ServerContext,
  alarmId: string,
  memberKeys?: number[],
): Promise<void> {
  const now = context.clock.now();
  const db = context.locationDb;
  const recipients = await db
    .transaction()
    .execute(transaction =>
      insertNewRecipients(transaction, { alarmId, memberKeys, now }),
    );
  if (
    !recipients ||
    recipients.circleKeys.length + recipients.nearbyKeys.length === 0
  ) {
    return;
  }
  const snapshot = await readActiveSnapshot({ ...context, db }, alarmId);
  if (snapshot) {
    deliverAlarm(context, snapshot, recipients);
    scheduleSenderUpdate(context, alarmId);
  }
}

/**
 * Runs `presenceWrite`, a statement that returns rows of `presences`, and alerts
 * those members to the active alarms that now match. With none, it is one round trip.
 */
export async function writePresencesAndRematch(
  context: ServerContext,
  presenceWrite: RawBuilder<unknown>,
): Promise<void> {
  const now = context.clock.now();
  const memberKey = sql.ref('presences.member_key');
  const { rows } = await sql<{ id: string; memberKeys: number[] }>`
    WITH written AS (${presenceWrite}), origin AS MATERIALIZED (${selectActiveOrigins})
    SELECT origin.id, array_agg(${memberKey}) AS member_keys
    FROM written AS presences, origin
    -- CASE fixes the order: the recipient lookup runs only for alarms within the radius.
    WHERE CASE WHEN ${isNearOrigin(now)}
      THEN NOT ${wasAlerted(memberKey, 'origin.id')} AND ${isWithinTravelLimit(now)}
    END
    GROUP BY origin.id
  `.execute(context.locationDb);
  await Promise.all(
    rows.map(({ id, memberKeys }) => rematchAlarm(context, id, memberKeys)),
  );
}
