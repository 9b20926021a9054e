import { persistReducer } from 'redux-persist';
import type { Ports } from '../ports';
import { rootReducer, type RootState } from './rootReducer';

/** Raise it, and add a `migrate` step, when a released slice changes shape. */
const STATE_VERSION = 1;

const PERSISTED_SLICES: (keyof RootState)[] = [
  'alarms',
  'notices',
  'permissions',
  'preferences',
  'problemReport',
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

export function createPersistedReducer({ storage, crashReporter }: Ports) {
  return persistReducer(
    {
      key: 'bavn',
      version: STATE_VERSION,
      storage,
      whitelist: PERSISTED_SLICES,
      // After the default 5 s timeout, redux-persist overwrites storage with initial state.
      timeout: 0,
      writeFailHandler: error => crashReporter.reportError(error),
    },
    rootReducer,
  );
}
