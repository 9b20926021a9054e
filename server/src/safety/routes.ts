import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerSafetyRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
