import type { PinGrantRequest } from '@bavn/protocol';
import { duressApi } from '../../api/duressApi';
import { memberApi } from '../../api/memberApi';
import { toRequestFailure } from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import type { AppThunk } from '../../store/createRuntime';
import { pinAccepted, resetGrantChanged } from '../../store/slices/pinSlice';
import { signInFinished } from '../../store/slices/signInSlice';

const { createPinGrant, setPin } = memberApi.endpoints;

export function requestPinGrant(proof: PinGrantRequest) {
  return sendRequest(createPinGrant, proof);
}

/** Sets the first PIN, or replaces it under a grant. Rejects with a `RequestFailure`. */
export function savePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendRequest(setPin, { pin }));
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

/** Requires a grant. `null` removes the duress PIN. Rejects with a `RequestFailure`. */
export function saveDuressPin(
  duressPin: string | null,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      sendRequest(duressApi.endpoints.setDuressPin, { duressPin }),
    );
  };
}
