import { createSlice } from '@reduxjs/toolkit';

export const walksSlice = createSlice({
  name: 'walks',
  initialState: {},
  reducers: {},
});
