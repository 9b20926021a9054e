import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ClockSample {
  serverTime: string;
  sentAtMs: number;
  receivedAtMs: number;
}

export const serverClockSlice = createSlice({
  name: 'serverClock',
  /** Server time is device time plus `offsetMs`. */
  initialState: { offsetMs: 0 },
  reducers: {
    /** A sample bounds the offset. Clamping to it keeps a slow response from adding error. */
    serverClockSampled(state, { payload }: PayloadAction<ClockSample>) {
      const serverTimeMs = Date.parse(payload.serverTime);
      const minOffsetMs = serverTimeMs - payload.receivedAtMs;
      const maxOffsetMs = serverTimeMs - payload.sentAtMs;
      state.offsetMs = Math.min(
        Math.max(state.offsetMs, minOffsetMs),
        maxOffsetMs,
      );
    },
  },
  selectors: { selectServerOffsetMs: state => state.offsetMs },
});

export const { serverClockSampled } = serverClockSlice.actions;
export const { selectServerOffsetMs } = serverClockSlice.selectors;
