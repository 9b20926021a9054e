import type { ServerContext } from '../context';
import { eraseRecipientKey } from './recipients';
import { applyResponse } from './responses';

/** Withdraws the helper from every active alarm, or only from that of `senderKey`. */
export async function withdrawHelper(
  context: ServerContext,
  helperKey: number,
  senderKey?: number,
): Promise<void> {
  const alarms = await context.db
    .selectFrom('alarmResponses')
    .innerJoin('alarms', 'alarms.id', 'alarmId')
    .select(['alarms.id', 'senderKey'])
    .where('helperKey', '=', helperKey)
    .where('alarmResponses.state', '<>', 'declined')
    .where('alarms.state', '=', 'active')
    .execute();
  for (const alarm of alarms) {
    if (senderKey === undefined || senderKey === alarm.senderKey) {
      await applyResponse(context, {
        alarmId: alarm.id,
        helperKey,
        state: 'declined',
      });
    }
  }
}

/** Call it before deleting a member: keys in arrays have no foreign key to cascade by. */
export async function removeRecipient(
  context: ServerContext,
  memberKey: number,
): Promise<void> {
  await eraseRecipientKey(context.db, memberKey);
  await withdrawHelper(context, memberKey);
}
