import { MINUTE_MS } from '@bavn/protocol';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { authorizeAtBroker } from '../../../dev/broker/authorizeAtBroker';
import { TEST_CPR_NUMBER } from '../../../dev/broker/testIdentities';
import { raiseAlarm } from '../support/alarms';
import { dumpDatabase } from '../support/dumpDatabase';
import { createMember } from '../support/members';
import {
  openCallback,
  signIn,
  startServerWithBroker,
  verifyIdentity,
} from '../support/signIn';

const server = await startServerWithBroker();
const undiscoveredServer = await startServerWithBroker();

const beginSignIn = async () =>
  (await server.anonymous.post('/sign-in', { language: 'da' })).body;
const redeemProof = (proof: unknown) =>
  server.anonymous.post('/sessions', proof);

describe('sign-in', () => {
  test('requests a new login with PKCE, state and nonce', async () => {
    const { authorizationUrl } = await beginSignIn();
    expect(
      Object.fromEntries(new URL(authorizationUrl).searchParams),
    ).toMatchObject({
      prompt: 'login',
      scope: 'openid profile',
      code_challenge_method: 'S256',
      code_challenge: expect.any(String),
      state: expect.any(String),
      nonce: expect.any(String),
      ui_locales: 'da',
    });
  });

  test('creates a member with the verified name and no PIN', async () => {
    const { profile } = await signIn(server, 'anneSofie');
    expect(profile).toMatchObject({
      displayName: 'Anne-Sofie Østergaard Bjerregaard',
      hasPin: false,
      alertRadiusKm: 2,
      subscription: { status: 'trial' },
    });
  });

  test('stores and logs nothing of the CPR number that the broker sends', async () => {
    const responseBodies: string[] = [];
    const originalFetch = fetch;
    const fetchSpy = vi
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (...parameters) => {
        const response = await originalFetch(...parameters);
        responseBodies.push(await response.clone().text());
        return response;
      });
    onTestFinished(() => fetchSpy.mockRestore());
    await signIn(server, 'newMember');
    expect(responseBodies.join()).toContain(TEST_CPR_NUMBER);
    expect(await dumpDatabase(server.context.db)).not.toContain(
      TEST_CPR_NUMBER,
    );
    expect(server.logLines.join()).not.toContain(TEST_CPR_NUMBER);
  });

  test('recognizes a returning member', async () => {
    const first = await signIn(server, 'freja');
    expect((await signIn(server, 'freja')).id).toBe(first.id);
  });

  test('admits a name-protected member without a name', async () => {
    expect(
      (await signIn(server, 'nameProtected')).profile.displayName,
    ).toBeNull();
  });

  test.each([
    ['refusal', 'refused'],
    ['lowAssurance', 'refused'],
    ['cancel', 'cancelled'],
  ])('reports the %s scenario as %s', async (scenario, expectedFailure) => {
    expect((await verifyIdentity(server, scenario)).failure).toBe(
      expectedFailure,
    );
  });

  test.each([
    ['da', 'Tilbage til appen'],
    ['en', 'Back to the app'],
  ])('labels the callback button in %s', async (language, expectedLabel) => {
    expect((await verifyIdentity(server, 'mads', language)).page).toContain(
      expectedLabel,
    );
  });

  test('allows the person 20 minutes at the broker', async () => {
    const { authorizationUrl } = await beginSignIn();
    await server.advanceClock(20 * MINUTE_MS);
    const callbackPath = await authorizeAtBroker(authorizationUrl, 'mads');
    expect((await openCallback(server, callbackPath)).assertion).toBeDefined();
  });
});

describe('callback', () => {
  test('issues no second assertion on a replay', async () => {
    const { callbackPath } = await verifyIdentity(server, 'mads');
    expect((await openCallback(server, callbackPath)).failure).toBe('expired');
  });

  test("refuses a code with another sign-in's state", async () => {
    const otherState = new URL(
      (await beginSignIn()).authorizationUrl,
    ).searchParams.get('state');
    const callbackPath = await authorizeAtBroker(
      (await beginSignIn()).authorizationUrl,
      'mads',
    );
    const mixedPath = callbackPath.replace(
      /state=[^&]+/,
      `state=${otherState}`,
    );
    expect((await openCallback(server, mixedPath)).failure).toBe('expired');
  });

  test('links back in both languages when the state is unreadable', async () => {
    const { page } = await openCallback(server, '/sign-in/callback?state=%00');
    expect(page).toMatch(/Tilbage til appen.*Back to the app/);
  });
});

describe('assertion', () => {
  test('is redeemed once, also by concurrent requests', async () => {
    const { proof } = await verifyIdentity(server, 'mads');
    const responses = await Promise.all([proof, proof, proof].map(redeemProof));
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401,
    ]);
  });

  test('is refused to another app instance, and stays valid for its own', async () => {
    const { proof } = await verifyIdentity(server, 'mads');
    const { instanceSecret } = await beginSignIn();
    expect(
      (await redeemProof({ ...proof, instanceSecret })).body.error.code,
    ).toBe('assertion_invalid');
    expect((await redeemProof(proof)).status).toBe(200);
  });

  test('is refused without its signature', async () => {
    const { proof } = await verifyIdentity(server, 'mads');
    const assertion = proof.assertion?.replace(/[^.]+$/, '');
    expect((await redeemProof({ ...proof, assertion })).status).toBe(401);
  });

  test('expires after 5 minutes, also when the sweep is late', async () => {
    const { proof } = await verifyIdentity(server, 'mads');
    await server.advanceClock(5 * MINUTE_MS, { shouldSweep: false });
    expect((await redeemProof(proof)).status).toBe(401);
  });

  test('leaves no identity behind when it is never redeemed', async () => {
    await verifyIdentity(server, 'newMember');
    await server.advanceClock(5 * MINUTE_MS);
    expect(
      await server.context.db.selectFrom('assertions').selectAll().execute(),
    ).toEqual([]);
  });
});

describe('while the broker is down', () => {
  test('the server serves alarms', async () => {
    undiscoveredServer.broker.isDown = true;
    const alarm = await raiseAlarm(
      undiscoveredServer,
      await createMember(undiscoveredServer),
    );
    expect(alarm.state).toBe('active');
  });

  test('a sign-in is refused until it is back', async () => {
    const { anonymous, broker } = undiscoveredServer;
    broker.isDown = true;
    expect(
      (await anonymous.post('/sign-in', { language: 'en' })).body.error.code,
    ).toBe('broker_unreachable');
    broker.isDown = false;
    expect((await anonymous.post('/sign-in', { language: 'en' })).status).toBe(
      200,
    );
  });

  test('the callback reports it as unreachable', async () => {
    const callbackPath = await authorizeAtBroker(
      (await beginSignIn()).authorizationUrl,
      'mads',
    );
    server.broker.isDown = true;
    onTestFinished(() => void (server.broker.isDown = false));
    expect((await openCallback(server, callbackPath)).failure).toBe(
      'unreachable',
    );
  });
});
