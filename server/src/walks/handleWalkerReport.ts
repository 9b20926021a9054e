import { type Position, WALK_CONTACT_TIMEOUT_MS } from '@bavn/protocol';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';
import { hasVisibleAlarm } from '../alarms/findActiveAlarm';
import { listAcceptedContacts } from '../circle/readCircle';
import type { ServerContext } from '../context';
import type { TrailUpdate } from '../locations/appendToTrail';
import { commitWalkChange, type WalkChange } from './commitWalkChange';
import { finishWalk } from './finishWalk';
import { advanceGeofence, hasArrived } from './geofence';

async function applyPositions(
  change: WalkChange,
  update: TrailUpdate,
  newestPosition: Position,
): Promise<void> {
  const { transaction, now } = change;
  const walk = await transaction
    .selectFrom('walks')
    .innerJoin('walkPlans', 'walkPlans.walkId', 'walks.id')
    .selectAll('walks')
    .select(eb => eb.ref('plan', '->').key('destination').as('destination'))
    .where('id', '=', update.parentId)
    .where('endedAt', 'is', null)
    .forNoKeyUpdate('walks')
    .executeTakeFirst();
  if (!walk?.destination) {
    return;
  }

  const geofence = advanceGeofence(
    walk,
    walk.destination,
    update.acceptedPositions,
    now,
  );
  const lastContactAt = max([walk.lastContactAt, newestPosition.at]);
  const isContactRestored =
    walk.isContactLost &&
    differenceInMilliseconds(now, lastContactAt) < WALK_CONTACT_TIMEOUT_MS;
  await transaction
    .updateTable('walks')
    .set({
      ...geofence,
      lastContactAt,
      isContactLost: walk.isContactLost && !isContactRestored,
      batteryLevel: update.batteryLevel ?? walk.batteryLevel,
    })
    .where('id', '=', walk.id)
    .execute();

  if (
    hasArrived(geofence) &&
    !(await hasVisibleAlarm(transaction, walk.walkerKey))
  ) {
    await finishWalk(change, walk.id, 'geofence');
  } else if (isContactRestored) {
    await change.addNotice('walk.contact_restored', walk);
  }
}

export async function handleWalkerReport(
  context: ServerContext,
  update: TrailUpdate,
): Promise<void> {
  const { locationDb, hub } = context;
  const location = update.acceptedPositions.at(-1);
  if (!location) {
    return;
  }
  const { parentId, memberKey, batteryLevel } = update;
  const followers = await listAcceptedContacts(locationDb, memberKey);
  hub.publish([memberKey, ...followers.map(({ key }) => key)], {
    type: 'location.updated',
    parentType: 'walk',
    parentId,
    location,
    batteryLevel,
  });
  await commitWalkChange(
    context,
    change => applyPositions(change, update, location),
    locationDb,
  );
}
