import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { HttpServer } from './createHttpServer';

export function registerHealthRoutes(
  server: HttpServer,
  { db }: ServerContext,
): void {
  // A refused probe would take a healthy server out of service.
  const config = { access: 'public', rateLimit: false } as const;

  server.get(
    '/health/live',
    {
      config,
      logLevel: 'warn',
      schema: {
        summary: 'Report that the process responds',
        security: [],
        response: { 200: z.object({ status: z.literal('live') }) },
      },
    },
    () => ({ status: 'live' as const }),
  );

  server.get(
    '/health/ready',
    {
      config,
      logLevel: 'warn',
      schema: {
        summary: 'Report that the database responds',
        security: [],
        response: { 200: z.object({ status: z.literal('ready') }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(db);
      return { status: 'ready' as const };
    },
  );
}
