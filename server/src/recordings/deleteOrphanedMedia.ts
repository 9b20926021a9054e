import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getMediaAgeMs, listAlarmDirectories, removeMedia } from './mediaFiles';

async function removeDeletedAlarmMedia(context: ServerContext): Promise<void> {
  const { db } = context;
  const deletions = await db.selectFrom('mediaDeletions').selectAll().execute();
  await Promise.all(
    deletions.map(async ({ alarmId }) => {
      await removeMedia(context, alarmId);
      await db
        .deleteFrom('mediaDeletions')
        .where('alarmId', '=', alarmId)
        .execute();
    }),
  );
}

async function removeExpiredMedia(context: ServerContext): Promise<void> {
  const alarmIds = await listAlarmDirectories(context);
  const cutoff = subMilliseconds(context.clock.now(), RECORDING_RETENTION_MS);
  const { rows } = await sql<{ id: string; isExpired: boolean }>`
    SELECT id, started_at IS NOT NULL AS is_expired
    FROM unnest(${alarmIds}::uuid[]) AS directories (id)
    LEFT JOIN alarms USING (id)
    WHERE started_at IS NULL OR started_at <= ${cutoff}
  `.execute(context.db);

  await Promise.all(
    rows.map(async ({ id, isExpired }) => {
      // A missing row may mean a wrong DATABASE_URL or a restored backup, so the directory's age decides.
      if (
        isExpired ||
        (await getMediaAgeMs(context, id)) >= RECORDING_RETENTION_MS
      ) {
        await removeMedia(context, id);
      }
    }),
  );
}

/**
 * Removes the directory of every alarm that is deleted or past its retention,
 * including files that never got a row. Call it after committing a member's
 * deletion. It is also a sweep, so a crash in between leaves nothing behind.
 */
export async function deleteOrphanedMedia(
  context: ServerContext,
): Promise<void> {
  // Concurrent, so that one directory that cannot be removed keeps no other.
  await Promise.all([
    removeDeletedAlarmMedia(context),
    removeExpiredMedia(context),
  ]);
}
