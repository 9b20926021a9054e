import { once } from 'node:events';
import { HOUR_MS, SERVER_TIME_HEADER, SOCKET_PATH } from '@bavn/protocol';
import { createHttpClient } from '@bavn/server/test/support/httpClient';
import { afterAll, describe, expect, inject, test } from 'vitest';
import { WebSocket } from 'ws';
import { PUSH_RELAY_PATH } from '../../push/localPushChannel';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../server/databaseAdmin';
import { TOKEN_SUBPROTOCOL } from '../../web/tokenSubprotocol';
import { startTemporaryDevServer } from '../support/temporaryDevServer';

const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
const server = await startTemporaryDevServer(
  databaseUrl,
  (_request, _response, next) => next(),
);
const anonymous = createHttpClient(server.url);
const socketOrigin = server.url.replace('http', 'ws');

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function createMember() {
  const { body } = await anonymous.post('/dev/members', {
    name: ' Åse Holm ',
    pin: '4711',
  });
  return { ...body, ...createHttpClient(server.url, body.token) };
}

async function raiseAlarm(member) {
  const { body } = await member.post('/alarms', {
    id: crypto.randomUUID(),
    sentAt: new Date().toISOString(),
    location: null,
  });
  return body;
}

test('listens on the loopback address only', () => {
  expect(server.addresses.map(({ address }) => address)).toEqual(['127.0.0.1']);
});

describe('POST /dev/members', () => {
  test('returns the token of a member who has finished PIN Setup', async () => {
    const member = await createMember();

    const { body } = await member.get('/me');

    expect(body).toMatchObject({
      id: member.id,
      displayName: 'Åse Holm',
      hasPin: true,
    });
  });

  test('sets the PIN that cancels an alarm', async () => {
    const member = await createMember();
    const alarm = await raiseAlarm(member);

    const { status } = await member.post(`/alarms/${alarm.id}/cancel`, {
      pin: '4711',
    });

    expect(status).toBe(200);
  });

  test.each([
    { name: ' ', pin: '1234' },
    { name: 'Ida\u0000', pin: '1234' },
    { name: 'Ida', pin: '12' },
  ])('refuses %j', async body => {
    expect((await anonymous.post('/dev/members', body)).status).toBe(400);
  });
});

describe('POST /dev/clock', () => {
  test('advances the time that the API reports', async () => {
    const expectedMs = server.context.clock.now().getTime() + HOUR_MS;

    const { body } = await anonymous.post('/dev/clock', {
      advanceSeconds: 3600,
    });
    const { headers } = await fetch(`${server.url}/health/ready`);

    expect(Date.parse(body.now)).toBeGreaterThanOrEqual(expectedMs);
    expect(Date.parse(headers.get(SERVER_TIME_HEADER))).toBeGreaterThanOrEqual(
      expectedMs,
    );
  });

  test('responds after the sweeps have run', async () => {
    const member = await createMember();
    const alarm = await raiseAlarm(member);

    await anonymous.post('/dev/clock', { advanceSeconds: 7201 });

    expect((await member.get(`/alarms/${alarm.id}`)).body.state).toBe(
      'expired',
    );
  });

  test('keeps the offset for the next server on the database', async () => {
    const { body } = await anonymous.post('/dev/clock', { advanceSeconds: 60 });

    const nextServer = await startTemporaryDevServer(databaseUrl);
    const response = await createHttpClient(nextServer.url).get('/dev/clock');
    await nextServer.stop();

    expect(response.body.offsetMs).toBe(body.offsetMs);
  });

  test.each([-1, 1e15, '60'])(
    'refuses advanceSeconds %j',
    async advanceSeconds => {
      expect(
        (await anonymous.post('/dev/clock', { advanceSeconds })).status,
      ).toBe(400);
    },
  );
});

describe('the token subprotocol', () => {
  test('authenticates a socket', async () => {
    const { token } = await createMember();
    const socket = new WebSocket(socketOrigin + SOCKET_PATH, [
      TOKEN_SUBPROTOCOL,
      token,
    ]);
    await once(socket, 'open');

    socket.send(JSON.stringify({ type: 'ping' }));

    const [frame] = await once(socket, 'message');
    expect(JSON.parse(frame).type).toBe('pong');
  });

  test('refuses an unknown token', async () => {
    const socket = new WebSocket(socketOrigin + SOCKET_PATH, [
      TOKEN_SUBPROTOCOL,
      'unknown',
    ]);

    await expect(once(socket, 'open')).rejects.toThrow('401');
  });
});

test('the push relay delivers a queued push when its device connects', async () => {
  const event = { type: 'alarm.ended', alarmId: crypto.randomUUID() };
  await server.context.pushSender.send([
    { pushToken: 'other-device', language: 'en', event },
    { pushToken: 'device', language: 'da', event },
  ]);
  const socket = new WebSocket(socketOrigin + PUSH_RELAY_PATH);
  await once(socket, 'open');

  socket.send('device');

  const [push] = await once(socket, 'message');
  expect(JSON.parse(push)).toEqual({ language: 'da', event });
});
