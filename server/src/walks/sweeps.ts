import { WALK_CONTACT_TIMEOUT_MS, WALK_EXPIRY_MS } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { ServerContext } from '../context';
import { commitWalkChange, type WalkChange } from './commitWalkChange';
import { finishWalk } from './finishWalk';

/** Keeps the row locks short after an outage; the next sweep continues. */
const BATCH_SIZE = 500;

async function applyDeadlines(change: WalkChange): Promise<void> {
  const { transaction, now, addNotice } = change;
  const contactCutoff = subMilliseconds(now, WALK_CONTACT_TIMEOUT_MS);
  const expiryCutoff = subMilliseconds(now, WALK_EXPIRY_MS);
  const dueWalks = await transaction
    .selectFrom('walks')
    .selectAll()
    .where('endedAt', 'is', null)
    .where(eb =>
      eb.or([
        eb('isContactLost', '=', false).and(
          'lastContactAt',
          '<=',
          contactCutoff,
        ),
        eb('state', '=', 'active').and('overdueAt', '<', now),
        eb('lastContactAt', '<=', expiryCutoff),
      ]),
    )
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

  for (const walk of dueWalks) {
    const walkUpdate = transaction
      .updateTable('walks')
      .where('id', '=', walk.id);
    if (!walk.isContactLost && walk.lastContactAt <= contactCutoff) {
      await walkUpdate.set({ isContactLost: true }).execute();
      await addNotice('walk.contact_lost', walk);
    }
    if (walk.state === 'active' && walk.overdueAt < now) {
      await walkUpdate.set({ state: 'overdue' }).execute();
      await addNotice('walk.overdue', walk);
    }
    if (walk.lastContactAt <= expiryCutoff) {
      await finishWalk(change, walk.id, null);
    }
  }
}

export const walkSweeps = {
  applyWalkDeadlines: (context: ServerContext) =>
    commitWalkChange(context, applyDeadlines),
};
