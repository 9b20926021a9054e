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
import type { Browser, BrowserContext, ViewportSize } from '@playwright/test';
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
  return {
    [prefix + KEYCHAIN_KEY]: member.token,
    [prefix + APP_STATE_KEY]: JSON.stringify({ session }),
  };
}

function createStorageItems(options: PhoneOptions, member: TestMember | null) {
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
  return {
    [getDeviceStateKey(DEVICE_ID)]: JSON.stringify(state),
    ...(member && createSessionItems(state.installationId, member)),
  };
}

export async function createPhoneContext(
  browser: Browser,
  serverUrl: string,
  options: PhoneOptions,
  member: TestMember | null,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    colorScheme: options.colorScheme ?? 'light',
    viewport: options.viewport ?? { width: 390, height: 844 },
  });
  // The `storageState` option would open a second window and renderer for each phone.
  await context.addInitScript(
    ({ origin, items }) => {
      if (location.origin === origin && localStorage.length === 0) {
        for (const [key, value] of Object.entries(items)) {
          localStorage.setItem(key, value);
        }
      }
    },
    { origin: serverUrl, items: createStorageItems(options, member) },
  );
  return context;
}
