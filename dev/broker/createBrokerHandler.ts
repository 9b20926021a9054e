import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Settings } from '@bavn/server/src/settings';
import { errors, type InteractionResults } from 'oidc-provider';
import { createProvider } from './createProvider';
import { renderErrorPage, renderScenarioPage } from './pages';
import {
  findScenario,
  type Scenario,
  SUBSTANTIAL_ASSURANCE,
} from './scenarios';

/** Phones in one browser share its cookies, so the broker must remember no login. */
function removeSessionCookies(request: IncomingMessage): void {
  request.headers.cookie = request.headers.cookie
    ?.split(/;\s*/)
    .filter(cookie => !cookie.startsWith('_session'))
    .join('; ');
}

/** An OpenID provider that serves every path under `settings.OIDC_ISSUER`. */
export function createBrokerHandler(settings: Settings) {
  const issuerUrl = new URL(settings.OIDC_ISSUER);
  const namesByAccountId = new Map<string, string>();
  const provider = createProvider(settings, namesByAccountId);

  async function runScenario(scenario: Scenario): Promise<InteractionResults> {
    const outcome = scenario.createOutcome();
    if ('error' in outcome) {
      return outcome;
    }
    const { pseudonymId: accountId, displayName } = outcome.identity;
    namesByAccountId.set(accountId, displayName);
    const grant = new provider.Grant({
      accountId,
      clientId: settings.OIDC_CLIENT_ID,
    });
    grant.addOIDCScope(settings.OIDC_SCOPES.join(' '));
    return {
      login: { accountId, acr: outcome.assurance ?? SUBSTANTIAL_ASSURANCE },
      consent: { grantId: await grant.save() },
    };
  }

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
      return;
    }
    const form = new URLSearchParams(await text(context.req));
    const scenario = findScenario(form.get('scenario'));
    if (!scenario) {
      context.body = renderScenarioPage();
      return;
    }
    try {
      const result = await runScenario(scenario);
      const resumeUrl = await provider.interactionResult(
        context.req,
        context.res,
        result,
      );
      context.status = 303;
      context.redirect(resumeUrl);
    } catch (error) {
      if (!(error instanceof errors.SessionNotFound)) {
        throw error;
      }
      context.status = 400;
      context.body = renderErrorPage();
    }
  });

  const handleRequest = provider.callback();
  return (request: IncomingMessage, response: ServerResponse) => {
    removeSessionCookies(request);
    // oidc-provider builds its URLs from Host, and its mount path from `originalUrl`.
    request.headers.host = issuerUrl.host;
    Object.assign(request, {
      originalUrl: request.url,
      url: request.url?.slice(issuerUrl.pathname.length),
    });
    return handleRequest(request, response);
  };
}
