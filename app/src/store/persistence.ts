import { persistReducer } from 'redux-persist';
import type { Ports } from '../ports';
import type { KeyValueStorage } from '../ports/storage';
import { migrateState, STATE_VERSION } from './migrations';
import { rootReducer, type RootState } from './rootReducer';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'alarms',
  'notices',
  'permissions',
  'preferences',
  'problemReport',
  'reportableAlarms',
  'safety',
  'savedPlaces',
  'serverClock',
  'session',
  'signIn',
  'sos',
  'tracking',
  'uploads',
  'walks',
];

const READ_RETRY_DELAYS_MS = [100, 400, 1000];

/** redux-persist treats a failed read as an empty store, and overwrites a running alarm. */
async function readWithRetries(
  { storage, crashReporter }: Ports,
  key: string,
): Promise<string | null> {
  for (const delayMs of READ_RETRY_DELAYS_MS) {
    try {
      return await storage.getItem(key);
    } catch (error) {
      crashReporter.reportError(error);
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
  return storage.getItem(key);
}

export function createPersistedReducer(ports: Ports) {
  const storage: KeyValueStorage = {
    getItem: key => readWithRetries(ports, key),
    setItem: (key, value) => ports.storage.setItem(key, value),
    removeItem: key => ports.storage.removeItem(key),
  };
  return persistReducer(
    {
      key: 'bavn',
      version: STATE_VERSION,
      migrate: migrateState,
      storage,
      whitelist: PERSISTED_SLICES,
      // After the default 5 s timeout, redux-persist overwrites storage with initial state.
      timeout: 0,
      writeFailHandler: error => ports.crashReporter.reportError(error),
    },
    rootReducer,
  );
}
