import { parse as parseForm } from 'node:querystring';
import {
  brokerFailureSchema,
  type ErrorCode,
  languageSchema,
  STATUS_BY_ERROR_CODE,
} from '@bavn/protocol';
import { parseCookie, stringifySetCookie } from 'cookie';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/createHttpServer';
import { toErrorResponse } from '../../http/errorHandler';
import { MAX_CPU_BOUND_REQUESTS_PER_MINUTE } from '../../http/rateLimits';
import { BrokerClient } from '../../identity/BrokerClient';
import { beginSignIn } from '../../identity/signIn';
import { SIGN_IN_TTL_SECONDS } from '../../identity/signInState';
import { getAccount } from './getAccount';
import {
  renderConfirmationPage,
  renderDeletedPage,
  renderFailurePage,
  renderGuidePage,
} from './pages';
import { DELETION_PATHS } from './paths';
import { submitDeletion, submitPinReset } from './submitForms';
import type { MessageKey } from './texts';

/** Holds the `instanceSecret`, so that an assertion works only in the browser that began its sign-in. */
const COOKIE_NAME = 'instance_secret';

const ROUTE_CONFIG = {
  access: 'public',
  rateLimit: { max: MAX_CPU_BOUND_REQUESTS_PER_MINUTE },
} as const;

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, MessageKey>> = {
  assertion_invalid: 'expired',
  broker_unreachable: 'unreachable',
  not_found: 'noAccount',
};

const languageQuerySchema = z.object({ lang: languageSchema.catch('da') });

const pageSchema = {
  hide: true,
  querystring: languageQuerySchema.extend({
    assertion: z.string().default(''),
    failure: brokerFailureSchema.optional(),
  }),
};

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

function sendErrorPage(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const { code } = toErrorResponse(error).error;
  if (code === 'internal') {
    request.log.error({ err: error }, 'request failed');
  }
  const { lang } = languageQuerySchema.parse(request.query);
  return sendPage(
    reply.status(STATUS_BY_ERROR_CODE[code]),
    renderFailurePage(lang, MESSAGE_BY_ERROR_CODE[code] ?? 'tryLater'),
  );
}

function readProof({
  headers,
  query: { assertion },
}: Pick<FastifyRequest, 'headers'> & { query: { assertion: string } }) {
  const cookies = parseCookie(headers.cookie ?? '');
  return { assertion, instanceSecret: cookies[COOKIE_NAME] ?? '' };
}

/** `server` must be an encapsulated instance: the API takes no form bodies, and its errors are JSON. */
export function registerWebDeletionRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const broker = new BrokerClient(context.settings);
  server.setErrorHandler(sendErrorPage);
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body: string, done) => done(null, parseForm(body)),
  );

  server.get(
    DELETION_PATHS.guide,
    { config: ROUTE_CONFIG, schema: pageSchema },
    ({ query }, reply) => sendPage(reply, renderGuidePage(query.lang)),
  );

  server.get(
    DELETION_PATHS.signIn,
    { config: ROUTE_CONFIG, schema: pageSchema },
    async ({ query }, reply) => {
      const { authorizationUrl, instanceSecret } = await beginSignIn(
        context,
        broker,
        { language: query.lang, client: 'deletionPage' },
      );
      const cookie = stringifySetCookie(COOKIE_NAME, instanceSecret, {
        path: DELETION_PATHS.guide,
        maxAge: SIGN_IN_TTL_SECONDS,
        httpOnly: true,
        sameSite: 'lax',
        secure: context.settings.PUBLIC_URL.startsWith('https:'),
      });
      return reply.header('set-cookie', cookie).redirect(authorizationUrl);
    },
  );

  server.get(
    DELETION_PATHS.confirmation,
    { config: ROUTE_CONFIG, schema: pageSchema },
    async (request, reply) => {
      const { query } = request;
      if (query.failure) {
        return sendPage(reply, renderFailurePage(query.lang, query.failure));
      }
      const account = await getAccount(context, readProof(request));
      return sendPage(reply, renderConfirmationPage(query, account));
    },
  );

  server.post(
    DELETION_PATHS.confirmation,
    {
      config: ROUTE_CONFIG,
      schema: { ...pageSchema, body: z.object({ pin: z.string() }) },
    },
    async (request, reply) => {
      const { query, body } = request;
      const account = await getAccount(context, readProof(request));
      const refusal = await submitDeletion(context, account, body);
      return sendPage(
        reply,
        refusal
          ? renderConfirmationPage(query, account, refusal)
          : renderDeletedPage(query.lang),
      );
    },
  );

  server.post(
    DELETION_PATHS.pinReset,
    {
      config: ROUTE_CONFIG,
      schema: {
        ...pageSchema,
        body: z.object({ pin: z.string(), repeatedPin: z.string() }),
      },
    },
    async (request, reply) => {
      const { query, body } = request;
      const account = await getAccount(context, readProof(request));
      const result = await submitPinReset(context, account, body);
      return sendPage(reply, renderConfirmationPage(query, account, result));
    },
  );
}
