import { sendRequest } from '../../api/sendRequest';
import { signInApi } from '../../api/signInApi';
import { sessionEnded } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import { sessionReplaced } from '../../store/slices/sosSlice';

/**
 * Only the server knows whether an alarm or a walk is running, so the session stays
 * when this rejects with a `RequestFailure`: `alarm_active`, `walk_active` or `network`.
 */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(sendRequest(signInApi.endpoints.deleteSession, undefined));
    dispatch(
      getState().sos.concealedAlarm
        ? sessionReplaced()
        : sessionEnded('signedOut'),
    );
  };
}
