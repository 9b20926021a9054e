import { MINUTE_MS, SECOND_MS } from '@bavn/protocol';
import { signInWithBroker } from '../../../src/services/session/signIn';
import { signOut } from '../../../src/services/session/signOut';
import { resyncRequested } from '../../../src/store/actions';
import { languageSelected } from '../../../src/store/slices/preferencesSlice';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';
import {
  ASSERTION_LINK,
  createDeviceWithBroker,
} from '../../support/brokerDevice';
import { advanceTime, createTestDevice } from '../../support/testDevice';

describe('sign-in', () => {
  async function startSignIn(device = createDeviceWithBroker()) {
    const { store } = await device.launchApp();
    void store.dispatch(signInWithBroker('session'));
    await advanceTime();
    return store;
  }

  test('stores the token in the keychain and nowhere else', async () => {
    const device = createDeviceWithBroker();
    await startSignIn(device);
    await advanceTime(SECOND_MS);
    expect(await device.ports.tokenStore.readToken()).toBe('new-token');
    expect([...device.storedItems.values()].join()).not.toMatch(
      /new-token|instance-secret/,
    );
  });

  test('has stored the session when it resolves', async () => {
    const device = createDeviceWithBroker();
    const { store } = await device.launchApp();
    const storedText = store
      .dispatch(signInWithBroker('session'))
      .then(() => [...device.storedItems.values()].join());
    await advanceTime();
    expect(await storedText).toContain(member.id);
  });

  test.each([
    [null, 'cancelled'],
    ['bavn://sign-in?failure=refused', 'refused'],
    ['bavn://sign-in/?failure=unreachable#', 'unreachable'],
  ])('reports the browser result %s as %s', async (link, expectedFailure) => {
    const device = createDeviceWithBroker();
    device.authorize.mockResolvedValue(link);
    const store = await startSignIn(device);
    expect(store.getState().signIn).toEqual({
      isRunning: false,
      pending: null,
      failure: expectedFailure,
    });
  });

  test('times out a request after 15 s', async () => {
    const device = createDeviceWithBroker();
    device.ports.network.fetch = ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', reject),
      );
    const store = await startSignIn(device);
    await advanceTime(14 * SECOND_MS);
    expect(store.getState().signIn.failure).toBeNull();
    await advanceTime(SECOND_MS);
    expect(store.getState().signIn.failure).toBe('network');
  });

  test('sets no timeout on the browser', async () => {
    const device = createDeviceWithBroker();
    device.authorize.mockReturnValue(
      new Promise(resolve =>
        setTimeout(resolve, 3 * MINUTE_MS, ASSERTION_LINK),
      ),
    );
    const store = await startSignIn(device);
    await advanceTime(3 * MINUTE_MS);
    expect(store.getState().session.member).toEqual(member);
  });

  test('opens one browser on a double tap', async () => {
    const device = createDeviceWithBroker();
    const { store } = await device.launchApp();
    await Promise.all(
      [1, 2].map(() => store.dispatch(signInWithBroker('session'))),
    );
    expect(device.authorize).toHaveBeenCalledTimes(1);
  });
});

describe('a launch by deep link', () => {
  function createKilledDevice() {
    const device = createDeviceWithBroker();
    device.authorize.mockReturnValue(new Promise(() => undefined));
    device.ports.identityBroker.getLaunchLink = async () => ASSERTION_LINK;
    return device;
  }

  test('finishes the sign-in of the killed process', async () => {
    const device = createKilledDevice();
    void (await device.launchApp()).store.dispatch(signInWithBroker('session'));
    await advanceTime();
    const { store } = await device.launchApp();
    expect(device.http.getRequestBodies('POST /sessions')).toEqual([
      { assertion: 'a.b.c', instanceSecret: 'instance-secret' },
    ]);
    expect(store.getState().session.member).toEqual(member);
  });

  test('resumes a PIN reset once the token is loaded', async () => {
    const device = createKilledDevice();
    void (await device.launchSignedIn()).store.dispatch(
      signInWithBroker('pinReset'),
    );
    await advanceTime();
    jest
      .spyOn(device.ports.tokenStore, 'readToken')
      .mockRejectedValueOnce(new Error('Keychain locked'));
    const { store } = await device.launchApp();
    expect(store.getState().pin.resetGrant).toBeNull();
    await advanceTime(SECOND_MS);
    expect(store.getState().pin.resetGrant).not.toBeNull();
  });

  test('is ignored when this installation began no sign-in', async () => {
    const device = createKilledDevice();
    await device.launchApp();
    expect(device.http.getRequestBodies('POST /sessions')).toEqual([]);
  });
});

describe('session restore', () => {
  test('retries a failing keychain read without signing out', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    const readToken = jest
      .spyOn(device.ports.tokenStore, 'readToken')
      .mockRejectedValue(new Error('Keychain locked'));
    const { store } = await device.launchApp();
    await advanceTime(MINUTE_MS);
    expect(store.getState().session.member).toEqual(member);
    readToken.mockRestore();
    await advanceTime(2 * SECOND_MS);
    expect(store.getState().credentials.token).toBe('session-token');
  });

  test('retries a failing keychain write', async () => {
    const device = createDeviceWithBroker();
    jest
      .spyOn(device.ports.tokenStore, 'writeToken')
      .mockRejectedValueOnce(new Error('Keychain locked'));
    await (
      await device.launchApp()
    ).store.dispatch(signInWithBroker('session'));
    await advanceTime(SECOND_MS);
    expect(await device.ports.tokenStore.readToken()).toBe('new-token');
  });

  test('signs out when the keychain has no token', async () => {
    const device = createTestDevice();
    await device.launchSignedIn();
    await device.ports.tokenStore.clearToken();
    const { store } = await device.launchApp();
    expect(store.getState().session.member).toBeNull();
  });

  test("clears an earlier installation's token", async () => {
    const device = createTestDevice();
    await device.ports.tokenStore.writeToken('old-token');
    await device.launchApp();
    expect(await device.ports.tokenStore.readToken()).toBeNull();
  });
});

describe('member sync', () => {
  test('refetches the member on a resync', async () => {
    const device = createTestDevice();
    const { store } = await device.launchSignedIn();
    device.http.setHandler('GET /me', () => ({ ...member, alertRadiusKm: 5 }));
    store.dispatch(resyncRequested());
    await advanceTime();
    expect(store.getState().session.member?.alertRadiusKm).toBe(5);
  });

  test('sends a language that was chosen offline at the next resync', async () => {
    const device = createTestDevice();
    const { store } = await device.launchSignedIn();
    store.dispatch(languageSelected('da'));
    await advanceTime();
    device.http.setHandler('PATCH /me', update => ({ ...member, ...update }));
    store.dispatch(resyncRequested());
    await advanceTime();
    expect(store.getState().session.member?.language).toBe('da');
  });
});

describe('signOut', () => {
  test('clears the session and the keychain', async () => {
    const device = createTestDevice();
    device.http.setHandler('DELETE /me/session', () => null);
    const { store } = await device.launchSignedIn();
    await store.dispatch(signOut());
    expect(store.getState().session.member).toBeNull();
    expect(await device.ports.tokenStore.readToken()).toBeNull();
  });

  test('keeps the session when the server refuses', async () => {
    const device = createTestDevice();
    device.http.setHandler('DELETE /me/session', () =>
      createErrorResponse('walk_active'),
    );
    const { store } = await device.launchSignedIn();
    await expect(store.dispatch(signOut())).rejects.toMatchObject({
      code: 'walk_active',
    });
    expect(store.getState().session.member).toEqual(member);
  });
});
