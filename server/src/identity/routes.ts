import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerIdentityRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
