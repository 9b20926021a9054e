import { MINUTE_MS } from '@bavn/protocol';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  alarmFetched,
  alarmRemoved,
  serverEventReceived,
  sessionStarted,
  sosAcknowledged,
} from '../actions';
import { pickNewerPosition } from './alarmSnapshots';
import { foregroundChanged } from './deviceSlice';
import { memberReceived } from './sessionSlice';
import {
  applyAlarmEnd,
  applySnapshot,
  initialSosState,
  isUnsentPhase,
  type SosAttempt,
} from './sosState';

const MAX_UNCONFIRMED_ATTEMPT_AGE_MS = 15 * MINUTE_MS;

/** The member's own alarm, from the completed hold to its result. */
export const sosSlice = createSlice({
  name: 'sos',
  initialState: initialSosState,
  reducers: {
    /** Dispatched once per launch, on the persisted state. */
    sosRestored(state, { payload }: PayloadAction<{ nowMs: number }>) {
      state.isExpiryConfirmed = false;
      state.isPaywallRequested = false;
      const { attempt } = state;
      if (
        attempt &&
        isUnsentPhase(attempt.phase) &&
        payload.nowMs - attempt.startedAtMs > MAX_UNCONFIRMED_ATTEMPT_AGE_MS
      ) {
        attempt.phase = 'needsConfirmation';
      }
    },
    sosStarted(
      state,
      { payload }: PayloadAction<{ localId: string; startedAtMs: number }>,
    ) {
      state.attempt = {
        ...payload,
        alarmId: null,
        isRaisedHere: true,
        phase: 'sending',
        wasStopped: false,
      };
      state.result = null;
      state.isMuted = false;
    },
    sosTimedOut({ attempt }) {
      if (attempt?.phase === 'sending') {
        attempt.phase = 'notSent';
      }
    },
    oldAttemptConfirmed({ attempt }) {
      if (attempt?.phase === 'needsConfirmation') {
        attempt.phase = 'sending';
      }
    },
    sosStopped(state, { payload: attempt }: PayloadAction<SosAttempt>) {
      state.stoppedAttempt = { ...attempt, wasStopped: true };
      state.attempt = null;
    },
    /** The server answered `subscription_expired` for this `localId`. */
    sosRefused(state, { payload }: PayloadAction<{ localId: string }>) {
      const { attempt } = state;
      if (attempt?.localId === payload.localId && attempt.phase !== 'active') {
        state.attempt = null;
        state.isPaywallRequested = true;
        state.isExpiryConfirmed = true;
      }
    },
    alarmEndedElsewhere(state) {
      state.hasEndedElsewhere = true;
    },
    sessionReplaced(state) {
      state.isSessionReplaced = true;
    },
    paywallOpened(state) {
      state.isPaywallRequested = false;
    },
    sosResultDismissed(state) {
      state.result = null;
    },
    muteToggled(state) {
      state.isMuted = !state.isMuted;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(sosAcknowledged, (state, { payload: { localId, alarm } }) => {
        if (alarm.state !== 'active' && state.attempt?.localId === localId) {
          state.attempt.alarmId = alarm.id;
        }
        applySnapshot(state, alarm, localId);
      })
      .addCase(alarmFetched, (state, { payload: alarm }) => {
        if (alarm.role === 'sender') {
          applySnapshot(state, alarm);
        }
      })
      .addCase(alarmRemoved, (state, { payload: alarmId }) => {
        if (state.attempt?.alarmId === alarmId) {
          state.attempt = null;
          state.alarm = null;
        }
      })
      .addCase(serverEventReceived, (state, { payload: event }) => {
        if (event.type === 'response.updated') {
          if (event.alarm.role === 'sender') {
            applySnapshot(state, event.alarm);
          }
        } else if (event.type === 'alarm.ended') {
          const { alarmId } = event;
          applyAlarmEnd(state, { alarmId, state: event.state, helper: null });
        } else if (
          event.type === 'location.updated' &&
          event.parentId === state.alarm?.id
        ) {
          state.alarm.lastLocation = pickNewerPosition(
            state.alarm.lastLocation,
            event.location,
          );
        }
      })
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        // The store may renew the plan before the member returns.
        if (!isForeground) {
          state.isExpiryConfirmed = false;
        }
      })
      .addMatcher(isAnyOf(memberReceived, sessionStarted), (state, action) => {
        const member = sessionStarted.match(action)
          ? action.payload.member
          : action.payload;
        state.isExpiryConfirmed = member.subscription.status === 'expired';
      });
  },
  selectors: {
    selectSosAttempt: state => state.attempt,
    selectSosPhase: state => state.attempt?.phase ?? null,
    selectIsSosUnsent: state => isUnsentPhase(state.attempt?.phase),
    selectOwnAlarm: state => state.alarm,
    selectSosResult: state => state.result,
    selectIsMuted: state => state.isMuted,
    selectIsPaywallRequested: state => state.isPaywallRequested,
    /** Revealing a concealed alarm needs no subscription. */
    selectIsExpiryConfirmed: state =>
      state.isExpiryConfirmed && !state.concealedAlarm,
    selectIsSessionReplaced: state => state.isSessionReplaced,
    /** An upload-only session with no alarm to show. The app looks signed out. */
    selectIsSessionHidden: state => state.isSessionReplaced && !state.attempt,
  },
});

export const {
  sosRestored,
  sosStarted,
  sosTimedOut,
  oldAttemptConfirmed,
  sosStopped,
  sosRefused,
  alarmEndedElsewhere,
  sessionReplaced,
  paywallOpened,
  sosResultDismissed,
  muteToggled,
} = sosSlice.actions;

export const {
  selectSosAttempt,
  selectSosPhase,
  selectIsSosUnsent,
  selectOwnAlarm,
  selectSosResult,
  selectIsMuted,
  selectIsPaywallRequested,
  selectIsExpiryConfirmed,
  selectIsSessionReplaced,
  selectIsSessionHidden,
} = sosSlice.selectors;
