import { DAY_MS, LEGAL_DOCUMENTS } from '@bavn/protocol';
import { describe, expect, test } from 'vitest';
import { createAccountScenario } from '../support/accountScenario';
import { PIN } from '../support/alarmScenario';
import { createTestStore } from '../support/purchases';
import { startTestServer } from '../support/testServer';

const store = createTestStore();
const server = await startTestServer({ purchaseVerifier: store.verifier });

describe('POST /me/export', async () => {
  const scenario = await createAccountScenario(server, store);
  const { member, friend, origin, ownAlarm, walk } = scenario;
  const exportAccount = (pin = PIN) => member.post('/me/export', { pin });
  const { body } = await exportAccount();

  test('holds each kind of her data', () => {
    expect(body).toMatchObject({
      member: {
        id: member.id,
        displayName: 'Solveig Ravn',
        pseudonymId: member.identity.pseudonymId,
        lastLocation: origin,
      },
      circle: [{ role: 'owner' }, { role: 'contact' }],
      alarms: [
        {
          id: ownAlarm.id,
          helpers: [{ displayName: 'Ida Skov' }],
          trail: [origin],
        },
      ],
      walks: [{ id: walk.id, destination: walk.destination, trail: [origin] }],
      recordings: [{ alarmId: ownAlarm.id, seq: 0 }],
      safety: {
        blocks: [{ member: { id: scenario.blocked.id } }],
        signals: [{ kind: 'close' }],
        misuseReports: [{ memberId: friend.id, reason: 'false_alarm' }],
        suspendedAt: null,
      },
      purchases: [{ plan: 'monthly' }],
      problemReports: [{ text: 'From Solveig Ravn' }],
    });
    expect(body.responses.map(({ state }) => state).sort()).toEqual([
      'arrived',
      'going',
    ]);
  });

  test.each([
    ['a PIN hash', '$2b$'],
    ['her session token', member.token],
    ['her push token', scenario.pushToken],
    ['her purchase proof', scenario.proof],
    ["another member's pseudonym", friend.identity.pseudonymId],
    ["another member's position", String(scenario.friendPosition.lat)],
  ])('does not hold %s', (_name, value) => {
    expect(JSON.stringify(body)).not.toContain(value);
  });

  test('has recording links that only the sender can open', async () => {
    const { pathname } = new URL(body.recordings[0].url);
    expect((await member.get(pathname)).status).toBe(200);
    expect((await friend.get(pathname)).status).toBe(404);
    expect((await server.anonymous.get(pathname)).status).toBe(401);
  });

  test('refuses a wrong PIN', async () => {
    expect((await exportAccount('9999')).body.error.code).toBe('pin_wrong');
  });

  test('works without a subscription, and omits what retention has deleted', async () => {
    await server.advanceClock(93 * DAY_MS);
    expect((await exportAccount()).body).toMatchObject({
      member: { subscription: { status: 'expired' } },
      alarms: [{ trail: [] }],
      walks: [{ destination: null, trail: [] }],
      recordings: [],
    });
  });
});

describe('the public pages', () => {
  test.each([
    ['/privacy', LEGAL_DOCUMENTS.da.privacy],
    ['/privacy?lang=en', LEGAL_DOCUMENTS.en.privacy],
    ['/terms?lang=en', LEGAL_DOCUMENTS.en.terms],
    ['/delete-account?lang=sv', LEGAL_DOCUMENTS.da.accountDeletion],
  ])(
    '%s serves the whole shared text without a sign-in',
    async (path, document) => {
      const response = await server.anonymous.get(path);
      expect(response.headers.get('content-type')).toBe(
        'text/html; charset=utf-8',
      );
      for (const paragraph of Object.values(document.sections).flatMap(
        ({ paragraphs }) => paragraphs,
      )) {
        expect(response.body).toContain(paragraph);
      }
    },
  );
});
