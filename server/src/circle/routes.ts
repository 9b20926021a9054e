import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerCircleRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
