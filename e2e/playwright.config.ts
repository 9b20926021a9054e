import { defineConfig } from '@playwright/test';
import { findChromium } from './support/chromium';

const disabledFeatures = [
  // Chromium renders these pages for every browser context, also when headless.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // A spare renderer belongs to one context, and each phone has a new context.
  'SpareRendererForSitePerProcess',
  // The switch replaces Playwright's own list, of which these apply here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'PaintHolding',
];

export default defineConfig({
  testDir: '.',
  tsconfig: './tsconfig.json',
  outputDir: '../test-results',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Journeys mostly wait, and each has a server with its own database connections.
  workers: 4,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    // A pulsing halo is redrawn in software for as long as an alarm lasts.
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Copenhagen',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        `--disable-features=${disabledFeatures.join(',')}`,
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
