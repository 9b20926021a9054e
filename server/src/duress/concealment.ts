import { countRecipients } from '../alarms/recipients';
import type { Database } from '../db/database';

/** Returns `false` if the alarm has ended or is already concealed. */
export async function storeConcealment(
  transaction: Database,
  alarmId: string,
  now: Date,
): Promise<boolean> {
  const alarm = await transaction
    .updateTable('alarms')
    .set({
      duressAt: now,
      concealedAt: now,
      alertedCountAtConcealment: countRecipients('memberKeys'),
    })
    .where('id', '=', alarmId)
    .where('state', '=', 'active')
    .where('concealedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!alarm) {
    return false;
  }
  // Clears both sides of each pairing: an earlier confirmation must not end the alarm.
  await transaction
    .updateTable('alarmResponses')
    .set(eb => ({
      stateAtConcealment: eb.ref('state'),
      state: 'going',
      isConfirmedBySender: false,
    }))
    .where('alarmId', '=', alarmId)
    .where('state', '<>', 'declined')
    .execute();
  return true;
}

/** Makes the alarm's true state readable by its sender again. `duressAt` stays. */
export async function clearConcealment(
  transaction: Database,
  alarmId: string,
  revealRequestId?: string,
): Promise<void> {
  await transaction
    .updateTable('alarms')
    .set({
      concealedAt: null,
      alertedCountAtConcealment: null,
      isUnlisted: false,
      isPinReplaced: false,
      revealRequestId,
    })
    .where('id', '=', alarmId)
    .execute();
  await transaction
    .updateTable('alarmResponses')
    .set({ stateAtConcealment: null })
    .where('alarmId', '=', alarmId)
    .execute();
}

/** Reveals the sender's concealed alarm, unless `requestId` is a late retry of an earlier hold. */
export function revealAlarm(
  db: Database,
  senderKey: number,
  requestId: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const alarm = await transaction
      .selectFrom('alarms')
      .select('id')
      .where('senderKey', '=', senderKey)
      .where('state', '=', 'active')
      .where('concealedAt', 'is not', null)
      .where('revealRequestId', 'is distinct from', requestId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (alarm) {
      await clearConcealment(transaction, alarm.id, requestId);
    }
  });
}
