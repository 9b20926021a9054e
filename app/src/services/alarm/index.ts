import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { sosRestored } from '../../store/slices/sosSlice';
import { combineUnsubscribes } from '../subscriptions';
import { startAlarmSync } from './alarmSync';
import { startHelperWithdrawal } from './helperWithdrawal';
import { startSosFeedback } from './sosFeedback';
import { startSosSender } from './sosSender';
import { startUploadOnlySignOut } from './uploadOnlySession';

export function startAlarmServices(runtime: Runtime): Unsubscribe {
  runtime.store.dispatch(sosRestored({ nowMs: runtime.ports.clock.now() }));
  return combineUnsubscribes(
    startSosSender(runtime),
    startAlarmSync(runtime),
    startSosFeedback(runtime),
    startHelperWithdrawal(runtime),
    startUploadOnlySignOut(runtime),
  );
}
