import type { Language } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PreferencesState {
  /** `null` follows the system language. */
  language: Language | null;
}

const initialState: PreferencesState = { language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { languageSelected } = preferencesSlice.actions;
