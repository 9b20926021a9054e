export type PermissionName =
  | 'location'
  | 'backgroundLocation'
  | 'preciseLocation'
  | 'notifications'
  | 'microphone'
  | 'camera'
  /** Exemption from Android's battery optimization; always granted on iOS. */
  | 'unrestrictedBattery';

/** `requestable` can show a system prompt; `blocked` needs the OS settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface Permissions {
  checkAll(): Promise<PermissionStatuses>;
  /** Request `backgroundLocation` only after `location` is granted. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
