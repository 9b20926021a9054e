import type { AlarmHistory, HelperEvent } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { Caller } from '../identity/sessions';
import { readTrail } from '../locations/trails';
import { getAlarmEntry } from './alarmEntries';

const MAX_LISTED_HELPERS = 50;

/** A helper who withdrew is left out: the sender sees only the names of those who were going or had arrived. */
async function listHelperEvents(
  db: Database,
  alarmId: string,
): Promise<HelperEvent[]> {
  const responses = await db
    .selectFrom('senderAlarmResponses as alarmResponses')
    .innerJoin('members', 'members.key', 'alarmResponses.helperKey')
    .select(['members.id', 'displayName', 'goingAt', 'arrivedAt', 'distanceKm'])
    .where('alarmId', '=', alarmId)
    .where('alarmResponses.state', 'in', ['going', 'arrived'])
    .orderBy('arrivedAt')
    .orderBy('goingAt')
    .limit(MAX_LISTED_HELPERS)
    .execute();

  const events: HelperEvent[] = [];
  for (const { goingAt, arrivedAt, distanceKm, ...helper } of responses) {
    if (goingAt) {
      const distanceM =
        distanceKm === null ? null : Math.round(distanceKm * 1000);
      events.push({
        type: 'going',
        at: goingAt.toISOString(),
        helper,
        distanceM,
      });
    }
    if (arrivedAt) {
      events.push({
        type: 'arrived',
        at: arrivedAt.toISOString(),
        helper,
        distanceM: null,
      });
    }
  }
  return events.sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
}

async function countAlertedMembers(
  db: Database,
  alarmId: string,
): Promise<number> {
  const { count } = await db
    .selectFrom('senderAlarms')
    .select('alertedCount as count')
    .where('id', '=', alarmId)
    .executeTakeFirstOrThrow();
  return count;
}

export async function getAlarmHistory(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<AlarmHistory> {
  const { db } = context;
  return {
    ...(await getAlarmEntry(context, caller, alarmId)),
    alertedCount: await countAlertedMembers(db, alarmId),
    helperEvents: await listHelperEvents(db, alarmId),
    trail: await readTrail(db, alarmId),
  };
}
