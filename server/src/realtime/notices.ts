import { DAY_MS, type NoticeList } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { getRedeliveryTime, preparePushes, sendPushes } from './push';
import type { NoticeEvent } from './tables';

const NOTICE_RETENTION_MS = 30 * DAY_MS;
/** A retry waits this fraction of the notice's age, so that invalid tokens do not fill every sweep. */
const BACKOFF_FRACTION = 0.1;

export interface Notice {
  recipientKeys: readonly number[];
  /** The member whom `event` names. Deleting that member deletes the notice. */
  subjectKey: number;
  /** All recipients share one `noticeId`. It must hold no position. */
  event: NoticeEvent;
}

/** Call it in the transaction that makes the change, and `deliverNotice` after the commit. */
export async function storeNotice(
  transaction: Database,
  { recipientKeys, subjectKey, event }: Notice,
  createdAt: Date,
): Promise<void> {
  // The row lock skips a recipient who is being deleted, instead of violating the foreign key.
  await sql`
    INSERT INTO notices (recipient_key, id, subject_key, event, created_at, redeliver_at)
    SELECT key, ${event.noticeId}, ${subjectKey}, ${JSON.stringify(event)},
      ${createdAt}, ${getRedeliveryTime(createdAt)}
    FROM members WHERE key = ANY(${recipientKeys}) FOR KEY SHARE
  `.execute(transaction);
}

async function cancelRedelivery(
  db: Database,
  noticeId: string,
  recipientKeys: readonly number[],
): Promise<void> {
  if (recipientKeys.length > 0) {
    await db
      .updateTable('notices')
      .set({ redeliverAt: null })
      .where('id', '=', noticeId)
      .where(sql<boolean>`recipient_key = ANY(${recipientKeys})`)
      .execute();
  }
}

/** Sends a stored notice by socket, or by push where there is none. Never rejects, and does not wait for the push sender. */
export async function deliverNotice(
  context: ServerContext,
  { recipientKeys: memberKeys, event }: Notice,
): Promise<void> {
  context.hub.publish(memberKeys, event);
  try {
    const pushes = await preparePushes(
      context,
      [{ memberKeys, event }],
      'disconnected',
    );
    context.backgroundTasks.start(async () => {
      const { pushedKeys } = await sendPushes(context, pushes);
      await cancelRedelivery(context.db, event.noticeId, pushedKeys);
    });
  } catch (err) {
    context.log.error({ err }, 'notice push failed');
  }
}

/** Covers a half-open socket, a failed push, and a crash between the commit and the send. */
export async function redeliverNotices(context: ServerContext): Promise<void> {
  const { db, hub, clock } = context;
  const now = clock.now();
  // Postponing `redeliver_at` leases the rows to this server.
  const { rows } = await sql<{ memberKeys: number[]; event: NoticeEvent }>`
    WITH leased AS (
      UPDATE notices SET redeliver_at = greatest(
        ${getRedeliveryTime(now)},
        ${now}::timestamptz + (${now} - created_at) * ${BACKOFF_FRACTION}
      )
      WHERE (recipient_key, id) IN (
        SELECT recipient_key, id FROM notices WHERE redeliver_at <= ${now} FOR UPDATE SKIP LOCKED
      )
      RETURNING recipient_key, event, sequence_number
    )
    SELECT array_agg(recipient_key) AS member_keys, event
    FROM leased GROUP BY event ORDER BY min(sequence_number)
  `.execute(db);
  hub.publish([...new Set(rows.flatMap(row => row.memberKeys))], {
    type: 'resync',
  });
  const pushes = await preparePushes(context, rows, 'all');
  // A push that hangs must not delay the next sweep.
  context.backgroundTasks.start(async () => {
    const { failedKeys } = await sendPushes(context, pushes);
    for (const { memberKeys, event } of rows) {
      await cancelRedelivery(
        db,
        event.noticeId,
        memberKeys.filter(key => !failedKeys.has(key)),
      );
    }
  });
}

export async function listNotices(
  { db }: ServerContext,
  recipientKey: number,
): Promise<NoticeList> {
  const rows = await db
    .selectFrom('notices')
    .select('event')
    .where('recipientKey', '=', recipientKey)
    .orderBy('sequenceNumber')
    .execute();
  return { notices: rows.map(({ event }) => event) };
}

export async function acknowledgeNotice(
  { db }: ServerContext,
  recipientKey: number,
  noticeId: string,
): Promise<void> {
  await db
    .deleteFrom('notices')
    .where('recipientKey', '=', recipientKey)
    .where('id', '=', noticeId)
    .execute();
}

export async function deleteExpiredNotices({
  db,
  clock,
}: ServerContext): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - NOTICE_RETENTION_MS);
  await db.deleteFrom('notices').where('createdAt', '<=', cutoff).execute();
}
