import type { Language } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLanguageForLocale } from '../../i18n/createI18n';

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
  selectors: {
    selectLanguage: (state, systemLocale: string): Language =>
      state.language ?? getLanguageForLocale(systemLocale),
  },
});

export const { languageSelected } = preferencesSlice.actions;
export const { selectLanguage } = preferencesSlice.selectors;
