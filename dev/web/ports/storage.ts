import type { KeyValueStorage, TokenStore } from '@bavn/app/src/ports/storage';
import { getAppStoragePrefix, KEYCHAIN_KEY } from '../device/storageKeys';

export function createStorage(installationId: string): KeyValueStorage {
  const prefix = getAppStoragePrefix(installationId);
  return {
    getItem: key => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(localStorage.removeItem(prefix + key)),
  };
}

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    readToken: () => storage.getItem(KEYCHAIN_KEY),
    writeToken: token => storage.setItem(KEYCHAIN_KEY, token),
    clearToken: () => storage.removeItem(KEYCHAIN_KEY),
  };
}
