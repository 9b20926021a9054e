import type {
  LocalNotification,
  NotificationTarget,
} from '@bavn/app/src/ports/notifier';
import type { ServerEvent } from '@bavn/protocol';
import { createEmitter } from '../../inMemory/createEmitter';
import { createBufferedEmitter } from './createBufferedEmitter';
import type { DisplayedNotification } from './deviceState';
import type { SimulatedDevice } from './SimulatedDevice';

/** The OS side of notifications. It also runs while the app is closed. */
export class NotificationCenter {
  readonly arrivals = createEmitter<DisplayedNotification>();
  readonly localTaps = createBufferedEmitter<NotificationTarget>();
  readonly pushTaps = createBufferedEmitter<ServerEvent>();

  constructor(private readonly device: SimulatedDevice) {}

  showNotification(notification: DisplayedNotification): void {
    this.cancelNotification(notification.id);
    const { permissions, notifications } = this.device.getState();
    if (permissions.notifications !== 'granted') {
      return;
    }
    const { title, body } = notification;
    this.device.updateState({
      notifications: [notification, ...notifications],
    });
    this.device.recordOutput('notification', `${title}\n${body}`);
    this.arrivals.emit(notification);
  }

  scheduleNotification(notification: LocalNotification, atMs: number): void {
    const others = this.device
      .getState()
      .scheduledNotifications.filter(
        entry => entry.notification.id !== notification.id,
      );
    this.device.updateState({
      scheduledNotifications: [...others, { notification, atMs }],
    });
  }

  showDueNotifications(): void {
    this.device
      .getState()
      .scheduledNotifications.filter(
        ({ atMs }) => atMs <= this.device.getTimeMs(),
      )
      .forEach(({ notification }) => this.showNotification(notification));
  }

  cancelNotification(id: string): void {
    const { notifications, scheduledNotifications } = this.device.getState();
    this.device.updateState({
      notifications: notifications.filter(entry => entry.id !== id),
      scheduledNotifications: scheduledNotifications.filter(
        entry => entry.notification.id !== id,
      ),
    });
  }

  openNotification({ id, target, pushEvent }: DisplayedNotification): void {
    const { notifications } = this.device.getState();
    this.device.updateState({
      appState: 'foreground',
      dialog: null,
      notifications: notifications.filter(entry => entry.id !== id),
    });
    if (pushEvent) {
      this.pushTaps.emit(pushEvent);
    } else {
      this.localTaps.emit(target);
    }
  }
}
