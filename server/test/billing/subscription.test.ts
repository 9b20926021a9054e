import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bavn/protocol';
import { describe, expect, test, vi } from 'vitest';
import { redeemProof } from '../../src/billing/redeemProof';
import { billingSweeps } from '../../src/billing/sweeps';
import { createAlarmRequest } from '../support/alarms';
import { createMember, type TestMember } from '../support/members';
import { createTestStore } from '../support/purchases';
import { startTestServer } from '../support/testServer';
import { createWalkRequest } from '../support/walks';

const store = createTestStore();
const server = await startTestServer({ purchaseVerifier: store.verifier });

const readStatus = async (member: TestMember) =>
  (await member.get('/me')).body.subscription.status;
const postAlarm = (member: TestMember) =>
  member.post('/alarms', createAlarmRequest(server, null));
const putProof = (member: TestMember, proof: string) =>
  member.put('/me/subscription', { proof });

async function createExpiredMember() {
  const member = await createMember(server);
  await server.advanceClock(93 * DAY_MS);
  return member;
}

async function createSubscriber(overrides = {}) {
  const member = await createExpiredMember();
  const purchase = store.createPurchase(server, overrides);
  await putProof(member, purchase.proof);
  return { member, purchase };
}

describe('PUT /me/subscription', () => {
  test('activates the plan that the verifier reports', async () => {
    const member = await createExpiredMember();
    const { proof } = store.createPurchase(server, { plan: 'yearly' });
    expect((await putProof(member, proof)).body.subscription).toEqual({
      status: 'active',
      plan: 'yearly',
      renewsAt: server.getTimestamp(30 * DAY_MS),
    });
  });

  test('lets an expired member start a walk again', async () => {
    const member = await createExpiredMember();
    expect((await member.post('/walks', createWalkRequest())).status).toBe(402);
    await putProof(member, store.createPurchase(server).proof);
    expect((await member.post('/walks', createWalkRequest())).body.state).toBe(
      'active',
    );
  });

  test.each([
    ['an unknown proof', 'unknown', 403],
    ['an empty proof', '', 400],
    ['a proof with NUL', 'a\0b', 400],
  ])(
    'refuses %s and keeps the status',
    async (_name, proof, expectedStatus) => {
      const member = await createExpiredMember();
      expect((await putProof(member, proof)).status).toBe(expectedStatus);
      expect(await readStatus(member)).toBe('expired');
    },
  );

  test('accepts nothing without a verifier', async () => {
    const member = await createMember(server);
    const context = { ...server.context, purchaseVerifier: null };
    await expect(
      redeemProof(context, member.key, store.createPurchase(server).proof),
    ).rejects.toMatchObject({ code: 'purchase_invalid' });
  });

  test('answers 503 and keeps the status while the store is unreachable', async () => {
    const { member, purchase } = await createSubscriber();
    purchase.failVerification();
    expect((await putProof(member, purchase.proof)).status).toBe(503);
    expect(await readStatus(member)).toBe('active');
  });

  test('gives one purchase to one of two concurrent members', async () => {
    const members = [await createMember(server), await createMember(server)];
    const { proof } = store.createPurchase(server);
    const responses = await Promise.all(
      members.map(member => putProof(member, proof)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await Promise.all(members.map(readStatus))).sort()).toEqual([
      'active',
      'trial',
    ]);
  });

  test('keeps a running plan when a lapsed one is restored', async () => {
    const { member } = await createSubscriber();
    const { proof } = store.createPurchase(server, {
      periodEndsAt: new Date(server.getTimestamp(-DAY_MS)),
      willRenew: false,
    });
    await putProof(member, proof);
    expect(await readStatus(member)).toBe('active');
  });

  test('never shortens the trial', async () => {
    const member = await createMember(server);
    await putProof(
      member,
      store.createPurchase(server, { willRenew: false }).proof,
    );
    await server.advanceClock(31 * DAY_MS);
    expect(await readStatus(member)).toBe('trial');
  });
});

describe('without the app being opened', () => {
  test('a renewal reaches the server', async () => {
    const { member, purchase } = await createSubscriber();
    const renewsAt = server.getTimestamp(60 * DAY_MS);
    purchase.updateAnswer({ periodEndsAt: new Date(renewsAt) });
    await server.advanceClock(30 * DAY_MS);
    expect((await member.get('/me')).body.subscription).toMatchObject({
      status: 'active',
      renewsAt,
    });
  });

  test('an SOS just after the period ends succeeds without a call to the store', async () => {
    const { member } = await createSubscriber();
    await server.advanceClock(30 * DAY_MS + MINUTE_MS, { shouldSweep: false });
    const verify = vi.spyOn(store.verifier, 'verify');
    expect((await postAlarm(member)).body.state).toBe('active');
    expect(verify).not.toHaveBeenCalled();
    verify.mockRestore();
  });

  test('an unreachable store locks no renewing member out', async () => {
    const { member, purchase } = await createSubscriber();
    purchase.failVerification();
    await server.advanceClock(50 * DAY_MS);
    expect((await postAlarm(member)).body.state).toBe('active');
  });

  test('a failed verification is retried', async () => {
    const { member, purchase } = await createSubscriber();
    purchase.failVerification();
    await server.advanceClock(DAY_MS);
    purchase.updateAnswer({ willRenew: false });
    await server.advanceClock(5 * MINUTE_MS);
    expect(await readStatus(member)).toBe('cancelled');
  });

  test('a cancelled plan runs to the end of its period', async () => {
    const { member, purchase } = await createSubscriber();
    purchase.updateAnswer({ willRenew: false });
    await server.advanceClock(30 * DAY_MS - 1);
    expect(await readStatus(member)).toBe('cancelled');
    await server.advanceClock(1);
    expect((await postAlarm(member)).status).toBe(402);
  });

  test('an unpaid renewal keeps access for 7 days', async () => {
    const { member } = await createSubscriber();
    await server.advanceClock(37 * DAY_MS - HOUR_MS);
    expect(await readStatus(member)).toBe('active');
    await server.advanceClock(HOUR_MS);
    expect(await readStatus(member)).toBe('expired');
  });

  test('a late payment restores access', async () => {
    const { member, purchase } = await createSubscriber();
    await server.advanceClock(40 * DAY_MS);
    purchase.updateAnswer({
      periodEndsAt: new Date(server.getTimestamp(30 * DAY_MS)),
    });
    await server.advanceClock(DAY_MS);
    expect(await readStatus(member)).toBe('active');
  });

  test('a refund ends access within a day', async () => {
    const { member, purchase } = await createSubscriber();
    purchase.invalidateProof();
    await server.advanceClock(DAY_MS);
    expect(await readStatus(member)).toBe('expired');
  });

  test('a server without a verifier revokes nothing', async () => {
    const { member } = await createSubscriber();
    await server.advanceClock(DAY_MS, { shouldSweep: false });
    await billingSweeps.reverifyDuePurchases({
      ...server.context,
      purchaseVerifier: null,
    });
    expect(await readStatus(member)).toBe('active');
  });
});
