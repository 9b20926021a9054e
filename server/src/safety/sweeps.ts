import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { deleteExpiredFormerLinks } from './encounters';
import { excludedKeys } from './exclusions';
import { removeFromAlarm } from './removeFromAlarm';

/** Covers a suspension, which the operator's process cannot publish, and a response that raced a block. */
async function removeExcludedHelpers(context: ServerContext): Promise<void> {
  const helpers = await context.db
    .selectFrom('alarms')
    .innerJoin(
      sql<{ key: number }>`unnest(${excludedKeys})`.as<'denied'>(
        sql`denied (key)`,
      ),
      join => join.onTrue(),
    )
    .innerJoin('alarmResponses', join =>
      join
        .onRef('alarmId', '=', 'alarms.id')
        .onRef('helperKey', '=', 'denied.key'),
    )
    .select(['alarmId', 'senderKey', 'helperKey as memberKey'])
    .where('alarms.state', '=', 'active')
    .where('alarmResponses.state', '<>', 'declined')
    .execute();
  for (const helper of helpers) {
    await removeFromAlarm(context, helper);
  }
}

export const safetySweeps = { removeExcludedHelpers, deleteExpiredFormerLinks };
