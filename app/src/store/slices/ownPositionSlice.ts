import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocationFix } from '../../ports/location';

/** Never persisted: a fix can arrive every second, and an idle one is not stored. */
interface OwnPositionState {
  latestFix: LocationFix | null;
  /** The radius is on, but the server has no position recent enough to match alarms to. */
  isPresenceStale: boolean;
}

const initialState: OwnPositionState = {
  latestFix: null,
  isPresenceStale: false,
};

export const ownPositionSlice = createSlice({
  name: 'ownPosition',
  initialState,
  reducers: {
    fixReceived(state, action: PayloadAction<LocationFix>) {
      state.latestFix = action.payload;
    },
    presenceStalenessChanged(state, action: PayloadAction<boolean>) {
      state.isPresenceStale = action.payload;
    },
  },
  selectors: {
    selectLatestFix: state => state.latestFix,
    selectIsPresenceStale: state => state.isPresenceStale,
  },
});

export const { fixReceived, presenceStalenessChanged } =
  ownPositionSlice.actions;
export const { selectLatestFix, selectIsPresenceStale } =
  ownPositionSlice.selectors;
