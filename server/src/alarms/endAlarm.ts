import { randomUUID } from 'node:crypto';
import type { AlarmEndState, ServerEventOf } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { endTrail } from '../locations/trails';
import type { Delivery } from '../realtime/hub';
import { deliverNotice, type Notice, storeNotice } from '../realtime/notices';
import { readAudience } from './audience';

interface AlarmEnd {
  alarmId: string;
  state: AlarmEndState;
  endedAt: Date;
  resolvedByHelperKey?: number;
}

interface EndEvents {
  /** For the circle and the helpers who are going or have arrived. */
  notice: Notice;
  /** For the sender and the other recipients. */
  silentDelivery: Delivery;
}

/** Returns `null` if the alarm has already ended. Call `publishAlarmEnd` after the commit. */
export async function storeAlarmEnd(
  transaction: Database,
  { alarmId, state, endedAt, resolvedByHelperKey }: AlarmEnd,
): Promise<EndEvents | null> {
  const sender = await transaction
    .updateTable('alarms')
    .from('members')
    .set({ state, endedAt, resolvedByHelperKey })
    .whereRef('members.key', '=', 'alarms.senderKey')
    .where('alarms.id', '=', alarmId)
    .where('alarms.state', '=', 'active')
    .returning(['members.key', 'members.id', 'members.displayName'])
    .executeTakeFirst();
  if (!sender) {
    return null;
  }
  await endTrail(transaction, alarmId, {
    endedAt,
    isConfirmedSafe: state !== 'expired',
  });
  await transaction
    .updateTable('alarmResponses')
    .set({ isSharingLocation: false, location: null })
    .where('alarmId', '=', alarmId)
    .where('isSharingLocation', '=', true)
    .execute();
  // A pending duress or signal notice must not be delivered after the end.
  await transaction
    .deleteFrom('notices')
    .where('subjectKey', '=', sender.key)
    .where(sql`event ->> 'type'`, 'in', ['alarm.duress', 'alarm.signal'])
    .execute();

  const { nearbyKeys, noticeKeys } = await readAudience(transaction, alarmId);
  const event: ServerEventOf<'alarm.ended'> = {
    type: 'alarm.ended',
    alarmId,
    sender: { id: sender.id, displayName: sender.displayName },
    state,
    endedAt: endedAt.toISOString(),
  };
  const notice: Notice = {
    recipientKeys: noticeKeys,
    subjectKey: sender.key,
    event: { ...event, noticeId: randomUUID() },
  };
  await storeNotice(transaction, notice, endedAt);
  const notifiedKeys = new Set(noticeKeys);
  const memberKeys = [
    sender.key,
    ...nearbyKeys.filter(key => !notifiedKeys.has(key)),
  ];
  return { notice, silentDelivery: { memberKeys, event } };
}

export async function publishAlarmEnd(
  context: ServerContext,
  events: EndEvents | null,
): Promise<void> {
  if (events) {
    context.hub.publishAll([events.silentDelivery]);
    await deliverNotice(context, events.notice);
  }
}
