import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../ports/notifier';

const MAX_ANNOUNCED_ID_COUNT = 300;

interface NoticesState {
  /** Notification ids, persisted so that a repeated event stays silent after a restart. */
  announcedIds: string[];
  /** The screen of a tapped notification, until navigation has opened it. */
  pendingTarget: NotificationTarget | null;
}

const initialState: NoticesState = { announcedIds: [], pendingTarget: null };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    notificationAnnounced(state, action: PayloadAction<string>) {
      state.announcedIds.push(action.payload);
      state.announcedIds = state.announcedIds.slice(-MAX_ANNOUNCED_ID_COUNT);
    },
    /** Lets the next delivery of the event announce it. */
    notificationFailed(state, action: PayloadAction<string>) {
      state.announcedIds = state.announcedIds.filter(
        id => id !== action.payload,
      );
    },
    notificationOpened(state, action: PayloadAction<NotificationTarget>) {
      state.pendingTarget = action.payload;
    },
    notificationTargetHandled(state) {
      state.pendingTarget = null;
    },
  },
  selectors: { selectPendingTarget: state => state.pendingTarget },
});

export const {
  notificationAnnounced,
  notificationFailed,
  notificationOpened,
  notificationTargetHandled,
} = noticesSlice.actions;
export const { selectPendingTarget } = noticesSlice.selectors;
