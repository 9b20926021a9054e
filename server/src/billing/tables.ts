import type { VerifiedPurchase } from '../dependencies';

export interface BillingTables {
  /** The store's latest answer for each subscription. The primary key ties it to one member. */
  purchases: VerifiedPurchase & {
    memberKey: number;
    proof: string;
    accessEndsAt: Date;
    verifiedAt: Date;
    /** `null` once the store can no longer renew the purchase. */
    reverifyAt: Date | null;
  };
}
