import type { ArrivalMethod } from '@bavn/protocol';
import { endTrail } from '../locations/trails';
import type { WalkChange } from './commitWalkChange';

/** Without an `arrivalMethod` the walk ends not confirmed safe. A finished walk is unaffected. */
export async function finishWalk(
  { transaction, now, addNotice }: WalkChange,
  walkId: string,
  arrivalMethod: ArrivalMethod | null,
): Promise<void> {
  const isConfirmedSafe = arrivalMethod !== null;
  const walk = await transaction
    .updateTable('walks')
    .set({
      state: isConfirmedSafe ? 'arrived' : 'ended',
      arrivalMethod,
      endedAt: now,
      isContactLost: false,
    })
    .set(eb => ({
      isHiddenFromFollowers:
        isConfirmedSafe &&
        eb
          .exists(
            eb
              .selectFrom('alarms')
              .select('alarms.id')
              .whereRef('senderKey', '=', 'walkerKey')
              .where('alarms.state', '=', 'active')
              .where('concealedAt', 'is not', null),
          )
          .$castTo<boolean>(),
    }))
    .where('id', '=', walkId)
    .where('endedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (walk) {
    await endTrail(transaction, walkId, { endedAt: now, isConfirmedSafe });
    await addNotice(isConfirmedSafe ? 'walk.arrived' : 'walk.ended', walk);
  }
}
