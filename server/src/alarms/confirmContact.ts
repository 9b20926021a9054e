import type { Alarm } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { publishAlarmEnd, storeAlarmEnd } from './endAlarm';
import { lockActiveAlarm } from './lockActiveAlarm';
import { getAlarm } from './readAlarms';
import { readReceivedAlarms } from './readReceivedAlarms';
import { scheduleSenderUpdate } from './scheduleUpdates';

interface Confirmation {
  alarmId: string;
  helperId: string;
  isBySender: boolean;
  now: Date;
}

/** Requires the alarm's lock. */
function updatePairing(
  transaction: Database,
  { alarmId, helperId, isBySender, now }: Confirmation,
) {
  return transaction
    .updateTable('alarmResponses')
    .set({ updatedAt: now })
    .set(eb =>
      isBySender
        ? { isConfirmedBySender: true }
        : {
            state: 'arrived',
            arrivedAt: eb.fn.coalesce('arrivedAt', eb.val(now)),
          },
    )
    .where('alarmId', '=', alarmId)
    .where(
      'helperKey',
      '=',
      transaction
        .selectFrom('members')
        .select('key')
        .where('id', '=', helperId),
    )
    .where('state', '<>', 'declined')
    .returning(['helperKey', 'state', 'isConfirmedBySender'])
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'helper_not_going',
          'helperId is not in state going or arrived',
        ),
    );
}

/** Returns `null` if the alarm had already ended, or is concealed from the confirming sender. */
async function storeConfirmation(
  transaction: Database,
  confirmation: Confirmation,
) {
  const { alarmId, now } = confirmation;
  const alarm = await lockActiveAlarm(transaction, alarmId);
  if (!alarm || (alarm.concealedAt && confirmation.isBySender)) {
    return null;
  }
  const { helperKey, state, isConfirmedBySender } = await updatePairing(
    transaction,
    confirmation,
  );
  if (state !== 'arrived' || !isConfirmedBySender) {
    return { helperKey, endEvents: null };
  }
  const endEvents = await storeAlarmEnd(transaction, {
    alarmId,
    state: 'resolved_contact',
    endedAt: now,
    resolvedByHelperKey: helperKey,
  });
  return { helperKey, endEvents };
}

async function publishPairing(
  context: ServerContext,
  alarmId: string,
  helperKey: number,
): Promise<void> {
  scheduleSenderUpdate(context, alarmId);
  const [alarm] = await readReceivedAlarms(context, {
    memberKey: helperKey,
    alarmId,
  });
  if (alarm) {
    context.hub.publish([helperKey], { type: 'response.updated', alarm });
  }
}

/** Records one side of a pairing. The second side, in either order, ends the alarm. */
export async function confirmContact(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
  helperId: string,
): Promise<Alarm> {
  const { role } = await getAlarm(context, caller, alarmId);
  const isBySender = role === 'sender';
  if (!isBySender && helperId !== caller.memberId) {
    throw new RequestError(
      'forbidden',
      "A helper's helperId must be her own id",
    );
  }
  const confirmation = {
    alarmId,
    helperId,
    isBySender,
    now: context.clock.now(),
  };
  const result = await context.db
    .transaction()
    .execute(transaction => storeConfirmation(transaction, confirmation));
  if (result?.endEvents) {
    await publishAlarmEnd(context, result.endEvents);
  } else if (result) {
    await publishPairing(context, alarmId, result.helperKey);
  }
  return getAlarm(context, caller, alarmId);
}
