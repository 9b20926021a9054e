import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { listAlarmDirectories, removeMedia } from './mediaFiles';

/**
 * Removes the directory of every alarm that is deleted or past its retention,
 * including files that never got a row. Call it after committing a member's
 * deletion. It is also a sweep, so a crash in between leaves nothing behind.
 */
export async function deleteOrphanedMedia(
  context: ServerContext,
): Promise<void> {
  const alarmIds = await listAlarmDirectories(context);
  const cutoff = subMilliseconds(context.clock.now(), RECORDING_RETENTION_MS);
  const { rows: orphans } = await sql<{ id: string }>`
    SELECT id FROM unnest(${alarmIds}::uuid[]) AS directories (id)
    WHERE NOT EXISTS (
      SELECT FROM alarms WHERE alarms.id = directories.id AND started_at > ${cutoff}
    )
  `.execute(context.db);

  // Concurrent, so that one directory that cannot be removed keeps no other.
  await Promise.all(orphans.map(({ id }) => removeMedia(context, id)));
}
