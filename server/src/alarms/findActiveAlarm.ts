import type { Database } from '../db/database';

/** A member has at most one active alarm. */
export function findActiveAlarm(db: Database, senderKey: number) {
  return db
    .selectFrom('alarms')
    .select(['id', 'sessionId', 'startedAt', 'concealedAt'])
    .where('senderKey', '=', senderKey)
    .where('state', '=', 'active')
    .executeTakeFirst();
}

/** The active alarm, if the duress PIN hides it from its sender. */
export async function findConcealedAlarm(db: Database, senderKey: number) {
  const alarm = await findActiveAlarm(db, senderKey);
  return alarm?.concealedAt ? alarm : undefined;
}

export async function hasVisibleAlarm(
  db: Database,
  senderKey: number,
): Promise<boolean> {
  const alarm = await findActiveAlarm(db, senderKey);
  return alarm !== undefined && !alarm.concealedAt;
}
