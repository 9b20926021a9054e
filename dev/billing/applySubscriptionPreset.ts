import { DAY_MS } from '@bavn/protocol';
import { commitPurchaseChange } from '@bavn/server/src/billing/commitPurchaseChange';
import { redeemProof } from '@bavn/server/src/billing/redeemProof';
import { getTrialEnd } from '@bavn/server/src/billing/trial';
import type { ServerContext } from '@bavn/server/src/context';
import type { LocalStore } from './LocalStore';
import type { SubscriptionPreset } from './storeProtocol';

interface PresetRequest {
  memberKey: number;
  accountId: string;
  preset: SubscriptionPreset;
}

function getPresetTrialEnd(preset: SubscriptionPreset, now: Date): Date {
  switch (preset) {
    case 'trial':
      return getTrialEnd(now);
    case 'endingSoon':
      return new Date(now.getTime() + 3 * DAY_MS);
    default:
      return now;
  }
}

/** Replaces the member's trial and purchases, and the subscription of the store account. */
export async function applySubscriptionPreset(
  context: ServerContext,
  store: LocalStore,
  { memberKey, accountId, preset }: PresetRequest,
): Promise<void> {
  const { db, clock, hub } = context;
  const isPaid = preset === 'active' || preset === 'cancelled';
  if (isPaid) {
    store.assertReachable(accountId);
  }
  await store.revokeSubscription(db, accountId);
  await db
    .updateTable('members')
    .set({ trialEndsAt: getPresetTrialEnd(preset, clock.now()) })
    .where('key', '=', memberKey)
    .execute();
  await commitPurchaseChange(db, memberKey, transaction =>
    transaction
      .deleteFrom('purchases')
      .where('memberKey', '=', memberKey)
      .execute(),
  );
  if (isPaid) {
    const proof = await store.startSubscription(db, accountId, {
      plan: 'monthly',
      willRenew: preset === 'active',
    });
    await redeemProof(context, memberKey, proof);
  }
  hub.resyncAllClients();
}
