import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Ports } from '../ports';
import type { BuildSettings } from './buildSettings';
import { audioCapture } from './capture/audioCapture';
import { videoCapture } from './capture/videoCapture';
import { createCrashReporter } from './crashReporter';
import { readDeviceInfo } from './deviceInfo';
import { createDisplay } from './display';
import { externalApps } from './externalApps';
import { fileStore } from './files/fileStore';
import { createHaptics } from './haptics';
import { identityBroker } from './identityBroker';
import { lifecycle } from './lifecycle';
import { createLocationProvider } from './location';
import { NativeMapView } from './NativeMapView';
import { NativeMediaPlayer } from './NativeMediaPlayer';
import { createNetwork } from './network';
import { createBackgroundService } from './notifications/backgroundService';
import { createNotifier } from './notifications/notifier';
import { createPermissions } from './permissions/createPermissions';
import { screenReader } from './screenReader';
import { socketTransport } from './socket';
import { createSpeech } from './speech';
import { createTokenStore } from './tokenStore';

/** Call once per process. The entry point adds the push channel and the store. */
export function createDevicePorts(
  settings: BuildSettings,
): Omit<Ports, 'pushChannel' | 'billing'> {
  const crashReporter = createCrashReporter(settings.hasBugsnagKey);
  const permissions = createPermissions();
  const hasMapProvider = Platform.OS === 'ios' || settings.hasGoogleMapsKey;
  return {
    clock: { now: () => Date.now() },
    network: createNetwork(settings.serverUrl),
    socket: socketTransport,
    storage: AsyncStorage,
    tokenStore: createTokenStore(AsyncStorage),
    files: fileStore,
    identityBroker,
    notifier: createNotifier(),
    location: createLocationProvider(),
    audioCapture,
    videoCapture,
    backgroundService: createBackgroundService({
      lifecycle,
      permissions,
      crashReporter,
    }),
    display: createDisplay(lifecycle),
    permissions,
    speech: createSpeech(),
    haptics: createHaptics(lifecycle),
    screenReader,
    lifecycle,
    deviceInfo: readDeviceInfo(),
    externalApps,
    crashReporter,
    MapView: hasMapProvider ? NativeMapView : null,
    MediaPlayer: NativeMediaPlayer,
  };
}
