import type { Alarm } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { padDuration } from '../duress/padDuration';
import { concealAlarm } from '../duress/reportDuress';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { identifyPin } from '../members/verifyPin';
import { publishAlarmEnd, storeAlarmEnd } from './endAlarm';
import { getAlarm } from './readAlarms';

async function resolveAlarm(
  context: ServerContext,
  alarmId: string,
): Promise<void> {
  const endedAt = context.clock.now();
  const events = await context.db
    .transaction()
    .execute(transaction =>
      storeAlarmEnd(transaction, { alarmId, state: 'resolved_pin', endedAt }),
    );
  await publishAlarmEnd(context, events);
}

/** An alarm that has already ended is returned as it is, and `pin` is not checked. */
export async function cancelAlarm(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
  pin: string,
): Promise<Alarm> {
  const alarm = await getAlarm(context, caller, alarmId);
  if (alarm.role !== 'sender') {
    throw new RequestError('forbidden', 'Only the sender can cancel an alarm');
  }
  if (alarm.state !== 'active') {
    return alarm;
  }
  const pinKind = await identifyPin(context, caller.memberKey, pin);
  await padDuration(() =>
    pinKind === 'duress'
      ? concealAlarm(context, caller, alarmId)
      : resolveAlarm(context, alarmId),
  );
  return getAlarm(context, caller, alarmId);
}
