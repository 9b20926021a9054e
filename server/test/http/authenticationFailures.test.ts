import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MAX_AUTHENTICATION_FAILURES_PER_MINUTE } from '../../src/http/authenticationFailures';
import { createAlarmScenario } from '../support/alarmScenario';
import { createAlarmRequest, raiseAlarm } from '../support/alarms';
import { createHttpClient } from '../support/httpClient';
import { createMember } from '../support/members';
import { createChunkClient } from '../support/recordings';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const INVALID_TOKEN = 'invalid-token';
const BURST_SIZE = 100;

const server = await startTestServer();
const { alarm, cancelAlarm } = await createAlarmScenario(server);
const postInvalidAlarm = () =>
  createHttpClient(server.url, INVALID_TOKEN).post('/alarms', {});
const sendBurst = () =>
  Promise.all(Array.from({ length: BURST_SIZE }, postInvalidAlarm));

// Every test runs with the loopback address at its limit, in a window that does not end.
beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  for (
    let count = 0;
    count < MAX_AUTHENTICATION_FAILURES_PER_MINUTE;
    count += BURST_SIZE
  ) {
    await sendBurst();
  }
});
afterAll(() => void vi.useRealTimers());

test('an invalid token gets 429 with Retry-After', async () => {
  const { status, headers } = await postInvalidAlarm();
  expect(status).toBe(429);
  expect(headers.get('retry-after')).toBe('60');
});

test('a socket upgrade with an invalid token gets 429', async () => {
  await expect(connectSocket(server, { token: INVALID_TOKEN })).rejects.toThrow(
    '429',
  );
});

test('a chunk with an invalid token gets 503, so that the app keeps it', async () => {
  const { putChunk } = createChunkClient(server, INVALID_TOKEN, alarm.id);
  expect((await putChunk(1)).status).toBe(503);
});

test('a cached token that an SOS found revoked gets 429 from then on', async () => {
  const member = await createMember(server);
  await member.delete('/me/session');
  const postAlarm = () =>
    member.post('/alarms', createAlarmRequest(server, null));
  await postAlarm();

  expect((await postAlarm()).status).toBe(429);
});

test('another address still gets 401', async () => {
  const response = await fetch(`${server.url}/me`, {
    headers: { 'x-forwarded-for': '192.0.2.1' },
  });
  expect(response.status).toBe(401);
});

test('a member on the same address can raise an alarm', async () => {
  const member = await createMember(server);
  expect((await raiseAlarm(server, member)).state).toBe('active');
});

test('a member on the same address can use her PIN', async () => {
  expect((await cancelAlarm()).body.state).toBe('resolved_pin');
});

test('invalid tokens share their queries on the SOS pool', async () => {
  const getExecutor = vi.spyOn(server.context.sosDb, 'getExecutor');
  onTestFinished(() => getExecutor.mockRestore());

  await sendBurst();

  expect(getExecutor).toHaveBeenCalled();
  expect(getExecutor.mock.calls.length).toBeLessThan(BURST_SIZE);
});
