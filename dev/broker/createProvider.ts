import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SIGN_IN_CALLBACK_PATH } from '@bavn/protocol';
import type { Settings } from '@bavn/server/src/settings';
import Provider from 'oidc-provider';
import { createMemoryAdapter } from './createMemoryAdapter';
import { renderErrorPage } from './pages';
import {
  LOW_ASSURANCE,
  SUBSTANTIAL_ASSURANCE,
  UNRESPONSIVE_ACCOUNT_ID,
} from './scenarios';
import { TEST_CPR_NUMBER } from './testIdentities';

const TTL_SECONDS = 3600;

export function createProvider(
  settings: Settings,
  namesByAccountId: ReadonlyMap<string, string>,
): Provider {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return new Provider(settings.OIDC_ISSUER, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: settings.OIDC_CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        redirect_uris: [settings.PUBLIC_URL + SIGN_IN_CALLBACK_PATH],
        id_token_signed_response_alg: 'ES256',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    acrValues: [LOW_ASSURANCE, SUBSTANTIAL_ASSURANCE],
    // Like a broker that ignores scopes, it releases the CPR number unrequested.
    claims: { openid: ['sub', 'acr', 'dk.cpr'], profile: ['name'] },
    conformIdTokenClaims: false,
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
    },
    interactions: {
      url: (_context, { uid }) => `${settings.OIDC_ISSUER}/interaction/${uid}`,
    },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    renderError(context) {
      context.type = 'html';
      context.body = renderErrorPage();
    },
    async findAccount(context, accountId, token) {
      if (token && accountId === UNRESPONSIVE_ACCOUNT_ID) {
        await once(context.res, 'close');
      }
      return {
        accountId,
        claims: use => ({
          sub: accountId,
          'dk.cpr': TEST_CPR_NUMBER,
          ...(use === 'userinfo' && { name: namesByAccountId.get(accountId) }),
        }),
      };
    },
  });
}
