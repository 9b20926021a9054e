import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { walkSweeps } from '../../src/walks/sweeps';
import { addCircleContact, createMember } from '../support/members';
import { startTestServer } from '../support/testServer';
import { createWalkRequest, startFollowedWalk } from '../support/walks';

const server = await startTestServer();
const pin = '0420';

test('concurrent sweeps send one overdue notice', async () => {
  const { readNoticeTypes } = await startFollowedWalk(server);
  await server.advanceClock(21 * MINUTE_MS, { shouldSweep: false });
  await Promise.all(
    [1, 2, 3].map(() => walkSweeps.applyWalkDeadlines(server.context)),
  );
  expect(await readNoticeTypes()).toEqual([
    'walk.started',
    'walk.contact_lost',
    'walk.overdue',
  ]);
});

test('the walker is notified when she is overdue', async () => {
  const { walker, readNoticeTypes } = await startFollowedWalk(server);
  await server.advanceClock(21 * MINUTE_MS);
  expect(await readNoticeTypes(walker)).toEqual(['walk.overdue']);
});

test('an arrival after the deadline notifies the circle again', async () => {
  const { reportFix, readNoticeTypes } = await startFollowedWalk(server);
  await reportFix(200);
  await server.advanceClock(21 * MINUTE_MS);
  await reportFix(10);
  await reportFix(10);
  expect((await readNoticeTypes()).at(-1)).toBe('walk.arrived');
});

test('an extension adds 10 minutes to a future arrival time', async () => {
  const { walker, path } = await startFollowedWalk(server, { pin });
  expect((await walker.post(`${path}/extend`, { pin })).body).toMatchObject({
    etaAt: server.getTimestamp(20 * MINUTE_MS),
    overdueAt: server.getTimestamp(30 * MINUTE_MS),
  });
});

test('an extension makes an overdue walk active from the current time', async () => {
  const { walker, path, readNoticeTypes } = await startFollowedWalk(server, {
    pin,
  });
  await server.advanceClock(45 * MINUTE_MS);
  expect((await walker.post(`${path}/extend`, { pin })).body).toMatchObject({
    state: 'active',
    etaAt: server.getTimestamp(10 * MINUTE_MS),
  });
  expect((await readNoticeTypes()).at(-1)).toBe('walk.extended');
});

test('contact is lost exactly 5 minutes after the last position', async () => {
  const { reportFix, readNoticeTypes } = await startFollowedWalk(server);
  await reportFix(500);
  await server.advanceClock(5 * MINUTE_MS - 1);
  expect(await readNoticeTypes()).toEqual(['walk.started']);
  await server.advanceClock(1);
  expect(await readNoticeTypes()).toEqual([
    'walk.started',
    'walk.contact_lost',
  ]);
});

test('new positions restore contact once', async () => {
  const { reportFix, readNoticeTypes } = await startFollowedWalk(server);
  await server.advanceClock(6 * MINUTE_MS);
  await reportFix(500);
  await reportFix(490);
  expect(await readNoticeTypes()).toEqual([
    'walk.started',
    'walk.contact_lost',
    'walk.contact_restored',
  ]);
});

test('an old queued position does not restore contact', async () => {
  const { reportFix, readWalk } = await startFollowedWalk(server);
  await server.advanceClock(8 * MINUTE_MS);
  await reportFix(500, { at: server.getTimestamp(-7 * MINUTE_MS) });
  expect((await readWalk()).isContactLost).toBe(true);
});

test('24 hours without a position ends the walk without an arrival', async () => {
  const { readWalk, readNoticeTypes } = await startFollowedWalk(server);
  await server.advanceClock(DAY_MS);
  expect(await readWalk()).toMatchObject({
    state: 'ended',
    arrivalMethod: null,
  });
  expect((await readNoticeTypes()).at(-1)).toBe('walk.ended');
});

test('the circle reads the trail of an unconfirmed walk for 30 days', async () => {
  const { follower, path, reportFix } = await startFollowedWalk(server);
  await reportFix(500);
  await server.advanceClock(DAY_MS);
  await server.advanceClock(30 * DAY_MS - 1);
  expect((await follower.get(`${path}/trail`)).body.points).toHaveLength(1);
  await server.advanceClock(1);
  expect((await follower.get(`${path}/trail`)).body.points).toEqual([]);
});

test('a contact added after the end cannot read the walk', async () => {
  const { walker, path } = await startFollowedWalk(server);
  await server.advanceClock(DAY_MS);
  await server.advanceClock(1, { shouldSweep: false });
  const newContact = await createMember(server);
  await addCircleContact(server, walker, newContact);
  expect((await newContact.get(path)).status).toBe(404);
});

test('the end of daylight saving time does not move the deadline', async () => {
  await server.advanceClock(
    Date.parse('2027-10-31T00:50Z') - Date.parse(server.getTimestamp()),
  );
  const walker = await createMember(server);
  const { id } = (
    await walker.post('/walks', createWalkRequest({ durationMin: 20 }))
  ).body;
  await server.advanceClock(30 * MINUTE_MS);
  expect((await walker.get(`/walks/${id}`)).body).toMatchObject({
    state: 'active',
    overdueAt: '2027-10-31T01:20:00.000Z',
  });
  await server.advanceClock(1);
  expect((await walker.get(`/walks/${id}`)).body.state).toBe('overdue');
});
