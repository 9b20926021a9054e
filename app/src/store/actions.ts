import type { Alarm, Member, OwnAlarm, ServerEvent } from '@bavn/protocol';
import { createAction } from '@reduxjs/toolkit';

export type SessionEndReason = 'signedOut' | 'revoked' | 'deleted';

export const sessionStarted = createAction<{ token: string; member: Member }>(
  'session/started',
);

/** Resets every slice that belongs to the member. See `rootReducer`. */
export const sessionEnded = createAction<SessionEndReason>('session/ended');

/** An event from the socket, the push channel or `GET /notices`. It may repeat. */
export const serverEventReceived = createAction<ServerEvent>(
  'server/eventReceived',
);

/** Events may have been missed, so every feature fetches what is open. */
export const resyncRequested = createAction('server/resyncRequested');

/** Dispatched before the dialer opens: speech and capture must yield to the call. */
export const emergencyCallStarted = createAction('device/emergencyCallStarted');

/** The network may be back, so everything that is backing off retries now. */
export const retryRequested = createAction('network/retryRequested');

/** The member asked for a new fix, so the location watch restarts. */
export const positionRequested = createAction('tracking/positionRequested');

/** A snapshot from an HTTP response. It may be older than the stored one. */
export const alarmFetched = createAction<Alarm>('alarm/fetched');

/** The server answered 404 for this alarm id: it was deleted, or access ended. */
export const alarmRemoved = createAction<string>('alarm/removed');

/** The response to `POST /alarms`. `alarm.id` differs from `localId` if she already had an active alarm. */
export const sosAcknowledged = createAction<{
  localId: string;
  alarm: OwnAlarm;
}>('sos/acknowledged');
