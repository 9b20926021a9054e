import { MINUTE_MS } from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { commitPurchaseChange } from './commitPurchaseChange';
import { syncPurchase } from './redeemProof';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Postpones `reverifyAt` first: other servers skip the rows, and a failure is retried. */
function claimDuePurchases({ db, clock }: ServerContext) {
  const now = clock.now();
  const dueIds = db
    .selectFrom('purchases')
    .select('purchaseId')
    .where('reverifyAt', '<=', now)
    .orderBy('reverifyAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('purchases')
    .set({ reverifyAt: addMilliseconds(now, RETRY_DELAY_MS) })
    .where('purchaseId', 'in', dueIds)
    .returning(['memberKey', 'proof'])
    .execute();
}

/** Deletes a purchase that the store no longer accepts, as after a refund. */
async function reverifyPurchase(
  context: ServerContext,
  { memberKey, proof }: { memberKey: number; proof: string },
): Promise<void> {
  if (!(await syncPurchase(context, memberKey, proof))) {
    await commitPurchaseChange(context.db, memberKey, transaction =>
      transaction
        .deleteFrom('purchases')
        .where('memberKey', '=', memberKey)
        .where('proof', '=', proof)
        .execute(),
    );
  }
}

/** `verifyProof` has logged it, and the claim has scheduled the retry. */
function ignoreUnreachableStore(error: unknown): void {
  if (!(error instanceof RequestError && error.code === 'unavailable')) {
    throw error;
  }
}

async function reverifyDuePurchases(context: ServerContext): Promise<void> {
  // A server without a verifier must not revoke what another server has verified.
  if (!context.purchaseVerifier) {
    return;
  }
  const purchases = await claimDuePurchases(context);
  await Promise.all(
    purchases.map(purchase =>
      reverifyPurchase(context, purchase).catch(ignoreUnreachableStore),
    ),
  );
}

export const billingSweeps = { reverifyDuePurchases };
