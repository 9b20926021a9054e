import type { Trail } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { readTrail } from '../locations/trails';
import { getAlarm } from './readAlarms';

/** The sender may always read the trail; the circle only if she was not confirmed safe. */
export async function getAlarmTrail(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<Trail> {
  const { db, clock } = context;
  const { role, state, endedAt } = await getAlarm(context, caller, alarmId);
  if (role !== 'sender' && !(role === 'circle' && state === 'expired')) {
    throw new RequestError(
      'forbidden',
      `Role ${role} cannot read the trail in state ${state}`,
    );
  }
  // The retention period holds even if the sweep is late.
  const expiredTrail = await db
    .selectFrom('trails')
    .select('parentId')
    .where('parentId', '=', alarmId)
    .where('deleteAt', '<=', clock.now())
    .executeTakeFirst();
  const source = role === 'sender' ? 'senderLocationPoints' : 'locationPoints';
  const points = expiredTrail ? [] : await readTrail(db, alarmId, source);
  if (role === 'circle' && endedAt) {
    return { points: points.filter(point => point.at <= endedAt) };
  }
  return { points };
}
