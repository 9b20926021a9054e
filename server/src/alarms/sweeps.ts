import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { redeliverAlarms } from './redeliverAlarms';
import { publishAlarmEnd, storeAlarmEnd } from './endAlarm';
import { lockActiveAlarm } from './lockActiveAlarm';

const ARCHIVE_BATCH_SIZE = 256;

async function expireAlarms(context: ServerContext): Promise<void> {
  const { db, clock } = context;
  const now = clock.now();
  const dueAlarms = await db
    .selectFrom('alarms')
    .select('id')
    .where('state', '=', 'active')
    .where('expiresAt', '<=', now)
    .execute();
  for (const { id } of dueAlarms) {
    const events = await db.transaction().execute(async transaction => {
      // The sender may have reported since the query above.
      const alarm = await lockActiveAlarm(transaction, id);
      if (!alarm || alarm.expiresAt > now) {
        return null;
      }
      return storeAlarmEnd(transaction, {
        alarmId: id,
        state: 'expired',
        endedAt: now,
      });
    });
    await publishAlarmEnd(context, events);
  }
}

async function archiveRecipients({ db }: ServerContext): Promise<void> {
  await sql`
    UPDATE alarm_recipients SET is_archived = true
    WHERE (alarm_id, bucket) IN (
      SELECT alarm_id, bucket FROM alarm_recipients
      WHERE NOT is_archived AND alarm_id NOT IN (SELECT id FROM alarms WHERE state = 'active')
      LIMIT ${ARCHIVE_BATCH_SIZE} FOR NO KEY UPDATE SKIP LOCKED
    )
  `.execute(db);
}

/** Keeps one connection open and replaces a dead one, so that an SOS waits for neither. */
async function probeSosConnection({ sosDb }: ServerContext): Promise<void> {
  await sql`SELECT 1`.execute(sosDb);
}

export const alarmSweeps = {
  expireAlarms,
  redeliverAlarms,
  archiveRecipients,
  probeSosConnection,
};
