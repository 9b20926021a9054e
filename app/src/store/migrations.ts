import { createMigrate, type PersistedState } from 'redux-persist';
import type { RootState } from './rootReducer';

/** Raise it, and add a migration, when a released slice changes shape. */
export const STATE_VERSION = 2;

type StoredState = (PersistedState & Partial<RootState>) | undefined;

/** Version 1 offered a report on each alarm that had an end notice. */
function addReportableAlarms(state: StoredState): StoredState {
  if (!state?.alarms) {
    return state;
  }
  const reportableAlarms = state.alarms.ended
    .filter(({ noticeStatus }) => noticeStatus !== 'none')
    .map(({ id, sender, endedAt }) => ({ id, sender, occurredAt: endedAt }));
  return { reportableAlarms, ...state };
}

export const migrateState = createMigrate({ 2: addReportableAlarms });
