import { z } from 'zod';
import { alarmStateSchema, responseStateSchema } from './alarms';
import { planSchema } from './billing';
import { circleSchema } from './circle';
import { idSchema, timestampSchema } from './common';
import { positionSchema } from './locations';
import { memberSchema, memberSummarySchema } from './members';
import { chunkListSchema } from './recordings';
import { safetyExportSchema } from './safety';
import { walkSchema } from './walks';

export const MAX_PROBLEM_REPORT_LENGTH = 5000;

export const problemReportRequestSchema = z.object({
  text: z
    .string()
    // PostgreSQL stores neither NUL nor a lone surrogate.
    .overwrite(text => text.replace(/[\0\ud800-\udfff]/gu, '\ufffd'))
    .trim()
    .min(1)
    .max(MAX_PROBLEM_REPORT_LENGTH),
  appVersion: z
    .string()
    .regex(/^[\w .+()-]{1,64}$/, 'must be a version string'),
});
export type ProblemReportRequest = z.infer<typeof problemReportRequestSchema>;

const exportedAlarmSchema = z.object({
  id: idSchema,
  state: alarmStateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  duressAt: timestampSchema.optional(),
  resolvedByHelperId: idSchema.nullable(),
  helpers: z.array(memberSummarySchema.extend({ state: responseStateSchema })),
  trail: z.array(positionSchema),
});

const exportedResponseSchema = z.object({
  alarmId: idSchema,
  state: responseStateSchema,
  distanceKm: z.number().nullable(),
  alarmStartedAt: timestampSchema,
  goingAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
});

const exportedWalkSchema = walkSchema
  .pick({
    id: true,
    state: true,
    arrivalMethod: true,
    destination: true,
    path: true,
    startedAt: true,
    etaAt: true,
    graceMin: true,
    endedAt: true,
    batteryLevel: true,
  })
  .extend({ trail: z.array(positionSchema) });

const exportedRecordingSchema = chunkListSchema.shape.chunks.element.extend({
  alarmId: idSchema,
  /** Requires the sender's bearer token. */
  url: z.string(),
});

const exportedPurchaseSchema = z.object({
  plan: planSchema,
  periodEndsAt: timestampSchema,
  willRenew: z.boolean(),
});

/** Response of `POST /me/export`. A field that is not listed here is not exported. */
export const accountExportSchema = z.object({
  exportedAt: timestampSchema,
  member: memberSchema.extend({
    pseudonymId: z.string(),
    lastLocation: positionSchema.nullable(),
  }),
  circle: circleSchema.shape.links,
  alarms: z.array(exportedAlarmSchema),
  /** One for each alarm that the member was alerted to. */
  responses: z.array(exportedResponseSchema),
  walks: z.array(exportedWalkSchema),
  recordings: z.array(exportedRecordingSchema),
  safety: safetyExportSchema,
  purchases: z.array(exportedPurchaseSchema),
  problemReports: z.array(
    problemReportRequestSchema.extend({ createdAt: timestampSchema }),
  ),
});
export type AccountExport = z.infer<typeof accountExportSchema>;
