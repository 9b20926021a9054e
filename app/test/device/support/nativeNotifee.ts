// Replaces only the native module, so Notifee's own validation runs.
// Import this before Notifee, which reads the platform when it loads.
import { NativeModules } from 'react-native';
import { setPlatform } from './platform';

export const nativeNotifee = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn().mockResolvedValue(undefined),
  displayNotification: jest.fn().mockResolvedValue(undefined),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  stopForegroundService: jest.fn().mockResolvedValue(undefined),
  getInitialNotification: jest.fn().mockResolvedValue(null),
};

setPlatform('android');
NativeModules.NotifeeApiModule = nativeNotifee;

export function getDisplayedNotification() {
  return nativeNotifee.displayNotification.mock.lastCall?.[0];
}
