import type { Unsubscribe } from '../../ports/common';
import type { Runtime } from '../../store/createRuntime';
import { watchForegroundReturn } from '../subscriptions';
import { checkPermissions } from './permissionRequests';

/** The OS sends no event for a changed permission, so each return to the app checks again. */
export function startPermissionServices(runtime: Runtime): Unsubscribe {
  void runtime.store.dispatch(checkPermissions());
  return watchForegroundReturn(
    runtime,
    () => void runtime.store.dispatch(checkPermissions()),
  );
}
