import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import { startAlarmServices } from './alarm';
import { startBillingServices } from './billing';
import { startCircleServices } from './circle';
import { startLanguageSync } from './language';
import { startLifecycleSync } from './lifecycle';
import { startNotificationServices } from './notifications';
import { startPermissionServices } from './permissions';
import { startPracticeService } from './practice';
import { startRealtimeServices } from './realtime';
import { startRecordingServices } from './recording';
import { startSessionServices } from './session';
import { combineUnsubscribes, watchState } from './subscriptions';
import { startTrackingServices } from './tracking';
import { startWalkServices } from './walk';

const services = [
  startLanguageSync,
  startLifecycleSync,
  startSessionServices,
  startPermissionServices,
  startRealtimeServices,
  startAlarmServices,
  startTrackingServices,
  startNotificationServices,
  startRecordingServices,
  startCircleServices,
  startWalkServices,
  startBillingServices,
  startPracticeService,
];

/** A service that throws at start is reported, and stops no other. */
function startEachService(runtime: Runtime): Unsubscribe {
  const unsubscribes: Unsubscribe[] = [];
  for (const startService of services) {
    try {
      unsubscribes.push(startService(runtime));
    } catch (error) {
      runtime.ports.crashReporter.reportError(error);
    }
  }
  return combineUnsubscribes(...unsubscribes);
}

/** Starts everything that outlives a screen, once the persisted state is loaded. */
export function startServices(runtime: Runtime): Unsubscribe {
  return watchState(
    runtime,
    () => runtime.store.getState()._persist.rehydrated,
    isRehydrated => (isRehydrated ? startEachService(runtime) : undefined),
  );
}
