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
    const location = await checkStatus(ANDROID.ACCESS_COARSE_LOCATION);
    const background = await check(ANDROID.ACCESS_BACKGROUND_LOCATION);
    const notifications = await checkNotifications();
    const isBatteryRestricted = await notifee.isBatteryOptimizationEnabled();
    return {
      location,
      preciseLocation: await checkStatus(ANDROID.ACCESS_FINE_LOCATION),
      // Before Android 10, the location permission includes the background.
      backgroundLocation:
        background === 'unavailable' || location !== 'granted'
          ? location
          : resolveStatus(ANDROID.ACCESS_BACKGROUND_LOCATION, background),
      notifications: resolveStatus('notifications', notifications.status),
      microphone: await checkStatus(ANDROID.RECORD_AUDIO),
      camera: await checkStatus(ANDROID.CAMERA),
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
