import type { ClientFrame } from '@bavn/protocol';
import { createAction } from '@reduxjs/toolkit';

/** Sends the frame if the socket is open, and drops it otherwise. */
export const frameSendRequested = createAction<ClientFrame>(
  'socket/frameSendRequested',
);

export const locationFrameAnswered = createAction<{
  requestId: number | undefined;
  isAccepted: boolean;
}>('socket/locationFrameAnswered');
