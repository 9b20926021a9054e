import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { HttpServer } from './createHttpServer';
import { RequestError } from './RequestError';

export function registerHealthRoutes(
  server: HttpServer,
  { db }: ServerContext,
): void {
  server.get('/health/live', { config: { access: 'public' } }, () => ({
    status: 'live',
  }));

  server.get('/health/ready', { config: { access: 'public' } }, async () => {
    try {
      await sql`SELECT 1`.execute(db);
    } catch {
      throw new RequestError('unavailable', 'The database is unreachable');
    }
    return { status: 'ready' };
  });
}
