import { writePresencesAndRematch } from '../alarms/rematch';
import type { ServerContext } from '../context';
import { updatePresenceRadius } from './presence';

/** Call it after a change of `members.alertRadiusKm` is committed. */
export async function applyRadiusChange(
  context: ServerContext,
  memberKey: number,
): Promise<void> {
  await writePresencesAndRematch(context, updatePresenceRadius(memberKey));
}
