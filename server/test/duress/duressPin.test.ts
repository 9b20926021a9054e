import { expect, test } from 'vitest';
import { identifyPin } from '../../src/members/verifyPin';
import { PIN } from '../support/alarmScenario';
import {
  createCancelledAlarm,
  DURESS_PIN,
  resetPin,
  setDuressPin,
  TRY_LATER_RESPONSE,
} from '../support/duress';
import { createMember } from '../support/members';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function createMemberWithDuressPin() {
  const member = await createMember(server, { pin: PIN });
  await setDuressPin(member);
  return member;
}

test('the duress PIN must differ from the PIN', async () => {
  const member = await createMember(server, { pin: PIN });

  expect((await setDuressPin(member, PIN)).body.error.code).toBe(
    'pin_not_distinct',
  );
});

test('setting the duress PIN requires a grant', async () => {
  const member = await createMember(server, { pin: PIN });

  const { status } = await member.put('/me/duress-pin', {
    duressPin: DURESS_PIN,
  });

  expect(status).toBe(403);
});

test('deleting the account during a concealed alarm gets "try again later"', async () => {
  const { sender } = await createCancelledAlarm(server);

  expect(await sender.delete('/me', { pin: PIN })).toMatchObject(
    TRY_LATER_RESPONSE,
  );
});

test('a removed duress PIN is a wrong PIN', async () => {
  const member = await createMemberWithDuressPin();
  await setDuressPin(member, null);

  const { body } = await member.post('/me/pin/test', { pin: DURESS_PIN });

  expect(body.error.code).toBe('pin_wrong');
});

test.each([
  ['post', '/me/pin/grant'],
  ['post', '/me/export'],
  ['delete', '/me'],
])(
  '%s %s answers the duress PIN with "try again later"',
  async (method, url) => {
    const member = await createMemberWithDuressPin();

    expect(await member[method](url, { pin: DURESS_PIN })).toMatchObject(
      TRY_LATER_RESPONSE,
    );
    expect(await identifyPin(server.context, member.key, DURESS_PIN)).toBe(
      'duress',
    );
  },
);

test('a new PIN that equals the duress PIN becomes the regular PIN', async () => {
  const member = await createMemberWithDuressPin();

  await resetPin(server, member, DURESS_PIN);

  expect(await identifyPin(server.context, member.key, DURESS_PIN)).toBe(
    'regular',
  );
});

test('during an alarm, a new PIN that equals the duress PIN is accepted and changes nothing', async () => {
  const { sender } = await createCancelledAlarm(server);

  expect((await resetPin(server, sender, DURESS_PIN)).status).toBe(200);
  expect(await identifyPin(server.context, sender.key, DURESS_PIN)).toBe(
    'duress',
  );
  expect(await identifyPin(server.context, sender.key, PIN)).toBe('regular');
});
