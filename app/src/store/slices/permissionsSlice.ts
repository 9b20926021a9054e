import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PermissionName,
  PermissionStatuses,
} from '../../ports/permissions';
import { sessionStarted } from '../actions';

interface PermissionsState {
  /** `null` until the first check has finished. */
  statuses: PermissionStatuses | null;
  /** The permissions whose system prompt was answered without a grant. */
  deniedNames: PermissionName[];
  /** True between PIN Setup and the end of the Permissions step. */
  isReviewPending: boolean;
}

const initialState: PermissionsState = {
  statuses: null,
  deniedNames: [],
  isReviewPending: false,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionsChecked(state, action: PayloadAction<PermissionStatuses>) {
      state.statuses = action.payload;
    },
    permissionDenied(state, action: PayloadAction<PermissionName>) {
      if (!state.deniedNames.includes(action.payload)) {
        state.deniedNames.push(action.payload);
      }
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

export const { permissionsChecked, permissionDenied, permissionsReviewed } =
  permissionsSlice.actions;
