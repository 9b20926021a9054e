import type { Ports } from '@bavn/app/src/ports';
import type { LocationFix } from '@bavn/app/src/ports/location';
import type { NotificationTarget } from '@bavn/app/src/ports/notifier';
import { createPermissions } from '../web/device/deviceState';
import { createEmitter } from './createEmitter';
import { InMemorySocket } from './inMemorySocket';

const doNothing = () => undefined;
const resolveVoid = () => Promise.resolve();
const rejectUnavailable = () =>
  Promise.reject(new Error('Unavailable on the in-memory device'));

/** An offline device with every permission. Override the ports that a test or drill exercises. */
export function createInMemoryPorts(overrides: Partial<Ports> = {}) {
  const storedItems = new Map<string, string>();
  const keychain = new Map<'token', string>();
  const socket = new InMemorySocket();
  const fixes = createEmitter<LocationFix>();
  const foregroundChanges = createEmitter<boolean>();
  const networkRestores = createEmitter();
  const notificationTaps = createEmitter<NotificationTarget>();
  let isForeground = true;
  foregroundChanges.subscribe(value => (isForeground = value));

  const ports: Ports = {
    clock: { now: () => Date.now() },
    network: {
      serverUrl: 'http://localhost',
      fetch: rejectUnavailable,
      onRestored: networkRestores.subscribe,
    },
    socket,
    storage: {
      getItem: key => Promise.resolve(storedItems.get(key) ?? null),
      setItem: (key, value) =>
        Promise.resolve(void storedItems.set(key, value)),
      removeItem: key => Promise.resolve(void storedItems.delete(key)),
    },
    tokenStore: {
      readToken: () => Promise.resolve(keychain.get('token') ?? null),
      writeToken: token => Promise.resolve(void keychain.set('token', token)),
      clearToken: () => Promise.resolve(keychain.clear()),
    },
    files: {
      writeText: resolveVoid,
      listFiles: () => Promise.resolve([]),
      copy: resolveVoid,
      remove: resolveVoid,
      computeSha256: rejectUnavailable,
      zipDirectory: resolveVoid,
      share: resolveVoid,
      upload: rejectUnavailable,
      download: rejectUnavailable,
    },
    identityBroker: {
      authorize: rejectUnavailable,
      getLaunchLink: () => Promise.resolve(null),
    },
    pushChannel: null,
    billing: null,
    notifier: {
      show: resolveVoid,
      schedule: resolveVoid,
      listDisplayedIds: () => Promise.resolve([]),
      cancel: resolveVoid,
      cancelAll: resolveVoid,
      onOpen: notificationTaps.subscribe,
    },
    location: { watchPosition: (_mode, onFix) => fixes.subscribe(onFix) },
    audioCapture: { start: rejectUnavailable },
    videoCapture: { start: rejectUnavailable },
    backgroundService: { setTask: resolveVoid },
    display: { setKeepAwake: doNothing },
    permissions: {
      checkAll: () => Promise.resolve(createPermissions('granted')),
      request: () => Promise.resolve('granted'),
      openSettings: resolveVoid,
    },
    speech: { speak: resolveVoid, stop: doNothing },
    haptics: { vibrate: doNothing },
    screenReader: {
      isEnabled: () => Promise.resolve(false),
      announce: doNothing,
      focusView: doNothing,
    },
    lifecycle: {
      isForeground: () => isForeground,
      onChange: foregroundChanges.subscribe,
    },
    deviceInfo: {
      platform: 'android',
      appVersion: '0.0.0',
      locale: 'en-DK',
      getBatteryLevel: () => Promise.resolve(null),
    },
    externalApps: {
      openDialer: resolveVoid,
      openUrl: resolveVoid,
      composeSms: resolveVoid,
      shareText: resolveVoid,
    },
    crashReporter: { reportError: console.error },
    MapView: null,
    MediaPlayer: () => null,
    ...overrides,
  };

  return {
    ports,
    socket,
    storedItems,
    emitFix: fixes.emit,
    setForeground: foregroundChanges.emit,
    restoreNetwork: networkRestores.emit,
    tapNotification: notificationTaps.emit,
  };
}
