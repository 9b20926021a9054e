import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type {
  Permissions,
  PermissionStatus,
  PermissionStatuses,
} from '../../ports/permissions';
import { toPermissionStatus } from './toPermissionStatus';

const { IOS } = PERMISSIONS;

const RUNTIME_PERMISSIONS = {
  location: IOS.LOCATION_WHEN_IN_USE,
  preciseLocation: IOS.LOCATION_WHEN_IN_USE,
  backgroundLocation: IOS.LOCATION_ALWAYS,
  microphone: IOS.MICROPHONE,
  camera: IOS.CAMERA,
};

async function checkStatus(permission: Permission): Promise<PermissionStatus> {
  return toPermissionStatus(await check(permission));
}

/** Rejects unless location is granted. Only Settings changes it permanently. */
async function checkPreciseLocation(): Promise<PermissionStatus> {
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'blocked';
}

async function checkAll(): Promise<PermissionStatuses> {
  const location = await checkStatus(IOS.LOCATION_WHEN_IN_USE);
  return {
    location,
    preciseLocation:
      location === 'granted' ? await checkPreciseLocation() : location,
    backgroundLocation: await checkStatus(IOS.LOCATION_ALWAYS),
    notifications: toPermissionStatus((await checkNotifications()).status),
    microphone: await checkStatus(IOS.MICROPHONE),
    camera: await checkStatus(IOS.CAMERA),
    unrestrictedBattery: 'granted',
  };
}

export const iosPermissions: Permissions = {
  checkAll,
  async request(name) {
    if (name === 'notifications') {
      await requestNotifications(['alert', 'sound']);
    } else if (name !== 'unrestrictedBattery') {
      await request(RUNTIME_PERMISSIONS[name]);
    }
    return (await checkAll())[name];
  },
  openSettings: name =>
    openSettings(name === 'notifications' ? name : 'application'),
};
