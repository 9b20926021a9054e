import type { Member, ServerEvent } from '@bavn/protocol';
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
