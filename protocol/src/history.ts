import { z } from 'zod';
import { alarmStateSchema } from './alarms';
import { idSchema, timestampSchema } from './common';
import { positionSchema } from './locations';
import { memberSummarySchema } from './members';

export const HISTORY_PAGE_SIZE = 20;

/** The start time in epoch milliseconds and the id of a page's last entry. */
const historyCursorSchema = z
  .string()
  .regex(/^\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const historyQuerySchema = z.object({
  cursor: historyCursorSchema.optional(),
});

const alarmEntrySchema = z.object({
  kind: z.literal('alarm'),
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  state: alarmStateSchema.exclude(['active']),
  /** The helper of a `resolved_contact` end; `null` also after that account's deletion. */
  resolvedBy: memberSummarySchema.nullable(),
  /** `null` when no chunk is stored. */
  recordingDeleteAt: timestampSchema.nullable(),
});
export type AlarmEntry = z.infer<typeof alarmEntrySchema>;

const walkEntrySchema = alarmEntrySchema
  .pick({ id: true, startedAt: true, endedAt: true })
  .extend({
    kind: z.literal('walk'),
    state: z.enum(['arrived', 'ended']),
  });
export type WalkEntry = z.infer<typeof walkEntrySchema>;

const historyEntrySchema = z.discriminatedUnion('kind', [
  alarmEntrySchema,
  walkEntrySchema,
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Entries that have ended, newest first. */
export const historyPageSchema = z.object({
  entries: z.array(historyEntrySchema),
  nextCursor: historyCursorSchema.nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

const helperEventSchema = z.object({
  type: z.enum(['going', 'arrived']),
  at: timestampSchema,
  helper: memberSummarySchema,
  /** With `going`: the helper's distance from the sender, when known. */
  distanceM: z.number().nullable(),
});
export type HelperEvent = z.infer<typeof helperEventSchema>;

export const alarmHistorySchema = alarmEntrySchema.extend({
  alertedCount: z.int(),
  /** Oldest first. */
  helperEvents: z.array(helperEventSchema),
  /** Oldest first. Empty once the trail is deleted. */
  trail: z.array(positionSchema),
});
export type AlarmHistory = z.infer<typeof alarmHistorySchema>;
