import type { Unsubscribe } from '../../ports/common';
import { sessionEnded } from '../../store/actions';
import type { Runtime } from '../../store/createRuntime';
import { notificationOpened } from '../../store/slices/noticesSlice';
import {
  selectIsSessionHidden,
  sessionReplaced,
} from '../../store/slices/sosSlice';
import { combineUnsubscribes } from '../subscriptions';
import {
  startAlarmNotificationCleanup,
  startEndedAlarmCleanup,
} from './alarmNotifications';
import { startAnnouncer } from './announcer';
import { startPushClient } from './pushClient';

export function startNotificationServices(runtime: Runtime): Unsubscribe {
  const { ports, store } = runtime;
  return combineUnsubscribes(
    startAnnouncer(runtime),
    startAlarmNotificationCleanup(runtime),
    startEndedAlarmCleanup(runtime),
    startPushClient(runtime),
    runtime.startListening({
      predicate: (action, state) =>
        sessionEnded.match(action) ||
        (sessionReplaced.match(action) && selectIsSessionHidden(state)),
      effect: () => ports.notifier.cancelAll(),
    }),
    ports.notifier.onOpen(target => store.dispatch(notificationOpened(target))),
  );
}
