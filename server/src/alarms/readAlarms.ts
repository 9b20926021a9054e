import type { Alarm, AlarmList } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { readOwnAlarm } from './readOwnAlarm';
import { readReceivedAlarms } from './readReceivedAlarms';

const readActiveIdsBySenderKey = batchCalls(
  async (db: Database, senderKeys: readonly number[]) => {
    const { rows } = await sql<{ senderKey: number; id: string }>`
      SELECT sender_key, id FROM alarms WHERE sender_key = ANY(${senderKeys}) AND state = 'active'
    `.execute(db);
    return new Map(rows.map(({ senderKey, id }) => [senderKey, id]));
  },
);

/** @throws RequestError `not_found` unless the caller is the sender or a recipient. */
export async function getAlarm(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<Alarm> {
  const [receivedAlarm] = await readReceivedAlarms(context, {
    memberKey: caller.memberKey,
    alarmId,
  });
  if (receivedAlarm) {
    return receivedAlarm;
  }
  const ownAlarm = await readOwnAlarm(context, alarmId);
  if (ownAlarm?.sender.id !== caller.memberId) {
    throw new RequestError('not_found', 'No readable alarm has this id');
  }
  return ownAlarm;
}

/** The active alarms that the caller raised or was alerted to, her own first. */
export async function listAlarms(
  context: ServerContext,
  { memberKey }: Caller,
): Promise<AlarmList> {
  const [activeIds, receivedAlarms] = await Promise.all([
    readActiveIdsBySenderKey(context.db, memberKey),
    readReceivedAlarms(context, { memberKey }),
  ]);
  const ownAlarmId = activeIds.get(memberKey);
  const ownAlarm = ownAlarmId
    ? await readOwnAlarm(context, ownAlarmId)
    : undefined;
  return {
    alarms:
      ownAlarm?.state === 'active' || ownAlarm?.isConcealed
        ? [ownAlarm, ...receivedAlarms]
        : receivedAlarms,
  };
}
