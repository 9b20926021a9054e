import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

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
