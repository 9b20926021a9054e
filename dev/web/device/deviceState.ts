import type { BackgroundTask } from '@bavn/app/src/ports/background';
import type { LocalNotification } from '@bavn/app/src/ports/notifier';
import type {
  PermissionName,
  PermissionStatus,
  PermissionStatuses,
} from '@bavn/app/src/ports/permissions';
import type { Coordinates, ServerEvent } from '@bavn/protocol';

export const DISTRICT_CENTER: Coordinates = { lat: 55.6761, lng: 12.5683 };

export type ExternalAppKind = 'dialer' | 'sms' | 'share' | 'link';

export interface DeviceOutput {
  id: string;
  kind:
    'speech' | 'announcement' | 'notification' | 'vibration' | ExternalAppKind;
  text: string;
}

export interface DisplayedNotification extends LocalNotification {
  /** Set when the OS displayed a push for the closed app. */
  pushEvent?: ServerEvent;
}

/** OS user interface that takes the focus from the app. */
export type SystemDialog =
  | { kind: ExternalAppKind; text: string }
  | { kind: 'browser'; url: string }
  | { kind: 'permission'; name: PermissionName }
  | { kind: 'settings' }
  | { kind: 'incomingCall' };

export interface DeviceState {
  /** Namespace of the app's storage, and the push token. A reset replaces it. */
  installationId: string;
  appState: 'foreground' | 'background' | 'closed';
  position: Coordinates;
  walk: { destination: Coordinates; speedMPerS: number } | null;
  hasGpsFix: boolean;
  /** `droppingTraffic` loses packets without any error, as in a tunnel. */
  connectivity: 'online' | 'flightMode' | 'droppingTraffic';
  permissions: PermissionStatuses;
  batteryLevel: number;
  hasDialer: boolean;
  /** False: an Android build without a Maps key. Read when the app starts. */
  hasMap: boolean;
  /** Writing a file fails. */
  isStorageFull: boolean;
  locale: string;
  fontScale: number;
  isScreenReaderEnabled: boolean;
  isMuted: boolean;
  /** True: records from the computer's camera and microphone. False: a generated picture and tone. */
  usesRealCamera: boolean;
  clockOffsetMs: number;
  /** False: permission requests resolve with `promptAnswer`, and only sign-in covers the app. */
  hasSystemDialogs: boolean;
  promptAnswer: PermissionStatus;
  dialog: SystemDialog | null;
  notifications: DisplayedNotification[];
  scheduledNotifications: { notification: LocalNotification; atMs: number }[];
  backgroundTask: BackgroundTask | null;
  isKeptAwake: boolean;
  outputs: DeviceOutput[];
}

export function createPermissions(
  status: PermissionStatus,
): PermissionStatuses {
  return {
    location: status,
    backgroundLocation: status,
    preciseLocation: status,
    notifications: status,
    microphone: status,
    camera: status,
    unrestrictedBattery: status,
  };
}

export function createDeviceState(
  overrides: Partial<DeviceState> = {},
): DeviceState {
  return {
    installationId: crypto.randomUUID(),
    appState: 'foreground',
    position: DISTRICT_CENTER,
    walk: null,
    hasGpsFix: true,
    connectivity: 'online',
    permissions: createPermissions('granted'),
    batteryLevel: 0.8,
    hasDialer: true,
    hasMap: true,
    isStorageFull: false,
    locale: 'en-DK',
    fontScale: 1,
    isScreenReaderEnabled: false,
    isMuted: false,
    usesRealCamera: false,
    clockOffsetMs: 0,
    hasSystemDialogs: true,
    promptAnswer: 'granted',
    dialog: null,
    notifications: [],
    scheduledNotifications: [],
    backgroundTask: null,
    isKeptAwake: false,
    outputs: [],
    ...overrides,
  };
}

export function isAppFocused({ appState, dialog }: DeviceState): boolean {
  return appState === 'foreground' && dialog === null;
}
