import { SESSION_REVOKED_CLOSE_CODE } from '@bavn/protocol';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildServer } from '../../src/buildServer';
import { findCaller } from '../../src/identity/sessions';
import { ClusterChannel } from '../../src/realtime/clusterChannel';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import { createAlarmScenario } from '../support/alarmScenario';
import { createHttpClient } from '../support/httpClient';
import { createMember } from '../support/members';
import { getPushedEvents, registerPushToken } from '../support/push';
import { connectSocket } from '../support/socketClient';
import { startTcpProxy } from '../support/tcpProxy';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { context } = server;
const peerServer = (await buildServer(server.dependencies)).server;
const peer = { url: await peerServer.listen({ host: '127.0.0.1', port: 0 }) };
afterAll(() => peerServer.close());

async function terminateListenConnections() {
  await sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name LIKE 'bavn-hub-%'
  `.execute(context.db);
}

test('an alarm reaches a socket on another server once, and is not pushed', async () => {
  const origin = createOrigin();
  const helper = await createMemberAt(server, origin);
  await registerPushToken(helper);
  const socket = await connectSocket(peer, helper);

  await raiseAlarm(
    server,
    await createMember(server, { name: 'Åse Sørensen' }),
    origin,
  );

  await socket.waitForFrame('alarm.new');
  await context.backgroundTasks.waitForRunningTasks();
  expect(await socket.readFrames('alarm.new')).toMatchObject([
    { alarm: { sender: { displayName: 'Åse Sørensen' } } },
  ]);
  expect(getPushedEvents(server, helper)).toEqual([]);
});

test('a sender and a helper on different servers end an alarm by contact', async () => {
  const { sender, helper, path, confirmContact } =
    await createAlarmScenario(server);
  const senderSocket = await connectSocket(server, sender);
  const helperSocket = await connectSocket(peer, helper);
  const helperOnPeer = createHttpClient(peer.url, helper.token);

  await helperOnPeer.put(`${path}/response`, { state: 'going' });
  await senderSocket.waitForFrame(
    'response.updated',
    ({ alarm }) => alarm.goingCount === 1,
  );
  await helperOnPeer.post(`${path}/contact`, { helperId: helper.id });
  await confirmContact(sender);

  expect(await helperSocket.waitForFrame('alarm.ended')).toMatchObject({
    state: 'resolved_contact',
  });
});

test('a recipient list over the NOTIFY payload limit reaches another server', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(peer, member);
  const otherKeys = Array.from(
    { length: 20_000 },
    (_, index) => 1_000_000 + index,
  );

  context.hub.publish([...otherKeys, member.key], { type: 'resync' });

  await expect.poll(() => socket.readFrames('resync')).toHaveLength(1);
});

test('closeSessions closes a socket on another server', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(peer, member);

  context.hub.closeSessions([
    (await findCaller(context, member.token))!.sessionId,
  ]);

  expect(await socket.closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
});

test('a sweep unregisters the sockets of a crashed server and makes clients fetch', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(peer, member);
  await context.db
    .insertInto('socketConnections')
    .values({ id: member.id, memberKey: member.key, serverId: 'crashed' })
    .execute();

  await server.advanceClock(0);

  await socket.waitForFrame('resync');
  expect(
    await context.db
      .selectFrom('socketConnections')
      .select('serverId')
      .where('memberKey', '=', member.key)
      .execute(),
  ).toEqual([{ serverId: expect.stringContaining('bavn-hub-') }]);
});

test('after LISTEN is terminated, sockets get resync and then events again', async () => {
  const origin = createOrigin();
  const socket = await connectSocket(
    peer,
    await createMemberAt(server, origin),
  );

  await terminateListenConnections();
  await socket.waitForFrame('resync');
  const { id } = await raiseAlarm(server, await createMember(server), origin);

  expect(await socket.waitForFrame('alarm.new')).toMatchObject({
    alarm: { id },
  });
});

test('a revocation that was missed during a LISTEN outage closes the socket', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(peer, member);

  await context.db
    .deleteFrom('sessions')
    .where('memberKey', '=', member.key)
    .execute();
  await terminateListenConnections();

  expect(await socket.closeCode).toBe(SESSION_REVOKED_CLOSE_CODE);
});

test('a LISTEN connection that silently drops traffic is replaced', async () => {
  const proxy = await startTcpProxy(context.settings.DATABASE_URL, 5432);
  const listeners = {
    onMessage: vi.fn(),
    onReconnect: vi.fn().mockResolvedValue(undefined),
    onError: vi.fn(),
  };
  const channel = new ClusterChannel({
    databaseUrl: proxy.url,
    serverId: 'proxied',
    ...listeners,
  });
  await channel.open();
  onTestFinished(() => channel.close().finally(() => proxy.close()));

  proxy.dropTraffic();
  channel.send({ type: 'resync' });

  await expect
    .poll(() => listeners.onReconnect)
    .toHaveBeenCalledWith({ hasUnsentMessages: true });
  context.hub.resyncAllClients();
  await expect
    .poll(() => listeners.onMessage)
    .toHaveBeenCalledWith({ type: 'resync' });
});
