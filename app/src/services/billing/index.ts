import type { Unsubscribe } from '../../ports/common';
import { resyncRequested } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import { selectSosAttempt } from '../../store/slices/sosSlice';
import { syncPurchase } from './purchases';

/** Delivers a purchase whose proof never reached the server, and a change made in the store's own app. */
export function startBillingServices({
  store,
  startListening,
}: Runtime): Unsubscribe {
  return startListening({
    actionCreator: resyncRequested,
    async effect() {
      const state = store.getState();
      if (state.credentials.token && !selectSosAttempt(state)) {
        await store.dispatch(syncPurchase());
      }
    },
  });
}
