import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { socketOpened } from '../../store/slices/connectionSlice';
import { selectSosAttempt } from '../../store/slices/sosSlice';
import { combineUnsubscribes, watchForegroundReturn } from '../subscriptions';
import { syncPurchase } from './purchases';

/** Delivers a purchase whose proof never reached the server, and a change made in the store's own app. */
export function startBillingServices(runtime: Runtime): Unsubscribe {
  const { store, startListening } = runtime;

  function requestSync(): void {
    const state = store.getState();
    if (state.credentials.token && !selectSosAttempt(state)) {
      void store.dispatch(syncPurchase());
    }
  }

  return combineUnsubscribes(
    startListening({ actionCreator: socketOpened, effect: requestSync }),
    watchForegroundReturn(runtime, requestSync),
  );
}
