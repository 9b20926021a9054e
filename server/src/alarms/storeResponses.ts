import type { ResponseRequest } from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { selectFreshPosition } from '../locations/presence';
import { createHelperCodes } from './helperCode';
import { storeHelperLocations } from './helperLocation';
import { markRecipients } from './recipients';

type StatesByHelperKey = Map<number, ResponseRequest['state']>;

/** A repeat changes nothing, and `going` leaves `arrived` as it is. */
async function upsertResponses(
  transaction: Database,
  alarmId: string,
  responses: (ResponseRequest & { key: number; code?: string })[],
  now: Date,
): Promise<void> {
  await sql`
    WITH changed AS (
      INSERT INTO alarm_responses AS stored
        (alarm_id, helper_key, state, helper_code, is_sharing_location, going_at, updated_at)
      SELECT ${alarmId}, key, state, code, state = 'going',
        CASE WHEN state = 'going' THEN ${now}::timestamptz END, ${now}
      FROM json_to_recordset(${JSON.stringify(responses)}) AS (key integer, state text, code text)
      ON CONFLICT (alarm_id, helper_key) DO UPDATE SET
        state = excluded.state,
        is_confirmed_by_sender = false,
        is_sharing_location = excluded.is_sharing_location,
        location = NULL,
        helper_code = coalesce(stored.helper_code, excluded.helper_code),
        going_at = coalesce(stored.going_at, excluded.going_at),
        updated_at = excluded.updated_at
      WHERE (stored.state = 'declined') <> (excluded.state = 'declined')
      RETURNING state, going_at
    )
    UPDATE alarms SET going_count = going_count + (
      SELECT count(*) FILTER (WHERE state = 'going')
        - count(*) FILTER (WHERE state = 'declined' AND going_at IS NOT NULL)
      FROM changed
    )
    WHERE id = ${alarmId}
  `.execute(transaction);
}

/** Requires the alarm's lock. The statement count does not depend on the number of helpers. */
export async function storeResponses(
  transaction: Database,
  alarmId: string,
  statesByHelperKey: StatesByHelperKey,
  now: Date,
): Promise<void> {
  const helperKeys = [...statesByHelperKey.keys()];
  const goingKeys = helperKeys.filter(
    key => statesByHelperKey.get(key) === 'going',
  );
  const codesByKey = await createHelperCodes(transaction, alarmId, goingKeys);
  const responses = [...statesByHelperKey].map(([key, state]) => ({
    key,
    state,
    code: codesByKey.get(key),
  }));
  await upsertResponses(transaction, alarmId, responses, now);
  await storeHelperLocations(
    transaction,
    alarmId,
    sql`SELECT key, ${selectFreshPosition(sql.ref('key'), now)} FROM unnest(${goingKeys}::integer[]) AS key`,
  );
  // A response proves receipt, even if the acknowledgement was lost.
  await markRecipients(transaction, alarmId, 'reachedKeys', helperKeys);
}
