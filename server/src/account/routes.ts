import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerAccountRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
