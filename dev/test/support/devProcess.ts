import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dropDatabase } from '../../server/databaseAdmin';
import { getMediaDirectory } from '../../server/runDevServer';

const SERVER_DIRECTORY = join(import.meta.dirname, '../../server');

/** Runs the entry of `npm run dev` or `npm run dev:server` as a child process. */
export function spawnDevProcess(
  entry: 'start.ts' | 'startWithWeb.ts',
  environment: { PORT: string; DATABASE_URL: string },
) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', join(SERVER_DIRECTORY, entry)],
    { env: { PATH: process.env.PATH, ...environment } },
  );
  const exit = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', data => (output += String(data)));
  }

  return {
    getOutputLines: () => output.trimEnd().split('\n'),
    /** Resolves with the address that the process prints when it is ready. */
    waitForUrl: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const url = /http:\/\/localhost:\d+(?=\n)/.exec(output)?.[0];
          if (url) {
            resolve(url);
          }
        });
        void exit.then(() => reject(new Error(`${entry} exited: ${output}`)));
      }),
    waitForExitCode: () => exit.then(() => child.exitCode),
    async stop() {
      child.kill();
      await exit;
    },
  };
}

/** Deletes a temporary database and the media directory that a dev process created for it. */
export async function deleteDevProcessData(databaseUrl: string) {
  await dropDatabase(databaseUrl);
  await rm(getMediaDirectory(databaseUrl), { recursive: true, force: true });
}
