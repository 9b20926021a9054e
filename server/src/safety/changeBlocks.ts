import type { BlockList, BlockRequest } from '@bavn/protocol';
import { findActiveAlarm, findConcealedAlarm } from '../alarms/findActiveAlarm';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createTryLaterError, RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { verifyPin } from '../members/verifyPin';
import { findEncounteredMember, storeFormerLink } from './encounters';
import { readBlockList } from './readBlocks';
import { removeFromAlarm } from './removeFromAlarm';

/** Returns `true` if the two had a circle link. */
async function storeBlock(
  transaction: Database,
  blockerKey: number,
  { key: blockedKey, identityHash }: { key: number; identityHash: Buffer },
  createdAt: Date,
): Promise<boolean> {
  const bothKeys = [blockerKey, blockedKey];
  // The locks serialize the block with a circle request from either side.
  await transaction
    .selectFrom('members')
    .select('key')
    .where('key', 'in', bothKeys)
    .orderBy('key')
    .forNoKeyUpdate()
    .execute();
  await transaction
    .insertInto('blocks')
    .values({ blockerKey, identityHash, createdAt })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await transaction
    .deleteFrom('notices')
    .where('recipientKey', 'in', bothKeys)
    .where('subjectKey', 'in', bothKeys)
    .whereRef('recipientKey', '<>', 'subjectKey')
    .execute();
  const link = await transaction
    .deleteFrom('circleLinks')
    .where('ownerKey', 'in', bothKeys)
    .where('contactKey', 'in', bothKeys)
    .returning(['ownerKey', 'contactKey'])
    .executeTakeFirst();
  if (link) {
    await storeFormerLink(transaction, link, createdAt);
  }
  return link !== undefined;
}

async function removeFromActiveAlarm(
  context: ServerContext,
  memberKey: number,
  senderKey: number,
): Promise<void> {
  const alarm = await findActiveAlarm(context.db, senderKey);
  if (alarm) {
    await removeFromAlarm(context, { alarmId: alarm.id, senderKey, memberKey });
  }
}

/** Idempotent, and effective in both directions. It needs the PIN because it applies to a running alarm or walk. */
export async function blockMember(
  context: ServerContext,
  { memberKey }: Caller,
  { memberId, pin }: BlockRequest,
): Promise<BlockList> {
  const { db, clock, hub } = context;
  const blocked = await findEncounteredMember(db, memberKey, memberId);
  if (!blocked) {
    throw new RequestError(
      'not_found',
      'memberId shares no circle link or alarm with the caller',
    );
  }
  await verifyPin(context, memberKey, pin);
  if (await findConcealedAlarm(db, memberKey)) {
    throw createTryLaterError();
  }

  const hadLink = await db
    .transaction()
    .execute(transaction =>
      storeBlock(transaction, memberKey, blocked, clock.now()),
    );
  if (hadLink) {
    hub.publish([memberKey, blocked.key], { type: 'circle.updated' });
  }
  await removeFromActiveAlarm(context, blocked.key, memberKey);
  await removeFromActiveAlarm(context, memberKey, blocked.key);
  return readBlockList(context, memberKey);
}

/** Restores no circle link. */
export async function removeBlock(
  context: ServerContext,
  { memberKey }: Caller,
  blockId: string,
  pin: string,
): Promise<BlockList> {
  const { db } = context;
  await db
    .selectFrom('blocks')
    .select('id')
    .where('id', '=', blockId)
    .where('blockerKey', '=', memberKey)
    .executeTakeFirstOrThrow(
      () => new RequestError('not_found', `The caller has no block ${blockId}`),
    );
  await verifyPin(context, memberKey, pin);
  await db.deleteFrom('blocks').where('id', '=', blockId).execute();
  return readBlockList(context, memberKey);
}
