import { PRESENCE_MAX_AGE_MS, SECOND_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { presenceStalenessChanged } from '../../store/slices/ownPositionSlice';
import { startTimer, watchState } from '../subscriptions';
import { selectIsRadiusOn } from './selectTrackingPlan';

/** Time for a first fix and report, so that the warning does not flash at each launch. */
const FIRST_REPORT_TIMEOUT_MS = 15 * SECOND_MS;

/** Device time at which the server stops matching alarms to the member; `null` with the radius off. */
function selectPresenceExpiryMs(state: RootState): number | null {
  return selectIsRadiusOn(state)
    ? (state.tracking.lastReportedAtMs ?? 0) + PRESENCE_MAX_AGE_MS
    : null;
}

export function startPresenceMonitor(runtime: Runtime): Unsubscribe {
  const { store, ports } = runtime;
  return watchState(runtime, selectPresenceExpiryMs, expiryMs => {
    store.dispatch(presenceStalenessChanged(false));
    if (expiryMs === null) {
      return;
    }
    return startTimer(
      Math.max(expiryMs - ports.clock.now(), FIRST_REPORT_TIMEOUT_MS),
      () => store.dispatch(presenceStalenessChanged(true)),
    );
  });
}
