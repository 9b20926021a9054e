import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { combineUnsubscribes } from '../subscriptions';
import { startBackgroundTask } from './backgroundTask';
import { startLocationWatch } from './locationWatch';
import { startPointSampler } from './pointSampler';
import { startPointUploader } from './pointUploader';
import { startPresenceMonitor } from './presenceMonitor';

export function startTrackingServices(runtime: Runtime): Unsubscribe {
  return combineUnsubscribes(
    startBackgroundTask(runtime),
    startLocationWatch(runtime),
    startPointSampler(runtime),
    startPointUploader(runtime),
    startPresenceMonitor(runtime),
  );
}
