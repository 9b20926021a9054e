import type { ServerEvent } from '@bavn/protocol';
import type { RootState } from '../rootReducer';
import { selectMemberId } from '../slices/sessionSlice';

function selectIsInDiscreetAlarm({ safety, sos }: RootState): boolean {
  return safety.isDiscreet && sos.attempt !== null;
}

/** Includes the notices of the member's own walk, which may be overdue because she is hiding. */
export function selectIsEventSilenced(
  state: RootState,
  event: ServerEvent,
): boolean {
  const isOwnWalkNotice =
    'walker' in event && event.walker.id === selectMemberId(state);
  return (
    selectIsInDiscreetAlarm(state) ||
    (state.safety.isDiscreet && isOwnWalkNotice)
  );
}

/** A practice alarm dims the screen too, so that she knows what to expect. */
export function selectIsScreenDimmed(state: RootState): boolean {
  const { step } = state.practice;
  const isInPracticeAlarm = step === 'alarm' || step === 'pin';
  return (
    selectIsInDiscreetAlarm(state) ||
    (state.safety.isDiscreet && isInPracticeAlarm)
  );
}
