import type { Dispatch } from '@reduxjs/toolkit';
import { sessionEnded } from './actions';
import { sessionReplaced } from './slices/sosSlice';
import type { SosState } from './slices/sosState';

/** Ends the session, except on the device that raised the active alarm: that one keeps uploading. */
export function handleRevokedToken() {
  return (dispatch: Dispatch, getState: () => { sos: SosState }): void => {
    const { attempt } = getState().sos;
    const isUploading = attempt?.phase === 'active' && attempt.isRaisedHere;
    dispatch(isUploading ? sessionReplaced() : sessionEnded('revoked'));
  };
}
