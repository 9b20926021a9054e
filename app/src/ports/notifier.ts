import type { Unsubscribe } from './common';

/** The screen that a tap on a notification opens. */
export type NotificationTarget =
  | { kind: 'alarm' | 'walk' | 'alarmHistory'; id: string }
  | { kind: 'circle' | 'home' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** All but `silent` play Bavn's sound; `urgent` is also time-sensitive. */
  channel: 'urgent' | 'update' | 'silent';
  /** Localized; Android shows it in the system settings. */
  channelName: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  show(notification: LocalNotification): Promise<void>;
  schedule(
    notification: LocalNotification,
    deviceTimeMs: number,
  ): Promise<void>;
  /** Includes the pushes that the system displayed while the app was closed. */
  listDisplayedIds(): Promise<string[]>;
  /** Removes a displayed or scheduled notification. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  onOpen(handler: (target: NotificationTarget) => void): Unsubscribe;
}
