import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerPlaceRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
