import { SERVER_TIME_HEADER } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('reports ready when the database answers', async () => {
  expect((await server.anonymous.get('/health/ready')).status).toBe(200);
});

test('returns the standard error body for an unknown route', async () => {
  expect(await server.anonymous.get('/unknown')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('sends the injected clock in the server time header', async () => {
  const response = await server.anonymous.get('/health/live');
  expect(response.headers.get(SERVER_TIME_HEADER)).toBe(server.getTimestamp());
});

test('omits query strings from the log', async () => {
  await server.anonymous.get('/me?code=secret-code');
  expect(server.logLines.join('')).toContain('/me');
  expect(server.logLines.join('')).not.toContain('secret-code');
});

test('lists registered routes in the OpenAPI document', async () => {
  const { body } = await server.anonymous.get('/openapi.json');
  expect(body.paths).toHaveProperty(['/health/ready']);
});

test('refuses a JSON body over 64 KiB', async () => {
  const response = await server.anonymous.post('/sign-in', {
    language: 'x'.repeat(64 * 1024),
  });
  expect(response).toMatchObject({
    status: 413,
    body: { error: { code: 'payload_too_large' } },
  });
});

test('forbids scripts on its pages, and framing them', async () => {
  const { headers } = await server.anonymous.get('/privacy');
  expect(headers.get('content-security-policy')).toMatch(
    /default-src 'none'.*frame-ancestors 'none'/,
  );
});
