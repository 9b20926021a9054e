import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes, watchState } from '../subscriptions';
import { startFallbackPolling, startResync } from './resync';
import { selectReadToken } from './selectReadToken';
import { startSocketClient } from './socketClient';

export function startRealtimeServices(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startResync(runtime),
    startFallbackPolling(runtime),
    watchState(runtime, selectReadToken, token =>
      token ? startSocketClient(runtime, token) : undefined,
    ),
  );
}
