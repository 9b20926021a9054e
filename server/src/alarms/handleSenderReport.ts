import type { ServerContext } from '../context';
import type { TrailUpdate } from '../locations/appendToTrail';
import { readAudience } from './audience';
import { postponeAlarmExpiry } from './postponeAlarmExpiry';
import { rematchAlarm } from './rematch';

export async function handleSenderReport(
  context: ServerContext,
  { parentId, memberKey, acceptedPositions }: TrailUpdate,
): Promise<void> {
  const location = acceptedPositions.at(-1);
  if (location) {
    const { livePositionKeys } = await readAudience(
      context.locationDb,
      parentId,
    );
    context.hub.publish([memberKey, ...livePositionKeys], {
      type: 'location.updated',
      parentType: 'alarm',
      parentId,
      location,
    });
  }
  // Also runs for a replay, whose first attempt may have failed after storing the points.
  await rematchAlarm(context, parentId);
  await postponeAlarmExpiry({ ...context, db: context.locationDb }, parentId);
}
