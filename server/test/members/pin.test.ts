import { MINUTE_MS, PIN_LOCKOUT_MS } from '@bavn/protocol';
import { beforeEach, describe, expect, test } from 'vitest';
import { raiseAlarm } from '../support/alarms';
import { createMember, type TestMember } from '../support/members';
import {
  signIn,
  startServerWithBroker,
  verifyIdentity,
} from '../support/signIn';

const server = await startServerWithBroker();

beforeEach(async () => {
  await server.context.db.deleteFrom('members').execute();
});

const submitPin = (member: TestMember, pin: string) =>
  member.post('/me/pin/grant', { pin });
const setPin = (member: TestMember, pin: unknown) =>
  member.put('/me/pin', { pin });
const submitWrongPins = (member: TestMember, count: number) =>
  Promise.all(Array.from({ length: count }, () => submitPin(member, '9999')));

describe('lockout', () => {
  test('counts down, and locks at the fifth wrong PIN', async () => {
    const member = await createMember(server, { pin: '1234' });
    for (const remainingAttempts of [4, 3, 2, 1]) {
      expect((await submitPin(member, '9999')).body.error).toEqual({
        code: 'pin_wrong',
        message: expect.any(String),
        remainingAttempts,
      });
    }
    expect((await submitPin(member, '9999')).body.error).toMatchObject({
      code: 'pin_wrong',
      remainingAttempts: 0,
      retryAt: server.getTimestamp(PIN_LOCKOUT_MS),
    });
  });

  test('checks exactly 5 of 20 concurrent wrong PINs', async () => {
    const member = await createMember(server, { pin: '1234' });
    const statuses = (await submitWrongPins(member, 20)).map(
      ({ status }) => status,
    );
    expect(statuses.sort()).toEqual([
      ...Array(5).fill(403),
      ...Array(15).fill(429),
    ]);
  });

  test('refuses the correct PIN for 60 s', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitWrongPins(member, 5);
    await server.advanceClock(PIN_LOCKOUT_MS - 1);
    expect((await submitPin(member, '1234')).body.error.code).toBe(
      'pin_locked',
    );
    await server.advanceClock(1);
    expect((await submitPin(member, '1234')).status).toBe(200);
  });

  test('starts a new count after the lock', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitWrongPins(member, 5);
    await server.advanceClock(PIN_LOCKOUT_MS);
    expect((await submitPin(member, '9999')).body.error.remainingAttempts).toBe(
      4,
    );
  });

  test('starts a new count after a correct fifth attempt', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitWrongPins(member, 4);
    await submitPin(member, '1234');
    expect((await submitPin(member, '9999')).body.error.remainingAttempts).toBe(
      4,
    );
  });

  test('covers the other PIN actions, but not SOS', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitWrongPins(member, 5);
    const alarm = await raiseAlarm(server, member);
    expect(
      (await member.post(`/alarms/${alarm.id}/cancel`, { pin: '1234' })).status,
    ).toBe(429);
  });
});

describe('first PIN', () => {
  test('keeps leading zeros', async () => {
    const member = await createMember(server);
    expect((await setPin(member, '001234')).body.hasPin).toBe(true);
    expect((await submitPin(member, '1234')).status).toBe(403);
    expect((await submitPin(member, '001234')).status).toBe(200);
  });

  test.each(['123', '1234567', '12a4', '123\0', 1234])(
    'refuses %j',
    async pin => {
      expect((await setPin(await createMember(server), pin)).status).toBe(400);
    },
  );

  test('accepts a repeated request', async () => {
    const member = await createMember(server, { pin: '1234' });
    expect((await setPin(member, '1234')).status).toBe(200);
  });
});

describe('PIN change', () => {
  test('replaces the PIN after the current one is given', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitPin(member, '1234');
    await setPin(member, '5678');
    expect((await submitPin(member, '1234')).status).toBe(403);
    expect((await submitPin(member, '5678')).status).toBe(200);
  });

  test('counts a request without a grant as a wrong PIN', async () => {
    const member = await createMember(server, { pin: '1234' });
    expect((await setPin(member, '5678')).body.error.code).toBe(
      'pin_already_set',
    );
    expect((await submitPin(member, '5678')).body.error.remainingAttempts).toBe(
      3,
    );
  });

  test('spends the grant', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitPin(member, '1234');
    await setPin(member, '5678');
    expect((await setPin(member, '0000')).status).toBe(409);
  });

  test('refuses a grant that is 5 minutes old', async () => {
    const member = await createMember(server, { pin: '1234' });
    await submitPin(member, '1234');
    await server.advanceClock(5 * MINUTE_MS);
    expect((await setPin(member, '5678')).status).toBe(409);
  });
});

describe('forgotten PIN', () => {
  async function signInWithPin() {
    const member = await signIn(server, 'freja');
    await setPin(member, '1234');
    return member;
  }

  async function resetPin(member: TestMember, scenario: string) {
    const { proof } = await verifyIdentity(server, scenario);
    const grantResponse = await member.post('/me/pin/grant', proof);
    return { grantResponse, pinResponse: await setPin(member, '5678') };
  }

  test('is reset by a new sign-in, which lifts the lock', async () => {
    const member = await signInWithPin();
    await submitWrongPins(member, 5);
    await resetPin(member, 'freja');
    expect((await submitPin(member, '5678')).status).toBe(200);
  });

  test('is reset without ending the alarm or the session', async () => {
    const member = await signInWithPin();
    const alarm = await raiseAlarm(server, member);
    expect((await resetPin(member, 'freja')).pinResponse.status).toBe(200);
    expect((await member.get(`/alarms/${alarm.id}`)).body.state).toBe('active');
  });

  test("is not reset by another person's sign-in", async () => {
    const { grantResponse, pinResponse } = await resetPin(
      await signInWithPin(),
      'mads',
    );
    expect(grantResponse.body.error.code).toBe('identity_mismatch');
    expect(pinResponse.status).toBe(409);
  });
});
