import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { getAlarm } from './readAlarms';
import { markRecipients } from './recipients';
import { scheduleSenderUpdate } from './scheduleUpdates';

const RECEIPT_BATCH_INTERVAL_MS = 100;

async function storeReceipts(
  context: ServerContext,
  alarmId: string,
  memberKeys: number[],
): Promise<void> {
  if (
    await markRecipients(
      context.recipientDb,
      alarmId,
      'reachedKeys',
      memberKeys,
    )
  ) {
    scheduleSenderUpdate(context, alarmId);
  }
}

/** Handles `alarm.ack`. The receipts that arrive together are stored by one statement. */
export function enqueueReceipt(
  context: ServerContext,
  { memberKey }: Caller,
  alarmId: string,
): void {
  context.backgroundTasks.coalesce({
    key: `receipts:${alarmId}`,
    intervalMs: RECEIPT_BATCH_INTERVAL_MS,
    memberKeys: [memberKey],
    run: memberKeys => storeReceipts(context, alarmId, memberKeys),
  });
}

/** The equivalent of `alarm.ack` for a device without a socket. */
export async function storeReceipt(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<void> {
  await getAlarm(context, caller, alarmId);
  await storeReceipts(context, alarmId, [caller.memberKey]);
}
