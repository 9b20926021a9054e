import {
  LOCATION_INTERVAL_MS,
  positionSchema,
  PRESENCE_MAX_AGE_MS,
  SECOND_MS,
  type TrackingMode,
} from '@bavn/protocol';
import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../../ports/common';
import type { LocationFix } from '../../ports/location';
import { positionRequested } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import {
  fixReceived,
  selectLatestFix,
} from '../../store/slices/ownPositionSlice';
import { callPort } from '../callPort';
import {
  combineUnsubscribes,
  startTimer,
  watchForegroundReturn,
  watchState,
} from '../subscriptions';
import { selectTrackingPlan } from './selectTrackingPlan';

/** Time past the mode's interval without a fix, after which the watch is restarted. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

const measurementSchema = positionSchema.omit({ at: true });

/** Drops invalid fixes, and the cached ones that providers deliver at the start of a watch. */
function storeFix(fix: LocationFix): AppThunk {
  return (dispatch, getState, { ports }) => {
    const nowMs = ports.clock.now();
    const timestampMs = Math.min(fix.timestampMs, nowMs);
    const latestTimestampMs = selectLatestFix(getState())?.timestampMs ?? 0;
    const wasClockSetBack = latestTimestampMs > nowMs;
    const isNewest = timestampMs >= latestTimestampMs || wasClockSetBack;
    const isRecent = nowMs - timestampMs < PRESENCE_MAX_AGE_MS;
    if (isNewest && isRecent && measurementSchema.safeParse(fix).success) {
      dispatch(fixReceived({ ...fix, timestampMs }));
    }
  };
}

/** Restarts on a stall and on return: an Android watch begun with location off never delivers. */
function runWatch(runtime: Runtime, mode: TrackingMode): Unsubscribe {
  const { ports, store } = runtime;
  let clearNativeWatch: Unsubscribe | undefined;
  let cancelStallTimer: Unsubscribe | undefined;

  function restartStallTimer(): void {
    cancelStallTimer?.();
    cancelStallTimer = startTimer(
      LOCATION_INTERVAL_MS[mode] + STALL_TIMEOUT_MS,
      restartWatch,
    );
  }

  function handleFix(fix: LocationFix): void {
    restartStallTimer();
    store.dispatch(storeFix(fix));
  }

  function stopWatch(): void {
    cancelStallTimer?.();
    callPort(ports, () => clearNativeWatch?.());
    clearNativeWatch = undefined;
  }

  function restartWatch(): void {
    stopWatch();
    restartStallTimer();
    callPort(ports, () => {
      clearNativeWatch = ports.location.watchPosition(mode, handleFix);
    });
  }

  restartWatch();
  return combineUnsubscribes(
    watchForegroundReturn(runtime, restartWatch),
    runtime.startListening({
      actionCreator: positionRequested,
      effect: restartWatch,
    }),
    stopWatch,
  );
}

function selectWatchMode(state: RootState): TrackingMode | null {
  const plan = selectTrackingPlan(state);
  if (plan && plan.mode !== 'idle') {
    return plan.mode;
  }
  // With nothing to report, an open app still needs a fix for distances and for an immediate SOS.
  const isNeeded = plan || (state.session.member && state.device.isForeground);
  const isGranted = state.permissions.statuses?.location === 'granted';
  return isNeeded && isGranted ? 'idle' : null;
}

/** The only caller of `watchPosition`: there is one native watch, and its first options win. */
export function startLocationWatch(runtime: Runtime): Unsubscribe {
  return watchState(
    runtime,
    state => ({ mode: selectWatchMode(state), ...state.permissions.statuses }),
    ({ mode }) => (mode ? runWatch(runtime, mode) : undefined),
    shallowEqual,
  );
}
