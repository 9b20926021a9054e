import type { ServerContext } from '../context';
import { removeDeletedAlarmMedia, removeExpiredMedia } from './mediaCleanup';

async function deleteExpiredRecordings({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .deleteFrom('recordings')
    .where('deleteAt', '<=', clock.now())
    .execute();
}

export const recordingSweeps = {
  deleteExpiredRecordings,
  removeExpiredMedia,
  removeDeletedAlarmMedia,
};
