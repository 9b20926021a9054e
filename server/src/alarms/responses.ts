import type { Alarm, ResponseRequest } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import { createAlarmEndedError, RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { lockActiveAlarm } from './lockActiveAlarm';
import { getAlarm } from './readAlarms';
import {
  scheduleProgressUpdate,
  scheduleSenderUpdate,
} from './scheduleUpdates';
import { storeResponses } from './storeResponses';

interface ResponseChange extends ResponseRequest {
  alarmId: string;
  helperKey: number;
}

/** Of several changes by one helper, the last counts. Returns `false` if the alarm has ended. */
async function applyAlarmResponses(
  context: ServerContext,
  alarmId: string,
  changes: ResponseChange[],
): Promise<boolean> {
  const states = new Map(
    changes.map(({ helperKey, state }) => [helperKey, state]),
  );
  const isActive = await context.db.transaction().execute(async transaction => {
    const alarm = await lockActiveAlarm(transaction, alarmId);
    if (alarm) {
      await storeResponses(transaction, alarmId, states, context.clock.now());
    }
    return alarm !== undefined;
  });
  if (isActive) {
    scheduleSenderUpdate(context, alarmId);
    scheduleProgressUpdate(context, alarmId);
  }
  return isActive;
}

/** Takes each alarm's lock once per batch. Resolves with the ids of the alarms that are active. */
const applyResponseInBatch = batchCalls(
  async (context: ServerContext, changes: readonly ResponseChange[]) => {
    const alarmIds = [...new Set(changes.map(change => change.alarmId))];
    const activeFlags = await Promise.all(
      alarmIds.map(alarmId =>
        applyAlarmResponses(
          context,
          alarmId,
          changes.filter(change => change.alarmId === alarmId),
        ),
      ),
    );
    return alarmIds.filter((_, index) => activeFlags[index]);
  },
);

/** Stores and publishes a response. Returns `false` if the alarm has ended. */
export async function applyResponse(
  context: ServerContext,
  change: ResponseChange,
): Promise<boolean> {
  const activeAlarmIds = await applyResponseInBatch(context, change);
  return activeAlarmIds.includes(change.alarmId);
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
  const change = { alarmId, helperKey: caller.memberKey, state };
  if (!(await applyResponse(context, change))) {
    throw createAlarmEndedError();
  }
  const alarm = await getAlarm(context, caller, alarmId);
  context.hub.publish([caller.memberKey], { type: 'response.updated', alarm });
  return alarm;
}
