import { z } from 'zod';
import { DAY_MS, idSchema, MINUTE_MS, timestampSchema } from './common';
import { coordinatesSchema } from './geo';
import { positionSchema } from './locations';
import { memberSummarySchema } from './members';

export const DEFAULT_GRACE_MIN = 10;
export const MIN_GRACE_MIN = 5;
export const MAX_GRACE_MIN = 60;
export const MAX_WALK_DURATION_MIN = 12 * 60;
export const WALK_EXTENSION_MIN = 10;
/** Time without a position after which followers are told that contact is lost. */
export const WALK_CONTACT_TIMEOUT_MS = 5 * MINUTE_MS;
/** Time without a position after which a walk ends, not confirmed safe. */
export const WALK_EXPIRY_MS = DAY_MS;
export const MAX_WALK_PATH_POINTS = 10_000;
const MAX_DESTINATION_LABEL_LENGTH = 300;

const walkStateSchema = z.enum(['active', 'overdue', 'arrived', 'ended']);
export type WalkState = z.infer<typeof walkStateSchema>;

const arrivalMethodSchema = z.enum(['geofence', 'pin']);
export type ArrivalMethod = z.infer<typeof arrivalMethodSchema>;

const destinationSchema = coordinatesSchema.extend({
  /** `null` for a map pin with no address nearby. */
  label: z
    .string()
    .trim()
    .min(1)
    .max(MAX_DESTINATION_LABEL_LENGTH)
    .regex(/^[^\0\ud800-\udfff]*$/u, 'must not contain NUL or a lone surrogate')
    .nullable(),
});
export type Destination = z.infer<typeof destinationSchema>;

export const walkRequestSchema = z.object({
  /** Generated on the device; the idempotency key. */
  id: idSchema,
  destination: destinationSchema,
  /** The route that the walker was shown; empty without a fix. */
  path: z.array(coordinatesSchema).max(MAX_WALK_PATH_POINTS).default([]),
  isPathEstimated: z.boolean().default(true),
  durationMin: z.int().min(1).max(MAX_WALK_DURATION_MIN),
  graceMin: z
    .int()
    .min(MIN_GRACE_MIN)
    .max(MAX_GRACE_MIN)
    .default(DEFAULT_GRACE_MIN),
});
export type WalkRequest = z.infer<typeof walkRequestSchema>;

export const walkSchema = z.object({
  id: idSchema,
  role: z.enum(['walker', 'follower']),
  walker: memberSummarySchema,
  state: walkStateSchema,
  arrivalMethod: arrivalMethodSchema.nullable(),
  /** `null` once deleted, and for followers of a walk that arrived. */
  destination: destinationSchema.nullable(),
  /** The planned route. */
  path: z.array(coordinatesSchema),
  /** True when `path` is a straight line, for lack of street data. */
  isPathEstimated: z.boolean(),
  startedAt: timestampSchema,
  etaAt: timestampSchema,
  graceMin: z.int(),
  /** `etaAt` plus `graceMin`. The circle is notified after this time. */
  overdueAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  lastLocation: positionSchema.nullable(),
  batteryLevel: z.number().nullable(),
  isContactLost: z.boolean(),
  /** Empty for followers, who do not see each other. */
  followers: z.array(memberSummarySchema),
  /** Server time before the read. Clients discard older snapshots. */
  readAt: timestampSchema,
});
export type Walk = z.infer<typeof walkSchema>;

export const walkListSchema = z.object({
  walks: z.array(walkSchema),
});
export type WalkList = z.infer<typeof walkListSchema>;

function createWalkNoticeSchema<Type extends string>(type: Type) {
  // No destination or position: notices outlive both, and reach lock screens.
  return z.object({
    type: z.literal(type),
    noticeId: idSchema,
    walkId: idSchema,
    walker: memberSummarySchema,
    arrivalMethod: arrivalMethodSchema.nullable(),
    occurredAt: timestampSchema,
  });
}

export const walkEventSchemas = [
  createWalkNoticeSchema('walk.started'),
  createWalkNoticeSchema('walk.overdue'),
  /** The walker added time to an overdue walk, which is active again. */
  createWalkNoticeSchema('walk.extended'),
  createWalkNoticeSchema('walk.contact_lost'),
  createWalkNoticeSchema('walk.contact_restored'),
  createWalkNoticeSchema('walk.arrived'),
  createWalkNoticeSchema('walk.ended'),
  /** Silent; the client fetches the walk again. */
  z.object({ type: z.literal('walk.updated'), walkId: idSchema }),
] as const;
export type WalkNotice = Extract<
  z.infer<(typeof walkEventSchemas)[number]>,
  { noticeId: string }
>;
