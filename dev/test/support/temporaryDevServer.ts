import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import type { WebMiddleware } from '../../server/browserBridge';
import { startDevServer } from '../../server/startDevServer';
import { findFreePort } from './freePort';

/** Runs the dev server in this process, on a free port. */
export async function startTemporaryDevServer(
  databaseUrl: string,
  webMiddleware?: WebMiddleware,
) {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'bavn-media-'));
  const logLines: string[] = [];
  const { server, context, url } = await startDevServer({
    port: await findFreePort(),
    databaseUrl,
    // Four of these servers run at once, and PostgreSQL allows 100 connections by default.
    databasePoolSize: 4,
    mediaDirectory,
    logLevel: 'debug',
    logStream: new PassThrough().on('data', line =>
      logLines.push(String(line)),
    ),
    minRoutingThreadCount: 0,
    webMiddleware,
  });
  return {
    url,
    context,
    logLines,
    addresses: server.addresses(),
    async stop() {
      server.server.closeAllConnections();
      await server.close();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TemporaryDevServer = Awaited<
  ReturnType<typeof startTemporaryDevServer>
>;
