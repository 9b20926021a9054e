import { type Walk, WALK_EXTENSION_MIN } from '@bavn/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { hasVisibleAlarm } from '../alarms/findActiveAlarm';
import { listAcceptedContacts } from '../circle/readCircle';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { padDuration } from '../duress/padDuration';
import { raiseConcealedAlarm } from '../duress/reportDuress';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { identifyPin, verifyPin } from '../members/verifyPin';
import { commitWalkChange } from './commitWalkChange';
import { finishWalk } from './finishWalk';
import { readWalk } from './readWalks';

/** In a transaction, the row stays locked until the commit. */
function getOwnWalk(db: Database, { memberKey }: Caller, walkId: string) {
  return db
    .selectFrom('walks')
    .selectAll()
    .where('id', '=', walkId)
    .where('walkerKey', '=', memberKey)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'not_found',
          `The caller has no walk with id ${walkId}`,
        ),
    );
}

/** Idempotent: a walk that has already finished is returned unchanged. */
export async function confirmArrival(
  context: ServerContext,
  caller: Caller,
  walkId: string,
  pin: string,
): Promise<Walk> {
  await getOwnWalk(context.db, caller, walkId);
  const pinKind = await identifyPin(context, caller.memberKey, pin);
  if (await hasVisibleAlarm(context.db, caller.memberKey)) {
    throw new RequestError(
      'alarm_active',
      'A walk cannot arrive during an active alarm',
    );
  }
  await padDuration(async () => {
    if (pinKind === 'duress') {
      await raiseConcealedAlarm(context, caller, walkId);
    }
    await commitWalkChange(context, change =>
      finishWalk(change, walkId, 'pin'),
    );
  });
  return readWalk(context, caller, walkId);
}

/** Adds time to `etaAt`, or to the current time if `etaAt` has passed. */
export async function extendWalk(
  context: ServerContext,
  caller: Caller,
  walkId: string,
  pin: string,
): Promise<Walk> {
  await getOwnWalk(context.db, caller, walkId);
  await verifyPin(context, caller.memberKey, pin);
  await commitWalkChange(context, async ({ transaction, now, addNotice }) => {
    const walk = await getOwnWalk(transaction, caller, walkId);
    if (walk.endedAt) {
      throw new RequestError('walk_ended', `Walk ${walkId} has finished`);
    }
    const etaAt = addMinutes(max([walk.etaAt, now]), WALK_EXTENSION_MIN);
    await transaction
      .updateTable('walks')
      .set({
        state: 'active',
        etaAt,
        overdueAt: addMinutes(etaAt, walk.graceMin),
      })
      .where('id', '=', walkId)
      .execute();
    if (walk.state === 'overdue') {
      await addNotice('walk.extended', walk);
    }
  });
  const followers = await listAcceptedContacts(context.db, caller.memberKey);
  context.hub.publish(
    followers.map(({ key }) => key),
    { type: 'walk.updated', walkId },
  );
  return readWalk(context, caller, walkId);
}
