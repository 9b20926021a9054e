import appManifest from '@bavn/app/package.json';
import type { Ports } from '@bavn/app/src/ports';
import { createLocalBilling } from '../../billing/localBilling';
import { isAppFocused } from '../device/deviceState';
import type { OperatingSystem } from '../device/startOperatingSystem';
import { createMediaPorts } from '../media/createMediaPorts';
import { createMapView } from '../map/createMapView';
import { createLocationProvider } from './location';
import { createNetwork } from './network';
import { createNotifier, createPushChannel } from './notifications';
import { createScreenReader } from './screenReader';
import { createSocketTransport } from './socket';
import { createSpeech } from './speech';
import { createStorage, createTokenStore } from './storage';
import {
  createExternalApps,
  createIdentityBroker,
  createPermissionsPort,
} from './systemApps';

export function createBrowserPorts(system: OperatingSystem): Ports {
  const { device } = system;
  const { installationId, locale, hasMap } = device.getState();
  const clock = { now: () => device.getTimeMs() };
  const network = createNetwork(device);
  const storage = createStorage(installationId);
  const externalApps = createExternalApps(device);

  return {
    ...createMediaPorts(device, { network, externalApps }),
    clock,
    network,
    storage,
    externalApps,
    socket: createSocketTransport(device),
    tokenStore: createTokenStore(storage),
    identityBroker: createIdentityBroker(system),
    pushChannel: createPushChannel(system),
    billing: createLocalBilling(network, device.preset.id),
    notifier: createNotifier(system),
    location: createLocationProvider(device),
    permissions: createPermissionsPort(device),
    MapView: hasMap ? createMapView(network.serverUrl) : null,
    speech: createSpeech(device),
    haptics: { vibrate: pattern => device.recordOutput('vibration', pattern) },
    screenReader: createScreenReader(device),
    backgroundService: {
      setTask: backgroundTask =>
        Promise.resolve(device.updateState({ backgroundTask })),
    },
    display: {
      setKeepAwake: isKeptAwake => device.updateState({ isKeptAwake }),
    },
    lifecycle: {
      isForeground: () => isAppFocused(device.getState()),
      onChange: handler => device.watchState(isAppFocused, handler),
    },
    deviceInfo: {
      platform: 'android',
      appVersion: appManifest.version,
      locale,
      getBatteryLevel: () => Promise.resolve(device.getState().batteryLevel),
    },
    crashReporter: { reportError: console.error },
  };
}
