import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { COPENHAGEN } from '../support/alarms';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('another frame overtakes a position that is being sent to many members', async () => {
  const member = await createMember(server);
  const client = await connectSocket(server, member);
  const { sockets } = server.context.hub;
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

  await client.waitForFrame('location.updated');
  expect(client.frames.map(({ type }) => type)).toEqual([
    'pong',
    'resync',
    'location.updated',
  ]);
});

test.each([1, 200, 70_000])(
  'a frame with %i multi-byte characters arrives intact',
  async characterCount => {
    const member = await createMember(server);
    const client = await connectSocket(server, member);
    const frame = {
      type: 'error',
      error: { code: 'conflict', message: 'ø'.repeat(characterCount) },
    } as const;

    server.context.hub.sockets.send([member.key], frame);

    expect(await client.waitForFrame('error')).toEqual(frame);
  },
);
