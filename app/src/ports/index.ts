import type { ComponentType } from 'react';
import type { BackgroundService, Display } from './background';
import type { Billing } from './billing';
import type { Haptics, ScreenReader, Speech } from './feedback';
import type { FileStore } from './files';
import type { IdentityBroker } from './identityBroker';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { MediaCapture, MediaPlayerProps } from './media';
import type { Network, SocketTransport } from './network';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PushChannel } from './pushChannel';
import type { KeyValueStorage, TokenStore } from './storage';
import type {
  AppLifecycle,
  Clock,
  CrashReporter,
  DeviceInfo,
  ExternalApps,
} from './system';

/** Everything outside the app. An entry point builds these and passes them in. */
export interface Ports {
  clock: Clock;
  network: Network;
  socket: SocketTransport;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  files: FileStore;
  identityBroker: IdentityBroker;
  pushChannel: PushChannel | null;
  billing: Billing | null;
  notifier: Notifier;
  location: LocationProvider;
  audioCapture: MediaCapture;
  videoCapture: MediaCapture;
  backgroundService: BackgroundService;
  display: Display;
  permissions: Permissions;
  speech: Speech;
  haptics: Haptics;
  screenReader: ScreenReader;
  lifecycle: AppLifecycle;
  deviceInfo: DeviceInfo;
  externalApps: ExternalApps;
  crashReporter: CrashReporter;
  /** `null` on Android without a Maps key, where mounting a map crashes. */
  MapView: ComponentType<MapViewProps> | null;
  MediaPlayer: ComponentType<MediaPlayerProps>;
}
