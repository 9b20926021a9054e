import { SECOND_MS, type ServerEvent } from '@bavn/protocol';
import { createEmitter } from '../../inMemory/createEmitter';
import {
  connectToPushRelay,
  type RelayedPush,
} from '../../push/localPushChannel';
import { createBufferedEmitter } from './createBufferedEmitter';
import { advanceWalk } from './movement';
import { NotificationCenter } from './NotificationCenter';
import { playNotificationSound } from './notificationSound';
import { createPushNotification } from './pushNotification';
import type { SimulatedDevice } from './SimulatedDevice';

function receivePushesWhileOnline(
  device: SimulatedDevice,
  onPush: (push: RelayedPush) => void,
): void {
  let disconnect: (() => void) | undefined;
  function updateConnection() {
    const { connectivity, installationId } = device.getState();
    const address = { serverUrl: location.origin, pushToken: installationId };
    disconnect?.();
    disconnect =
      connectivity === 'online'
        ? connectToPushRelay(address, onPush)
        : undefined;
  }
  updateConnection();
  device.watchState(state => state.connectivity, updateConnection);
}

/** Starts what a phone does whether or not the app is running. */
export function startOperatingSystem(device: SimulatedDevice) {
  const notificationCenter = new NotificationCenter(device);
  const pushMessages = createBufferedEmitter<ServerEvent>();
  const deepLinks = createEmitter<string>();

  // These belonged to the previous app process.
  device.updateState({
    dialog: null,
    backgroundTask: null,
    isKeptAwake: false,
  });

  notificationCenter.arrivals.subscribe(({ channel }) => {
    if (channel !== 'silent') {
      playNotificationSound(device);
    }
  });

  setInterval(() => {
    advanceWalk(device);
    notificationCenter.showDueNotifications();
  }, SECOND_MS);

  receivePushesWhileOnline(device, push => {
    if (device.getState().appState !== 'closed') {
      pushMessages.emit(push.event);
      return;
    }
    const notification = createPushNotification(device, push);
    if (notification) {
      notificationCenter.showNotification(notification);
    }
  });

  return { device, notificationCenter, pushMessages, deepLinks };
}

export type OperatingSystem = ReturnType<typeof startOperatingSystem>;
