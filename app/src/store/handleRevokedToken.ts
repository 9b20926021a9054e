import type { Dispatch } from '@reduxjs/toolkit';
import { sessionEnded } from './actions';
import {
  selectRevocationReason,
  type SessionState,
} from './slices/sessionSlice';
import { sessionReplaced } from './slices/sosSlice';
import type { SosState } from './slices/sosState';

/** Ends the session, except on the device that raised the active alarm: that one keeps uploading. */
export function handleRevokedToken() {
  return (
    dispatch: Dispatch,
    getState: () => { session: SessionState; sos: SosState },
  ): void => {
    const { attempt, concealedAlarm } = getState().sos;
    const isUploading =
      concealedAlarm ?? (attempt?.phase === 'active' && attempt.isRaisedHere);
    const reason = selectRevocationReason(getState());
    dispatch(isUploading ? sessionReplaced() : sessionEnded(reason));
  };
}
