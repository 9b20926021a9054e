import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createOrigin, raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { createWalkRequest, startFollowedWalk } from '../support/walks';

const server = await startTestServer();

test('the deadline counts the default buffer once', async () => {
  const { walk } = await startFollowedWalk(server);
  expect(walk).toMatchObject({
    etaAt: server.getTimestamp(10 * MINUTE_MS),
    overdueAt: server.getTimestamp(20 * MINUTE_MS),
  });
});

test('a repeated request returns the same walk without a second notice', async () => {
  const { walker, request, walk, readNoticeTypes } =
    await startFollowedWalk(server);
  expect((await walker.post('/walks', request)).body).toEqual(walk);
  expect(await readNoticeTypes()).toEqual(['walk.started']);
});

test('one of two concurrent walks starts', async () => {
  const walker = await createMember(server);
  const responses = await Promise.all([
    walker.post('/walks', createWalkRequest()),
    walker.post('/walks', createWalkRequest()),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("an alarm's id is refused as a walk's id", async () => {
  const { id } = await raiseAlarm(
    server,
    await createMember(server),
    createOrigin(),
  );
  const response = await (
    await createMember(server)
  ).post('/walks', createWalkRequest({ id }));
  expect(response.body.error.code).toBe('conflict');
});

test('a walk starts with an empty circle and no fix', async () => {
  const response = await (
    await createMember(server)
  ).post('/walks', createWalkRequest({ path: undefined }));
  expect(response.body).toMatchObject({
    state: 'active',
    followers: [],
    path: [],
  });
});

test.each(['a\0b', 'a\ud800'])('the label %j is refused', async label => {
  const request = createWalkRequest({
    destination: { lat: 55, lng: 12, label },
  });
  expect(
    (await (await createMember(server)).post('/walks', request)).status,
  ).toBe(400);
});

test('a follower receives the position and battery level', async () => {
  const { follower, walk, reportFix } = await startFollowedWalk(server);
  const socket = await connectSocket(server, follower);
  await reportFix(500, { batteryLevel: 0.04 });
  expect(await socket.readFrames('location.updated')).toMatchObject([
    { parentId: walk.id, batteryLevel: 0.04 },
  ]);
});

test('a point without a battery level keeps the previous level', async () => {
  const { follower, reportFix, readWalk } = await startFollowedWalk(server);
  await reportFix(500, { batteryLevel: 0.04 });
  await reportFix(490);
  expect((await readWalk(follower)).batteryLevel).toBe(0.04);
});

test('a follower does not see the other followers', async () => {
  const { follower } = await startFollowedWalk(server);
  expect((await follower.get('/walks')).body.walks).toMatchObject([
    { role: 'follower', followers: [] },
  ]);
});

test.each(['', '/trail'])(
  'a stranger gets 404 for /walks/:id%s',
  async suffix => {
    const { path } = await startFollowedWalk(server);
    expect((await (await createMember(server)).get(path + suffix)).status).toBe(
      404,
    );
  },
);

test('an expired trial refuses a new walk', async () => {
  const walker = await createMember(server);
  await server.advanceClock(100 * DAY_MS);
  expect((await walker.post('/walks', createWalkRequest())).status).toBe(402);
});
