import {
  memberSchema,
  memberUpdateSchema,
  pinGrantRequestSchema,
  pinGrantSchema,
  pinRequestSchema,
  pushTokenRequestSchema,
} from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { getMember } from './getMember';
import { createPinGrant } from './pinGrant';
import { setPin } from './setPin';
import { setPushToken } from './setPushToken';
import { updateMember } from './updateMember';

export function registerMemberRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/me',
    {
      schema: {
        summary: 'Read the signed-in member',
        response: { 200: memberSchema },
      },
    },
    ({ caller }) => getMember(context, caller.memberKey),
  );

  server.patch(
    '/me',
    {
      schema: {
        summary: 'Change the alert radius or the language',
        body: memberUpdateSchema,
        response: { 200: memberSchema },
      },
    },
    ({ caller, body }) => updateMember(context, caller.memberKey, body),
  );

  server.put(
    '/me/push-token',
    {
      schema: {
        summary: 'Register the push token of this device',
        body: pushTokenRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await setPushToken(context, caller.memberKey, body.pushToken);
      return reply.status(204).send();
    },
  );

  server.put(
    '/me/pin',
    {
      schema: {
        summary: 'Set the first PIN, or replace the PIN under a grant',
        body: pinRequestSchema,
        response: { 200: memberSchema },
      },
    },
    ({ caller, body }) => setPin(context, caller, body.pin),
  );

  server.post(
    '/me/pin/grant',
    {
      schema: {
        summary: 'Allow one PIN change, by the current PIN or a new sign-in',
        body: pinGrantRequestSchema,
        response: { 200: pinGrantSchema },
      },
    },
    ({ caller, body }) => createPinGrant(context, caller, body),
  );
}
