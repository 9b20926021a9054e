import { locationReceiptSchema, locationReportSchema } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';
import { reportLocation } from './reportLocation';

export function registerLocationRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.put(
    '/me/location',
    {
      config: { access: 'upload', pool: 'senderDb' },
      schema: {
        summary: 'Report positions for presence and for an alarm or walk',
        body: locationReportSchema,
        response: { 200: locationReceiptSchema },
      },
    },
    ({ caller, body }) => reportLocation(context, caller, body),
  );
}
