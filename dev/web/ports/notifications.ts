import type { Notifier } from '@bavn/app/src/ports/notifier';
import type { PushChannel } from '@bavn/app/src/ports/pushChannel';
import type { OperatingSystem } from '../device/startOperatingSystem';

export function createNotifier({
  device,
  notificationCenter,
}: OperatingSystem): Notifier {
  return {
    show: notification =>
      Promise.resolve(notificationCenter.showNotification(notification)),
    schedule: (notification, atMs) =>
      Promise.resolve(
        notificationCenter.scheduleNotification(notification, atMs),
      ),
    listDisplayedIds: () =>
      Promise.resolve(device.getState().notifications.map(({ id }) => id)),
    cancel: id => Promise.resolve(notificationCenter.cancelNotification(id)),
    cancelAll: () =>
      Promise.resolve(
        device.updateState({ notifications: [], scheduledNotifications: [] }),
      ),
    onOpen: notificationCenter.localTaps.subscribe,
  };
}

export function createPushChannel(system: OperatingSystem): PushChannel {
  return {
    register: () => Promise.resolve(system.device.getState().installationId),
    onMessage: system.pushMessages.subscribe,
    onOpen: system.notificationCenter.pushTaps.subscribe,
  };
}
