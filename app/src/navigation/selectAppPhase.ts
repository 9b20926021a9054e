import type { RootState } from '../store/rootReducer';
import { selectIsSessionHidden } from '../store/slices/sosSlice';

export type AppPhase =
  'signedOut' | 'pinSetup' | 'permissionSetup' | 'ownAlarm' | 'main';

export function selectAppPhase(state: RootState): AppPhase {
  const { member } = state.session;
  if (!member || selectIsSessionHidden(state)) {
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
