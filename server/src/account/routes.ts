import {
  accountExportSchema,
  languageSchema,
  type LegalDocumentName,
  pinRequestSchema,
} from '@bavn/protocol';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { deleteAccount } from './deleteAccount';
import { exportAccount } from './export/exportAccount';
import { renderLegalPage } from './legalPage';
import { registerWebDeletionRoutes } from './webDeletion/routes';

const DOCUMENT_BY_PATH: Record<string, LegalDocumentName> = {
  '/privacy': 'privacy',
  '/terms': 'terms',
};

export function registerAccountRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.post(
    '/me/export',
    {
      schema: {
        summary: 'Export the data of the signed-in member',
        body: pinRequestSchema,
        response: { 200: accountExportSchema },
      },
    },
    ({ caller, body }) => exportAccount(context, caller.memberKey, body.pin),
  );

  server.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account, its records and its media',
        body: pinRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ caller, body }, reply) => {
      await deleteAccount(context, caller.memberKey, body.pin);
      return reply.status(204).send();
    },
  );

  for (const [path, name] of Object.entries(DOCUMENT_BY_PATH)) {
    server.get(
      path,
      {
        config: { access: 'public' },
        schema: {
          hide: true,
          querystring: z.object({ lang: languageSchema.catch('da') }),
        },
      },
      ({ query }, reply) =>
        reply
          .type('text/html; charset=utf-8')
          .send(renderLegalPage(name, query.lang)),
    );
  }

  server.register((instance: HttpServer, _options, done) => {
    registerWebDeletionRoutes(instance, context);
    done();
  });
}
