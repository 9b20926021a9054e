import { z } from 'zod';
import { MINUTE_MS } from './common';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;
export const PIN_LOCKOUT_MS = MINUTE_MS;

export const pinSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`),
    `must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
  );

export const pinRequestSchema = z.object({ pin: pinSchema });

export const duressPinRequestSchema = z.object({
  /** `null` removes the duress PIN. */
  duressPin: pinSchema.nullable(),
});
export type DuressPinRequest = z.infer<typeof duressPinRequestSchema>;
