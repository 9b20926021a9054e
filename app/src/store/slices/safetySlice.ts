import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const safetySlice = createSlice({
  name: 'safety',
  initialState: { isDiscreet: false },
  reducers: {
    discreetModeChanged(state, action: PayloadAction<boolean>) {
      state.isDiscreet = action.payload;
    },
  },
  selectors: { selectIsDiscreet: state => state.isDiscreet },
});

export const { discreetModeChanged } = safetySlice.actions;
export const { selectIsDiscreet } = safetySlice.selectors;
