import { memberApi } from '../../api/memberApi';
import { toRequestFailure } from '../../api/requestFailure';
import type { AppThunk } from '../../store/createRuntime';
import { pinAccepted, resetGrantChanged } from '../../store/slices/pinSlice';
import { signInFinished } from '../../store/slices/signInSlice';

/** Sets the first PIN, or replaces it under a grant. Rejects with a `RequestFailure`. */
export function savePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(
        memberApi.endpoints.setPin.initiate({ pin }, { track: false }),
      ).unwrap();
      dispatch(pinAccepted());
    } catch (error) {
      const isGrantRefused = toRequestFailure(error).code === 'pin_already_set';
      if (isGrantRefused && getState().pin.resetGrant) {
        dispatch(resetGrantChanged(null));
        dispatch(signInFinished('expired'));
      }
      throw error;
    }
  };
}
