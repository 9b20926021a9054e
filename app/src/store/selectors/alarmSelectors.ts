import {
  getDistanceM,
  type Position,
  type ReceivedAlarm,
  type ResponseState,
} from '@bavn/protocol';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import type { EndedAlarm } from '../slices/alarmsSlice';
import { selectLatestFix } from '../slices/ownPositionSlice';
import { selectMemberId } from '../slices/sessionSlice';
import { selectSosResult } from '../slices/sosSlice';

/** Active alarms, nearest first. Those at an unknown distance follow, newest first. */
export const selectReceivedAlarms = createSelector(
  [(state: RootState) => state.alarms.activeById, selectLatestFix],
  (activeById, fix) => {
    const getSortDistanceM = ({ lastLocation }: ReceivedAlarm) =>
      fix && lastLocation ? getDistanceM(fix, lastLocation) : Number.MAX_VALUE;
    return Object.values(activeById).sort(
      (first, second) =>
        getSortDistanceM(first) - getSortDistanceM(second) ||
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
  },
);

export function selectReceivedAlarm(
  state: RootState,
  alarmId: string,
): ReceivedAlarm | undefined {
  return state.alarms.activeById[alarmId];
}

export function selectEndedAlarm(
  state: RootState,
  alarmId: string,
): EndedAlarm | undefined {
  return state.alarms.ended.find(({ id }) => id === alarmId);
}

export function selectActiveAlarmIdOfSender(
  state: RootState,
  senderId: string,
): string | undefined {
  return Object.values(state.alarms.activeById).find(
    ({ sender }) => sender.id === senderId,
  )?.id;
}

/** Omits the notice of a sender who has raised a new alarm. */
export const selectUnreadEndNotices = createSelector(
  [
    (state: RootState) => state.alarms.ended,
    (state: RootState) => state.alarms.activeById,
    selectMemberId,
  ],
  (endedAlarms, activeById, memberId) =>
    endedAlarms.filter(
      alarm =>
        alarm.noticeStatus === 'unread' &&
        alarm.sender.id !== memberId &&
        Object.values(activeById).every(
          ({ sender }) => sender.id !== alarm.sender.id,
        ),
    ),
);

export function isHelpingState(state: ResponseState): boolean {
  return state === 'going' || state === 'arrived';
}

export function selectIsHelping(state: RootState): boolean {
  return Object.values(state.alarms.activeById).some(({ response }) =>
    isHelpingState(response.state),
  );
}

export function selectOpenAlarmIds({ alarms, sos }: RootState): string[] {
  const receivedIds = Object.keys(alarms.activeById);
  const ownAlarm = sos.alarm ?? sos.concealedAlarm;
  return ownAlarm ? [ownAlarm.id, ...receivedIds] : receivedIds;
}

export type AlarmSummary = Pick<
  ReceivedAlarm,
  | 'id'
  | 'role'
  | 'sender'
  | 'startedAt'
  | 'goingCount'
  | 'duressAt'
  | 'response'
>;

/** Leaves out the position, so that with `shallowEqual` a position update causes no render. */
export function selectAlarmSummary(
  state: RootState,
  alarmId: string,
): AlarmSummary | null {
  const alarm = selectReceivedAlarm(state, alarmId);
  if (!alarm) {
    return null;
  }
  const { id, role, sender, startedAt, goingCount, duressAt, response } = alarm;
  return { id, role, sender, startedAt, goingCount, duressAt, response };
}

export function selectAlarmPosition(
  state: RootState,
  alarmId: string,
): Position | null {
  return selectReceivedAlarm(state, alarmId)?.lastLocation ?? null;
}

/** The alarms that have a card on Home, most urgent first. */
export const selectHomeAlarmIds = createSelector(
  [selectReceivedAlarms, selectSosResult, selectUnreadEndNotices],
  (activeAlarms, ownResult, endNotices) =>
    [
      ...activeAlarms.filter(({ response }) => response.state !== 'declined'),
      ...endNotices.filter(({ state }) => state === 'expired'),
      ...(ownResult ? [{ id: ownResult.alarmId }] : []),
      ...endNotices.filter(({ state }) => state !== 'expired'),
      ...activeAlarms.filter(({ response }) => response.state === 'declined'),
    ].map(({ id }) => id),
);
