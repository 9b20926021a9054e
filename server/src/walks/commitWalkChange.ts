import { randomUUID } from 'node:crypto';
import type { WalkNotice } from '@bavn/protocol';
import { listAcceptedContacts } from '../circle/readCircle';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Delivery } from '../realtime/hub';
import { deliverNotice, type Notice, storeNotice } from '../realtime/notices';
import type { WalkRow } from './tables';

export interface WalkChange {
  transaction: Database;
  now: Date;
  /** Stores a notice for the walk's followers in `transaction`. */
  addNotice: (type: WalkNotice['type'], walk: WalkRow) => Promise<void>;
}

/** The walker is notified of the changes of state that she did not make herself. */
function shouldNotifyWalker(type: WalkNotice['type'], walk: WalkRow): boolean {
  return (
    type === 'walk.overdue' ||
    type === 'walk.ended' ||
    walk.arrivalMethod === 'geofence'
  );
}

async function buildNotice(
  db: Database,
  type: WalkNotice['type'],
  walk: WalkRow,
  followerKeys: number[],
  now: Date,
): Promise<Notice> {
  const walker = await db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('key', '=', walk.walkerKey)
    .executeTakeFirstOrThrow();
  return {
    recipientKeys: shouldNotifyWalker(type, walk)
      ? [...followerKeys, walk.walkerKey]
      : followerKeys,
    subjectKey: walk.walkerKey,
    event: {
      type,
      noticeId: randomUUID(),
      walkId: walk.id,
      walker,
      arrivalMethod: walk.arrivalMethod,
      occurredAt: now.toISOString(),
    },
  };
}

/** Commits `applyChange` together with its notices, then delivers them. */
export async function commitWalkChange(
  context: ServerContext,
  applyChange: (change: WalkChange) => Promise<void>,
  db: Database = context.db,
): Promise<void> {
  const now = context.clock.now();
  const notices: Notice[] = [];
  const silentDeliveries: Delivery[] = [];
  await db.transaction().execute(transaction =>
    applyChange({
      transaction,
      now,
      async addNotice(type, walk) {
        const followers = await listAcceptedContacts(
          transaction,
          walk.walkerKey,
        );
        const followerKeys = followers.map(({ key }) => key);
        if (walk.isHiddenFromFollowers) {
          silentDeliveries.push({
            memberKeys: followerKeys,
            event: { type: 'walk.updated', walkId: walk.id },
          });
        }
        const notifiedKeys = walk.isHiddenFromFollowers ? [] : followerKeys;
        const notice = await buildNotice(
          transaction,
          type,
          walk,
          notifiedKeys,
          now,
        );
        await storeNotice(transaction, notice, now);
        notices.push(notice);
      },
    }),
  );
  context.hub.publishAll(silentDeliveries);
  await Promise.all(notices.map(notice => deliverNotice(context, notice)));
}
