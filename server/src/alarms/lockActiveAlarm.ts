import type { Database } from '../db/database';

/** Orders every change of an alarm with its end. Returns `undefined` if it has ended. */
export function lockActiveAlarm(transaction: Database, alarmId: string) {
  return transaction
    .selectFrom('alarms')
    .select(['senderKey', 'expiresAt', 'concealedAt'])
    .where('id', '=', alarmId)
    .where('state', '=', 'active')
    .forNoKeyUpdate()
    .executeTakeFirst();
}
