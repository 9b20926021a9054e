import { HELPER_SIGNAL_KINDS } from '@bavn/protocol';
import { wasAlerted } from '../alarms/recipients';
import { withdrawHelper } from '../alarms/removeRecipient';
import type { ServerContext } from '../context';
import { applyRetraction } from './changeSignals';

/** Undoes the response and signals of a recipient who has lost access, and makes that device drop the alarm. */
export async function removeFromAlarm(
  context: ServerContext,
  {
    alarmId,
    senderKey,
    memberKey,
  }: { alarmId: string; senderKey: number; memberKey: number },
): Promise<void> {
  const alarm = await context.db
    .selectFrom('alarms')
    .select('id')
    .where('id', '=', alarmId)
    .where(wasAlerted(memberKey))
    .executeTakeFirst();
  if (!alarm) {
    return;
  }
  context.hub.publish([memberKey], { type: 'resync' });
  for (const kind of HELPER_SIGNAL_KINDS) {
    await applyRetraction(context, { alarmId, memberKey, kind });
  }
  await withdrawHelper(context, memberKey, senderKey);
}
