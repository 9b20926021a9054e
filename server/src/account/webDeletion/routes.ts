import { parse as parseForm } from 'node:querystring';
import {
  brokerFailureSchema,
  type ErrorCode,
  type Language,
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
import { type FormResult, formResultSchema } from './formResult';
import { getAccount } from './getAccount';
import {
  renderConfirmationPage,
  renderDeletedPage,
  renderFailurePage,
  renderGuidePage,
} from './pages';
import { DELETION_PATHS, formatDeletionLink, MESSAGE_ID } from './paths';
import { submitDeletion, submitPinReset } from './submitForms';
import type { MessageKey } from './texts';

/** Holds the `instanceSecret`, so that an assertion works only in the browser that began its sign-in. */
const SECRET_COOKIE = 'instance_secret';
/** Holds the assertion that deleted the account. The server keeps no record of a deletion. */
const DELETION_COOKIE = 'deletion_assertion';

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
    result: formResultSchema.optional(),
  }),
};

function sendPage(reply: FastifyReply, html: string): FastifyReply {
  return reply.type('text/html; charset=utf-8').send(html);
}

/** Answers every form, so that a reload or the back button does not submit a PIN again. */
function redirectToConfirmation(
  reply: FastifyReply,
  { lang, assertion }: { lang: Language; assertion: string },
  result: FormResult | null,
): FastifyReply {
  const link = formatDeletionLink('confirmation', lang, {
    assertion,
    ...(result && { result }),
  });
  return reply.redirect(`${link}#${MESSAGE_ID}`, 303);
}

function formatCookie(
  { settings }: ServerContext,
  name: string,
  value: string,
): string {
  return stringifySetCookie(name, value, {
    path: DELETION_PATHS.guide,
    maxAge: SIGN_IN_TTL_SECONDS,
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.PUBLIC_URL.startsWith('https:'),
  });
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
  return { assertion, instanceSecret: cookies[SECRET_COOKIE] ?? '' };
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
      const cookie = formatCookie(context, SECRET_COOKIE, instanceSecret);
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
      const cookies = parseCookie(request.headers.cookie ?? '');
      if (cookies[DELETION_COOKIE] === query.assertion) {
        return sendPage(reply, renderDeletedPage(query.lang));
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
      if (!refusal) {
        reply.header(
          'set-cookie',
          formatCookie(context, DELETION_COOKIE, query.assertion),
        );
      }
      return redirectToConfirmation(reply, query, refusal);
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
      return redirectToConfirmation(reply, query, result);
    },
  );
}
