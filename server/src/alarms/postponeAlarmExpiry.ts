import { ALARM_EXPIRY_MS } from '@bavn/protocol';
import type { ServerContext } from '../context';

export function getExpiryTime(lastActivityAt: Date): Date {
  return new Date(lastActivityAt.getTime() + ALARM_EXPIRY_MS);
}

/** Call it for the sender's activity only. It has no effect on an alarm that has ended. */
export async function postponeAlarmExpiry(
  { db, clock }: ServerContext,
  alarmId: string,
): Promise<void> {
  await db
    .updateTable('alarms')
    .set({ expiresAt: getExpiryTime(clock.now()) })
    .where('id', '=', alarmId)
    .where('state', '=', 'active')
    .execute();
}
