import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { emergencyCallStarted } from '../actions';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isForeground: true, hasDialerFailed: false },
  reducers: {
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
      state.hasDialerFailed = false;
    },
    dialerFailed(state) {
      state.hasDialerFailed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(emergencyCallStarted, state => {
      state.hasDialerFailed = false;
    });
  },
});

export const { foregroundChanged, dialerFailed } = deviceSlice.actions;
