import { findActiveAlarm } from '../alarms/findActiveAlarm';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import { findRunningWalk } from '../walks/findRunningWalk';

/** Guards an action that would silence an alarm or a walk without the PIN. */
export async function assertNoAlarmOrWalk(
  db: Database,
  memberKey: number,
): Promise<void> {
  if (await findActiveAlarm(db, memberKey)) {
    throw new RequestError('alarm_active', 'The member has an active alarm');
  }
  if (await findRunningWalk(db, memberKey)) {
    throw new RequestError('walk_active', 'The member has a running walk');
  }
}
