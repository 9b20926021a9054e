import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import {
  selectCurrentRecording,
  selectHasPendingUploads,
} from '../../store/selectors/recordingSelectors';
import { selectIsRecording } from '../../store/slices/captureSlice';
import { selectIsSessionHidden } from '../../store/slices/sosSlice';
import { watchState } from '../subscriptions';

/** An upload-only session can read nothing; only its receipts tell that the alarm has ended. */
function selectIsUploadFinished(state: RootState): boolean {
  const hasAlarmEnded =
    state.sos.hasEndedElsewhere ||
    selectCurrentRecording(state)?.hasAlarmEnded === true;
  return (
    state.sos.isSessionReplaced &&
    hasAlarmEnded &&
    !selectIsRecording(state) &&
    !selectHasPendingUploads(state) &&
    state.tracking.queue.length === 0
  );
}

/** Signs out a replaced device once it has uploaded every point and chunk of its alarm. */
export function startUploadOnlySignOut(runtime: Runtime): Unsubscribe {
  return watchState(runtime, selectIsUploadFinished, isFinished => {
    if (isFinished) {
      const isHidden = selectIsSessionHidden(runtime.store.getState());
      runtime.store.dispatch(sessionEnded(isHidden ? 'signedOut' : 'revoked'));
    }
  });
}
