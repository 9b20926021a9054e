import { z } from 'zod';
import { subscriptionSchema } from './billing';
import { idSchema, languageSchema, timestampSchema } from './common';

export const MIN_ALERT_RADIUS_KM = 0.5;
export const MAX_ALERT_RADIUS_KM = 10;
export const DEFAULT_ALERT_RADIUS_KM = 2;

/** `null` turns nearby alarms off. */
const alertRadiusSchema = z
  .number()
  .min(MIN_ALERT_RADIUS_KM)
  .max(MAX_ALERT_RADIUS_KM)
  .nullable();

/** The fields of a member that other members may read. */
export const memberSummarySchema = z.object({
  id: idSchema,
  /** `null` for a member with name protection. */
  displayName: z.string().nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const memberSchema = memberSummarySchema.extend({
  alertRadiusKm: alertRadiusSchema,
  language: languageSchema,
  hasPin: z.boolean(),
  trialEndsAt: timestampSchema,
  subscription: subscriptionSchema,
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberUpdateSchema = z.object({
  alertRadiusKm: alertRadiusSchema.optional(),
  language: languageSchema.optional(),
});
export type MemberUpdate = z.infer<typeof memberUpdateSchema>;

/** Body of `PUT /me/push-token`. */
export const pushTokenRequestSchema = z.object({
  pushToken: z.string().regex(/^[\x21-\x7e]{1,4096}$/),
});
