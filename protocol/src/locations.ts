import { z } from 'zod';
import { idSchema, MINUTE_MS, SECOND_MS, timestampSchema } from './common';
import { coordinatesSchema } from './geo';

export const LOCATION_INTERVAL_MS = {
  alarm: 5 * SECOND_MS,
  walk: 15 * SECOND_MS,
  idle: 5 * MINUTE_MS,
} as const;
export type TrackingMode = keyof typeof LOCATION_INTERVAL_MS;

/** Exclusive upper bound on the age of a position that is matched to alarms. */
export const PRESENCE_MAX_AGE_MS = 15 * MINUTE_MS;
export const MAX_POINTS_PER_REPORT = 200;

const STALE_INTERVAL_COUNT = 3;

export function isPositionStale(ageMs: number, mode: TrackingMode): boolean {
  return ageMs >= STALE_INTERVAL_COUNT * LOCATION_INTERVAL_MS[mode];
}

/** In responses `at` is server time; in requests it is device time. */
export const positionSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).max(10_000_000),
  at: timestampSchema,
});
export type Position = z.infer<typeof positionSchema>;

const reportedPointSchema = positionSchema.extend({
  /** The alarm or walk of the point. Defaults to the running one. */
  parentId: idSchema.optional(),
  batteryLevel: z.number().min(0).max(1).optional(),
});
export type ReportedPoint = z.infer<typeof reportedPointSchema>;

export const locationReportSchema = z.object({
  /** Device time of this attempt. A point's age is `sentAt - at`. */
  sentAt: timestampSchema,
  points: z.array(reportedPointSchema).min(1).max(MAX_POINTS_PER_REPORT),
});
export type LocationReport = z.infer<typeof locationReportSchema>;

export const locationReceiptSchema = z.object({
  /** Tells an upload-only session, which can read nothing else, when to stop. */
  isAlarmActive: z.boolean(),
});
export type LocationReceipt = z.infer<typeof locationReceiptSchema>;

/** Oldest first. */
export const trailSchema = z.object({ points: z.array(positionSchema) });
export type Trail = z.infer<typeof trailSchema>;

export const locationUpdatedEventSchema = z.object({
  type: z.literal('location.updated'),
  parentType: z.enum(['alarm', 'walk']),
  parentId: idSchema,
  location: positionSchema,
  batteryLevel: z.number().optional(),
});
