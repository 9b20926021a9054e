import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PermissionStatuses } from '../../ports/permissions';
import { sessionStarted } from '../actions';

interface PermissionsState {
  /** `null` until the first check has finished. */
  statuses: PermissionStatuses | null;
  /** True between PIN Setup and the end of the Permissions step. */
  isReviewPending: boolean;
}

const initialState: PermissionsState = {
  statuses: null,
  isReviewPending: false,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChecked(state, action: PayloadAction<PermissionStatuses>) {
      state.statuses = action.payload;
    },
    permissionsReviewed(state) {
      state.isReviewPending = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, (state, action) => {
      state.isReviewPending = !action.payload.member.hasPin;
    });
  },
});

export const { permissionsChecked, permissionsReviewed } =
  permissionsSlice.actions;
