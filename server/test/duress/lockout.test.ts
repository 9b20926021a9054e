import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS } from '@bavn/protocol';
import { describe, expect, test } from 'vitest';
import { raiseAlarm } from '../support/alarms';
import { PIN } from '../support/alarmScenario';
import { DURESS_PIN, setDuressPin } from '../support/duress';
import { createMember, type TestMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createMemberWithDuressPin() {
  const member = await createMember(server, { pin: PIN });
  await setDuressPin(member);
  return member;
}

const submitPin = (member: TestMember, pin: string) =>
  member.post('/me/pin/grant', { pin });

/** Resolves with the number of remaining attempts. */
async function submitWrongPin(member: TestMember): Promise<number> {
  return (await submitPin(member, '0000')).body.error.remainingAttempts;
}

describe('a refused duress PIN', () => {
  test('neither counts as an attempt nor resets the counter', async () => {
    const member = await createMemberWithDuressPin();
    await submitWrongPin(member);

    await submitPin(member, DURESS_PIN);

    expect(await submitWrongPin(member)).toBe(MAX_PIN_ATTEMPTS - 2);
  });

  test('does not lock PIN entry at the last attempt', async () => {
    const member = await createMemberWithDuressPin();
    await Promise.all(
      Array.from({ length: MAX_PIN_ATTEMPTS - 1 }, () =>
        submitWrongPin(member),
      ),
    );

    await submitPin(member, DURESS_PIN);

    expect((await submitPin(member, PIN)).status).toBe(200);
  });
});

describe.each([
  ['regular', PIN],
  ['duress', DURESS_PIN],
])('ending an alarm with the %s PIN', (_pinKind, pin) => {
  async function raiseAndCancelAlarm(member: TestMember): Promise<void> {
    const alarm = await raiseAlarm(server, member, null);
    await member.post(`/alarms/${alarm.id}/cancel`, { pin });
  }

  test('resets the counter once per lockout period', async () => {
    const member = await createMemberWithDuressPin();
    await submitWrongPin(member);

    await raiseAndCancelAlarm(member);
    expect(await submitWrongPin(member)).toBe(MAX_PIN_ATTEMPTS - 1);

    await raiseAndCancelAlarm(member);
    expect(await submitWrongPin(member)).toBe(MAX_PIN_ATTEMPTS - 2);

    await server.advanceClock(PIN_LOCKOUT_MS, { shouldSweep: false });
    await raiseAndCancelAlarm(member);
    expect(await submitWrongPin(member)).toBe(MAX_PIN_ATTEMPTS - 1);
  });

  test('applies a deferred reset after the lockout period', async () => {
    const member = await createMemberWithDuressPin();
    await submitWrongPin(member);
    await raiseAndCancelAlarm(member);
    await submitWrongPin(member);
    await raiseAndCancelAlarm(member);

    await server.advanceClock(PIN_LOCKOUT_MS, { shouldSweep: false });

    expect(await submitWrongPin(member)).toBe(MAX_PIN_ATTEMPTS - 1);
  });
});

test('the regular PIN at the last attempt does not lock out its own retry', async () => {
  const member = await createMember(server, { pin: PIN });
  await server.context.db
    .updateTable('members')
    .set({ pinAttemptCount: MAX_PIN_ATTEMPTS - 1 })
    .where('id', '=', member.id)
    .execute();

  const responses = await Promise.all([
    submitPin(member, PIN),
    submitPin(member, PIN),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
