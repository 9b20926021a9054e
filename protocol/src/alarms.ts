import { z } from 'zod';
import { HOUR_MS, idSchema, timestampSchema } from './common';
import { positionSchema } from './locations';
import { memberSummarySchema } from './members';
import {
  HELPER_SIGNAL_KINDS,
  helperSignalSchema,
  SENDER_SIGNAL_KINDS,
  signalEventSchema,
  type SignalKind,
  signalKindSchema,
  signalTotalSchema,
} from './safety';

export const ALARM_EXPIRY_MS = 2 * HOUR_MS;

const alarmEndStateSchema = z.enum([
  'resolved_pin',
  'resolved_contact',
  'expired',
]);
export type AlarmEndState = z.infer<typeof alarmEndStateSchema>;

export const alarmStateSchema = z.enum([
  'active',
  ...alarmEndStateSchema.options,
]);
export type AlarmState = z.infer<typeof alarmStateSchema>;

export const responseStateSchema = z.enum([
  'notified',
  'going',
  'declined',
  'arrived',
]);
export type ResponseState = z.infer<typeof responseStateSchema>;

const pairingShape = {
  /** Identifies a name-protected helper on both devices; otherwise `null`. */
  helperCode: z.string().nullable(),
  isConfirmedBySender: z.boolean(),
};

const helperSchema = memberSummarySchema.extend({
  ...pairingShape,
  state: responseStateSchema.extract(['going', 'arrived']),
  location: positionSchema.nullable(),
});
export type Helper = z.infer<typeof helperSchema>;

/** The mutable fields that are equal for every reader of an alarm. */
const alarmProgressSchema = z.object({
  /** Helpers in state `going` or `arrived`. */
  goingCount: z.int(),
  /** When the sender last entered her duress PIN. */
  duressAt: timestampSchema.optional(),
  /** Newest first. Absent or empty without signals, and after the end. */
  signals: z.array(signalTotalSchema).optional(),
});

const alarmBaseSchema = alarmProgressSchema.extend({
  id: idSchema,
  state: alarmStateSchema,
  sender: memberSummarySchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  resolvedByHelperId: idSchema.nullable(),
  lastLocation: positionSchema.nullable(),
  /** The signals that the reader has sent and not retracted. */
  sentSignalKinds: z.array(signalKindSchema).optional(),
  /** Server time before the read. Clients discard older snapshots. */
  readAt: timestampSchema,
});

/** An alarm as its sender reads it. */
export const ownAlarmSchema = alarmBaseSchema.extend({
  role: z.literal('sender'),
  alertedCount: z.int(),
  /** Recipients whose device acknowledged the alarm. */
  reachedCount: z.int(),
  /** The nearest helpers. `goingCount` holds the total. */
  helpers: z.array(helperSchema),
  /** The newest signals of helpers and contacts, newest first. */
  helperSignals: z.array(helperSignalSchema).optional(),
  /** The alarm is active although `state` is `resolved_pin`. The device reports on, and shows nothing. */
  isConcealed: z.boolean().optional(),
});
export type OwnAlarm = z.infer<typeof ownAlarmSchema>;

/** An alarm as one of its recipients reads it. */
const receivedAlarmSchema = alarmBaseSchema.extend({
  role: z.enum(['circle', 'nearby']),
  response: z.object({ ...pairingShape, state: responseStateSchema }),
});
export type ReceivedAlarm = z.infer<typeof receivedAlarmSchema>;

export const alarmSchema = z.discriminatedUnion('role', [
  ownAlarmSchema,
  receivedAlarmSchema,
]);
export type Alarm = z.infer<typeof alarmSchema>;

/** A nearby member must be going, so that every signal has an author whom the sender can see. */
export function listSendableSignalKinds(alarm: Alarm): readonly SignalKind[] {
  if (alarm.role === 'sender') {
    return SENDER_SIGNAL_KINDS;
  }
  if (['going', 'arrived'].includes(alarm.response.state)) {
    return HELPER_SIGNAL_KINDS;
  }
  return alarm.role === 'circle' ? ['called_112'] : [];
}

export const alarmListSchema = z.object({ alarms: z.array(alarmSchema) });
export type AlarmList = z.infer<typeof alarmListSchema>;

export const alarmRequestSchema = z.object({
  /** Generated on the device; the idempotency key. */
  id: idSchema,
  sentAt: timestampSchema,
  location: positionSchema.nullable(),
});
export type AlarmRequest = z.infer<typeof alarmRequestSchema>;

export const responseRequestSchema = z.object({
  state: responseStateSchema.extract(['going', 'declined']),
});
export type ResponseRequest = z.infer<typeof responseRequestSchema>;

export const contactRequestSchema = z.object({ helperId: idSchema });

export const alarmEventSchemas = [
  z.object({ type: z.literal('alarm.new'), alarm: receivedAlarmSchema }),
  /** To the sender, and to the helper whose response or pairing changed. */
  z.object({ type: z.literal('response.updated'), alarm: alarmSchema }),
  /** To every recipient, coalesced. */
  z.object({
    type: z.literal('alarm.updated'),
    alarmId: idSchema,
    readAt: timestampSchema,
    progress: alarmProgressSchema,
  }),
  /** To going helpers and the circle: the sender entered her duress PIN. */
  z.object({
    type: z.literal('alarm.duress'),
    noticeId: idSchema,
    alarmId: idSchema,
    sender: memberSummarySchema,
  }),
  signalEventSchema,
  /** Has a `noticeId` for going helpers and the circle; silent for the rest. */
  z.object({
    type: z.literal('alarm.ended'),
    noticeId: idSchema.optional(),
    alarmId: idSchema,
    sender: memberSummarySchema,
    state: alarmEndStateSchema,
    endedAt: timestampSchema,
  }),
] as const;
