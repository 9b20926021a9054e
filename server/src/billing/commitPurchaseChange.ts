import { max } from 'date-fns/max';
import type { Database } from '../db/database';

/**
 * Runs `changePurchases`, then copies the member's longest-running purchase to `members`,
 * which is all that an SOS reads. Does nothing if the member has been deleted.
 */
export async function commitPurchaseChange(
  db: Database,
  memberKey: number,
  changePurchases: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    const member = await transaction
      .selectFrom('members')
      .select('trialEndsAt')
      .where('key', '=', memberKey)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!member) {
      return;
    }
    await changePurchases(transaction);

    const purchase = await transaction
      .selectFrom('purchases')
      .selectAll()
      .where('memberKey', '=', memberKey)
      .orderBy('accessEndsAt', 'desc')
      .orderBy('periodEndsAt', 'desc')
      .executeTakeFirst();
    await transaction
      .updateTable('members')
      .set({
        subscriptionPlan: purchase?.plan ?? null,
        subscriptionRenewsAt: purchase?.periodEndsAt ?? null,
        subscriptionWillRenew: purchase?.willRenew ?? false,
        accessEndsAt: max([member.trialEndsAt, purchase?.accessEndsAt ?? 0]),
      })
      .where('key', '=', memberKey)
      .execute();
  });
}
