import type { ServerContext } from '../context';

async function deleteExpiredTrails({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db.deleteFrom('trails').where('deleteAt', '<=', clock.now()).execute();
}

export const locationSweeps = { deleteExpiredTrails };
