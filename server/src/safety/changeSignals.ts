import { randomUUID } from 'node:crypto';
import {
  type Alarm,
  listSendableSignalKinds,
  type SignalKind,
} from '@bavn/protocol';
import { readAudience } from '../alarms/audience';
import { lockActiveAlarm } from '../alarms/lockActiveAlarm';
import { getAlarm } from '../alarms/readAlarms';
import {
  scheduleProgressUpdate,
  scheduleSenderUpdate,
} from '../alarms/scheduleUpdates';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createAlarmEndedError, RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { deliverNotice, type Notice, storeNotice } from '../realtime/notices';
import { type SignalKey, storeRetraction, storeSignal } from './storeSignals';

/** Both updates are coalesced, so the fan-out does not grow with the number of signals. */
function publishSignals(context: ServerContext, alarmId: string): void {
  scheduleSenderUpdate(context, alarmId);
  scheduleProgressUpdate(context, alarmId);
}

async function storeSignalNotice(
  transaction: Database,
  { sender }: Alarm,
  { alarmId, memberKey, kind }: SignalKey,
  now: Date,
): Promise<Notice> {
  const { noticeKeys } = await readAudience(transaction, alarmId);
  const notice: Notice = {
    recipientKeys: noticeKeys,
    subjectKey: memberKey,
    event: {
      type: 'alarm.signal',
      noticeId: randomUUID(),
      alarmId,
      sender,
      kind,
    },
  };
  await storeNotice(transaction, notice, now);
  return notice;
}

/** Idempotent. */
export async function sendSignal(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
  kind: SignalKind,
): Promise<Alarm> {
  const alarm = await getAlarm(context, caller, alarmId);
  if (alarm.state !== 'active') {
    throw createAlarmEndedError();
  }
  if (!listSendableSignalKinds(alarm).includes(kind)) {
    throw new RequestError(
      'forbidden',
      `The caller's role and response do not allow ${kind}`,
    );
  }

  const signalKey = { alarmId, memberKey: caller.memberKey, kind };
  const now = context.clock.now();
  const { isStored, notice } = await context.db
    .transaction()
    .execute(async transaction => {
      if (!(await lockActiveAlarm(transaction, alarmId))) {
        throw createAlarmEndedError();
      }
      const isStored = await storeSignal(transaction, signalKey, now);
      const needsNotice = alarm.role === 'sender' && isStored;
      return {
        isStored,
        notice: needsNotice
          ? await storeSignalNotice(transaction, alarm, signalKey, now)
          : null,
      };
    });
  if (isStored) {
    publishSignals(context, alarmId);
  }
  if (notice) {
    context.backgroundTasks.start(() => deliverNotice(context, notice));
  }
  return getAlarm(context, caller, alarmId);
}

/** Stores and publishes a retraction. No effect once the alarm has ended. */
export async function applyRetraction(
  context: ServerContext,
  signalKey: SignalKey,
): Promise<void> {
  const isRetracted = await context.db
    .transaction()
    .execute(async transaction =>
      (await lockActiveAlarm(transaction, signalKey.alarmId))
        ? storeRetraction(transaction, signalKey)
        : false,
    );
  if (isRetracted) {
    publishSignals(context, signalKey.alarmId);
  }
}

/** Idempotent. */
export async function retractSignal(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
  kind: SignalKind,
): Promise<Alarm> {
  const { state } = await getAlarm(context, caller, alarmId);
  if (state !== 'active') {
    throw createAlarmEndedError();
  }
  await applyRetraction(context, {
    alarmId,
    memberKey: caller.memberKey,
    kind,
  });
  return getAlarm(context, caller, alarmId);
}
