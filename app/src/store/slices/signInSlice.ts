import type { BrokerFailure } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignInPurpose = 'session' | 'pinReset';
export type SignInFailure = BrokerFailure | 'network' | 'mismatch' | 'unknown';

export interface PendingSignIn {
  purpose: SignInPurpose;
  instanceSecret: string;
}

interface SignInState {
  isRunning: boolean;
  /** Persisted, because the OS may kill the app while the browser is open. */
  pending: PendingSignIn | null;
  failure: SignInFailure | null;
}

const initialState: SignInState = {
  isRunning: false,
  pending: null,
  failure: null,
};

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    signInStarted(state) {
      state.isRunning = true;
      state.failure = null;
    },
    browserOpened(state, action: PayloadAction<PendingSignIn>) {
      state.pending = action.payload;
    },
    signInFinished: (_state, action: PayloadAction<SignInFailure | null>) => ({
      ...initialState,
      failure: action.payload,
    }),
    signInFailureDismissed(state) {
      state.failure = null;
    },
  },
});

export const {
  signInStarted,
  browserOpened,
  signInFinished,
  signInFailureDismissed,
} = signInSlice.actions;
