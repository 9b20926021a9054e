import type { ServerContext } from '../context';
import { unregisterDisconnectedServers } from './connectionRegistry';
import { deleteExpiredNotices, redeliverNotices } from './notices';

/** A server that crashed may have committed changes that it never published. */
async function recoverFromServerCrash({
  db,
  hub,
}: ServerContext): Promise<void> {
  if ((await unregisterDisconnectedServers(db)) > 0) {
    hub.resyncAllClients();
  }
}

export const realtimeSweeps = {
  recoverFromServerCrash,
  deleteExpiredNotices,
  redeliverNotices,
};
