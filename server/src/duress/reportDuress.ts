import { randomUUID } from 'node:crypto';
import { readAudience } from '../alarms/audience';
import { insertAlarm } from '../alarms/insertAlarm';
import { publishNewAlarm } from '../alarms/raiseAlarm';
import { readOwnAlarm } from '../alarms/readOwnAlarm';
import { scheduleProgressUpdate } from '../alarms/scheduleUpdates';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Caller } from '../identity/sessions';
import { isFreshAt } from '../locations/datePoint';
import { deliverNotice, type Notice, storeNotice } from '../realtime/notices';
import { storeConcealment } from './concealment';

async function storeDuressNotice(
  transaction: Database,
  { memberKey }: Caller,
  alarmId: string,
  now: Date,
): Promise<Notice> {
  const sender = await transaction
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('key', '=', memberKey)
    .executeTakeFirstOrThrow();
  const { noticeKeys } = await readAudience(transaction, alarmId);
  const notice: Notice = {
    recipientKeys: noticeKeys,
    subjectKey: memberKey,
    event: { type: 'alarm.duress', noticeId: randomUUID(), alarmId, sender },
  };
  await storeNotice(transaction, notice, now);
  return notice;
}

async function publishDuress(
  context: ServerContext,
  alarmId: string,
  notice: Notice,
): Promise<void> {
  // The sender's device must keep reporting even if the HTTP response is lost.
  const alarm = await readOwnAlarm(context, alarmId);
  if (alarm) {
    context.hub.publish([notice.subjectKey], {
      type: 'response.updated',
      alarm,
    });
  }
  scheduleProgressUpdate(context, alarmId);
  await deliverNotice(context, notice);
}

/** Keeps the alarm active for its recipients, while its sender reads it as ended. */
export async function concealAlarm(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<void> {
  const now = context.clock.now();
  const notice = await context.db
    .transaction()
    .execute(async transaction =>
      (await storeConcealment(transaction, alarmId, now))
        ? storeDuressNotice(transaction, caller, alarmId, now)
        : null,
    );
  if (notice) {
    await publishDuress(context, alarmId, notice);
  }
}

/** Raises a concealed alarm at the walk's last position. No effect if the caller has an active alarm. */
export async function raiseConcealedAlarm(
  context: ServerContext,
  caller: Caller,
  walkId: string,
): Promise<void> {
  const { db, clock } = context;
  const id = randomUUID();
  const now = clock.now();
  const trail = await db
    .selectFrom('trails')
    .select('lastLocation')
    .where('parentId', '=', walkId)
    .executeTakeFirst();
  const position = trail?.lastLocation;
  const point =
    position && isFreshAt(position, now) ? { position, deviceTimeMs: 0 } : null;
  const stored = await db.transaction().execute(async transaction => {
    const result = await insertAlarm(transaction, caller, {
      id,
      point,
      now,
      isConcealed: true,
    });
    return result?.isInserted
      ? {
          result,
          notice: await storeDuressNotice(transaction, caller, id, now),
        }
      : null;
  });
  if (stored) {
    publishNewAlarm(context, caller, stored.result, { id, now, duressAt: now });
    await publishDuress(context, id, stored.notice);
  }
}
