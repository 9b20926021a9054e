import { createSlice } from '@reduxjs/toolkit';

export const safetySlice = createSlice({
  name: 'safety',
  initialState: {},
  reducers: {},
});
