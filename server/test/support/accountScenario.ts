import { offsetCoordinates, SECOND_MS } from '@bavn/protocol';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { PIN } from './alarmScenario';
import {
  createMemberAt,
  createOrigin,
  raiseAlarm,
  reportPosition,
} from './alarms';
import { addCircleContact, createMember } from './members';
import type { TestStore } from './purchases';
import { createChunkClient } from './recordings';
import type { TestServer } from './testServer';
import { createWalkRequest } from './walks';

async function expectSuccess(
  request: Promise<{ status: number; body: unknown }>,
) {
  const { status, body } = await request;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
}

/** Gives the next member a nine-digit key, which a text search finds in columns and arrays alike. */
async function advanceMemberKeys({ context }: TestServer) {
  await sql`
    SELECT setval('members_key_seq', greatest(nextval('members_key_seq'), 918273645))
  `.execute(context.db);
}

/**
 * A member with data of every kind. She and `friend` are in each other's circles. Each has
 * ended an alarm by contact with the other, and she is going to the friend's active alarm.
 */
export async function createAccountScenario(
  server: TestServer,
  store: TestStore,
  name = 'Solveig Ravn',
) {
  const origin = createOrigin();
  const friendPosition = offsetCoordinates(origin, { northM: 321 });
  await advanceMemberKeys(server);
  const member = await createMemberAt(server, origin, { name, pin: PIN });
  const friend = await createMemberAt(server, friendPosition, {
    name: 'Ida Skov',
  });
  await addCircleContact(server, member, friend);
  await addCircleContact(server, friend, member);

  async function createResolvedAlarm(sender, helper, position) {
    const alarm = await raiseAlarm(server, sender, position);
    const path = `/alarms/${alarm.id}`;
    await expectSuccess(helper.put(`${path}/response`, { state: 'going' }));
    await expectSuccess(
      helper.post(`${path}/contact`, { helperId: helper.id }),
    );
    await expectSuccess(
      sender.post(`${path}/contact`, { helperId: helper.id }),
    );
    return alarm;
  }
  const ownAlarm = await createResolvedAlarm(member, friend, origin);
  const helpedAlarm = await createResolvedAlarm(friend, member, friendPosition);
  const activeAlarm = await raiseAlarm(server, friend, friendPosition);
  await expectSuccess(
    member.put(`/alarms/${activeAlarm.id}/response`, { state: 'going' }),
  );
  await expectSuccess(member.put(`/alarms/${activeAlarm.id}/signals/close`));
  await expectSuccess(
    member.post(`/alarms/${helpedAlarm.id}/misuse-reports`, {
      memberId: friend.id,
      reason: 'false_alarm',
    }),
  );
  await expectSuccess(
    friend.post(`/alarms/${helpedAlarm.id}/misuse-reports`, {
      memberId: member.id,
      reason: 'other',
    }),
  );
  const blocked = await createMember(server, { name: 'Troels Vang' });
  await addCircleContact(server, member, blocked);
  await expectSuccess(
    member.post('/blocks', { memberId: blocked.id, pin: PIN }),
  );
  const chunks = createChunkClient(server, member.token, ownAlarm.id);
  await expectSuccess(chunks.putChunk(0));

  const walk = createWalkRequest();
  await expectSuccess(member.post('/walks', walk));
  await server.advanceClock(SECOND_MS, { shouldSweep: false });
  await reportPosition(server, member, { ...origin, parentId: walk.id });
  await expectSuccess(member.post(`/walks/${walk.id}/arrive`, { pin: PIN }));

  const { proof } = store.createPurchase(server);
  const pushToken = `push-${member.id}`;
  await expectSuccess(member.put('/me/subscription', { proof }));
  await expectSuccess(member.put('/me/push-token', { pushToken }));
  await expectSuccess(
    member.post('/problem-reports', {
      text: `From ${name}`,
      appVersion: '0.1.0',
    }),
  );
  await expectSuccess(member.post('/circle/code'));
  await member.post('/circle/lookup', { code: 'ACDEFHJK' });
  await server.context.db
    .insertInto('assertions')
    .values({
      ...member.identity,
      instanceSecretHash: Buffer.alloc(32),
      language: 'en',
      expiresAt: new Date(server.getTimestamp(60 * SECOND_MS)),
    })
    .execute();

  return {
    member,
    friend,
    blocked,
    origin,
    friendPosition,
    ownAlarm,
    helpedAlarm,
    activeAlarm,
    walk,
    chunks,
    proof,
    pushToken,
  };
}
