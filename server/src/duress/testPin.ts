import { publishAlarmEnd, storeAlarmEnd } from '../alarms/endAlarm';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { verifyPin } from '../members/verifyPin';
import { clearConcealment } from './concealment';
import { padDuration } from './padDuration';

/** Also reveals a concealed alarm that has expired, so that its sender can read the recording. */
async function endConcealedAlarms(
  context: ServerContext,
  senderKey: number,
): Promise<void> {
  const alarms = await context.db
    .selectFrom('alarms')
    .select('id')
    .where('senderKey', '=', senderKey)
    .where('concealedAt', 'is not', null)
    .where('isPinReplaced', '=', false)
    .execute();
  for (const { id: alarmId } of alarms) {
    const events = await context.db.transaction().execute(async transaction => {
      await clearConcealment(transaction, alarmId);
      return storeAlarmEnd(transaction, {
        alarmId,
        state: 'resolved_pin',
        endedAt: context.clock.now(),
      });
    });
    await publishAlarmEnd(context, events);
  }
}

/** Requires the regular PIN, and ends a concealed alarm. The response does not tell whether there was one. */
export async function testPin(
  context: ServerContext,
  { memberKey }: Caller,
  pin: string,
): Promise<void> {
  await verifyPin(context, memberKey, pin);
  await padDuration(() => endConcealedAlarms(context, memberKey));
}
