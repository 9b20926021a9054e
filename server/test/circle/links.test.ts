import { MAX_CIRCLE_SIZE } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createOrigin, raiseAlarm } from '../support/alarms';
import { addCircleContact, createMember } from '../support/members';
import { connectSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';
import { startFollowedWalk } from '../support/walks';

const server = await startTestServer();

async function requestLink(owner, contact) {
  const { code } = (await contact.post('/circle/code')).body;
  return owner.post('/circle/links', { code });
}

async function createPendingLink() {
  const owner = await createMember(server);
  const contact = await createMember(server, { name: 'Ida Skov' });
  const { body } = await requestLink(owner, contact);
  return { owner, contact, path: `/circle/links/${body.links[0].id}` };
}

test("a request shows the owner's verified name to the contact", async () => {
  const { contact } = await createPendingLink();
  expect((await contact.get('/circle')).body.links).toMatchObject([
    {
      role: 'contact',
      status: 'pending',
      member: { displayName: 'Freja Lund' },
    },
  ]);
});

test('a request is stored as a notice for the contact', async () => {
  const { contact } = await createPendingLink();
  expect((await contact.get('/notices')).body.notices).toMatchObject([
    { type: 'circle.requested' },
  ]);
});

test('the owner cannot accept her own request', async () => {
  const { owner, path } = await createPendingLink();
  expect((await owner.post(`${path}/accept`)).status).toBe(404);
});

test("accepting updates the owner's socket", async () => {
  const { owner, contact, path } = await createPendingLink();
  const socket = await connectSocket(server, owner);
  await contact.post(`${path}/accept`);
  expect(await socket.readFrames('circle.updated')).toHaveLength(1);
});

test('an active alarm reaches the contact only after accepting', async () => {
  const { owner, contact, path } = await createPendingLink();
  const alarm = await raiseAlarm(server, owner, createOrigin());
  expect((await contact.get('/alarms')).body.alarms).toEqual([]);
  await contact.post(`${path}/accept`);
  expect((await contact.get('/alarms')).body.alarms).toMatchObject([
    { id: alarm.id, role: 'circle' },
  ]);
});

test('the contact of an accepted link can request the reverse', async () => {
  const { contact, path } = await createPendingLink();
  await contact.post(`${path}/accept`);
  expect((await contact.post(`${path}/reverse`)).body.links).toMatchObject([
    { role: 'owner', status: 'pending' },
    { role: 'contact', status: 'accepted' },
  ]);
});

test.each(['owner', 'contact'] as const)(
  'the %s can remove a pending link',
  async side => {
    const link = await createPendingLink();
    expect((await link[side].delete(link.path)).body.links).toEqual([]);
  },
);

test('a third member cannot remove a link', async () => {
  const { path } = await createPendingLink();
  expect((await (await createMember(server)).delete(path)).status).toBe(404);
});

test('a second request to the same contact is refused', async () => {
  const { owner, contact } = await createPendingLink();
  expect((await requestLink(owner, contact)).body.error.code).toBe(
    'circle_link_exists',
  );
});

test('a full circle refuses a request', async () => {
  const owner = await createMember(server);
  await Promise.all(
    Array.from({ length: MAX_CIRCLE_SIZE }, async () =>
      addCircleContact(server, owner, await createMember(server)),
    ),
  );
  expect(
    (await requestLink(owner, await createMember(server))).body.error.code,
  ).toBe('circle_full');
});

test('the owner cannot remove a contact during her walk', async () => {
  const { walker, link } = await startFollowedWalk(server);
  expect(
    (await walker.delete(`/circle/links/${link.id}`)).body.error.code,
  ).toBe('walk_active');
  expect((await walker.get('/circle')).body.links).toHaveLength(1);
});

test('the owner cannot remove a contact during her alarm', async () => {
  const { owner, contact, path } = await createPendingLink();
  await contact.post(`${path}/accept`);
  await raiseAlarm(server, owner, createOrigin());
  expect((await owner.delete(path)).body.error.code).toBe('alarm_active');
});

test('a removed contact loses fetch, notice and socket access to a running walk', async () => {
  const { follower, link, path, reportFix, readNoticeTypes } =
    await startFollowedWalk(server);
  const socket = await connectSocket(server, follower);
  await follower.delete(`/circle/links/${link.id}`);
  await reportFix(500);
  expect((await follower.get(path)).status).toBe(404);
  expect(await readNoticeTypes()).toEqual([]);
  expect(await socket.readFrames('location.updated')).toEqual([]);
});
