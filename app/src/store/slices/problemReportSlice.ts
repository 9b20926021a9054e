import { createSlice } from '@reduxjs/toolkit';

export const problemReportSlice = createSlice({
  name: 'problemReport',
  initialState: {},
  reducers: {},
});
