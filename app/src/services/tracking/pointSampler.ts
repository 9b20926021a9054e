import { getDistanceM, LOCATION_INTERVAL_MS, SECOND_MS } from '@bavn/protocol';
import { shallowEqual } from 'react-redux';
import type { Unsubscribe } from '../../ports/common';
import type { LocationFix } from '../../ports/location';
import type { Runtime } from '../../store/createRuntime';
import { selectOwnRunningWalkId } from '../../store/selectors/walkSelectors';
import { selectLatestFix } from '../../store/slices/ownPositionSlice';
import { pointQueued } from '../../store/slices/trackingSlice';
import { callPort } from '../callPort';
import {
  combineUnsubscribes,
  startTimer,
  watchForegroundReturn,
  watchState,
} from '../subscriptions';
import { selectTrackingPlan, type TrackingPlan } from './selectTrackingPlan';
import { toPosition } from './toPosition';

const FRESH_FIX_MAX_AGE_MS = 15 * SECOND_MS;
/** Half the smallest alert radius. An idle member who moved this far is reported early. */
const SIGNIFICANT_MOVE_M = 250;

/** Queues one point per interval. A point keeps its fix's timestamp, so no position looks newer than it is. */
function samplePoints(
  runtime: Runtime,
  { mode, parentId }: TrackingPlan,
): Unsubscribe {
  const { ports, store } = runtime;
  const initialFix = selectLatestFix(store.getState());
  let lastSample: { fix: LocationFix; queuedAtMs: number } | undefined;
  let batteryLevel: number | undefined;

  function isFresh(fix: LocationFix): boolean {
    return ports.clock.now() - fix.timestampMs <= FRESH_FIX_MAX_AGE_MS;
  }

  /** Reads the level for the next point, so that no point waits for it. */
  function refreshBatteryLevel(): void {
    if (selectOwnRunningWalkId(store.getState())) {
      callPort(ports, async () => {
        batteryLevel = (await ports.deviceInfo.getBatteryLevel()) ?? undefined;
      });
    }
  }

  function queuePoint(fix: LocationFix): void {
    if (isFresh(fix)) {
      lastSample = { fix, queuedAtMs: ports.clock.now() };
    }
    store.dispatch(pointQueued({ ...toPosition(fix), parentId, batteryLevel }));
    refreshBatteryLevel();
  }

  function getDelayMs(fix: LocationFix): number {
    if (!lastSample) {
      return 0;
    }
    const isEarlyReport =
      mode === 'idle' &&
      getDistanceM(lastSample.fix, fix) >= SIGNIFICANT_MOVE_M;
    const intervalMs = LOCATION_INTERVAL_MS[isEarlyReport ? 'walk' : mode];
    const elapsedMs = ports.clock.now() - lastSample.queuedAtMs;
    const wasClockSetBack = elapsedMs < 0;
    return wasClockSetBack ? 0 : intervalMs - elapsedMs;
  }

  function handleFix(fix: LocationFix | null): Unsubscribe | void {
    if (!fix || (fix === initialFix && !isFresh(fix))) {
      return;
    }
    const delayMs = getDelayMs(fix);
    if (delayMs > 0) {
      // After a longer delay this fix would not be fresh, so the next one is queued instead.
      return delayMs < FRESH_FIX_MAX_AGE_MS
        ? startTimer(delayMs, () => queuePoint(fix))
        : undefined;
    }
    queuePoint(fix);
  }

  refreshBatteryLevel();
  return combineUnsubscribes(
    watchState(runtime, selectLatestFix, handleFix),
    watchForegroundReturn(runtime, () => (lastSample = undefined)),
  );
}

export function startPointSampler(runtime: Runtime): Unsubscribe {
  return watchState(
    runtime,
    selectTrackingPlan,
    plan => (plan ? samplePoints(runtime, plan) : undefined),
    shallowEqual,
  );
}
