import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerLocationRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
