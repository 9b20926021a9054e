import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import type { WebMiddleware } from './browserBridge';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './databaseAdmin';
import { startDevServer } from './startDevServer';
import { PrerequisiteError } from './startupErrors';

const DEFAULT_PORT = 3000;
const MAX_PORT = 65_534;
const MEDIA_ROOT = join(import.meta.dirname, '../../.data/media');

function readPort(): number {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new PrerequisiteError(
      `PORT must be an integer from 1 to ${MAX_PORT}.`,
    );
  }
  return port;
}

/** One for each database: a copy holds the same alarms, and its clock may be advanced. */
export function getMediaDirectory(databaseUrl: string): string {
  return join(MEDIA_ROOT, new URL(databaseUrl).pathname);
}

/** Starts the dev server from the environment, until a signal. Returns its URL. */
export async function runDevServer(
  createWebMiddleware?: (port: number) => Promise<WebMiddleware>,
): Promise<string> {
  const port = readPort();
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const { server, url } = await startDevServer({
    port,
    databaseUrl,
    mediaDirectory: getMediaDirectory(databaseUrl),
    mapExtractPath: process.env.MAP_EXTRACT,
    logLevel: 'warn',
    logStream: process.stdout,
    webMiddleware: await createWebMiddleware?.(port),
  });
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await server.close();
  });
  return url;
}
