import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, inject } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databaseAdmin';
import { buildServer } from '../../src/buildServer';
import type { PushMessage, ServerDependencies } from '../../src/dependencies';
import { parseSettings, type Settings } from '../../src/settings';
import { runSweeps } from '../../src/sweeps';
import { createHttpClient } from './httpClient';

type Overrides = Partial<Omit<ServerDependencies, 'settings'>> & {
  settings?: Partial<Settings>;
};

/**
 * Starts a server on its own database with a frozen clock, until the end of the
 * test file. Call it at module level. Sweeps run only in `advanceClock`.
 */
export async function startTestServer(overrides: Overrides = {}) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'bavn-media-'));
  const pushMessages: PushMessage[] = [];
  const logLines: string[] = [];
  let nowMs = Date.parse('2027-01-07T01:14:00Z');

  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    PUBLIC_URL: 'https://localhost',
    SERVER_SECRET: 'test-secret-with-at-least-32-characters',
    MEDIA_DIRECTORY: mediaDirectory,
    OIDC_ISSUER: 'https://localhost',
    OIDC_CLIENT_ID: 'bavn-test',
    OIDC_CLIENT_SECRET: 'bavn-test',
  };
  const dependencies: ServerDependencies = {
    clock: { now: () => new Date(nowMs) },
    pushSender: {
      async send(messages) {
        pushMessages.push(...messages);
      },
    },
    purchaseVerifier: null,
    minRoutingThreadCount: 0,
    logStream: new PassThrough().on('data', line =>
      logLines.push(String(line)),
    ),
    ...overrides,
    settings: {
      ...parseSettings(environment),
      ...overrides.settings,
    },
  };
  const { server, context } = await buildServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  afterAll(async () => {
    await server.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  return {
    url,
    context,
    dependencies,
    environment,
    pushMessages,
    logLines,
    anonymous: createHttpClient(url),
    getTimestamp: (offsetMs = 0) => new Date(nowMs + offsetMs).toISOString(),
    async advanceClock(durationMs: number, { shouldSweep = true } = {}) {
      nowMs += durationMs;
      if (shouldSweep) {
        await runSweeps(context);
      }
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
