import { genSaltSync, getSalt, hashSync } from 'bcryptjs';
import {
  type RequestFailure,
  toRequestFailure,
} from '../../api/requestFailure';
import type { AppThunk } from '../../store/createRuntime';
import {
  pinAccepted,
  pinLocked,
  pinRejected,
} from '../../store/slices/pinSlice';

const MIN_BCRYPT_COST = 4;

/** Reuses the salt of `wrongPinHashes`, so a lookup costs one hash. */
function hashEntry(pin: string, [firstHash]: string[]): string {
  return hashSync(
    pin,
    firstHash ? getSalt(firstHash) : genSaltSync(MIN_BCRYPT_COST),
  );
}

export function isKnownWrongPin(
  pin: string,
  wrongPinHashes: string[],
): boolean {
  return (
    wrongPinHashes.length > 0 &&
    wrongPinHashes.includes(hashEntry(pin, wrongPinHashes))
  );
}

/** Calls `sendRequest` once and records the server's verdict. Resolves `null` on success. */
export function submitPin(
  pin: string,
  sendRequest: (pin: string) => Promise<unknown>,
): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    try {
      await sendRequest(pin);
      dispatch(pinAccepted());
      return null;
    } catch (error) {
      const failure = toRequestFailure(error);
      if (failure.code === 'pin_wrong') {
        const pinHash = hashEntry(pin, getState().pin.wrongPinHashes);
        dispatch(pinRejected({ pinHash }));
      }
      if (
        failure.retryAt &&
        ['pin_wrong', 'pin_locked'].includes(failure.code)
      ) {
        dispatch(pinLocked({ lockedUntil: failure.retryAt }));
      }
      return failure;
    }
  };
}
