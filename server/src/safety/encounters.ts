import {
  BLOCK_CANDIDATE_RETENTION_MS,
  type BlockCandidate,
  type HelperList,
} from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import { wasAlerted } from '../alarms/recipients';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';

const MAX_LISTED_MEMBERS = 200;

function getRetentionCutoff({ clock }: ServerContext): Date {
  return subMilliseconds(clock.now(), BLOCK_CANDIDATE_RETENTION_MS);
}

/** SQL query: `(other_key, relation, met_at)` for each circle link, former link and helper of the member. */
function selectEncounters(memberKey: number) {
  return sql`
    SELECT CASE WHEN owner_key = ${memberKey} THEN contact_key ELSE owner_key END AS other_key,
      'circle' AS relation, created_at AS met_at
    FROM circle_links WHERE owner_key = ${memberKey} OR contact_key = ${memberKey}
    UNION ALL
    SELECT other_key, 'former_circle', removed_at FROM former_links WHERE member_key = ${memberKey}
    UNION ALL
    SELECT helper_key, 'helper', going_at
    FROM sender_alarms JOIN sender_alarm_responses ON alarm_id = sender_alarms.id
    WHERE sender_key = ${memberKey} AND going_at IS NOT NULL
  `;
}

/** Leaves out the senders of received alarms: that would be a list of people who were in danger. */
export async function listBlockCandidates(
  context: ServerContext,
  memberKey: number,
): Promise<BlockCandidate[]> {
  const { rows } = await sql<Omit<BlockCandidate, 'metAt'> & { metAt: Date }>`
    SELECT id, display_name, relation, met_at
    FROM (
      SELECT DISTINCT ON (other_key) * FROM (${selectEncounters(memberKey)}) AS encounter
      WHERE relation = 'circle' OR met_at > ${getRetentionCutoff(context)}
      ORDER BY other_key, relation = 'circle' DESC, met_at DESC
    ) AS candidate
    JOIN members ON key = other_key
    WHERE identity_hash NOT IN (SELECT identity_hash FROM blocks WHERE blocker_key = ${memberKey})
    ORDER BY met_at DESC, key LIMIT ${MAX_LISTED_MEMBERS}
  `.execute(context.db);
  return rows.map(row => ({ ...row, metAt: row.metAt.toISOString() }));
}

/** Unlike the history, it includes those who recently withdrew or were blocked, so that they can be reported. */
export async function listAlarmHelpers(
  context: ServerContext,
  senderKey: number,
  alarmId: string,
): Promise<HelperList> {
  const { db } = context;
  await db
    .selectFrom('senderAlarms')
    .select('id')
    .where(eb => eb.and({ id: alarmId, senderKey }))
    .executeTakeFirstOrThrow(
      () =>
        new RequestError('not_found', `The caller raised no alarm ${alarmId}`),
    );
  const helpers = await db
    .selectFrom('senderAlarmResponses')
    .innerJoin('members', 'key', 'helperKey')
    .select(['id', 'displayName'])
    .where('alarmId', '=', alarmId)
    .where(eb =>
      eb('state', '<>', 'declined').or(
        'goingAt',
        '>',
        getRetentionCutoff(context),
      ),
    )
    .orderBy('arrivedAt')
    .orderBy('goingAt')
    .limit(MAX_LISTED_MEMBERS)
    .execute();
  return { helpers };
}

/** The member with `otherId`, if the two have shared a circle link or an alarm. */
export function findEncounteredMember(
  db: Database,
  memberKey: number,
  otherId: string,
) {
  return db
    .selectFrom('members')
    .select(['key', 'identityHash'])
    .where('id', '=', otherId)
    .where(
      sql<boolean>`(
        key IN (SELECT other_key FROM (${selectEncounters(memberKey)}) AS encounter)
        OR EXISTS (SELECT FROM alarms WHERE sender_key = members.key AND ${wasAlerted(memberKey)})
      )`,
    )
    .executeTakeFirst();
}

/** Call it in the transaction that deletes a circle link. */
export async function storeFormerLink(
  transaction: Database,
  { ownerKey, contactKey }: { ownerKey: number; contactKey: number },
  removedAt: Date,
): Promise<void> {
  await transaction
    .insertInto('formerLinks')
    .values(
      [
        { memberKey: ownerKey, otherKey: contactKey, removedAt },
        { memberKey: contactKey, otherKey: ownerKey, removedAt },
        // A fixed order prevents a deadlock with the removal of the reverse link.
      ].sort((left, right) => left.memberKey - right.memberKey),
    )
    .onConflict(conflict =>
      conflict.columns(['memberKey', 'otherKey']).doUpdateSet({ removedAt }),
    )
    .execute();
}

export async function deleteExpiredFormerLinks(
  context: ServerContext,
): Promise<void> {
  await context.db
    .deleteFrom('formerLinks')
    .where('removedAt', '<=', getRetentionCutoff(context))
    .execute();
}
