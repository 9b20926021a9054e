import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes } from '../subscriptions';

export function startTrackingServices(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes();
}
