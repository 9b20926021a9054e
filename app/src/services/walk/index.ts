import { SECOND_MS } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import {
  resyncRequested,
  serverEventReceived,
  sessionEnded,
} from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import { finishedWalksCleared } from '../../store/slices/walksSlice';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes } from '../subscriptions';
import { fetchOpenWalks } from './walkCommands';

const FETCH_BACKOFF = {
  initialDelayMs: SECOND_MS,
  maxDelayMs: 30 * SECOND_MS,
  isLowPriority: true,
};

/** A walk event may be a late replay, so it triggers a fetch and changes no state itself. */
export function startWalkServices(runtime: Runtime): Unsubscribe {
  const { store, startListening } = runtime;
  let stopFetching: Unsubscribe | undefined;

  function refetchWalks(): void {
    stopFetching?.();
    stopFetching = retryUntilResolved(runtime, FETCH_BACKOFF, () =>
      store.dispatch(fetchOpenWalks()),
    );
  }

  store.dispatch(finishedWalksCleared());
  return combineUnsubscribes(
    startListening({
      predicate: action =>
        resyncRequested.match(action) ||
        (serverEventReceived.match(action) && 'walkId' in action.payload),
      effect: refetchWalks,
    }),
    startListening({
      actionCreator: sessionEnded,
      effect: () => stopFetching?.(),
    }),
    () => stopFetching?.(),
  );
}
