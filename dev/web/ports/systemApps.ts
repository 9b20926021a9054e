import type { IdentityBroker } from '@bavn/app/src/ports/identityBroker';
import type { Permissions } from '@bavn/app/src/ports/permissions';
import type { ExternalApps } from '@bavn/app/src/ports/system';
import type { ExternalAppKind } from '../device/deviceState';
import { setPermission } from '../device/permissionChanges';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import type { OperatingSystem } from '../device/startOperatingSystem';

export function createExternalApps(device: SimulatedDevice): ExternalApps {
  function openExternalApp(kind: ExternalAppKind, text: string) {
    device.recordOutput(kind, text);
    if (device.getState().hasSystemDialogs) {
      void device.showDialog({ kind, text });
    }
    return Promise.resolve();
  }
  return {
    openDialer: phoneNumber =>
      device.getState().hasDialer
        ? openExternalApp('dialer', phoneNumber)
        : Promise.reject(new Error(`No app handles tel:${phoneNumber}`)),
    openUrl: url => openExternalApp('link', url),
    composeSms: body => openExternalApp('sms', body),
    shareText: text => openExternalApp('share', text),
  };
}

export function createPermissionsPort(device: SimulatedDevice): Permissions {
  return {
    checkAll: () => Promise.resolve(device.getState().permissions),
    async request(name) {
      const { permissions, hasSystemDialogs, promptAnswer } = device.getState();
      if (permissions[name] !== 'requestable') {
        return permissions[name];
      }
      if (hasSystemDialogs) {
        await device.showDialog({ kind: 'permission', name });
      } else {
        setPermission(device, name, promptAnswer);
      }
      return device.getState().permissions[name];
    },
    openSettings() {
      void device.showDialog({ kind: 'settings' });
      return Promise.resolve();
    },
  };
}

export function createIdentityBroker({
  device,
  deepLinks,
}: OperatingSystem): IdentityBroker {
  return {
    async authorize(url) {
      let deepLink: string | null = null;
      const unsubscribe = deepLinks.subscribe(link => {
        deepLink = link;
        device.dismissDialog();
      });
      await device.showDialog({ kind: 'browser', url });
      unsubscribe();
      return deepLink;
    },
    // The simulated browser closes with the app, so no link can launch it.
    getLaunchLink: () => Promise.resolve(null),
  };
}
