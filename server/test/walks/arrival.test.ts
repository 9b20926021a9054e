import { HOUR_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { raiseAlarm } from '../support/alarms';
import { startTestServer } from '../support/testServer';
import { startFollowedWalk } from '../support/walks';

const server = await startTestServer();
const pin = '0420';

test('only two accurate fixes inside the geofence arrive, with one notice', async () => {
  const { reportFix, readWalk, readNoticeTypes } =
    await startFollowedWalk(server);
  await reportFix(0, { accuracyM: 1500 });
  for (const distanceM of [200, 200, 22]) {
    await reportFix(distanceM);
  }
  expect((await readWalk()).state).toBe('active');

  await reportFix(22);
  await reportFix(22);
  expect(await readWalk()).toMatchObject({
    state: 'arrived',
    arrivalMethod: 'geofence',
  });
  expect(await readNoticeTypes()).toEqual(['walk.started', 'walk.arrived']);
});

test("no arrival is announced during the walker's alarm", async () => {
  const { walker, reportFix, readNoticeTypes } =
    await startFollowedWalk(server);
  await reportFix(200);
  await raiseAlarm(server, walker, null);
  await reportFix(10);
  await reportFix(10);
  expect(await readNoticeTypes()).toEqual(['walk.started']);
});

test('the right PIN ends the walk', async () => {
  const { walker, path } = await startFollowedWalk(server, { pin });
  expect((await walker.post(`${path}/arrive`, { pin })).body).toMatchObject({
    state: 'arrived',
    arrivalMethod: 'pin',
  });
});

test.each(['arrive', 'extend'])(
  'a wrong PIN for %s changes nothing',
  async action => {
    const { walker, walk, path, readWalk } = await startFollowedWalk(server, {
      pin,
    });
    expect(
      (await walker.post(`${path}/${action}`, { pin: '4200' })).status,
    ).toBe(403);
    expect(await readWalk()).toEqual(walk);
  },
);

test('a follower reads no position or destination after the arrival', async () => {
  const { walker, follower, path, reportFix, readWalk } =
    await startFollowedWalk(server, { pin });
  await reportFix(200);
  await walker.post(`${path}/arrive`, { pin });
  expect(await readWalk(follower)).toMatchObject({
    destination: null,
    lastLocation: null,
    path: [],
  });
  expect((await follower.get(`${path}/trail`)).body.points).toEqual([]);
});

test('the destination is deleted 48 hours after the arrival', async () => {
  const { walker, path, readWalk } = await startFollowedWalk(server, { pin });
  await walker.post(`${path}/arrive`, { pin });
  await server.advanceClock(48 * HOUR_MS - 1);
  expect((await readWalk()).destination).not.toBeNull();
  await server.advanceClock(1);
  expect((await readWalk()).destination).toBeNull();
});
