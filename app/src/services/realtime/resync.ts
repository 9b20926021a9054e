import { LOCATION_INTERVAL_MS, SECOND_MS } from '@bavn/protocol';
import { bavnApi } from '../../api/bavnApi';
import type { Unsubscribe } from '../../ports/common';
import { resyncRequested, retryRequested } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import type { RootState } from '../../store/rootReducer';
import { selectOpenAlarmIds } from '../../store/selectors/alarmSelectors';
import {
  selectIsSocketOpen,
  socketOpened,
} from '../../store/slices/connectionSlice';
import { selectIsSosUnsent } from '../../store/slices/sosSlice';
import { selectIsNewestPointPending } from '../../store/slices/trackingSlice';
import {
  combineUnsubscribes,
  startInterval,
  watchState,
} from '../subscriptions';
import { waitUntilState } from '../waitUntilState';
import { watchConnectivity } from './connectivity';
import { selectReadToken } from './selectReadToken';

const PRIORITY_SEND_TIMEOUT_MS = 2 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = 15 * SECOND_MS;

function selectArePrioritySendsDone(state: RootState): boolean {
  return !selectIsSosUnsent(state) && !selectIsNewestPointPending(state);
}

/** After a reconnect or a return to the app: the alarm, then the newest point, then every fetch. */
export function startResync(runtime: Runtime): Unsubscribe {
  const requestRetry = () => void runtime.store.dispatch(retryRequested());
  return combineUnsubscribes(
    runtime.startListening({
      actionCreator: retryRequested,
      async effect(_action, listener) {
        listener.cancelActiveListeners();
        // Yields until the other services have started and reacted to the same change.
        await listener.pause(Promise.resolve());
        await waitUntilState(
          listener,
          selectArePrioritySendsDone,
          PRIORITY_SEND_TIMEOUT_MS,
        );
        if (selectReadToken(listener.getState())) {
          listener.dispatch(resyncRequested());
          // Every query refetches on both focus and reconnect, so one event covers both.
          listener.dispatch(bavnApi.internalActions.onOnline());
        }
      },
    }),
    runtime.startListening({
      actionCreator: socketOpened,
      effect: requestRetry,
    }),
    watchConnectivity(runtime, requestRetry),
    watchState(runtime, selectReadToken, token => {
      if (token) {
        requestRetry();
      }
    }),
  );
}

function selectPollIntervalMs(state: RootState): number | null {
  if (!selectReadToken(state) || selectIsSocketOpen(state)) {
    return null;
  }
  return selectOpenAlarmIds(state).length > 0
    ? LOCATION_INTERVAL_MS.alarm
    : IDLE_POLL_INTERVAL_MS;
}

/** Some networks pass HTTP but block WebSockets. */
export function startFallbackPolling(runtime: Runtime): Unsubscribe {
  return watchState(runtime, selectPollIntervalMs, intervalMs =>
    intervalMs === null
      ? undefined
      : startInterval(intervalMs, () =>
          runtime.store.dispatch(resyncRequested()),
        ),
  );
}
