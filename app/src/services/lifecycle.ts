import type { Unsubscribe } from '../ports/common';
import type { Runtime } from '../store/createRuntime';
import { foregroundChanged } from '../store/slices/deviceSlice';

export function startLifecycleSync({ store, ports }: Runtime): Unsubscribe {
  store.dispatch(foregroundChanged(ports.lifecycle.isForeground()));
  return ports.lifecycle.onChange(isForeground =>
    store.dispatch(foregroundChanged(isForeground)),
  );
}
