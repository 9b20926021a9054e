import type { Position, ReceivedAlarm } from '@bavn/protocol';
import { selectReceivedAlarm } from './alarmSelectors';
import type { RootState } from './rootReducer';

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
