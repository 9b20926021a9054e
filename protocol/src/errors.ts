import { z } from 'zod';
import { timestampSchema } from './common';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,

  assertion_invalid: 401,
  identity_mismatch: 403,
  broker_unreachable: 503,

  pin_wrong: 403,
  pin_not_set: 409,
  pin_already_set: 409,
  pin_not_distinct: 409,
  pin_locked: 429,

  alarm_active: 409,
  alarm_ended: 409,
  helper_not_going: 409,
  signal_limit_reached: 429,

  chunk_conflict: 409,
  recording_expired: 410,
  recording_quota_exceeded: 413,

  invite_code_invalid: 404,
  invite_code_own: 409,
  circle_link_exists: 409,
  circle_full: 409,
  member_blocked: 409,

  walk_active: 409,
  walk_ended: 409,

  subscription_expired: 402,
  purchase_invalid: 403,
  purchase_in_use: 409,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** Server time from which the request may succeed. */
    retryAt: timestampSchema.optional(),
    /** With `pin_wrong`: attempts left before the lockout. */
    remainingAttempts: z.int().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
export type ErrorDetails = Omit<ErrorResponse['error'], 'code' | 'message'>;
