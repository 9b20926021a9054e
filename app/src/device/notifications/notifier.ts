import notifee, {
  AndroidImportance,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import type { LocalNotification, Notifier } from '../../ports/notifier';
import { buildNotificationContent } from './notificationContent';
import { observeNotificationTaps } from './notificationTaps';
import { NOTIFICATION_SOUND } from './resourceNames';

// Android freezes a channel's settings at creation: change the id with them.
const CHANNELS = {
  urgent: {
    id: 'urgent-v1',
    importance: AndroidImportance.HIGH,
    vibrationPattern: [100, 500, 250, 500, 250, 500],
  },
  update: {
    id: 'update-v1',
    importance: AndroidImportance.DEFAULT,
    vibrationPattern: [100, 250],
  },
  silent: {
    id: 'silent-v1',
    importance: AndroidImportance.DEFAULT,
    vibrationPattern: [100, 60],
  },
};

async function prepareNotification(
  notification: LocalNotification,
): Promise<Notification> {
  const { id: channelId, ...channelSettings } = CHANNELS[notification.channel];
  // Without a `sound` key, Notifee plays none.
  const hasSound = notification.channel !== 'silent';
  const alertSettings = {
    ...channelSettings,
    ...(hasSound && { sound: NOTIFICATION_SOUND }),
  };
  await notifee.createChannel({
    ...alertSettings,
    id: channelId,
    name: notification.channelName,
  });
  const content = buildNotificationContent(
    notification.title,
    notification.body,
  );
  return {
    ...content,
    id: notification.id,
    data: { target: JSON.stringify(notification.target) },
    // Android 7 has no channels and reads alertSettings from the notification.
    android: { ...content.android, ...alertSettings, channelId },
    ios: {
      ...(hasSound && { sound: `${NOTIFICATION_SOUND}.wav` }),
      interruptionLevel:
        notification.channel === 'urgent' ? 'timeSensitive' : 'active',
    },
  };
}

/** Call during startup: Notifee needs its background handler before any event. */
export function createNotifier(): Notifier {
  return {
    onOpen: observeNotificationTaps(),
    async show(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },
    async schedule(notification, deviceTimeMs) {
      const prepared = await prepareNotification(notification);
      // Notifee rejects a trigger in the past.
      if (deviceTimeMs <= Date.now()) {
        await notifee.displayNotification(prepared);
      } else {
        await notifee.createTriggerNotification(prepared, {
          type: TriggerType.TIMESTAMP,
          timestamp: deviceTimeMs,
        });
      }
    },
    async listDisplayedIds() {
      const notifications = await notifee.getDisplayedNotifications();
      return notifications.flatMap(({ id }) => id ?? []);
    },
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
