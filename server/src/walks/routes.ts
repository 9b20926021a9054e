import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerWalkRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
