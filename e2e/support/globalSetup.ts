import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '@bavn/dev/server/databaseAdmin';
import {
  exitWithStartupError,
  PrerequisiteError,
} from '@bavn/dev/server/startupErrors';
import { viteConfig } from '@bavn/dev/web/viteConfig';
import { build, mergeConfig } from 'vite';
import { findChromium } from './chromium';
import { startTemporaryDevServer } from '@bavn/dev/test/support/temporaryDevServer';

/** Builds each mode into a subdirectory. The builds are sequential, since Vite reads `NODE_ENV`. */
async function buildSimulator(buildDirectory: string): Promise<void> {
  for (const mode of ['production', 'development']) {
    process.env.NODE_ENV = mode;
    await build(
      mergeConfig(viteConfig, {
        mode,
        logLevel: 'error',
        define: { __DEV__: String(mode === 'development') },
        build: {
          outDir: join(buildDirectory, mode),
          minify: false,
          reportCompressedSize: false,
        },
      }),
    );
  }
}

/** A first start migrates and loads the map. Each server seeds its own members. */
async function prepareTemplateDatabase(templateUrl: string): Promise<void> {
  const server = await startTemporaryDevServer(templateUrl);
  await server.context.db.deleteFrom('members').execute();
  await server.stop();
}

/** Builds the simulator, and prepares the database that each test clones. */
export default async function prepareTestRun() {
  if (!findChromium()) {
    exitWithStartupError(
      new PrerequisiteError(
        'Chromium was not found. Install it on PATH, or set CHROMIUM_PATH to its executable.',
      ),
    );
  }
  const templateUrl =
    await createTemporaryDatabase().catch(exitWithStartupError);
  const buildDirectory = await mkdtemp(join(tmpdir(), 'bavn-simulator-'));
  process.env.E2E_TEMPLATE_URL = templateUrl;
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;

  async function cleanUpTestRun() {
    await dropDatabase(templateUrl);
    await rm(buildDirectory, { recursive: true });
  }

  try {
    await Promise.all([
      buildSimulator(buildDirectory),
      prepareTemplateDatabase(templateUrl),
    ]);
  } catch (error) {
    await cleanUpTestRun();
    throw error;
  }
  return cleanUpTestRun;
}
