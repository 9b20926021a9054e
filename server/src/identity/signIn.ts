import type { SignInAttempt, SignInResult } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import { issueAssertion } from './assertions';
import type { BrokerClient } from './BrokerClient';
import { BrokerError } from './BrokerError';
import {
  createSignInState,
  decryptSignInState,
  encryptSignInState,
  type SignInOptions,
} from './signInState';
import { createToken } from './tokens';

export async function beginSignIn(
  context: ServerContext,
  broker: BrokerClient,
  options: SignInOptions,
): Promise<SignInAttempt> {
  const instanceSecret = createToken();
  const state = createSignInState(instanceSecret, options);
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

/** The options are `null` when the `state` parameter is unreadable. */
export type CallbackOutcome = { result: SignInResult } & (
  SignInOptions | { language: null; client: null }
);

/** Handles the broker's redirect, whose query parameters are `query`. */
export async function completeSignIn(
  context: ServerContext,
  broker: BrokerClient,
  query: Record<string, string>,
): Promise<CallbackOutcome> {
  const state = await decryptSignInState(context, query.state ?? '');
  if (!state) {
    return { result: { failure: 'expired' }, language: null, client: null };
  }
  const { language, client } = state;
  try {
    const identity = await broker.redeemCode(query, state);
    const assertion = await issueAssertion(context, identity, state);
    return { result: { assertion }, language, client };
  } catch (error) {
    if (!(error instanceof BrokerError)) {
      throw error;
    }
    const { failure, message: reason } = error;
    context.log.warn({ failure, reason }, 'sign-in failed');
    return { result: { failure }, language, client };
  }
}
