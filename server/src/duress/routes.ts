import { duressPinRequestSchema, pinRequestSchema } from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { verifyPin } from '../members/verifyPin';
import { setDuressPin } from './setDuressPin';
import { testPin } from './testPin';

export function registerDuressRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.put(
    '/me/duress-pin',
    {
      schema: {
        summary: 'Set, replace or remove the duress PIN under a grant',
        body: duressPinRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await setDuressPin(context, caller, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/pin/test',
    {
      schema: {
        summary: 'Check the PIN, and end a concealed alarm',
        body: pinRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await testPin(context, caller, body.pin);
      return reply.status(204).send();
    },
  );

  server.post(
    '/me/pin/practice',
    {
      schema: {
        summary: 'Check the PIN, with no effect on any alarm',
        body: pinRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await verifyPin(context, caller.memberKey, body.pin);
      return reply.status(204).send();
    },
  );
}
