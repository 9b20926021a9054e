import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { COPENHAGEN } from '../support/alarms';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('another frame overtakes a position that is being sent to many members', async () => {
  const member = await createMember(server);
  await connectSocket(server, member);
  const { sockets } = server.context.hub;
  const send = vi.spyOn(sockets.listConnections()[0].socket, 'send');
  const otherKeys = Array.from(
    { length: 1000 },
    (_, index) => member.key + index + 1,
  );

  sockets.send([...otherKeys, member.key], {
    type: 'location.updated',
    parentType: 'alarm',
    parentId: randomUUID(),
    location: { ...COPENHAGEN, accuracyM: 10, at: server.getTimestamp() },
  });
  sockets.send([member.key], { type: 'resync' });

  await expect
    .poll(() =>
      send.mock.calls.map(([payload]) => JSON.parse(String(payload)).type),
    )
    .toEqual(['resync', 'location.updated']);
});
