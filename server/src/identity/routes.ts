import {
  assertionRequestSchema,
  formatSignInLink,
  sessionSchema,
  SIGN_IN_CALLBACK_PATH,
  signInAttemptSchema,
  signInRequestSchema,
} from '@bavn/protocol';
import { z } from 'zod';
import { formatDeletionLink } from '../account/webDeletion/paths';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { BrokerClient } from './BrokerClient';
import { renderCallbackPage } from './callbackPage';
import { endSession, startSession } from './sessionLifecycle';
import { beginSignIn, completeSignIn } from './signIn';

export function registerIdentityRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const broker = new BrokerClient(context.settings);

  server.post(
    '/sign-in',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Begin a sign-in at the identity broker',
        security: [],
        body: signInRequestSchema,
        response: { 200: signInAttemptSchema },
      },
    },
    ({ body }) =>
      beginSignIn(context, broker, { language: body.language, client: 'app' }),
  );

  server.get(
    SIGN_IN_CALLBACK_PATH,
    {
      config: { access: 'public' },
      // A HEAD request would consume the authorization code.
      exposeHeadRoute: false,
      schema: {
        summary:
          "Take the broker's redirect and return to the app or the deletion page",
        security: [],
        querystring: z
          .object({ state: z.string().optional() })
          .catchall(z.string()),
        produces: ['text/html'],
        response: { 200: z.string() },
      },
    },
    async ({ query }, reply) => {
      const outcome = await completeSignIn(context, broker, query);
      if (outcome.client === 'deletionPage') {
        return reply.redirect(
          formatDeletionLink('confirmation', outcome.language, outcome.result),
        );
      }
      return reply
        .header('refresh', `0; url=${formatSignInLink(outcome.result)}`)
        .type('text/html; charset=utf-8')
        .send(renderCallbackPage(outcome));
    },
  );

  server.post(
    '/sessions',
    {
      config: { access: 'public' },
      schema: {
        summary:
          "Exchange an assertion for a session, ending the member's others",
        security: [],
        body: assertionRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body }) => startSession(context, body),
  );

  server.delete(
    '/me/session',
    {
      schema: {
        summary: 'Sign out, unless an alarm or a walk is running',
        response: { 204: z.undefined() },
      },
    },
    async ({ caller }, reply) => {
      await endSession(context, caller);
      return reply.status(204).send();
    },
  );
}
