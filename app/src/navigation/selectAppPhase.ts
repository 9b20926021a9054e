import type { RootState } from '../store/rootReducer';

export type AppPhase =
  'signedOut' | 'pinSetup' | 'permissionSetup' | 'ownAlarm' | 'main';

export function selectAppPhase(state: RootState): AppPhase {
  const { member } = state.session;
  if (!member) {
    return 'signedOut';
  }
  if (state.sos.attempt) {
    return 'ownAlarm';
  }
  if (!member.hasPin) {
    return 'pinSetup';
  }
  return state.permissions.isReviewPending ? 'permissionSetup' : 'main';
}
