import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { parseSignInLink } from '@bavn/protocol';
import { afterAll } from 'vitest';
import { authorizeAtBroker } from '../../../dev/broker/authorizeAtBroker';
import { createBrokerHandler } from '../../../dev/broker/createBrokerHandler';
import { getBrokerSettings } from '../../../dev/broker/mountBroker';
import { createHttpClient } from './httpClient';
import { startTestServer, type TestServer } from './testServer';

/** A test server and the test broker, which answers 503 while `broker.isDown`. */
export async function startServerWithBroker() {
  const brokerServer = createServer().listen(0, '127.0.0.1');
  await once(brokerServer, 'listening');
  const { port } = brokerServer.address() as AddressInfo;
  const server = await startTestServer({
    settings: getBrokerSettings(`http://127.0.0.1:${port}`),
  });
  const broker = { isDown: false };
  const handleRequest = createBrokerHandler(server.context.settings);
  brokerServer.on('request', (request, response) =>
    broker.isDown
      ? response.writeHead(503).end()
      : void handleRequest(request, response),
  );
  afterAll(() => void brokerServer.close());
  return { ...server, broker };
}

export async function openCallback(server: TestServer, callbackPath: string) {
  const { body: page } = await server.anonymous.get(callbackPath);
  const result = parseSignInLink(/href="(bavn:[^"]+)"/.exec(page)?.[1] ?? '');
  return { page, assertion: undefined, failure: undefined, ...result };
}

/** Runs a scenario of the test broker. `proof` is the body that redeems its assertion. */
export async function verifyIdentity(
  server: TestServer,
  scenario: string,
  language = 'en',
) {
  const { body: attempt } = await server.anonymous.post('/sign-in', {
    language,
  });
  const callbackPath = await authorizeAtBroker(
    attempt.authorizationUrl,
    scenario,
  );
  const { assertion, ...callback } = await openCallback(server, callbackPath);
  return {
    ...callback,
    callbackPath,
    proof: { assertion, instanceSecret: attempt.instanceSecret },
  };
}

export async function signIn(server: TestServer, scenario: string) {
  const { proof } = await verifyIdentity(server, scenario);
  const {
    body: { token, member },
  } = await server.anonymous.post('/sessions', proof);
  const { id, key, ...identity } = await server.context.db
    .selectFrom('members')
    .select(['id', 'key', 'issuer', 'pseudonymId', 'displayName'])
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return {
    id,
    key,
    identity,
    token,
    profile: member,
    ...createHttpClient(server.url, token),
  };
}
