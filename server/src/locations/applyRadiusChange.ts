import type { ServerContext } from '../context';
import { syncPresenceRadius } from './presence';

/** Call it after a change of `members.alertRadiusKm` is committed. */
export async function applyRadiusChange(
  context: ServerContext,
  memberKey: number,
): Promise<void> {
  await syncPresenceRadius(context.db, memberKey);
}
