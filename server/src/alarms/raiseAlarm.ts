import type { AlarmRequest, OwnAlarm } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { revealAlarm } from '../duress/concealment';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { datePoint, isFreshAt } from '../locations/datePoint';
import { reportLocation } from '../locations/reportLocation';
import type { AlarmSnapshot } from './alarmSnapshot';
import { deliverAlarm } from './deliverAlarm';
import { findActiveAlarm } from './findActiveAlarm';
import { insertAlarm, type InsertResult } from './insertAlarm';
import { postponeAlarmExpiry } from './postponeAlarmExpiry';
import { readOwnAlarm } from './readOwnAlarm';

/** The alarm that `request` repeats: the caller's alarm with its id, else her active one, which it reveals. */
async function findRepeatedAlarm(
  context: ServerContext,
  caller: Caller,
  request: AlarmRequest,
): Promise<OwnAlarm | undefined> {
  const alarmWithSameId = await readOwnAlarm(context, request.id);
  if (alarmWithSameId?.sender.id === caller.memberId) {
    return alarmWithSameId;
  }
  await revealAlarm(context.db, caller.memberKey, request.id);
  const activeAlarm = await findActiveAlarm(context.db, caller.memberKey);
  return activeAlarm && readOwnAlarm(context, activeAlarm.id);
}

/** A repeat counts as the sender's activity, and may hold a newer position. */
async function applyRepeatedRequest(
  context: ServerContext,
  caller: Caller,
  alarm: OwnAlarm,
  { sentAt, location }: AlarmRequest,
): Promise<OwnAlarm> {
  await postponeAlarmExpiry(context, alarm.id);
  if (location) {
    await reportLocation(context, caller, {
      sentAt,
      points: [{ ...location, parentId: alarm.id }],
    });
  }
  return (await readOwnAlarm(context, alarm.id)) ?? alarm;
}

/** Alerts the recipients of a committed alarm, without reading it back. */
export function publishNewAlarm(
  context: ServerContext,
  caller: Caller,
  result: InsertResult,
  { id, now, duressAt }: { id: string; now: Date; duressAt?: Date },
): OwnAlarm {
  const { circleKeys, nearbyKeys } = result;
  const alertedCount = circleKeys.length + nearbyKeys.length;
  const snapshot: AlarmSnapshot = {
    id,
    state: 'active',
    sender: { id: caller.memberId, displayName: result.displayName },
    startedAt: now.toISOString(),
    endedAt: null,
    resolvedByHelperId: null,
    lastLocation: result.location,
    goingCount: 0,
    duressAt: duressAt?.toISOString(),
    readAt: now.toISOString(),
  };
  deliverAlarm(context, snapshot, { circleKeys, nearbyKeys });
  if (alertedCount === 0) {
    context.metrics.alarmsWithoutRecipients.inc();
  }
  return {
    ...snapshot,
    role: 'sender',
    alertedCount,
    reachedCount: 0,
    helpers: [],
  };
}

/** Idempotent. Returns the caller's active alarm, under its own id, if she already has one. */
export async function raiseAlarm(
  context: ServerContext,
  caller: Caller,
  request: AlarmRequest,
): Promise<OwnAlarm> {
  const { id, location, sentAt } = request;
  const recordFanOutDuration = context.metrics.fanOutDuration.startTimer();
  const now = context.clock.now();
  const datedPoint = location && datePoint(location, sentAt, now);
  const point =
    datedPoint && isFreshAt(datedPoint.position, now) ? datedPoint : null;
  const result = await insertAlarm(context.sosDb, caller, { id, point, now });
  if (!result) {
    throw new RequestError('unauthenticated', 'The session has been revoked');
  }

  if (result.isInserted) {
    const alarm = publishNewAlarm(context, caller, result, { id, now });
    recordFanOutDuration();
    return alarm;
  }

  const repeatedAlarm = await findRepeatedAlarm(context, caller, request);
  if (repeatedAlarm) {
    return applyRepeatedRequest(context, caller, repeatedAlarm, request);
  }
  if (!result.hasAccess) {
    throw new RequestError(
      'subscription_expired',
      'Raising an alarm requires a subscription',
    );
  }
  if (await isIdInUse(context, id)) {
    throw new RequestError('conflict', `id ${id} is already in use`);
  }
  // The active alarm that prevented the insert has ended since.
  return raiseAlarm(context, caller, request);
}

async function isIdInUse({ db }: ServerContext, id: string): Promise<boolean> {
  const rows = await db
    .selectFrom('alarms')
    .select('id')
    .where('id', '=', id)
    .union(
      db
        .selectFrom('trails')
        .select('parentId as id')
        .where('parentId', '=', id),
    )
    .execute();
  return rows.length > 0;
}
