import type { ServerContext } from '../context';
import { deleteOrphanedMedia } from './deleteOrphanedMedia';

async function deleteExpiredRecordings({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('recordings')
    .where('deleteAt', '<=', clock.now())
    .execute();
}

export const recordingSweeps = { deleteExpiredRecordings, deleteOrphanedMedia };
