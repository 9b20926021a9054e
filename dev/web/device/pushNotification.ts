import type { RelayedPush } from '../../push/localPushChannel';
import type { DisplayedNotification } from './deviceState';

export function createPushNotification({
  event,
}: RelayedPush): DisplayedNotification | null {
  return {
    id: event.type,
    channel: 'urgent',
    channelName: 'Bavn',
    title: 'Bavn',
    body: event.type,
    target: { kind: 'home' },
    pushEvent: event,
  };
}
