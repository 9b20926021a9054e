import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerAlarmRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
