import { accountApi } from '../../api/accountApi';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import { sessionEnded } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import { deletionPendingChanged } from '../../store/slices/sessionSlice';

/**
 * The socket may close before the response arrives, or the response may be lost.
 * `isDeletionPending` lets the revoked token clear the device in both cases.
 */
export function deleteAccount(pin: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(deletionPendingChanged(true));
    try {
      await dispatch(sendRequest(accountApi.endpoints.deleteAccount, { pin }));
    } catch (error) {
      if (toRequestFailure(error).code !== 'network') {
        dispatch(deletionPendingChanged(false));
      }
      throw error;
    }
    dispatch(sessionEnded('deleted'));
  };
}
