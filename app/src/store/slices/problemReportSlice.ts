import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Persisted, so that the text outlives a failed request, the screen and the process. */
export const problemReportSlice = createSlice({
  name: 'problemReport',
  initialState: { draft: '' },
  reducers: {
    reportDraftChanged(state, action: PayloadAction<string>) {
      state.draft = action.payload;
    },
  },
});

export const { reportDraftChanged } = problemReportSlice.actions;
