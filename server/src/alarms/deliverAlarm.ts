import type { ReceivedAlarm, ServerEvent } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Delivery } from '../realtime/hub';
import { pushEvent } from '../realtime/push';
import type { AlarmSnapshot } from './alarmSnapshot';
import { markRecipients } from './recipients';

export interface Recipients {
  circleKeys: number[];
  nearbyKeys: number[];
}

export function createDeliveries(
  snapshot: AlarmSnapshot,
  { circleKeys, nearbyKeys }: Recipients,
): Delivery<ServerEvent>[] {
  const createEvent = (role: ReceivedAlarm['role']): ServerEvent => ({
    type: 'alarm.new',
    alarm: {
      ...snapshot,
      role,
      response: {
        state: 'notified',
        helperCode: null,
        isConfirmedBySender: false,
      },
    },
  });
  return [
    { memberKeys: circleKeys, event: createEvent('circle') },
    { memberKeys: nearbyKeys, event: createEvent('nearby') },
  ];
}

/** Sends `alarm.new` to committed recipients: by socket now, and by push where there is none. */
export function deliverAlarm(
  context: ServerContext,
  snapshot: AlarmSnapshot,
  recipients: Recipients,
): void {
  const deliveries = createDeliveries(snapshot, recipients);
  context.hub.publishAll(deliveries);
  for (const delivery of deliveries) {
    context.backgroundTasks.start(async () => {
      const pushedKeys = await pushEvent(context, delivery, 'disconnected');
      await markRecipients(context.db, snapshot.id, 'pushedKeys', pushedKeys);
    });
  }
}
