import { z } from 'zod';
import { timestampSchema } from './common';

export const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

export const subscriptionSchema = z.object({
  status: z.enum(['trial', 'active', 'expired', 'cancelled']),
  plan: planSchema.nullable(),
  /** End of the paid period, also when `status` is `cancelled`. */
  renewsAt: timestampSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** Body of `PUT /me/subscription`. */
export const purchaseRequestSchema = z.object({
  /** The store's purchase token or signed transaction. */
  proof: z
    .string()
    .regex(
      /^[\x20-\x7e]{1,16384}$/,
      'must be 1 to 16384 printable ASCII characters',
    ),
});
