import { v4 as generateUuid } from 'uuid';
import { alarmsApi } from '../../api/alarmsApi';
import { sendRequest } from '../../api/sendRequest';
import { resyncRequested } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import {
  oldAttemptConfirmed,
  selectSosAttempt,
  sosStarted,
  sosStopped,
} from '../../store/slices/sosSlice';
import { updateAlarm } from './alarmCommands';

export function startAttempt(): AppThunk {
  return (dispatch, _getState, { ports }) => {
    dispatch(
      sosStarted({ localId: generateUuid(), startedAtMs: ports.clock.now() }),
    );
  };
}

/** Call when the hold completes. It only changes state; `sosSender` sends the alarm. */
export function raiseAlarm(): AppThunk {
  return (dispatch, getState) => {
    if (!selectSosAttempt(getState())) {
      dispatch(startAttempt());
    }
  };
}

export function confirmOldAttempt(): AppThunk {
  return dispatch => void dispatch(oldAttemptConfirmed());
}

/** Discards an unsent or old attempt. If it did reach the server, a fetch restores it with `wasStopped`. */
export function stopTrying(): AppThunk {
  return (dispatch, getState) => {
    const attempt = selectSosAttempt(getState());
    // Only the PIN or a helper ends an acknowledged alarm.
    if (attempt && attempt.phase !== 'active') {
      dispatch(sosStopped(attempt));
      dispatch(resyncRequested());
    }
  };
}

/** Rejects with a `RequestFailure`. The PIN is sent once and never queued. */
export function cancelAlarm(
  alarmId: string,
  pin: string,
): AppThunk<Promise<void>> {
  return updateAlarm(
    alarmId,
    sendRequest(alarmsApi.endpoints.cancelAlarm, { alarmId, pin }),
  );
}
