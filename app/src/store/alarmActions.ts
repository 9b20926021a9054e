import type { Alarm, OwnAlarm } from '@bavn/protocol';
import { createAction } from '@reduxjs/toolkit';

/** A snapshot from an HTTP response. It may be older than the stored one. */
export const alarmFetched = createAction<Alarm>('alarm/fetched');

/** The server answered 404 for this alarm id: it was deleted, or access ended. */
export const alarmRemoved = createAction<string>('alarm/removed');

/** The response to `POST /alarms`. `alarm.id` differs from `localId` if she already had an active alarm. */
export const sosAcknowledged = createAction<{
  localId: string;
  alarm: OwnAlarm;
}>('sos/acknowledged');
