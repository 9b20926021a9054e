import { Platform } from 'react-native';
import type { Permissions } from '../../ports/permissions';
import { createAndroidPermissions } from './androidPermissions';
import { iosPermissions } from './iosPermissions';

export function createPermissions(): Permissions {
  const permissions =
    Platform.OS === 'ios' ? iosPermissions : createAndroidPermissions();
  return {
    ...permissions,
    async request(name) {
      // Asked for "always" first, iOS reports granted for "while using", and
      // Android refuses without a prompt.
      if (name === 'backgroundLocation') {
        const { location } = await permissions.checkAll();
        if (location !== 'granted') {
          return location;
        }
      }
      return permissions.request(name);
    },
  };
}
