import { once } from 'node:events';
import { HOUR_MS } from '@bavn/protocol';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  CPU_BOUND_ROUTES,
  MAX_CPU_BOUND_REQUESTS_PER_MINUTE,
  MAX_FRAMES_PER_MINUTE,
  MAX_REQUESTS_PER_MINUTE,
} from '../../src/http/rateLimits';
import { MAX_SOCKETS_PER_MEMBER } from '../../src/realtime/localSockets';
import { createAlarmScenario } from '../support/alarmScenario';
import { createAlarmRequest, raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { listOperations } from '../support/openApi';
import { createRecordingAlarm } from '../support/recordings';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const BATCH_SIZE = 20;

const server = await startTestServer();

// Windows follow the system clock, and must not end while a slow machine fills them.
beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterAll(() => void vi.useRealTimers());

async function repeatRequest(
  count: number,
  sendRequest: () => Promise<unknown>,
) {
  for (let sentCount = 0; sentCount < count; sentCount += BATCH_SIZE) {
    await Promise.all(Array.from({ length: BATCH_SIZE }, () => sendRequest()));
  }
}

function getRemainingCount({ headers }: { headers: Headers }) {
  return Number(headers.get('x-ratelimit-remaining'));
}

describe("a member at a route's limit", async () => {
  const { helper, path, cancelAlarm } = await createAlarmScenario(server);
  const postCancel = () => helper.post(`${path}/cancel`, {});
  beforeAll(() => repeatRequest(MAX_CPU_BOUND_REQUESTS_PER_MINUTE, postCancel));

  test('gets 429 with Retry-After', async () => {
    const response = await postCancel();
    expect(response).toMatchObject({
      status: 429,
      body: { error: { code: 'rate_limited' } },
    });
    expect(response.headers.get('retry-after')).toBe('60');
  });

  test('stays limited after a jump of the injected clock', async () => {
    await server.advanceClock(HOUR_MS);
    expect((await postCancel()).status).toBe(429);
  });

  test('can still raise an alarm', async () => {
    expect((await raiseAlarm(server, helper)).state).toBe('active');
  });

  test("does not block the sender's PIN on the same route and address", async () => {
    expect((await cancelAlarm()).body.state).toBe('resolved_pin');
  });
});

test("an SOS is not charged for others' requests from the same address", async () => {
  const [member, otherMember] = await Promise.all([
    createMember(server),
    createMember(server),
  ]);
  await otherMember.post('/alarms', {});
  await server.anonymous.post('/alarms', {});

  const response = await member.post(
    '/alarms',
    createAlarmRequest(server, null),
  );

  expect(getRemainingCount(response)).toBe(MAX_REQUESTS_PER_MINUTE - 1);
});

test('a chunk beyond the limit gets 503, so that the app keeps it', async () => {
  const { putChunk } = await createRecordingAlarm(server);
  await repeatRequest(MAX_REQUESTS_PER_MINUTE, () => putChunk('invalid', 'a'));
  expect((await putChunk(1)).status).toBe(503);
});

test('a public route is counted by the address that the trusted proxy appended', async () => {
  const postSignIn = (forwardedFor: string) =>
    fetch(`${server.url}/sign-in`, {
      method: 'POST',
      headers: { 'x-forwarded-for': forwardedFor },
    });
  await postSignIn('192.0.2.1');

  expect(getRemainingCount(await postSignIn('192.0.2.2, 192.0.2.1'))).toBe(
    MAX_REQUESTS_PER_MINUTE - 2,
  );
  expect(getRemainingCount(await postSignIn('192.0.2.2'))).toBe(
    MAX_REQUESTS_PER_MINUTE - 1,
  );
});

test('routing and every route that takes a PIN have the lower limit', async () => {
  const pinRoutes = (await listOperations(server))
    .filter(({ bodySchema }) => /pin":/i.test(JSON.stringify(bodySchema)))
    .map(({ name }) => name);
  expect(CPU_BOUND_ROUTES.toSorted()).toEqual(
    [...pinRoutes, 'POST /routes'].sort(),
  );
});

test("the frame limit is shared by a member's sockets", async () => {
  const member = await createMember(server);
  const firstClient = await connectSocket(server, member);
  const secondClient = await connectSocket(server, member);
  // Connecting sent one ping on each socket.
  for (
    let frameCount = 2;
    frameCount < MAX_FRAMES_PER_MINUTE;
    frameCount += 1
  ) {
    firstClient.send({ type: 'ping' });
    await once(firstClient.socket, 'message');
  }

  secondClient.send({ type: 'ping' });

  expect((await secondClient.waitForFrame('error')).error.code).toBe(
    'rate_limited',
  );
});

test("a socket beyond the limit closes the member's oldest one", async () => {
  const member = await createMember(server);
  const oldestClient = await connectSocket(server, member);
  for (let index = 0; index < MAX_SOCKETS_PER_MEMBER; index += 1) {
    await connectSocket(server, member);
  }
  expect(await oldestClient.closeCode).toBe(1006);
});
