import type { ServerContext } from '../context';
import type { TrailUpdate } from '../locations/appendToTrail';
import { readAudience } from './audience';
import { postponeAlarmExpiry } from './postponeAlarmExpiry';
import { rematchAlarm } from './rematch';

export async function handleSenderReport(
  context: ServerContext,
  { parentId, memberKey, acceptedPositions }: TrailUpdate,
): Promise<void> {
  // Read first: the members whom this report alerts get the position in `alarm.new`.
  const { livePositionKeys } = await readAudience(context.locationDb, parentId);
  // Also runs for a replay, whose first attempt may have failed after storing the points.
  await rematchAlarm(context, parentId);
  const location = acceptedPositions.at(-1);
  if (location) {
    context.hub.publish([memberKey, ...livePositionKeys], {
      type: 'location.updated',
      parentType: 'alarm',
      parentId,
      location,
    });
  }
  await postponeAlarmExpiry(context, parentId);
}
