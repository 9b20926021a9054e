import { SECOND_MS, type ServerEvent } from '@bavn/protocol';
import type { Unsubscribe } from '../../ports/common';
import { resyncRequested, serverEventReceived } from '../../store/actions';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import { retryUntilResolved } from '../retry';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { selectReadToken } from './selectReadToken';

const FETCH_BACKOFF = {
  initialDelayMs: SECOND_MS,
  maxDelayMs: 15 * SECOND_MS,
  isLowPriority: true,
};

/**
 * Runs `fetchState` at each resync and at each event that `isTrigger` accepts. It retries
 * until the fetch succeeds: while the socket stays open, no further resync may come.
 */
export function fetchOnResync(
  runtime: Runtime,
  fetchState: AppThunk<Promise<void>>,
  isTrigger: (event: ServerEvent) => boolean = () => false,
): Unsubscribe {
  let stopFetching: Unsubscribe | undefined;
  return combineUnsubscribes(
    runtime.startListening({
      predicate: action =>
        resyncRequested.match(action) ||
        (serverEventReceived.match(action) && isTrigger(action.payload)),
      effect() {
        stopFetching?.();
        stopFetching = retryUntilResolved(runtime, FETCH_BACKOFF, () =>
          runtime.store.dispatch(fetchState),
        );
      },
    }),
    watchState(runtime, selectReadToken, token => {
      if (!token) {
        stopFetching?.();
      }
    }),
    () => stopFetching?.(),
  );
}
