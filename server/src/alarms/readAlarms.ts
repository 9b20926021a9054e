import type { Alarm, AlarmList, ReceivedAlarm, Trail } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { readTrail } from '../locations/trails';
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
    ])
    .where(eb => eb.and(filter))
    .where(
      sql<boolean>`CASE WHEN ${isCircle} THEN ${memberKey} = ANY(${linkedCircleKeys}) ELSE ${wasAlerted(memberKey)} END`,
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
      ownAlarm?.state === 'active'
        ? [ownAlarm, ...receivedAlarms]
        : receivedAlarms,
  };
}

/** The sender may always read the trail; the circle only if she was not confirmed safe. */
export async function getAlarmTrail(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<Trail> {
  const { role, state, endedAt, lastLocation } = await getAlarm(
    context,
    caller,
    alarmId,
  );
  if (role !== 'sender' && !(role === 'circle' && state === 'expired')) {
    throw new RequestError(
      'forbidden',
      `Role ${role} cannot read the trail in state ${state}`,
    );
  }
  // `lastLocation` is null from the end of the retention period, even if the sweep is late.
  const points = lastLocation ? await readTrail(context.db, alarmId) : [];
  if (role === 'circle' && endedAt) {
    return { points: points.filter(point => point.at <= endedAt) };
  }
  return { points };
}
