import { findConcealedAlarm, hasVisibleAlarm } from '../alarms/findActiveAlarm';
import type { Database } from '../db/database';
import { createTryLaterError, RequestError } from '../http/RequestError';
import { findRunningWalk } from '../walks/findRunningWalk';

/** Ignores a concealed alarm, so the caller must keep that one running itself. */
export async function assertNoVisibleAlarmOrWalk(
  db: Database,
  memberKey: number,
): Promise<void> {
  if (await hasVisibleAlarm(db, memberKey)) {
    throw new RequestError('alarm_active', 'The member has an active alarm');
  }
  if (await findRunningWalk(db, memberKey)) {
    throw new RequestError('walk_active', 'The member has a running walk');
  }
}

/** Guards an action that would silence an alarm or a walk without the PIN. */
export async function assertNoAlarmOrWalk(
  db: Database,
  memberKey: number,
): Promise<void> {
  await assertNoVisibleAlarmOrWalk(db, memberKey);
  if (await findConcealedAlarm(db, memberKey)) {
    throw createTryLaterError();
  }
}
