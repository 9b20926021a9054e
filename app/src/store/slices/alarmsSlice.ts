import { createSlice } from '@reduxjs/toolkit';

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: {},
  reducers: {},
});
