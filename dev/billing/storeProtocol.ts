import { z } from 'zod';

/** How the store treats one account. `unreachable` also fails the server's verifier. */
export const storeModeSchema = z.enum([
  'approve',
  'dismiss',
  'refuse',
  'unreachable',
]);
export type StoreMode = z.infer<typeof storeModeSchema>;

export const subscriptionPresetSchema = z.enum([
  'trial',
  'endingSoon',
  'active',
  'cancelled',
  'expired',
]);
export type SubscriptionPreset = z.infer<typeof subscriptionPresetSchema>;

export function getStoreAccountPath(accountId: string): string {
  return `/dev/store/${accountId}`;
}
