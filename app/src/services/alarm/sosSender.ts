import { PRESENCE_MAX_AGE_MS, SECOND_MS } from '@bavn/protocol';
import { alarmsApi } from '../../api/alarmsApi';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import type { Unsubscribe } from '../../ports/common';
import { sosAcknowledged } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import {
  selectIsSosUnsent,
  selectSosAttempt,
  selectSosPhase,
  sosRefused,
  sosTimedOut,
} from '../../store/slices/sosSlice';
import { getBackoffDelayMs, scheduleRetry } from '../retry';
import { combineUnsubscribes, startTimer, watchState } from '../subscriptions';
import { toPosition } from '../tracking/toPosition';
import { waitUntilSettled } from '../waitUntilSettled';
import { startAttempt } from './sosCommands';

const NOT_SENT_TIMEOUT_MS = 10 * SECOND_MS;
const STORAGE_TIMEOUT_MS = 250;
const RESEND_BACKOFF = {
  initialDelayMs: 2 * SECOND_MS,
  maxDelayMs: 4 * SECOND_MS,
};

function selectUnsentId(state: RootState): string | undefined {
  return selectIsSosUnsent(state)
    ? selectSosAttempt(state)?.localId
    : undefined;
}

function postAlarm(localId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const nowMs = ports.clock.now();
    const fix = selectLatestFix(getState());
    const isFixRecent = fix && nowMs - fix.timestampMs < PRESENCE_MAX_AGE_MS;
    try {
      const alarm = await dispatch(
        sendRequest(alarmsApi.endpoints.createAlarm, {
          id: localId,
          sentAt: new Date(nowMs).toISOString(),
          location: isFixRecent ? toPosition(fix) : null,
        }),
      );
      // An earlier request got through, and its alarm expired while she was still trying.
      const needsNewId =
        alarm.state === 'expired' && selectUnsentId(getState()) === localId;
      if (needsNewId) {
        dispatch(startAttempt());
      } else {
        dispatch(sosAcknowledged({ localId, alarm }));
      }
    } catch (error) {
      // Every other failure is retried.
      if (toRequestFailure(error).code === 'subscription_expired') {
        dispatch(sosRefused({ localId }));
      }
    }
  };
}

/** Requests overlap, so a stalled one never delays the next. `localId` makes them idempotent. */
function sendUntilStopped(runtime: Runtime, localId: string): Unsubscribe {
  let isStopped = false;
  let cancelResend: Unsubscribe | undefined;

  function sendAttempt(attemptNumber: number): void {
    if (isStopped) {
      return;
    }
    cancelResend = scheduleRetry(
      runtime,
      getBackoffDelayMs(attemptNumber, RESEND_BACKOFF),
      () => sendAttempt(attemptNumber + 1),
    );
    void runtime.store.dispatch(postAlarm(localId));
  }

  // Stored first, so that a restart resends the same id. Slow storage must not block the alarm.
  void waitUntilSettled(runtime.flushState(), STORAGE_TIMEOUT_MS).then(() =>
    sendAttempt(1),
  );
  return () => {
    isStopped = true;
    cancelResend?.();
  };
}

export function startSosSender(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    watchState(runtime, selectUnsentId, localId =>
      localId ? sendUntilStopped(runtime, localId) : undefined,
    ),
    watchState(runtime, selectSosPhase, phase =>
      phase === 'sending'
        ? startTimer(NOT_SENT_TIMEOUT_MS, () =>
            runtime.store.dispatch(sosTimedOut()),
          )
        : undefined,
    ),
  );
}
