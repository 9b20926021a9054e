import { SECOND_MS } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { readActiveSnapshot } from './alarmSnapshot';
import { readAudience } from './audience';
import { readOwnAlarm } from './readOwnAlarm';

const SENDER_UPDATE_INTERVAL_MS = 250;
const PROGRESS_UPDATE_INTERVAL_MS = 2 * SECOND_MS;

/** Sends the sender her alarm as `response.updated`, coalesced. */
export function scheduleSenderUpdate(
  context: ServerContext,
  alarmId: string,
): void {
  context.backgroundTasks.coalesce({
    key: `sender-update:${alarmId}`,
    intervalMs: SENDER_UPDATE_INTERVAL_MS,
    async run() {
      // Most updates follow a helper's position, and must not queue behind the recipients' requests.
      const db = context.locationDb;
      const row = await db
        .selectFrom('alarms')
        .select('senderKey')
        .where('id', '=', alarmId)
        .executeTakeFirst();
      const alarm = await readOwnAlarm({ ...context, db }, alarmId);
      if (row && alarm?.state === 'active') {
        context.hub.publish([row.senderKey], {
          type: 'response.updated',
          alarm,
        });
      }
    },
  });
}

/** Sends `alarm.updated` to every recipient, coalesced: one event per response would be quadratic. */
export function scheduleProgressUpdate(
  context: ServerContext,
  alarmId: string,
): void {
  context.backgroundTasks.coalesce({
    key: `progress-update:${alarmId}`,
    intervalMs: PROGRESS_UPDATE_INTERVAL_MS,
    async run() {
      const snapshot = await readActiveSnapshot(context, alarmId);
      if (!snapshot) {
        return;
      }
      const { circleKeys, nearbyKeys } = await readAudience(
        context.db,
        alarmId,
      );
      context.hub.publish([...circleKeys, ...nearbyKeys], {
        type: 'alarm.updated',
        alarmId,
        readAt: snapshot.readAt,
        progress: {
          goingCount: snapshot.goingCount,
          duressAt: snapshot.duressAt,
          signals: snapshot.signals ?? [],
        },
      });
    },
  });
}
