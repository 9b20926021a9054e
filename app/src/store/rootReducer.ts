import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { bavnApi } from '../api/bavnApi';
import { sessionEnded, sessionStarted } from './actions';
import { alarmsSlice } from './slices/alarmsSlice';
import { captureSlice } from './slices/captureSlice';
import { connectionSlice } from './slices/connectionSlice';
import { credentialsSlice } from './slices/credentialsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { noticesSlice } from './slices/noticesSlice';
import { ownPositionSlice } from './slices/ownPositionSlice';
import { permissionsSlice } from './slices/permissionsSlice';
import { pinSlice } from './slices/pinSlice';
import { practiceSlice } from './slices/practiceSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { problemReportSlice } from './slices/problemReportSlice';
import { reportableAlarmsSlice } from './slices/reportableAlarmsSlice';
import { safetySlice } from './slices/safetySlice';
import { savedPlacesSlice } from './slices/savedPlacesSlice';
import { serverClockSlice } from './slices/serverClockSlice';
import { sessionSlice } from './slices/sessionSlice';
import { signInSlice } from './slices/signInSlice';
import { sosSlice } from './slices/sosSlice';
import { trackingSlice } from './slices/trackingSlice';
import { uploadsSlice } from './slices/uploadsSlice';
import { walksSlice } from './slices/walksSlice';

const combinedReducer = combineSlices(
  bavnApi,
  alarmsSlice,
  captureSlice,
  connectionSlice,
  credentialsSlice,
  deviceSlice,
  noticesSlice,
  ownPositionSlice,
  permissionsSlice,
  pinSlice,
  practiceSlice,
  preferencesSlice,
  problemReportSlice,
  reportableAlarmsSlice,
  safetySlice,
  savedPlacesSlice,
  serverClockSlice,
  sessionSlice,
  signInSlice,
  sosSlice,
  trackingSlice,
  uploadsSlice,
  walksSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The slices that outlive a session. Queued uploads wait for the member's next sign-in. */
function pickDeviceSlices({
  device,
  permissions,
  preferences,
  safety,
  serverClock,
  uploads,
}: RootState): Partial<RootState> {
  return { device, permissions, preferences, safety, serverClock, uploads };
}

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  const shouldReset =
    state &&
    (sessionEnded.match(action) ||
      (sessionStarted.match(action) && state.sos.isSessionReplaced));
  return combinedReducer(shouldReset ? pickDeviceSlices(state) : state, action);
}
