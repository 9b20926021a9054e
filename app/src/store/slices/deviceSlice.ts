import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { emergencyCallStarted } from '../actions';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isForeground: true,
    /** From a tap on 112 until the app returns to the foreground. */
    isDialerOpen: false,
    hasDialerFailed: false,
  },
  reducers: {
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
      if (state.isForeground) {
        state.isDialerOpen = false;
      }
      state.hasDialerFailed = false;
    },
    dialerFailed(state) {
      state.isDialerOpen = false;
      state.hasDialerFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(emergencyCallStarted, state => {
      state.isDialerOpen = true;
      state.hasDialerFailed = false;
    });
  },
});

export const { foregroundChanged, dialerFailed } = deviceSlice.actions;
