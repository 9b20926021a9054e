import type { Alarm, ResponseRequest } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { selectFreshPosition } from '../locations/presence';
import { createHelperCode } from './helperCode';
import { storeHelperLocation } from './helperLocation';
import { lockActiveAlarm } from './lockActiveAlarm';
import { getAlarm } from './readAlarms';
import { markRecipients } from './recipients';
import {
  scheduleProgressUpdate,
  scheduleSenderUpdate,
} from './scheduleUpdates';

interface ResponseChange extends ResponseRequest {
  alarmId: string;
  helperKey: number;
}

/** Requires the alarm's lock. A repeat changes nothing, and `going` leaves `arrived` as it is. */
async function upsertResponse(
  transaction: Database,
  { alarmId, helperKey, state }: ResponseChange,
  now: Date,
): Promise<void> {
  const previous = await transaction
    .selectFrom('alarmResponses')
    .select(['state', 'goingAt'])
    .where('alarmId', '=', alarmId)
    .where('helperKey', '=', helperKey)
    .executeTakeFirst();
  const isGoing = state === 'going';
  const wasGoing = previous !== undefined && previous.state !== 'declined';
  if (previous && wasGoing === isGoing) {
    return;
  }

  const isFirstGoing = isGoing && !previous?.goingAt;
  const columns = {
    state,
    isConfirmedBySender: false,
    isSharingLocation: isGoing,
    location: null,
    updatedAt: now,
    ...(isFirstGoing && {
      goingAt: now,
      helperCode: await createHelperCode(transaction, alarmId, helperKey),
    }),
  };
  await transaction
    .insertInto('alarmResponses')
    .values({ alarmId, helperKey, ...columns })
    .onConflict(conflict =>
      conflict.columns(['alarmId', 'helperKey']).doUpdateSet(columns),
    )
    .execute();
  if (isGoing) {
    await storeHelperLocation(
      transaction,
      { alarmId, helperKey },
      selectFreshPosition(helperKey, now),
    );
  }
  if (isGoing !== wasGoing) {
    await transaction
      .updateTable('alarms')
      .set(eb => ({ goingCount: eb('goingCount', '+', isGoing ? 1 : -1) }))
      .where('id', '=', alarmId)
      .execute();
  }
  // A response proves receipt, even if the acknowledgement was lost.
  await markRecipients(transaction, alarmId, 'reachedKeys', [helperKey]);
}

/** Stores and publishes a response. Returns `false` if the alarm has ended. */
export async function applyResponse(
  context: ServerContext,
  change: ResponseChange,
): Promise<boolean> {
  const isActive = await context.db.transaction().execute(async transaction => {
    const alarm = await lockActiveAlarm(transaction, change.alarmId);
    if (alarm) {
      await upsertResponse(transaction, change, context.clock.now());
    }
    return alarm !== undefined;
  });
  if (isActive) {
    scheduleSenderUpdate(context, change.alarmId);
    scheduleProgressUpdate(context, change.alarmId);
  }
  return isActive;
}

export async function respondToAlarm(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
  { state }: ResponseRequest,
): Promise<Alarm> {
  const { role } = await getAlarm(context, caller, alarmId);
  if (role === 'sender') {
    throw new RequestError(
      'forbidden',
      'The sender cannot respond to her own alarm',
    );
  }
  if (
    !(await applyResponse(context, {
      alarmId,
      helperKey: caller.memberKey,
      state,
    }))
  ) {
    throw new RequestError('alarm_ended', 'The alarm is no longer active');
  }
  const alarm = await getAlarm(context, caller, alarmId);
  context.hub.publish([caller.memberKey], { type: 'response.updated', alarm });
  return alarm;
}
