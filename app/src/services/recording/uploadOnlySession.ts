import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import {
  selectCurrentRecording,
  selectHasPendingUploads,
} from '../../store/recordingSelectors';
import type { RootState } from '../../store/rootReducer';
import { selectIsRecording } from '../../store/slices/captureSlice';
import { selectIsSessionReplaced } from '../../store/slices/sosSlice';
import { watchState } from '../subscriptions';

function selectIsFinished(state: RootState): boolean {
  return (
    selectIsSessionReplaced(state) &&
    selectCurrentRecording(state)?.hasAlarmEnded === true &&
    !selectIsRecording(state) &&
    !selectHasPendingUploads(state)
  );
}

/** Signs out a device whose session was replaced, once its alarm has ended and its last chunk is stored. */
export function startUploadOnlySessionEnd(runtime: Runtime): Unsubscribe {
  return watchState(runtime, selectIsFinished, isFinished => {
    if (isFinished) {
      runtime.store.dispatch(sessionEnded('revoked'));
    }
  });
}
