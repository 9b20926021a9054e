import type { RootState } from '@bavn/app/src/store/rootReducer';
import { createDeviceState } from './deviceState';
import type { SimulatedDevice } from './SimulatedDevice';
import { APP_STATE_KEY, getAppStoragePrefix } from './storageKeys';

/** Reads the app's persisted session, whether or not the app is running. */
export function readStoredSession(
  device: SimulatedDevice,
): RootState['session'] | null {
  const prefix = getAppStoragePrefix(device.getState().installationId);
  const json = localStorage.getItem(prefix + APP_STATE_KEY) ?? '{}';
  const { session = 'null' } = JSON.parse(json) as { session?: string };
  return JSON.parse(session) as RootState['session'] | null;
}

/** Restores the preset and reinstalls the app. The account stays on the server. */
export async function resetDevice(device: SimulatedDevice): Promise<void> {
  const { installationId, clockOffsetMs } = device.getState();
  const { position } = device.preset;
  device.updateState(createDeviceState({ position, clockOffsetMs }));
  Object.keys(localStorage)
    .filter(key => key.startsWith(getAppStoragePrefix(installationId)))
    .forEach(key => localStorage.removeItem(key));
  const fileSystem = await navigator.storage.getDirectory();
  // The directory is missing when the app has written no file.
  await fileSystem
    .removeEntry(installationId, { recursive: true })
    .catch(() => undefined);
}
