import { createSlice } from '@reduxjs/toolkit';

export const savedPlacesSlice = createSlice({
  name: 'savedPlaces',
  initialState: {},
  reducers: {},
});
