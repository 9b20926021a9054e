import notifee from '@notifee/react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permissions,
  PermissionStatus,
  PermissionStatuses,
} from '../../ports/permissions';
import { toPermissionStatus } from './toPermissionStatus';

const { ANDROID } = PERMISSIONS;
type PermissionKey = Permission | 'notifications';

// Android 12 ignores a request for fine location that omits coarse location.
const LOCATION_PERMISSIONS = [
  ANDROID.ACCESS_FINE_LOCATION,
  ANDROID.ACCESS_COARSE_LOCATION,
];
const RUNTIME_PERMISSIONS = {
  location: LOCATION_PERMISSIONS,
  preciseLocation: LOCATION_PERMISSIONS,
  backgroundLocation: [ANDROID.ACCESS_BACKGROUND_LOCATION],
  microphone: [ANDROID.RECORD_AUDIO],
  camera: [ANDROID.CAMERA],
};

export function createAndroidPermissions(): Permissions {
  // Only a request reports `blocked`; a check reports `denied` for it.
  const lastRequestResults: Partial<Record<PermissionKey, NativeStatus>> = {};

  function resolveStatus(
    key: PermissionKey,
    status: NativeStatus,
  ): PermissionStatus {
    return status === 'denied' && lastRequestResults[key] === 'blocked'
      ? 'blocked'
      : toPermissionStatus(status);
  }

  async function checkStatus(permission: Permission) {
    return resolveStatus(permission, await check(permission));
  }

  async function checkAll(): Promise<PermissionStatuses> {
    // Concurrent, because the foreground service waits for the result and must
    // start before the phone is locked.
    const [
      location,
      preciseLocation,
      background,
      notifications,
      microphone,
      camera,
      isBatteryRestricted,
    ] = await Promise.all([
      checkStatus(ANDROID.ACCESS_COARSE_LOCATION),
      checkStatus(ANDROID.ACCESS_FINE_LOCATION),
      check(ANDROID.ACCESS_BACKGROUND_LOCATION),
      checkNotifications(),
      checkStatus(ANDROID.RECORD_AUDIO),
      checkStatus(ANDROID.CAMERA),
      notifee.isBatteryOptimizationEnabled(),
    ]);
    return {
      location,
      preciseLocation,
      // Before Android 10, the location permission includes the background.
      backgroundLocation:
        background === 'unavailable' || location !== 'granted'
          ? location
          : resolveStatus(ANDROID.ACCESS_BACKGROUND_LOCATION, background),
      notifications: resolveStatus('notifications', notifications.status),
      microphone,
      camera,
      unrestrictedBattery: isBatteryRestricted ? 'blocked' : 'granted',
    };
  }

  return {
    checkAll,
    async request(name) {
      if (name === 'notifications') {
        lastRequestResults.notifications = (
          await requestNotifications()
        ).status;
      } else if (name !== 'unrestrictedBattery') {
        const results = await requestMultiple(RUNTIME_PERMISSIONS[name]);
        Object.assign(lastRequestResults, results);
      }
      return (await checkAll())[name];
    },
    openSettings: name =>
      name === 'unrestrictedBattery'
        ? notifee.openBatteryOptimizationSettings()
        : openSettings(name === 'notifications' ? name : 'application'),
  };
}
