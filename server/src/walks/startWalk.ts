import type { Walk, WalkRequest } from '@bavn/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { commitWalkChange } from './commitWalkChange';
import { findRunningWalk } from './findRunningWalk';
import { readWalk } from './readWalks';

async function assertSubscribed(
  { db, clock }: ServerContext,
  memberKey: number,
): Promise<void> {
  await db
    .selectFrom('members')
    .select('key')
    .where('key', '=', memberKey)
    .where('accessEndsAt', '>', clock.now())
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'subscription_expired',
          'Starting a walk requires a subscription',
        ),
    );
}

/** Inserts nothing if `request.id` is in use or the member has a running walk. */
async function insertWalk(
  context: ServerContext,
  walkerKey: number,
  request: WalkRequest,
): Promise<void> {
  const { id, durationMin, graceMin, ...plan } = request;
  await commitWalkChange(context, async ({ transaction, now, addNotice }) => {
    if (
      await transaction
        .selectFrom('trails')
        .select('parentId')
        .where('parentId', '=', id)
        .executeTakeFirst()
    ) {
      return;
    }
    const etaAt = addMinutes(now, durationMin);
    const walk = await transaction
      .insertInto('walks')
      .values({
        id,
        walkerKey,
        state: 'active',
        startedAt: now,
        etaAt,
        graceMin,
        overdueAt: addMinutes(etaAt, graceMin),
        lastContactAt: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (walk) {
      await transaction
        .insertInto('trails')
        .values({
          parentId: id,
          parentType: 'walk',
          memberKey: walkerKey,
          startedAt: now,
        })
        .execute();
      await transaction
        .insertInto('walkPlans')
        .values({ walkId: id, plan })
        .execute();
      await addNotice('walk.started', walk);
    }
  });
  // The device must start tracking even if the HTTP response is lost.
  context.hub.publish([walkerKey], { type: 'walk.updated', walkId: id });
}

/** Idempotent on `request.id`. */
export async function startWalk(
  context: ServerContext,
  caller: Caller,
  request: WalkRequest,
): Promise<Walk> {
  const { db } = context;
  const ownWalkQuery = db
    .selectFrom('walks')
    .select('id')
    .where('id', '=', request.id)
    .where('walkerKey', '=', caller.memberKey);
  if (!(await ownWalkQuery.executeTakeFirst())) {
    await assertSubscribed(context, caller.memberKey);
    await insertWalk(context, caller.memberKey, request);
  }
  if (await ownWalkQuery.executeTakeFirst()) {
    return readWalk(context, caller, request.id);
  }
  throw (await findRunningWalk(db, caller.memberKey))
    ? new RequestError('walk_active', 'The member already has a running walk')
    : new RequestError('conflict', `id ${request.id} is already in use`);
}
