import type { MediaKind } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { emergencyCallStarted } from '../actions';
import { dialerFailed, foregroundChanged } from './deviceSlice';
import { recordingStarted } from './uploadsSlice';

export type CaptureStatus = 'starting' | 'recording' | 'paused';

interface CaptureState extends Record<MediaKind, CaptureStatus> {
  isPausedForCall: boolean;
  /** From losing the microphone until regaining it. The only sign of an incoming call. */
  isAudioInterrupted: boolean;
}

const initialState: CaptureState = {
  audio: 'starting',
  video: 'starting',
  isPausedForCall: false,
  isAudioInterrupted: false,
};

export const captureSlice = createSlice({
  name: 'capture',
  initialState,
  reducers: {
    captureStarted(state, { payload: kind }: PayloadAction<MediaKind>) {
      state[kind] = 'recording';
      if (kind === 'audio') {
        state.isAudioInterrupted = false;
      }
    },
    captureInterrupted(state, { payload: kind }: PayloadAction<MediaKind>) {
      if (kind === 'audio') {
        state.isAudioInterrupted = true;
      }
    },
    capturePaused(state, { payload: kind }: PayloadAction<MediaKind>) {
      state[kind] = 'paused';
    },
    callPauseTimedOut(state) {
      state.isPausedForCall = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(recordingStarted, () => initialState)
      .addCase(emergencyCallStarted, state => {
        state.isPausedForCall = true;
        state.isAudioInterrupted ||= state.audio === 'recording';
      })
      .addCase(dialerFailed, state => {
        state.isPausedForCall = false;
      })
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (isForeground) {
          state.isPausedForCall = false;
        }
      });
  },
  selectors: {
    selectIsRecording: state =>
      state.audio === 'recording' || state.video === 'recording',
  },
});

export const {
  captureStarted,
  captureInterrupted,
  capturePaused,
  callPauseTimedOut,
} = captureSlice.actions;
export const { selectIsRecording } = captureSlice.selectors;
