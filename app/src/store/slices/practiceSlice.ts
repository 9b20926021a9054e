import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `closed` tells the screen to leave. */
export type PracticeStep = 'hold' | 'alarm' | 'pin' | 'done' | 'closed';

/** Never persisted, and separate from `sos`: nothing that sends or records reads it. */
interface PracticeState {
  step: PracticeStep | null;
}

const initialState: PracticeState = { step: null };

export const practiceSlice = createSlice({
  name: 'practice',
  initialState,
  reducers: {
    practiceStepChanged(
      state,
      { payload: step }: PayloadAction<PracticeStep | null>,
    ) {
      // A late PIN response must not reopen a practice that has closed.
      if (step !== 'done' || state.step === 'pin') {
        state.step = step;
      }
    },
  },
  selectors: { selectPracticeStep: state => state.step },
});

export const { practiceStepChanged } = practiceSlice.actions;
export const { selectPracticeStep } = practiceSlice.selectors;
