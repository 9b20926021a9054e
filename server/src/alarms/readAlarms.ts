import type { Alarm, AlarmList, ReceivedAlarm } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { excludedKeys } from '../safety/exclusions';
import { selectSentSignalKinds } from '../safety/readSignals';
import { selectSnapshots, toSnapshot } from './alarmSnapshot';
import { linkedCircleKeys } from './audience';
import { findActiveAlarm } from './findActiveAlarm';
import { readOwnAlarm } from './readOwnAlarm';
import { wasAlerted } from './recipients';

/** The alarms that match `filter` and that the member may read as a recipient. */
export async function readReceivedAlarms(
  { db, clock }: ServerContext,
  memberKey: number,
  filter: { 'alarms.id': string } | { 'alarms.state': 'active' },
): Promise<ReceivedAlarm[]> {
  const now = clock.now();
  const isCircle = sql<boolean>`${memberKey} = ANY(alarms.circle_keys)`;
  const isRecipient = sql`CASE WHEN ${isCircle} THEN ${memberKey} = ANY(${linkedCircleKeys}) ELSE ${wasAlerted(memberKey)} END`;
  const rows = await selectSnapshots(db, now)
    .leftJoin('alarmResponses as response', join =>
      join
        .onRef('response.alarmId', '=', 'alarms.id')
        .on('response.helperKey', '=', memberKey),
    )
    .select([
      isCircle.as('isCircle'),
      'response.state as responseState',
      'response.helperCode',
      'response.isConfirmedBySender',
      selectSentSignalKinds(memberKey).as('sentSignalKinds'),
    ])
    .where(eb => eb.and(filter))
    .where(
      sql<boolean>`CASE WHEN ${isRecipient} THEN ${memberKey} <> ALL(${excludedKeys}) END`,
    )
    .orderBy('alarms.startedAt', 'desc')
    .execute();

  return rows.map(row => {
    const canReadPosition =
      row.isCircle ||
      (row.state === 'active' && row.responseState !== 'declined');
    return {
      ...toSnapshot(row, now),
      lastLocation: canReadPosition ? row.lastLocation : null,
      sentSignalKinds: row.sentSignalKinds ?? undefined,
      role: row.isCircle ? 'circle' : 'nearby',
      response: {
        state: row.responseState ?? 'notified',
        helperCode: row.helperCode,
        isConfirmedBySender: row.isConfirmedBySender ?? false,
      },
    };
  });
}

/** @throws RequestError `not_found` unless the caller is the sender or a recipient. */
export async function getAlarm(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<Alarm> {
  const [receivedAlarm] = await readReceivedAlarms(context, caller.memberKey, {
    'alarms.id': alarmId,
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
  const activeAlarm = await findActiveAlarm(context.db, memberKey);
  const ownAlarm = activeAlarm && (await readOwnAlarm(context, activeAlarm.id));
  const receivedAlarms = await readReceivedAlarms(context, memberKey, {
    'alarms.state': 'active',
  });
  return {
    alarms:
      ownAlarm?.state === 'active' || ownAlarm?.isConcealed
        ? [ownAlarm, ...receivedAlarms]
        : receivedAlarms,
  };
}
