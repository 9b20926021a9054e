import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import type { NotificationTarget, Notifier } from '../../ports/notifier';

/** The launching tap can arrive both as the initial notification and as an event. */
const DUPLICATE_WINDOW_MS = 5000;

/** Buffers the latest tap until a handler subscribes. */
export function observeNotificationTaps(): Notifier['onOpen'] {
  const handlers = new Set<(target: NotificationTarget) => void>();
  let pendingTarget: NotificationTarget | null = null;
  let lastTap: { id: string | undefined; timeMs: number } | null = null;

  function deliverPendingTarget(): void {
    const target = pendingTarget;
    if (target && handlers.size > 0) {
      pendingTarget = null;
      handlers.forEach(handler => handler(target));
    }
  }

  function handleTap({ id, data }: Notification): void {
    const isDuplicate =
      lastTap !== null &&
      lastTap.id === id &&
      Date.now() - lastTap.timeMs < DUPLICATE_WINDOW_MS;
    // The foreground service's notification has no target.
    if (isDuplicate || typeof data?.target !== 'string') {
      return;
    }
    lastTap = { id, timeMs: Date.now() };
    pendingTarget = JSON.parse(data.target) as NotificationTarget;
    deliverPendingTarget();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  void notifee.getInitialNotification().then(initial => {
    if (initial) {
      handleTap(initial.notification);
    }
  });

  return handler => {
    handlers.add(handler);
    deliverPendingTarget();
    return () => handlers.delete(handler);
  };
}
