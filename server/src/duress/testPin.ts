import { publishAlarmEnd, storeAlarmEnd } from '../alarms/endAlarm';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { identifyPin } from '../members/verifyPin';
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

/** Accepts both PINs alike. The regular one also ends a concealed alarm. */
export async function testPin(
  context: ServerContext,
  { memberKey }: Caller,
  pin: string,
): Promise<void> {
  const pinKind = await identifyPin(context, memberKey, pin);
  await padDuration(async () => {
    if (pinKind === 'regular') {
      await endConcealedAlarms(context, memberKey);
    }
  });
}
