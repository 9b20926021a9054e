import type { HttpServer } from '@bavn/server/src/http/createHttpServer';
import type { Settings } from '@bavn/server/src/settings';
import { createBrokerHandler } from './createBrokerHandler';
import { SUBSTANTIAL_ASSURANCE } from './scenarios';

const BROKER_PATH = '/dev/broker';

/** The `OIDC_` settings for a broker at `origin`, which both the browser and the server must reach. */
export function getBrokerSettings(origin: string) {
  return {
    OIDC_ISSUER: origin + BROKER_PATH,
    OIDC_CLIENT_ID: 'bavn-dev',
    OIDC_CLIENT_SECRET: 'bavn-dev-secret',
    OIDC_SCOPES: ['openid', 'profile'],
    OIDC_EXTRA_PARAMETERS: {},
    OIDC_NAME_CLAIM: 'name',
    OIDC_ASSURANCE_CLAIM: 'acr',
    OIDC_ASSURANCE_LEVELS: [SUBSTANTIAL_ASSURANCE],
  } satisfies Partial<Settings>;
}

/** Call it before `server.listen`. */
export function mountBroker(server: HttpServer, settings: Settings): void {
  const handleRequest = createBrokerHandler(settings);
  server.register((scope, _options, done) => {
    // The provider reads request bodies itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, onParsed) =>
      onParsed(null),
    );
    scope.all(
      `${BROKER_PATH}/*`,
      // The API's security headers forbid the broker's forms and its iframe.
      { config: { access: 'public' }, helmet: false, schema: { hide: true } },
      (request, reply) => handleRequest(request.raw, reply.hijack().raw),
    );
    done();
  });
}
