import {
  circleSchema,
  idParamsSchema,
  inviteCodeRequestSchema,
  inviteCodeSchema,
  memberSummarySchema,
} from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { acceptLink } from './acceptLink';
import { issueInviteCode, resolveInviteCode } from './inviteCodes';
import { readCircle } from './readCircle';
import { removeLink } from './removeLink';
import { requestLinkByCode, requestReverseLink } from './requestLink';

export function registerCircleRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const response = { 200: circleSchema };

  server.get(
    '/circle',
    { schema: { summary: 'List my links in both directions', response } },
    ({ caller }) => readCircle(context.db, caller.memberKey),
  );

  server.post(
    '/circle/code',
    {
      schema: {
        summary: 'Get or create my invite code',
        response: { 200: inviteCodeSchema },
      },
    },
    ({ caller }) => issueInviteCode(context, caller),
  );

  server.post(
    '/circle/lookup',
    {
      schema: {
        summary: 'Read the verified name behind a code',
        body: inviteCodeRequestSchema,
        response: { 200: memberSummarySchema },
      },
    },
    ({ caller, body }) => resolveInviteCode(context, caller, body.code),
  );

  server.post(
    '/circle/links',
    {
      schema: {
        summary: 'Ask the owner of a code to be my contact',
        body: inviteCodeRequestSchema,
        response,
      },
    },
    ({ caller, body }) => requestLinkByCode(context, caller, body.code),
  );

  server.post(
    '/circle/links/:id/accept',
    {
      schema: { summary: 'Accept a request', params: idParamsSchema, response },
    },
    ({ caller, params }) => acceptLink(context, caller, params.id),
  );

  server.post(
    '/circle/links/:id/reverse',
    {
      schema: {
        summary: "Ask a link's owner to be my contact too",
        params: idParamsSchema,
        response,
      },
    },
    ({ caller, params }) => requestReverseLink(context, caller, params.id),
  );

  server.delete(
    '/circle/links/:id',
    {
      schema: {
        summary: 'Decline, withdraw or remove a link',
        params: idParamsSchema,
        response,
      },
    },
    ({ caller, params }) => removeLink(context, caller, params.id),
  );
}
