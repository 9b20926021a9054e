import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import type { SceneOptions } from './support/fixtures';

/** `npm run screens`: runs the scenes alone, and saves their screenshots. */
export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: './scenes',
  tsconfig: '../tsconfig.json',
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.ts',
  globalTeardown: './support/writeContactSheet.ts',
  timeout: 900_000,
  use: { ...baseConfig.use, savesScreenshots: true },
});
