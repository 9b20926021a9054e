import * as Keychain from 'react-native-keychain';
import { createTokenStore } from '../../src/device/tokenStore';

jest.mock(
  'react-native-keychain',
  () =>
    ({
      ACCESSIBLE: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
          'AccessibleAfterFirstUnlockThisDeviceOnly',
      } as typeof Keychain.ACCESSIBLE,
      STORAGE_TYPE: {
        AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth',
      } as typeof Keychain.STORAGE_TYPE,
      getGenericPassword: jest.fn(),
      setGenericPassword: jest.fn(),
      resetGenericPassword: jest.fn(),
    }) satisfies Partial<typeof Keychain>,
);

const keychain = jest.mocked(Keychain);
const credentials = {
  service: 'dk.bavn.app.session',
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  username: 'member',
  password: 'token',
};

function createInstallation() {
  const items = new Map<string, string>();
  return createTokenStore({
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  keychain.getGenericPassword.mockResolvedValue(credentials);
  keychain.setGenericPassword.mockResolvedValue(credentials);
});

test('reads the token that this installation wrote', async () => {
  const store = createInstallation();
  await store.writeToken('token');

  expect(await store.readToken()).toBe('token');
});

test('clears a token that a previous installation left', async () => {
  expect(await createInstallation().readToken()).toBeNull();
  expect(keychain.resetGenericPassword).toHaveBeenCalled();
});

test('a failed read rejects and keeps the token', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(createInstallation().readToken()).rejects.toThrow('locked');
  expect(keychain.resetGenericPassword).not.toHaveBeenCalled();
});

test('a write that resolves false rejects', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(createInstallation().writeToken('token')).rejects.toThrow(
    'Keychain write failed',
  );
});
