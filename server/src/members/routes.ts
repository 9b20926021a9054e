import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerMemberRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
