import { isAnyOf } from '@reduxjs/toolkit';
import { historyApi } from '../../api/historyApi';
import type { Unsubscribe } from '../../ports/common';
import type { AppThunk, Runtime } from '../../store/createRuntime';
import { selectOwnRecordings } from '../../store/selectors/recordingSelectors';
import { selectSosResult } from '../../store/slices/sosSlice';
import { chunkRefused, chunkStored } from '../../store/slices/uploadsSlice';
import { combineUnsubscribes, watchState } from '../subscriptions';

/** A long backlog refreshes the history in steps, and when it is empty. */
const CHUNKS_PER_REFRESH = 10;

export function refetchHistory(): AppThunk {
  return dispatch =>
    void dispatch(
      historyApi.endpoints.getHistory.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
}

export function startHistoryRefresh(runtime: Runtime): Unsubscribe {
  const { store } = runtime;
  return combineUnsubscribes(
    // Fetched even with History closed, since the deletion reminder is scheduled from it.
    watchState(
      runtime,
      state => selectSosResult(state)?.alarmId,
      endedAlarmId => {
        if (endedAlarmId) {
          store.dispatch(refetchHistory());
        }
      },
    ),
    runtime.startListening({
      predicate: (action, { uploads }) =>
        isAnyOf(chunkStored, chunkRefused)(action) &&
        !uploads.recordings[action.payload.localId]?.isConcealed,
      effect() {
        const pendingCount = selectOwnRecordings(store.getState())
          .filter(({ target, isConcealed }) => target && !isConcealed)
          .reduce((count, { queue }) => count + queue.length, 0);
        if (pendingCount % CHUNKS_PER_REFRESH === 0) {
          store.dispatch(historyApi.util.invalidateTags(['History']));
        }
      },
    }),
  );
}
