import type { RootState } from './rootReducer';

export function selectIsInDiscreetAlarm({ safety, sos }: RootState): boolean {
  return safety.isDiscreet && sos.attempt !== null;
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
