import { parseSignInLink } from '@bavn/protocol';
import {
  type RequestFailure,
  toRequestFailure,
} from '../../api/requestFailure';
import { sendRequest } from '../../api/sendRequest';
import { signInApi } from '../../api/signInApi';
import { getLanguageForLocale } from '../../i18n/createI18n';
import { sessionStarted } from '../../store/actions';
import type { AppThunk } from '../../store/createRuntime';
import { resetGrantChanged } from '../../store/slices/pinSlice';
import {
  browserOpened,
  type PendingSignIn,
  type SignInFailure,
  signInFinished,
  type SignInPurpose,
  signInStarted,
} from '../../store/slices/signInSlice';
import { requestPinGrant } from '../pin/savePin';

const { beginSignIn, createSession } = signInApi.endpoints;

const FAILURE_BY_ERROR_CODE: Partial<
  Record<RequestFailure['code'], SignInFailure>
> = {
  network: 'network',
  broker_unreachable: 'unreachable',
  assertion_invalid: 'expired',
  identity_mismatch: 'mismatch',
};

function toSignInFailure(error: unknown): SignInFailure {
  return FAILURE_BY_ERROR_CODE[toRequestFailure(error).code] ?? 'unknown';
}

function redeemLink(
  link: string | null,
  { purpose, instanceSecret }: PendingSignIn,
): AppThunk<Promise<SignInFailure | null>> {
  return async dispatch => {
    const result = link === null ? null : parseSignInLink(link);
    if (!result || 'failure' in result) {
      return result?.failure ?? 'cancelled';
    }
    const body = { assertion: result.assertion, instanceSecret };
    if (purpose === 'session') {
      const session = await dispatch(sendRequest(createSession, body));
      dispatch(sessionStarted(session));
    } else {
      const grant = await dispatch(requestPinGrant(body));
      dispatch(resetGrantChanged(grant));
    }
    return null;
  };
}

function trackSignIn(
  runSteps: () => Promise<SignInFailure | null>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { flushState }) => {
    dispatch(signInStarted());
    dispatch(signInFinished(await runSteps().catch(toSignInFailure)));
    // The assertion is spent, so a restart cannot repeat the exchange.
    await flushState();
  };
}

/** `pinReset` keeps the current session, so a running alarm is not interrupted. */
export function signInWithBroker(
  purpose: SignInPurpose,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports, i18n, flushState }) => {
    if (getState().signIn.isRunning) {
      return;
    }
    await dispatch(
      trackSignIn(async () => {
        const language = getLanguageForLocale(i18n.language);
        const { authorizationUrl, instanceSecret } = await dispatch(
          sendRequest(beginSignIn, { language }),
        );
        const pending = { purpose, instanceSecret };
        dispatch(browserOpened(pending));
        await flushState();
        const link = await ports.identityBroker.authorize(authorizationUrl);
        return dispatch(redeemLink(link, pending));
      }),
    );
  };
}

/** Finishes a sign-in that an earlier process of the app began. */
export function resumeSignIn(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const { pending } = getState().signIn;
    if (!pending) {
      dispatch(signInFinished(null));
      return;
    }
    await dispatch(
      trackSignIn(async () => {
        const link = await ports.identityBroker.getLaunchLink();
        return dispatch(redeemLink(link, pending));
      }),
    );
  };
}
