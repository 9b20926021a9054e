import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** A test file may run two servers, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['{protocol,server,dev,bench}/test/**/*.test.ts'],
    globalSetup: 'server/test/support/globalSetup.ts',
    setupFiles: 'server/test/support/seedPropertyTests.ts',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
