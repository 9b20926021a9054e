import type { PermissionStatuses } from '@bavn/app/src/ports/permissions';
import {
  createDeviceState,
  createPermissions,
  type DeviceState,
  DISTRICT_CENTER,
} from '@bavn/dev/web/device/deviceState';
import {
  APP_STATE_KEY,
  getAppStoragePrefix,
  getDeviceStateKey,
  KEYCHAIN_KEY,
} from '@bavn/dev/web/device/storageKeys';
import type { Coordinates, Language } from '@bavn/protocol';
import type { BrowserContextOptions, ViewportSize } from '@playwright/test';
import type { TestMember } from './members';

export const DEVICE_ID = '1';

export interface PhoneOptions {
  position?: Coordinates;
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: ViewportSize;
  /** Default: granted when signed in, requestable on a fresh install. */
  permissions?: Partial<PermissionStatuses>;
  /** Any other initial state, such as `hasGpsFix` or `hasSystemDialogs`. */
  device?: Partial<DeviceState>;
}

/** The items that a completed sign-in leaves in the app's storage. */
function createSessionItems(installationId: string, member: TestMember) {
  const prefix = getAppStoragePrefix(installationId);
  const session = JSON.stringify({ member: member.profile, endReason: null });
  return [
    { name: prefix + KEYCHAIN_KEY, value: member.token },
    { name: prefix + APP_STATE_KEY, value: JSON.stringify({ session }) },
  ];
}

export function createContextOptions(
  serverUrl: string,
  options: PhoneOptions,
  member: TestMember | null,
): BrowserContextOptions {
  const state = createDeviceState({
    position: options.position ?? DISTRICT_CENTER,
    locale: `${options.language ?? 'en'}-DK`,
    permissions: {
      ...createPermissions(member ? 'granted' : 'requestable'),
      ...options.permissions,
    },
    hasSystemDialogs: false,
    isMuted: true,
    ...options.device,
  });
  const localStorage = [
    { name: getDeviceStateKey(DEVICE_ID), value: JSON.stringify(state) },
    ...(member ? createSessionItems(state.installationId, member) : []),
  ];
  return {
    colorScheme: options.colorScheme ?? 'light',
    viewport: options.viewport ?? { width: 390, height: 844 },
    storageState: {
      cookies: [],
      origins: [{ origin: serverUrl, localStorage }],
    },
  };
}
