import type { Plan } from '@bavn/protocol';

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store, in the member's currency. */
  localizedPrice: string;
}

/** Opaque to the app. Only the server's verifier interprets `proof`. */
export interface StorePurchase {
  proof: string;
}

/** Every method rejects when the store refuses or is unreachable. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Resolves `null` when the member cancels the store's dialog. */
  purchase(plan: Plan): Promise<StorePurchase | null>;
  /** May prompt for store credentials. Resolves `null` without a purchase. */
  restore(): Promise<StorePurchase | null>;
  /** The store's current purchase, read without a prompt. */
  status(): Promise<StorePurchase | null>;
}
