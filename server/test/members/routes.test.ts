import { DAY_MS } from '@bavn/protocol';
import { expect, test } from 'vitest';
import { createMemberAt, createOrigin, raiseAlarm } from '../support/alarms';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

test('PATCH /me changes only the given fields', async () => {
  const member = await createMember(server);
  await member.patch('/me', { alertRadiusKm: 7.5 });
  await member.patch('/me', { language: 'da', displayName: 'Typed Name' });
  expect((await member.patch('/me', {})).body).toMatchObject({
    alertRadiusKm: 7.5,
    language: 'da',
    displayName: 'Freja Lund',
  });
});

test.each([{ alertRadiusKm: 0.4 }, { alertRadiusKm: 11 }, { language: 'sv' }])(
  'PATCH /me refuses %j',
  async update => {
    const member = await createMember(server);
    expect((await member.patch('/me', update)).status).toBe(400);
  },
);

test('turning the radius off applies to the next alarm', async () => {
  const origin = createOrigin();
  const member = await createMemberAt(server, origin);
  await member.patch('/me', { alertRadiusKm: null });
  const alarm = await raiseAlarm(server, await createMember(server), origin);
  expect(alarm.alertedCount).toBe(0);
});

test('a push token moves to the member who registered it last', async () => {
  const previousMember = await createMember(server);
  const member = await createMember(server);
  await previousMember.put('/me/push-token', { pushToken: 'device' });
  await member.put('/me/push-token', { pushToken: 'device' });
  const owners = await server.context.db
    .selectFrom('members')
    .select('id')
    .where('pushToken', '=', 'device')
    .execute();
  expect(owners).toEqual([{ id: member.id }]);
});

test('GET /me reports the subscription as expired after the trial', async () => {
  const member = await createMember(server);
  await server.advanceClock(93 * DAY_MS);
  expect((await member.get('/me')).body.subscription.status).toBe('expired');
});
