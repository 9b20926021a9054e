import type { RootState } from '../../store/rootReducer';

/** The session token, unless it may only upload. */
export function selectReadToken(state: RootState): string | null {
  return state.sos.isSessionReplaced ? null : state.credentials.token;
}
