import { defineConfig } from 'vitest/config';
import { DrillFirstSequencer } from './bench/test/DrillFirstSequencer.ts';

export default defineConfig({
  test: {
    include: ['{protocol,server,dev,bench}/test/**/*.test.ts'],
    globalSetup: [
      'server/test/support/globalSetup.ts',
      'server/test/support/buildRelease.ts',
    ],
    setupFiles: 'server/test/support/seedPropertyTests.ts',
    // Each file builds its own server and database, so a worker imports the source once.
    isolate: false,
    // A file may run two servers, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    sequence: { sequencer: DrillFirstSequencer },
    reporters: 'dot',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
