import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from '../actions';

/** Never persisted: the keychain holds the token. */
export interface CredentialsState {
  token: string | null;
}

const initialState: CredentialsState = { token: null };

export const credentialsSlice = createSlice({
  name: 'credentials',
  initialState,
  reducers: {
    tokenLoaded: (_state, action: PayloadAction<string>) => ({
      token: action.payload,
    }),
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, (_state, action) => ({
      token: action.payload.token,
    }));
  },
});

export const { tokenLoaded } = credentialsSlice.actions;
