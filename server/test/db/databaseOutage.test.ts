import { afterAll, expect, test } from 'vitest';
import { buildServer } from '../../src/buildServer';
import { createRouter } from '../../src/places/routing/createRouter';
import { COPENHAGEN, createAlarmRequest } from '../support/alarms';
import { createHttpClient } from '../support/httpClient';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTcpProxy } from '../support/tcpProxy';
import { startTestServer } from '../support/testServer';

const seedServer = await startTestServer();
const { settings } = seedServer.context;
const member = await createMember(seedServer);
const proxy = await startTcpProxy(settings.DATABASE_URL, 5432);
const { server, context } = await buildServer({
  ...seedServer.dependencies,
  settings: { ...settings, DATABASE_URL: proxy.url },
});
const url = await server.listen({ host: '127.0.0.1', port: 0 });
const client = createHttpClient(url, member.token);
const socketClient = await connectSocket({ url }, member);
const alarmRequest = createAlarmRequest(seedServer, COPENHAGEN);
afterAll(() => server.close());
proxy.close();

test('a request gets 503 with Retry-After', async () => {
  const response = await client.post('/alarms', alarmRequest);
  expect(response).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect(response.headers.get('retry-after')).toBe('5');
});

test('a location frame gets the error unavailable', async () => {
  const { sentAt, location } = alarmRequest;
  socketClient.send({
    type: 'location',
    requestId: 7,
    sentAt,
    points: [location],
  });
  expect(await socketClient.waitForFrame('error')).toMatchObject({
    requestId: 7,
    error: { code: 'unavailable' },
  });
});

test('the routing thread reports the outage as unavailable', async ({
  onTestFinished,
}) => {
  const router = createRouter(context);
  onTestFinished(() => router.close());
  await expect(
    router.planRoute({ from: COPENHAGEN, to: { lat: 55.68, lng: 12.57 } }),
  ).rejects.toMatchObject({ code: 'unavailable' });
});

test('the server is live but not ready', async () => {
  expect((await client.get('/health/live')).status).toBe(200);
  expect((await client.get('/health/ready')).status).toBe(503);
});
