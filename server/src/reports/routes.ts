import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerReportRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
