import type { ReceivedAlarm } from '@bavn/protocol';
import type { InferResult } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { signalTotals } from '../safety/readSignals';

/** The fields that the sender's view and the recipients' view share. */
export type AlarmSnapshot = Omit<ReceivedAlarm, 'role' | 'response'>;

export function selectSnapshots(db: Database, now: Date) {
  return db
    .selectFrom('alarms')
    .innerJoin('members as sender', 'sender.key', 'alarms.senderKey')
    .leftJoin(
      'members as resolver',
      'resolver.key',
      'alarms.resolvedByHelperKey',
    )
    .leftJoin('trails', join =>
      join
        .onRef('trails.parentId', '=', 'alarms.id')
        .on(eb =>
          eb('trails.deleteAt', 'is', null).or('trails.deleteAt', '>', now),
        ),
    )
    .select([
      'alarms.id',
      'alarms.state',
      'alarms.startedAt',
      'alarms.endedAt',
      'alarms.goingCount',
      'alarms.duressAt',
      'sender.id as senderId',
      'sender.displayName',
      'resolver.id as resolvedByHelperId',
      'trails.lastLocation',
      signalTotals.as('signals'),
    ]);
}

type SnapshotRow = InferResult<ReturnType<typeof selectSnapshots>>[number];

export function toSnapshot(row: SnapshotRow, readAt: Date): AlarmSnapshot {
  return {
    id: row.id,
    state: row.state,
    sender: { id: row.senderId, displayName: row.displayName },
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    resolvedByHelperId: row.resolvedByHelperId,
    lastLocation: row.lastLocation,
    goingCount: row.goingCount,
    duressAt: row.duressAt?.toISOString(),
    signals: row.signals ?? undefined,
    readAt: readAt.toISOString(),
  };
}

export async function readActiveSnapshot(
  { db, clock }: ServerContext,
  alarmId: string,
): Promise<AlarmSnapshot | undefined> {
  const now = clock.now();
  const row = await selectSnapshots(db, now)
    .where('alarms.id', '=', alarmId)
    .where('alarms.state', '=', 'active')
    .executeTakeFirst();
  return row && toSnapshot(row, now);
}
