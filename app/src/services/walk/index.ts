import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { finishedWalksCleared } from '../../store/slices/walksSlice';
import { fetchOnResync } from '../realtime/fetchOnResync';
import { fetchOpenWalks } from './walkCommands';

/** A walk event may be a late replay, so it triggers a fetch and changes no state itself. */
export function startWalkServices(runtime: Runtime): Unsubscribe {
  runtime.store.dispatch(finishedWalksCleared());
  return fetchOnResync(runtime, fetchOpenWalks(), event => 'walkId' in event);
}
