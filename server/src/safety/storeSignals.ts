import type { SignalKind } from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';

const MAX_SENDS_PER_KIND = 5;

export interface SignalKey {
  alarmId: string;
  memberKey: number;
  kind: SignalKind;
}

/** Requires the alarm's lock. Returns `false` for a repeat, which changes nothing. */
export async function storeSignal(
  transaction: Database,
  signalKey: SignalKey,
  sentAt: Date,
): Promise<boolean> {
  const { alarmId, kind } = signalKey;
  const signal = await transaction
    .insertInto('signals')
    .values({ ...signalKey, sentAt })
    .onConflict(conflict =>
      conflict
        .columns(['memberKey', 'alarmId', 'kind'])
        .doUpdateSet({
          sentAt,
          isRetracted: false,
          sendCount: sql`signals.send_count + 1`,
        })
        .where('signals.isRetracted', '=', true),
    )
    .returning('sendCount')
    .executeTakeFirst();
  if (!signal) {
    return false;
  }
  if (signal.sendCount > MAX_SENDS_PER_KIND) {
    throw new RequestError(
      'signal_limit_reached',
      `A member can send ${kind} ${MAX_SENDS_PER_KIND} times per alarm`,
    );
  }
  await transaction
    .insertInto('signalTotals')
    .values({ alarmId, kind, count: 1, sentAt })
    .onConflict(conflict =>
      conflict
        .columns(['alarmId', 'kind'])
        .doUpdateSet({ sentAt, count: sql`signal_totals.count + 1` }),
    )
    .execute();
  return true;
}

/** Requires the alarm's lock. Returns `false` if there was no signal to retract. */
export async function storeRetraction(
  transaction: Database,
  signalKey: SignalKey,
): Promise<boolean> {
  const { alarmId, memberKey, kind } = signalKey;
  const { numUpdatedRows } = await transaction
    .updateTable('signals')
    .set({ isRetracted: true })
    .where(eb => eb.and({ ...signalKey, isRetracted: false }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    return false;
  }
  await transaction
    .updateTable('signalTotals')
    .set({ count: sql`count - 1` })
    .where(eb => eb.and({ alarmId, kind }))
    .execute();
  await transaction
    .deleteFrom('notices')
    .where('subjectKey', '=', memberKey)
    .where(sql<boolean>`event @> ${{ alarmId, kind }}::jsonb`)
    .execute();
  return true;
}
