import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{protocol,server,dev,bench}/test/**/*.test.ts'],
    globalSetup: 'server/test/support/globalSetup.ts',
    setupFiles: 'server/test/support/seedPropertyTests.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
