import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerRealtimeRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
