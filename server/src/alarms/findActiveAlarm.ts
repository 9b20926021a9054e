import type { Database } from '../db/database';

/** A member has at most one active alarm. */
export function findActiveAlarm(db: Database, senderKey: number) {
  return db
    .selectFrom('alarms')
    .select(['id', 'sessionId', 'startedAt'])
    .where('senderKey', '=', senderKey)
    .where('state', '=', 'active')
    .executeTakeFirst();
}
