import { once } from 'node:events';
import { SESSION_REVOKED_CLOSE_CODE, SOCKET_PATH } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { createMember, type TestMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const ABNORMAL_CLOSE_CODE = 1006;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startTestServer();
const { hub, db } = server.context;
const socketUrl = server.url.replace('http', 'ws') + SOCKET_PATH;

function findConnection(member: TestMember) {
  return hub.sockets
    .listConnections()
    .find(({ memberKey }) => memberKey === member.key)!;
}

test('an upgrade with an unknown token is refused', async () => {
  await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow(
    '401',
  );
});

test('a token in the URL or the subprotocol does not authenticate', async () => {
  const { token } = await createMember(server);

  const socket = new WebSocket(`${socketUrl}?token=${token}`, [token]);

  await expect(once(socket, 'open')).rejects.toThrow('401');
});

test('an upgrade with any Origin and an offered subprotocol is accepted', async () => {
  const { token } = await createMember(server);
  const socket = new WebSocket(socketUrl, ['bavn'], {
    origin: 'https://example.test',
    headers: { authorization: `Bearer ${token}` },
  });

  await once(socket, 'open');

  expect(socket.protocol).toBe('bavn');
});

test('a ping is answered with the server time', async () => {
  const { frames } = await connectSocket(server, await createMember(server));

  expect(frames).toEqual([{ type: 'pong', now: server.getTimestamp() }]);
});

test('an invalid frame is refused with its requestId', async () => {
  const client = await connectSocket(server, await createMember(server));

  client.send({
    type: 'location',
    requestId: 7,
    sentAt: 'yesterday',
    points: [],
  });

  expect(await client.readFrames('error')).toMatchObject([
    { requestId: 7, error: { code: 'invalid_request' } },
  ]);
});

test('arbitrary data is refused and leaves the socket open', async () => {
  const client = await connectSocket(server, await createMember(server));
  const messages = fc.sample(
    fc.oneof(fc.string(), fc.json(), fc.uint8Array()),
    100,
  );

  messages.forEach(message => client.socket.send(message));

  const errors = await client.readFrames('error');
  expect(errors.map(({ error }) => error.code)).toEqual(
    Array(100).fill('invalid_request'),
  );
});

test('a frame over 64 KiB closes the socket', async () => {
  const client = await connectSocket(server, await createMember(server));

  client.socket.send('x'.repeat(64 * 1024 + 1));

  expect(await client.closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

test('a socket that does not read is terminated', async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);
  const { socket } = findConnection(member);
  const frame = {
    type: 'error',
    error: { code: 'internal', message: 'x'.repeat(100_000) },
  } as const;
  client.socket.pause();

  for (
    let frameCount = 0;
    frameCount < 500 && socket.readyState === socket.OPEN;
    frameCount++
  ) {
    hub.sockets.send([member.key], frame);
  }

  await expect.poll(() => findConnection(member)).toBeUndefined();
  client.socket.terminate();
});

test('a socket that does not read its pongs is terminated', async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);
  const { socket } = findConnection(member);
  vi.spyOn(socket, 'bufferedAmount', 'get').mockReturnValue(1024 ** 2);

  client.socket.ping();
  await once(socket, 'ping');

  expect(socket.readyState).not.toBe(socket.OPEN);
});

test('a socket that is idle for two heartbeats is terminated', async () => {
  const client = await connectSocket(server, await createMember(server), {
    autoPong: false,
  });

  for (let checkCount = 0; checkCount < 3; checkCount++) {
    hub.sockets.checkHeartbeats();
  }

  expect(await client.closeCode).toBe(ABNORMAL_CLOSE_CODE);
});

test('a socket that pings stays open', async () => {
  const client = await connectSocket(server, await createMember(server), {
    autoPong: false,
  });

  for (let checkCount = 0; checkCount < 5; checkCount++) {
    hub.sockets.checkHeartbeats();
    await client.flush();
  }

  expect(client.socket.readyState).toBe(WebSocket.OPEN);
});

test("closeSessions closes that session's socket only", async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);
  const otherClient = await connectSocket(server, await createMember(server));

  hub.closeSessions([findConnection(member).sessionId]);

  expect(await client.closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
  expect(await otherClient.readFrames('pong')).toHaveLength(2);
});

test('a closed socket is unregistered', async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);
  const query = db
    .selectFrom('socketConnections')
    .select('id')
    .where('memberKey', '=', member.key);
  expect(await query.execute()).toHaveLength(1);

  client.socket.close();

  await expect.poll(() => query.execute()).toEqual([]);
});
