import type { MediaKind, Position } from '@bavn/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { CaptureStatus } from '../slices/captureSlice';
import { selectMemberId } from '../slices/sessionSlice';
import type { LocalRecording } from '../slices/uploadsSlice';

const PERMISSION_BY_KIND = { audio: 'microphone', video: 'camera' } as const;

/** The signed-in member's recordings, newest first. Another member's stay hidden until she signs in again. */
export const selectOwnRecordings = createSelector(
  [(state: RootState) => state.uploads.recordings, selectMemberId],
  (recordings, memberId) =>
    Object.values(recordings)
      .filter(recording => recording.memberId === memberId)
      .sort((left, right) => right.startedAtMs - left.startedAtMs),
);

/** Recordings that exist only on this device, because their alarm never reached the server. */
export const selectUnsentRecordings = createSelector(
  [selectOwnRecordings],
  recordings =>
    recordings.filter(({ target, queue }) => !target && queue.length > 0),
);

export const selectAlarmRecordings = createSelector(
  [selectOwnRecordings, (_state: RootState, alarmId: string) => alarmId],
  (recordings, alarmId) =>
    recordings.filter(
      ({ target, isConcealed }) => target?.alarmId === alarmId && !isConcealed,
    ),
);

export function selectConcealedRecording(
  state: RootState,
): LocalRecording | undefined {
  const { concealedAlarm } = state.sos;
  return concealedAlarm
    ? selectOwnRecordings(state).find(
        ({ target, isConcealed }) =>
          isConcealed && target?.alarmId === concealedAlarm.id,
      )
    : undefined;
}

export function selectHasPendingUploads(state: RootState): boolean {
  return selectOwnRecordings(state).some(
    ({ target, queue }) => target && queue.length > 0,
  );
}

/** The recording of the running SOS attempt or the concealed alarm. An attempt made on another device has none. */
export function selectCurrentRecording(
  state: RootState,
): LocalRecording | undefined {
  const { attempt } = state.sos;
  return attempt
    ? state.uploads.recordings[attempt.localId]
    : selectConcealedRecording(state);
}

/** The recording that capture should add to now. */
export function selectOpenRecording(
  state: RootState,
): LocalRecording | undefined {
  const recording = selectCurrentRecording(state);
  const isClosed =
    recording?.hasAlarmEnded ||
    state.sos.attempt?.phase === 'needsConfirmation';
  return isClosed ? undefined : recording;
}

export function selectCaptureStatus(
  state: RootState,
  kind: MediaKind,
): CaptureStatus | 'denied' {
  const permission = state.permissions.statuses?.[PERMISSION_BY_KIND[kind]];
  return permission && permission !== 'granted'
    ? 'denied'
    : state.capture[kind];
}

export function selectUnsentTrail(
  state: RootState,
  localId: string,
): Position[] {
  const queuedPositions = state.tracking.queue
    .filter(point => point.parentId === localId)
    .map(({ lat, lng, accuracyM, at }) => ({ lat, lng, accuracyM, at }));
  return queuedPositions.length > 0
    ? queuedPositions
    : (state.uploads.recordings[localId]?.unsentTrail ?? []);
}
