import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { offsetCoordinates } from '@bavn/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { COPENHAGEN } from './support/alarms';
import { createHttpClient } from './support/httpClient';
import { createMember } from './support/members';
import { createChunkClient, createRecordingAlarm } from './support/recordings';
import { connectSocket } from './support/socketClient';
import { startTestServer } from './support/testServer';

const seedServer = await startTestServer();

/** Runs the built server, as `npm start` does. */
function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['server/dist/main.js'], {
    env: {
      ...seedServer.environment,
      PORT: '0',
      METRICS_PORT: '0',
      ...overrides,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const urls = [];
  createInterface(child.stdout).on('line', line =>
    urls.push(...(line.match(/(?<=listening at )[^"]+/) ?? [])),
  );
  return {
    child,
    errorOutput: readText(child.stderr),
    exitCode: once(child, 'exit').then(([code]) => code),
    async waitForUrls() {
      await vi.waitUntil(() => urls.length === 2, { timeout: 50_000 });
      const [metricsUrl, url] = urls;
      return { metricsUrl, url };
    },
  };
}

test('serves the metrics on METRICS_PORT only', async () => {
  const { metricsUrl, url } = await spawnServer().waitForUrls();
  await createHttpClient(url).get('/me');

  const { body } = await createHttpClient(metricsUrl).get('/metrics');

  expect(body).toContain('bavn_sweep_lag_seconds{sweep="expireAlarms"}');
  expect(body).toContain(
    'bavn_request_duration_seconds_count{method="GET",route="/me",status="401"} 1',
  );
  expect((await createHttpClient(url).get('/metrics')).status).toBe(404);
});

test('finishes an upload after SIGTERM, and then exits with 0', async () => {
  const { child, exitCode, waitForUrls } = spawnServer();
  const { url } = await waitForUrls();
  const { sender, alarm } = await createRecordingAlarm(seedServer);
  const { closeCode } = await connectSocket({ url }, sender);
  const chunks = createChunkClient(
    { ...seedServer, url },
    sender.token,
    alarm.id,
  );
  const body = new PassThrough();
  body.write('first half');
  const upload = chunks.putChunk(1, body);
  await expect.poll(chunks.listFilePaths).toHaveLength(1);

  child.kill('SIGTERM');
  await closeCode;
  body.end('second half');

  expect((await upload).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('the routing thread requires no ES module, which could abort a shutdown', () => {
  const { status } = spawnSync(process.execPath, [
    '--no-experimental-require-module',
    '--eval',
    "require('./server/dist/routingWorker.cjs')",
  ]);

  expect(status).toBe(0);
});

test('plans a route in the routing thread', async () => {
  const { url } = await spawnServer().waitForUrls();
  const { token } = await createMember(seedServer);

  const response = await createHttpClient(url, token).post('/routes', {
    from: COPENHAGEN,
    to: offsetCoordinates(COPENHAGEN, { northM: 500 }),
  });

  expect(response.status).toBe(200);
});

test.each([
  ['SERVER_SECRET', 'too-short'],
  [
    'DATABASE_URL',
    seedServer.environment.DATABASE_URL.replace('bavn_test_', 'bavn_missing_'),
  ],
  ['PORT', new URL(seedServer.url).port],
])('exits with 1 and names an unusable %s', async (name, value) => {
  const { errorOutput, exitCode } = spawnServer({ [name]: value });
  expect(await errorOutput).toContain(`${name}: `);
  expect(await exitCode).toBe(1);
});
