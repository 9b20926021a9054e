import type { Member } from '@bavn/protocol';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  sessionEnded,
  type SessionEndReason,
  sessionStarted,
} from '../actions';

export interface SessionState {
  /** Persisted, so that Home and SOS need no request at launch. */
  member: Member | null;
  endReason: SessionEndReason | null;
  /** `DELETE /me` was sent, and its outcome is unknown. */
  isDeletionPending?: boolean;
}

const initialState: SessionState = { member: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    memberReceived(state, action: PayloadAction<Member>) {
      // A response that arrives after sign-out must not restore the session.
      if (state.member?.id === action.payload.id) {
        // A PIN is never removed, so `hasPin: false` after PIN Setup is a late response.
        const hasPin = state.member.hasPin || action.payload.hasPin;
        state.member = { ...action.payload, hasPin };
        state.isDeletionPending = false;
      }
    },
    deletionPendingChanged(state, action: PayloadAction<boolean>) {
      state.isDeletionPending = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sessionStarted, (_state, action) => ({
        member: action.payload.member,
        endReason: null,
      }))
      .addCase(sessionEnded, (_state, action) => ({
        member: null,
        endReason: action.payload,
      }));
  },
  selectors: {
    selectMember: state => state.member,
    selectMemberId: state => state.member?.id,
    /** Why the server no longer accepts the token. */
    selectRevocationReason: (state): SessionEndReason =>
      state.isDeletionPending ? 'deleted' : 'revoked',
  },
});

export const { memberReceived, deletionPendingChanged } = sessionSlice.actions;
export const { selectMember, selectMemberId, selectRevocationReason } =
  sessionSlice.selectors;
