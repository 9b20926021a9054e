import type { Language, SignInAttempt, SignInResult } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { issueAssertion } from './assertions';
import type { BrokerClient } from './BrokerClient';
import { BrokerError } from './BrokerError';
import {
  createSignInState,
  decryptSignInState,
  encryptSignInState,
} from './signInState';
import { createToken } from './tokens';

export async function beginSignIn(
  context: ServerContext,
  broker: BrokerClient,
  language: Language,
): Promise<SignInAttempt> {
  const instanceSecret = createToken();
  const state = createSignInState(instanceSecret, language);
  const encryptedState = await encryptSignInState(context, state);
  try {
    const authorizationUrl = await broker.buildAuthorizationUrl(
      state,
      encryptedState,
    );
    return { authorizationUrl, instanceSecret };
  } catch (err) {
    context.log.warn({ err }, 'broker discovery failed');
    throw new RequestError(
      'broker_unreachable',
      'The identity broker did not respond',
    );
  }
}

export interface CallbackOutcome {
  result: SignInResult;
  /** `null` when the `state` parameter is unreadable. */
  language: Language | null;
}

/** Handles the broker's redirect, whose query parameters are `query`. */
export async function completeSignIn(
  context: ServerContext,
  broker: BrokerClient,
  query: Record<string, string>,
): Promise<CallbackOutcome> {
  const state = await decryptSignInState(context, query.state ?? '');
  if (!state) {
    return { result: { failure: 'expired' }, language: null };
  }
  try {
    const identity = await broker.redeemCode(query, state);
    const assertion = await issueAssertion(context, identity, state);
    return { result: { assertion }, language: state.language };
  } catch (error) {
    if (!(error instanceof BrokerError)) {
      throw error;
    }
    const { failure, message: reason } = error;
    context.log.warn({ failure, reason }, 'sign-in failed');
    return { result: { failure }, language: state.language };
  }
}
