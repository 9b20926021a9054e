import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerBillingRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
