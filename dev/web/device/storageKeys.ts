export const KEYCHAIN_KEY = 'keychain';
/** The item in which redux-persist keeps the app's state. */
export const APP_STATE_KEY = 'persist:bavn';

export function getDeviceStateKey(deviceId: string): string {
  return `device/${deviceId}`;
}

export function getAppStoragePrefix(installationId: string): string {
  return `app/${installationId}/`;
}
