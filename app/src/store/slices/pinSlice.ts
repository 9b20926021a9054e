import type { PinGrant } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Never persisted. Every PIN action shares it, as it shares the server's lockout. */
interface PinState {
  /** bcrypt hashes, with one salt, of the entries that the server called wrong. */
  wrongPinHashes: string[];
  lockedUntil: string | null;
  /** The result of a broker sign-in for a forgotten PIN. */
  resetGrant: PinGrant | null;
}

const initialState: PinState = {
  wrongPinHashes: [],
  lockedUntil: null,
  resetGrant: null,
};

export const pinSlice = createSlice({
  name: 'pin',
  initialState,
  reducers: {
    pinAccepted: () => initialState,
    pinRejected(state, action: PayloadAction<{ pinHash: string }>) {
      state.wrongPinHashes.push(action.payload.pinHash);
    },
    pinLocked(state, action: PayloadAction<{ lockedUntil: string }>) {
      state.lockedUntil = action.payload.lockedUntil;
    },
    resetGrantChanged(state, action: PayloadAction<PinGrant | null>) {
      state.resetGrant = action.payload;
    },
  },
});

export const { pinAccepted, pinRejected, pinLocked, resetGrantChanged } =
  pinSlice.actions;
