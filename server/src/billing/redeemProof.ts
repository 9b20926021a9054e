import type { Member } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import { getMember } from '../members/getMember';
import { commitPurchaseChange } from './commitPurchaseChange';
import { getAccessEnd, getReverifyTime } from './purchaseDeadlines';
import type { BillingTables } from './tables';
import { verifyProof } from './verifyProof';

async function upsertPurchase(
  transaction: Database,
  row: BillingTables['purchases'],
): Promise<void> {
  await transaction
    .insertInto('purchases')
    .values(row)
    .onConflict(conflict =>
      conflict
        .column('purchaseId')
        .doUpdateSet(row)
        .where('purchases.memberKey', '=', row.memberKey)
        // A slow answer must not overwrite a newer one.
        .where('purchases.verifiedAt', '<=', row.verifiedAt),
    )
    .execute();
  await transaction
    .selectFrom('purchases')
    .select('purchaseId')
    .where('purchaseId', '=', row.purchaseId)
    .where('memberKey', '=', row.memberKey)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'purchase_in_use',
          'The purchase belongs to another member',
        ),
    );
}

/** Stores what the store reports for `proof`. Resolves `false` if the proof is invalid. */
export async function syncPurchase(
  context: ServerContext,
  memberKey: number,
  proof: string,
): Promise<boolean> {
  const verifiedAt = context.clock.now();
  const purchase = await verifyProof(context, proof);
  if (!purchase) {
    return false;
  }
  await commitPurchaseChange(context.db, memberKey, transaction =>
    upsertPurchase(transaction, {
      purchaseId: purchase.purchaseId,
      plan: purchase.plan,
      periodEndsAt: purchase.periodEndsAt,
      willRenew: purchase.willRenew,
      memberKey,
      proof,
      verifiedAt,
      accessEndsAt: getAccessEnd(purchase, verifiedAt),
      reverifyAt: getReverifyTime(purchase, verifiedAt),
    }),
  );
  return true;
}

/** Idempotent. @throws RequestError `purchase_invalid`, `purchase_in_use` or `unavailable`. */
export async function redeemProof(
  context: ServerContext,
  memberKey: number,
  proof: string,
): Promise<Member> {
  if (!(await syncPurchase(context, memberKey, proof))) {
    throw new RequestError('purchase_invalid', 'proof was not accepted');
  }
  return getMember(context, memberKey);
}
