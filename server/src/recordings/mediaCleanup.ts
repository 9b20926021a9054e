import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getMediaAgeMs, listAlarmDirectories, removeMedia } from './mediaFiles';

/** Call it after committing a member's deletion. It is also a sweep, which covers a crash in between. */
export async function removeDeletedAlarmMedia(
  context: ServerContext,
): Promise<void> {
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

/** Removes the directory of every alarm past its retention, including files that have no row. */
export async function removeExpiredMedia(
  context: ServerContext,
): Promise<void> {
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
