import { Platform } from 'react-native';
import { getBatteryLevel, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../ports/system';

export function readDeviceInfo(): DeviceInfo {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: getVersion(),
    locale: new Intl.DateTimeFormat().resolvedOptions().locale,
    async getBatteryLevel() {
      const level = await getBatteryLevel();
      return level < 0 ? null : level;
    },
  };
}
