import { SIGN_IN_CALLBACK_PATH } from '@bavn/protocol';
import * as oidc from 'openid-client';
import type { VerifiedIdentity } from '../members/upsertMember';
import type { Settings } from '../settings';
import { BrokerError } from './BrokerError';
import { readIdentity } from './readIdentity';
import { SIGN_IN_TTL_SECONDS, type SignInState } from './signInState';

const REQUEST_TIMEOUT_SECONDS = 15;
const CANCELLATION_PATTERN = /abort|cancel/i;
const OUTAGE_ERRORS = ['server_error', 'temporarily_unavailable'];

/** Drops the error's `cause`, in which openid-client attaches tokens and claims. */
function toBrokerError(error: unknown): BrokerError {
  if (error instanceof oidc.AuthorizationResponseError) {
    if (
      CANCELLATION_PATTERN.test(`${error.error} ${error.error_description}`)
    ) {
      return new BrokerError('cancelled', error.message);
    }
    return new BrokerError(
      OUTAGE_ERRORS.includes(error.error) ? 'unreachable' : 'refused',
      error.message,
    );
  }
  const isCodeInvalid =
    error instanceof oidc.ResponseBodyError && error.error === 'invalid_grant';
  return new BrokerError(
    isCodeInvalid ? 'expired' : 'unreachable',
    String(error),
  );
}

/** The OpenID Connect client of the MitID broker. Its methods reject with a `BrokerError`. */
export class BrokerClient {
  private configuration: oidc.Configuration | undefined;
  private readonly redirectUri: string;

  constructor(private readonly settings: Settings) {
    this.redirectUri = settings.PUBLIC_URL + SIGN_IN_CALLBACK_PATH;
  }

  async buildAuthorizationUrl(
    state: SignInState,
    encryptedState: string,
  ): Promise<string> {
    try {
      return oidc.buildAuthorizationUrl(await this.getConfiguration(), {
        ...this.settings.OIDC_EXTRA_PARAMETERS,
        response_type: 'code',
        redirect_uri: this.redirectUri,
        scope: this.settings.OIDC_SCOPES.join(' '),
        code_challenge: await oidc.calculatePKCECodeChallenge(
          state.codeVerifier,
        ),
        code_challenge_method: 'S256',
        state: encryptedState,
        nonce: state.nonce,
        // A login that the browser remembers would let whoever holds the phone reset the PIN.
        prompt: 'login',
        max_age: '0',
        ui_locales: state.language,
        // Signaturgruppen's name for `ui_locales`.
        language: state.language,
      }).href;
    } catch (error) {
      throw toBrokerError(error);
    }
  }

  async redeemCode(
    query: Record<string, string>,
    state: SignInState,
  ): Promise<VerifiedIdentity> {
    const claims = await this.fetchClaims(query, state).catch(
      (error: unknown) => {
        throw toBrokerError(error);
      },
    );
    return readIdentity(this.settings, claims);
  }

  private async fetchClaims(query: Record<string, string>, state: SignInState) {
    const { OIDC_NAME_CLAIM, OIDC_ASSURANCE_CLAIM } = this.settings;
    const configuration = await this.getConfiguration();
    const callbackUrl = new URL(this.redirectUri);
    callbackUrl.search = new URLSearchParams(query).toString();
    const tokens = await oidc.authorizationCodeGrant(
      configuration,
      callbackUrl,
      {
        pkceCodeVerifier: state.codeVerifier,
        expectedNonce: state.nonce,
        // Decrypting `query.state` has authenticated it.
        expectedState: query.state,
        maxAge: SIGN_IN_TTL_SECONDS,
      },
    );
    const claims = tokens.claims();
    if (!claims) {
      throw new Error('The token response has no id_token');
    }
    const hasAllClaims =
      OIDC_NAME_CLAIM in claims && OIDC_ASSURANCE_CLAIM in claims;
    if (hasAllClaims || !configuration.serverMetadata().userinfo_endpoint) {
      return claims;
    }
    const userInfo = await oidc.fetchUserInfo(
      configuration,
      tokens.access_token,
      claims.sub,
    );
    return { ...userInfo, ...claims };
  }

  /** Discovers on first use, so the server starts and serves alarms while the broker is down. */
  private async getConfiguration(): Promise<oidc.Configuration> {
    const issuerUrl = new URL(this.settings.OIDC_ISSUER);
    this.configuration ??= await oidc.discovery(
      issuerUrl,
      this.settings.OIDC_CLIENT_ID,
      this.settings.OIDC_CLIENT_SECRET,
      undefined,
      {
        timeout: REQUEST_TIMEOUT_SECONDS,
        execute: [
          oidc.enableNonRepudiationChecks,
          // `parseSettings` accepts only https, so only an entry point's own object has http.
          ...(issuerUrl.protocol === 'http:'
            ? [oidc.allowInsecureRequests]
            : []),
        ],
      },
    );
    return this.configuration;
  }
}
