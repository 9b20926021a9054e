import { z } from 'zod';
import { DAY_MS, idSchema, timestampSchema } from './common';
import { memberSummarySchema } from './members';
import { pinRequestSchema } from './pin';

/** How long a former circle link or a helper stays in `BlockList.candidates`. */
export const BLOCK_CANDIDATE_RETENTION_MS = 30 * DAY_MS;

export const blockRequestSchema = pinRequestSchema.extend({
  memberId: idSchema,
});
export type BlockRequest = z.infer<typeof blockRequestSchema>;

const blockSchema = z.object({
  id: idSchema,
  /** `null` once the blocked account is deleted, also if its owner joins again. */
  member: memberSummarySchema.nullable(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

const blockCandidateSchema = memberSummarySchema.extend({
  relation: z.enum(['circle', 'former_circle', 'helper']),
  metAt: timestampSchema,
});
export type BlockCandidate = z.infer<typeof blockCandidateSchema>;

/** Both lists are sorted newest first. */
export const blockListSchema = z.object({
  blocks: z.array(blockSchema),
  candidates: z.array(blockCandidateSchema),
});
export type BlockList = z.infer<typeof blockListSchema>;

export const SENDER_SIGNAL_KINDS = [
  'call_112',
  'followed',
  'cannot_speak',
  'hurt',
  'indoors',
] as const;
export const HELPER_SIGNAL_KINDS = [
  'called_112',
  'close',
  'cannot_find',
] as const;

export const signalKindSchema = z.enum([
  ...SENDER_SIGNAL_KINDS,
  ...HELPER_SIGNAL_KINDS,
]);
export type SignalKind = z.infer<typeof signalKindSchema>;

export function isSenderSignal(kind: SignalKind): boolean {
  return SENDER_SIGNAL_KINDS.some(senderKind => senderKind === kind);
}

export const signalParamsSchema = z.object({
  id: idSchema,
  kind: signalKindSchema,
});

const signalSchema = z.object({
  kind: signalKindSchema,
  sentAt: timestampSchema,
});

/** All signals of one kind on an alarm. `sentAt` is the time of the newest. */
export const signalTotalSchema = signalSchema.extend({ count: z.int() });
export type SignalTotal = z.infer<typeof signalTotalSchema>;

export const helperSignalSchema = signalSchema.extend({
  member: memberSummarySchema,
  helperCode: z.string().nullable(),
});
export type HelperSignal = z.infer<typeof helperSignalSchema>;

/** To going helpers and the circle, for each signal from the sender. */
export const signalEventSchema = z.object({
  type: z.literal('alarm.signal'),
  noticeId: idSchema,
  alarmId: idSchema,
  sender: memberSummarySchema,
  kind: signalKindSchema,
});

export const MISUSE_REASONS_BY_REPORTED_ROLE = {
  sender: ['false_alarm', 'trap', 'harassment', 'other'],
  helper: ['threat', 'harassment', 'false_information', 'other'],
} as const;

export const misuseReportRequestSchema = z.object({
  /** The alarm's sender, or one of its helpers if the sender reports. */
  memberId: idSchema,
  reason: z.enum(Object.values(MISUSE_REASONS_BY_REPORTED_ROLE).flat()),
});
export type MisuseReportRequest = z.infer<typeof misuseReportRequestSchema>;
export type MisuseReason = MisuseReportRequest['reason'];

export const helperListSchema = z.object({
  helpers: z.array(memberSummarySchema),
});
export type HelperList = z.infer<typeof helperListSchema>;

export const suspensionSchema = z.object({
  suspendedAt: timestampSchema.nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

/** Omits other members' blocks of the member and reports about her: they would identify their authors. */
export const safetyExportSchema = suspensionSchema.extend({
  blocks: blockListSchema.shape.blocks,
  blockCandidates: blockListSchema.shape.candidates,
  signals: z.array(
    signalSchema.extend({ alarmId: idSchema, isRetracted: z.boolean() }),
  ),
  misuseReports: z.array(
    // An id is `null` once its alarm or account is deleted.
    misuseReportRequestSchema.extend({
      alarmId: idSchema.nullable(),
      memberId: idSchema.nullable(),
      createdAt: timestampSchema,
    }),
  ),
});
export type SafetyExport = z.infer<typeof safetyExportSchema>;
