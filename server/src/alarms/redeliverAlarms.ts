import { sql } from 'kysely';
import pMap from 'p-map';
import type { ServerContext } from '../context';
import { getRedeliveryTime, preparePushes, sendPushes } from '../realtime/push';
import { readActiveSnapshot } from './alarmSnapshot';
import { readAudience } from './audience';
import { createDeliveries } from './deliverAlarm';
import { markRecipients, selectLockedAlarmId } from './recipients';

/** A wait for one alarm's row lock must not delay the redelivery of all the others. */
const REDELIVERY_CONCURRENCY = 4;

/** Postponing `redeliver_at` leases the due buckets to this server. */
async function leaseUnreachedKeys(
  { db, clock }: ServerContext,
  alarmId: string,
): Promise<number[]> {
  const now = clock.now();
  const unreachedKeys = sql`
    SELECT unnest(member_keys) EXCEPT SELECT unnest(reached_keys || pushed_keys)
  `;
  const { rows } = await sql<{ keys: number[] }>`
    UPDATE alarm_recipients SET redeliver_at = CASE
      WHEN EXISTS (${unreachedKeys}) THEN ${getRedeliveryTime(now)}::timestamptz
    END
    WHERE alarm_id = ${selectLockedAlarmId(alarmId)} AND redeliver_at <= ${now}
    RETURNING to_json(ARRAY(${unreachedKeys})) AS keys
  `.execute(db);
  return rows.flatMap(({ keys }) => keys);
}

async function redeliverAlarm(
  context: ServerContext,
  alarmId: string,
): Promise<void> {
  const unreachedKeys = new Set(await leaseUnreachedKeys(context, alarmId));
  if (unreachedKeys.size === 0) {
    return;
  }
  const snapshot = await readActiveSnapshot(context, alarmId);
  if (!snapshot) {
    return;
  }
  const audience = await readAudience(context.db, alarmId);
  const circleKeys = audience.circleKeys.filter(key => unreachedKeys.has(key));
  const nearbyKeys = audience.nearbyKeys.filter(key => unreachedKeys.has(key));
  context.hub.publish([...circleKeys, ...nearbyKeys], { type: 'resync' });
  const deliveries = createDeliveries(snapshot, { circleKeys, nearbyKeys });
  const pushes = await preparePushes(context, deliveries, 'all');
  // A push that hangs must not delay the next alarm or the next sweep.
  context.backgroundTasks.start(async () => {
    const { failedKeys } = await sendPushes(context, pushes);
    await markRecipients(
      context.db,
      alarmId,
      'pushedKeys',
      [...unreachedKeys].filter(key => !failedKeys.has(key)),
    );
  });
}

/** Covers a half-open socket, a failed push, and a crash between the commit and the send. */
export async function redeliverAlarms(context: ServerContext): Promise<void> {
  const alarms = await context.db
    .selectFrom('alarms')
    .innerJoin('alarmRecipients', 'alarmId', 'id')
    .select('id')
    .distinct()
    .where('state', '=', 'active')
    .where('redeliverAt', '<=', context.clock.now())
    .execute();
  await pMap(
    alarms,
    ({ id }) =>
      redeliverAlarm(context, id).catch((err: unknown) =>
        context.log.error({ err }, 'alarm redelivery failed'),
      ),
    { concurrency: REDELIVERY_CONCURRENCY },
  );
}
