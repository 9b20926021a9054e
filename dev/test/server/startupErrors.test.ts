import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, inject, onTestFinished, test } from 'vitest';
import {
  createTemporaryDatabase,
  getDevDatabaseUrl,
} from '../../server/databaseAdmin';
import { deleteDevProcessData, spawnDevProcess } from '../support/devProcess';
import { findFreePort } from '../support/freePort';

async function expectOneLineFailure(environment, expectedText) {
  const devProcess = spawnDevProcess('start.ts', {
    PORT: String(await findFreePort()),
    ...environment,
  });
  onTestFinished(() => devProcess.stop());

  expect(await devProcess.waitForExitCode()).toBe(1);
  expect(devProcess.getOutputLines()).toEqual([
    expect.stringContaining(expectedText),
  ]);
}

test('names the address at which PostgreSQL does not answer', async () => {
  const host = `localhost:${await findFreePort()}`;

  await expectOneLineFailure(
    { DATABASE_URL: `postgres://postgres:postgres@${host}/bavn` },
    `PostgreSQL does not answer at ${host}`,
  );
});

test('names the user whom PostgreSQL refuses', async () => {
  const url = new URL(getDevDatabaseUrl());
  url.username = 'bavn_unknown_user';

  await expectOneLineFailure(
    { DATABASE_URL: url.href },
    'refused the user "bavn_unknown_user"',
  );
});

test('asks for credentials when DATABASE_URL has no password', async () => {
  const url = new URL(getDevDatabaseUrl());
  url.username = 'bavn_unknown_user';
  url.password = '';

  await expectOneLineFailure(
    { DATABASE_URL: url.href },
    'Set DATABASE_URL to valid credentials',
  );
});

test('names the port that is in use', async () => {
  const port = await findFreePort();
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  onTestFinished(async () => {
    listener.close();
    await deleteDevProcessData(databaseUrl);
  });

  await expectOneLineFailure(
    { DATABASE_URL: databaseUrl, PORT: String(port) },
    `Port ${port} is in use`,
  );
});
