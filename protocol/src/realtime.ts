import { z } from 'zod';
import { alarmEventSchemas } from './alarms';
import { circleEventSchemas } from './circle';
import { idSchema, SECOND_MS, timestampSchema } from './common';
import { errorResponseSchema } from './errors';
import { locationReportSchema, locationUpdatedEventSchema } from './locations';
import { walkEventSchemas } from './walks';

export const SOCKET_PATH = '/socket';
export const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
export const SESSION_REVOKED_CLOSE_CODE = 4401;
/** Response header with the server clock as ISO 8601. */
export const SERVER_TIME_HEADER = 'bavn-server-time';

export const serverEventSchema = z.discriminatedUnion('type', [
  locationUpdatedEventSchema,
  ...alarmEventSchemas,
  ...circleEventSchemas,
  ...walkEventSchemas,
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type ServerEventOf<Type extends ServerEvent['type']> = Extract<
  ServerEvent,
  { type: Type }
>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  ...serverEventSchema.options,
  z.object({ type: z.literal('pong'), now: timestampSchema }),
  z.object({ type: z.literal('location.ack'), requestId: z.int() }),
  /** The server may have missed events; the client must fetch what is open. */
  z.object({ type: z.literal('resync') }),
  errorResponseSchema.extend({
    type: z.literal('error'),
    requestId: z.int().optional(),
  }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  locationReportSchema.extend({
    type: z.literal('location'),
    requestId: z.int(),
  }),
  z.object({ type: z.literal('alarm.ack'), alarmId: idSchema }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Response of `GET /notices`: unacknowledged events, oldest first. */
export const noticeListSchema = z.object({
  notices: z.array(serverEventSchema),
});
export type NoticeList = z.infer<typeof noticeListSchema>;
