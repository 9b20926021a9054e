import type { AlarmEndState, MemberSummary, OwnAlarm } from '@bavn/protocol';
import { isBefore, mergeSnapshots } from './alarmSnapshots';

const MAX_ENDED_ID_COUNT = 20;

/** `needsConfirmation`: a stored attempt that was too old at launch to send without asking. */
export type SosPhase = 'sending' | 'notSent' | 'needsConfirmation' | 'active';

export interface SosAttempt {
  /** Generated on this device; the idempotency key of `POST /alarms`. */
  localId: string;
  /** The server's id; `null` until it has acknowledged the alarm. */
  alarmId: string | null;
  /** Device time. Server time when `isRaisedHere` is false. */
  startedAtMs: number;
  /** False for an alarm that she raised on another device. */
  isRaisedHere: boolean;
  phase: SosPhase;
  /** She chose "Stop trying", but the alarm had reached the server. */
  wasStopped: boolean;
}

export interface SosResult {
  alarmId: string;
  state: AlarmEndState;
  /** The helper of a `resolved_contact` end, when known. */
  helper: MemberSummary | null;
}

export interface SosState {
  attempt: SosAttempt | null;
  /** The newest snapshot while `attempt.phase` is `active`. */
  alarm: OwnAlarm | null;
  /**
   * An active alarm that the duress PIN hides. The other fields hold it as ended by PIN.
   * Only services read it; no screen may.
   */
  concealedAlarm: Pick<OwnAlarm, 'id' | 'startedAt' | 'readAt'> | null;
  /** The last stopped attempt. A request without a response may still have created it. */
  stoppedAttempt: SosAttempt | null;
  result: SosResult | null;
  /** Keeps a late snapshot from reviving an ended alarm. */
  endedAlarmIds: string[];
  isMuted: boolean;
  isPaywallRequested: boolean;
  /** Whether the server has reported an expired subscription since launch. */
  isExpiryConfirmed: boolean;
  /** She signed in elsewhere during the alarm, or out during a concealed one; this device's token may only upload. */
  isSessionReplaced: boolean;
  /** With `isSessionReplaced`: a location receipt reported the end of the alarm. */
  hasEndedElsewhere: boolean;
}

export const initialSosState: SosState = {
  attempt: null,
  alarm: null,
  concealedAlarm: null,
  stoppedAttempt: null,
  result: null,
  endedAlarmIds: [],
  isMuted: false,
  isPaywallRequested: false,
  isExpiryConfirmed: false,
  isSessionReplaced: false,
  hasEndedElsewhere: false,
};

export function isUnsentPhase(phase: SosPhase | undefined): boolean {
  return phase === 'sending' || phase === 'notSent';
}

export function applyAlarmEnd(state: SosState, result: SosResult): void {
  const { alarmId } = result;
  if (!state.endedAlarmIds.includes(alarmId)) {
    state.endedAlarmIds.push(alarmId);
    state.endedAlarmIds = state.endedAlarmIds.slice(-MAX_ENDED_ID_COUNT);
  }
  if (state.concealedAlarm?.id === alarmId) {
    state.concealedAlarm = null;
  }
  applyResult(state, result);
}

function applyResult(state: SosState, result: SosResult): void {
  if (state.attempt?.alarmId === result.alarmId) {
    state.attempt = null;
    state.alarm = null;
    state.result = result;
  } else if (state.result?.alarmId === result.alarmId) {
    state.result.helper ??= result.helper;
  }
}

/** Concealment is reversible, so `readAt` orders it against the other snapshots. */
function applyConcealment(
  state: SosState,
  { id, startedAt, readAt }: OwnAlarm,
): void {
  const isOutdated = [state.alarm, state.concealedAlarm].some(
    stored => stored && isBefore(readAt, stored.readAt),
  );
  if (!isOutdated && !state.endedAlarmIds.includes(id)) {
    state.concealedAlarm = { id, startedAt, readAt };
    applyResult(state, { alarmId: id, state: 'resolved_pin', helper: null });
  }
}

/** `localId` names the attempt that `alarm` answers. */
export function applySnapshot(
  state: SosState,
  alarm: OwnAlarm,
  localId = alarm.id,
): void {
  if (alarm.isConcealed) {
    applyConcealment(state, alarm);
    return;
  }
  if (alarm.state !== 'active') {
    const helper = [...alarm.helpers, ...(state.alarm?.helpers ?? [])].find(
      ({ id }) => id === alarm.resolvedByHelperId,
    );
    applyAlarmEnd(state, {
      alarmId: alarm.id,
      state: alarm.state,
      helper: helper
        ? { id: helper.id, displayName: helper.displayName }
        : null,
    });
    return;
  }
  const precedesConcealment =
    state.concealedAlarm?.id === alarm.id &&
    !isBefore(state.concealedAlarm.readAt, alarm.readAt);
  if (precedesConcealment || state.endedAlarmIds.includes(alarm.id)) {
    return;
  }
  if (state.attempt?.alarmId !== alarm.id) {
    // An unsent attempt ends only with its own response, since `alarm` may have ended by now.
    if (
      isUnsentPhase(state.attempt?.phase) &&
      state.attempt?.localId !== localId
    ) {
      return;
    }
    activateAttempt(state, alarm, localId);
  }
  state.alarm = mergeSnapshots(state.alarm, alarm);
}

function activateAttempt(
  state: SosState,
  alarm: OwnAlarm,
  localId: string,
): void {
  const localAttempt = [state.attempt, state.stoppedAttempt].find(
    attempt => attempt?.localId === localId,
  );
  state.attempt = {
    localId,
    startedAtMs: Date.parse(alarm.startedAt),
    isRaisedHere: false,
    wasStopped: false,
    ...localAttempt,
    alarmId: alarm.id,
    phase: 'active',
  };
  state.concealedAlarm = null;
  state.stoppedAttempt = null;
  state.result = null;
}
