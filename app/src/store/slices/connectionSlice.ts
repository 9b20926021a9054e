import { createSlice } from '@reduxjs/toolkit';

interface ConnectionState {
  /** `connecting` lasts only until the session's first attempt succeeds or fails. */
  status: 'connecting' | 'connected' | 'disconnected';
}

const initialState = { status: 'connecting' } as ConnectionState;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    socketOpened(state) {
      state.status = 'connected';
    },
    socketClosed(state) {
      state.status = 'disconnected';
    },
  },
  selectors: {
    selectConnectionStatus: state => state.status,
    selectIsSocketOpen: state => state.status === 'connected',
    selectIsOffline: state => state.status === 'disconnected',
  },
});

export const { socketOpened, socketClosed } = connectionSlice.actions;
export const { selectConnectionStatus, selectIsSocketOpen, selectIsOffline } =
  connectionSlice.selectors;
