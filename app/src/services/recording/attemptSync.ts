import { RECORDING_RETENTION_MS } from '@bavn/protocol';
import { isAnyOf } from '@reduxjs/toolkit';
import { v4 as generateUuid } from 'uuid';
import { historyApi } from '../../api/historyApi';
import type { Unsubscribe } from '../../ports/common';
import { sosAcknowledged } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import {
  selectConcealedRecording,
  selectUnsentTrail,
} from '../../store/selectors/recordingSelectors';
import { selectMemberId } from '../../store/slices/sessionSlice';
import {
  selectOwnAlarm,
  sosRefused,
  sosStarted,
  sosStopped,
} from '../../store/slices/sosSlice';
import {
  recordingStarted,
  unsentTrailRetained,
  uploadTargetAssigned,
} from '../../store/slices/uploadsSlice';
import { combineUnsubscribes, watchState } from '../subscriptions';

/** Gives each SOS attempt a recording, and its upload target once the server is known to have the alarm. */
export function startAttemptSync(runtime: Runtime): Unsubscribe {
  const { store, startListening } = runtime;

  function assignTarget(
    localId: string,
    alarm: { id: string; startedAt: string },
  ): void {
    const { uploads, serverClock } = store.getState();
    if (uploads.recordings[localId]?.target === null) {
      const target = {
        alarmId: alarm.id,
        deleteAtMs: Date.parse(alarm.startedAt) + RECORDING_RETENTION_MS,
        clockOffsetMs: serverClock.offsetMs,
      };
      store.dispatch(uploadTargetAssigned({ localId, target }));
    }
  }

  /** A separate recording, so that the visible one closes exactly as at a real end. */
  function ensureConcealedRecording(): void {
    const state = store.getState();
    const { concealedAlarm } = state.sos;
    const memberId = selectMemberId(state);
    if (concealedAlarm && memberId && !selectConcealedRecording(state)) {
      const localId = generateUuid();
      const startedAtMs = runtime.ports.clock.now();
      store.dispatch(
        recordingStarted({ localId, startedAtMs, memberId, isConcealed: true }),
      );
      assignTarget(localId, concealedAlarm);
    }
  }

  return combineUnsubscribes(
    watchState(
      runtime,
      state => state.sos.concealedAlarm?.id,
      ensureConcealedRecording,
    ),
    startListening({
      actionCreator: sosStarted,
      effect({ payload: { localId, startedAtMs } }) {
        const memberId = selectMemberId(store.getState());
        if (memberId) {
          store.dispatch(recordingStarted({ localId, startedAtMs, memberId }));
        }
      },
    }),
    startListening({
      matcher: isAnyOf(sosStopped, sosRefused),
      effect(_action, { getOriginalState }) {
        const state = getOriginalState();
        const localId = state.sos.attempt?.localId;
        if (localId) {
          store.dispatch(
            unsentTrailRetained({
              localId,
              trail: selectUnsentTrail(state, localId),
            }),
          );
        }
      },
    }),
    startListening({
      actionCreator: sosAcknowledged,
      effect: ({ payload }) => assignTarget(payload.localId, payload.alarm),
    }),
    // If the response to a stopped attempt was lost, its alarm appears later: active, or in the history.
    watchState(runtime, selectOwnAlarm, alarm => {
      if (alarm) {
        assignTarget(alarm.id, alarm);
      }
    }),
    startListening({
      matcher: historyApi.endpoints.getHistory.matchFulfilled,
      effect({ payload }) {
        for (const entry of payload.pages.flatMap(page => page.entries)) {
          assignTarget(entry.id, entry);
        }
      },
    }),
  );
}
