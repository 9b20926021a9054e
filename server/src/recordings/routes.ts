import type { ServerContext } from '../context';
import type { HttpServer } from '../http/createHttpServer';

export function registerRecordingRoutes(
  server: HttpServer,
  context: ServerContext,
): void {}
