import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import type { WebMiddleware } from '@bavn/dev/server/browserBridge';
import { startDevServer } from '@bavn/dev/server/startDevServer';
import getPort from 'get-port';
import { createApiClient } from './apiClient';

/** Runs the dev server in this process, on a free port. */
export async function startTestServer(
  databaseUrl: string,
  webMiddleware?: WebMiddleware,
) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'bavn-media-'));
  const logLines: string[] = [];
  const { server, context, url } = await startDevServer({
    port: await getPort({ host: '127.0.0.1' }),
    databaseUrl,
    mediaDirectory,
    logLevel: 'debug',
    logStream: new PassThrough().on('data', line =>
      logLines.push(String(line)),
    ),
    webMiddleware,
  });
  return {
    url,
    context,
    logLines,
    request: createApiClient(url),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
