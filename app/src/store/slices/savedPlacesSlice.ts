import type { Destination } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Stored on the device only. */
interface SavedPlacesState {
  home: Destination | null;
}

const initialState: SavedPlacesState = { home: null };

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState,
  reducers: {
    homeChanged(state, action: PayloadAction<Destination | null>) {
      state.home = action.payload;
    },
  },
  selectors: { selectHome: state => state.home },
});

export const { homeChanged } = savedPlacesSlice.actions;
export const { selectHome } = savedPlacesSlice.selectors;
