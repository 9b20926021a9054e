import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerHistoryRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
