import { problemReportRequestSchema } from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { createProblemReport } from './createProblemReport';

export function registerReportRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.post(
    '/problem-reports',
    {
      schema: {
        summary: 'Report a problem',
        body: problemReportRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await createProblemReport(context, caller.memberKey, body);
      return reply.status(204).send();
    },
  );
}
