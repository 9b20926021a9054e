import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes, watchForegroundReturn } from '../subscriptions';

/** Calls `handler` when connectivity may have changed without the socket noticing. */
export function watchConnectivity(
  runtime: Runtime,
  handler: () => void,
): Unsubscribe {
  return combineUnsubscribes(
    runtime.ports.network.onRestored(handler),
    watchForegroundReturn(runtime, handler),
  );
}
