import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, TokenStore } from '../ports/storage';

const SERVICE = 'dk.bavn.app.session';
const USERNAME = 'member';
/** iOS keeps keychain items after an uninstall, but deletes this marker. */
const INSTALLATION_MARKER_KEY = 'bavn.hasWrittenToken';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export function createTokenStore(storage: KeyValueStorage): TokenStore {
  return {
    clearToken,
    async readToken() {
      // Read the keychain first. Before the first unlock it rejects, whereas
      // unreadable storage could be mistaken for a new installation.
      const credentials = await getGenericPassword({ service: SERVICE });
      if (!credentials) {
        return null;
      }
      if ((await storage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await clearToken();
        return null;
      }
      return credentials.password;
    },
    async writeToken(token) {
      await storage.setItem(INSTALLATION_MARKER_KEY, 'true');
      const result = await setGenericPassword(USERNAME, token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`Keychain write failed for service ${SERVICE}`);
      }
    },
  };
}
