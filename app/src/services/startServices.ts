import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import { startAlarmServices } from './alarm';
import { startBillingServices } from './billing';
import { startCircleServices } from './circle';
import { startLanguageSync } from './language';
import { startLifecycleSync } from './lifecycle';
import { startNotificationServices } from './notifications';
import { startPermissionServices } from './permissions';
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
];

/** Starts everything that outlives a screen, once the persisted state is loaded. */
export function startServices(runtime: Runtime): Unsubscribe {
  return watchState(
    runtime,
    () => runtime.store.getState()._persist.rehydrated,
    isRehydrated =>
      isRehydrated
        ? combineUnsubscribes(...services.map(start => start(runtime)))
        : undefined,
  );
}
