import type { ReceivedAlarm } from '@bavn/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { batchCalls } from '../db/batchCalls';
import type { Database } from '../db/database';
import { excludedKeys } from '../safety/exclusions';
import { selectSentSignalKinds } from '../safety/readSignals';
import { selectSnapshots, toSnapshot } from './alarmSnapshot';
import { linkedCircleKeys } from './audience';
import { wasAlerted } from './recipients';

interface AlarmQuery {
  memberKey: number;
  /** Omitted: every active alarm. */
  alarmId?: string;
}

/** One row for each alarm and each of `memberKeys` who may read it as a recipient. */
function selectReadableAlarms(db: Database, memberKeys: number[], now: Date) {
  const readerKey = sql.ref<number>('reader.key');
  const isCircle = sql<boolean>`${readerKey} = ANY(alarms.circle_keys)`;
  const isRecipient = sql`CASE WHEN ${isCircle} THEN ${readerKey} = ANY(${linkedCircleKeys}) ELSE ${wasAlerted(readerKey)} END`;
  const readers = sql<{
    key: number;
  }>`(SELECT DISTINCT unnest(${memberKeys}::integer[]) AS key)`;
  return selectSnapshots(db, now)
    .crossJoin(readers.as('reader'))
    .leftJoin('alarmResponses as response', join =>
      join
        .onRef('response.alarmId', '=', 'alarms.id')
        .onRef('response.helperKey', '=', 'reader.key'),
    )
    .select([
      'reader.key as readerKey',
      isCircle.as('isCircle'),
      'response.state as responseState',
      'response.helperCode',
      'response.isConfirmedBySender',
      selectSentSignalKinds(readerKey).as('sentSignalKinds'),
    ])
    .where(
      sql<boolean>`CASE WHEN ${isRecipient} THEN ${readerKey} <> ALL(${excludedKeys}) END`,
    )
    .orderBy('alarms.startedAt', 'desc');
}

/** Runs one statement for each distinct `alarmId` in a batch. */
const readRowsInBatch = batchCalls(
  async ({ db, clock }: ServerContext, queries: readonly AlarmQuery[]) => {
    const readAt = clock.now();
    async function readEntry(alarmId: string | undefined) {
      const memberKeys = queries
        .filter(query => query.alarmId === alarmId)
        .map(query => query.memberKey);
      const rows = await selectReadableAlarms(db, memberKeys, readAt)
        .where(eb =>
          alarmId
            ? eb('alarms.id', '=', alarmId)
            : eb('alarms.state', '=', sql.lit('active')),
        )
        .execute();
      return [alarmId, rows] as const;
    }
    const alarmIds = new Set(queries.map(query => query.alarmId));
    const entries = await Promise.all([...alarmIds].map(readEntry));
    return { readAt, rowsByAlarmId: new Map(entries) };
  },
);

/** The alarms that match `query` and that the member may read as a recipient. */
export async function readReceivedAlarms(
  context: ServerContext,
  query: AlarmQuery,
): Promise<ReceivedAlarm[]> {
  const { readAt, rowsByAlarmId } = await readRowsInBatch(context, query);
  const rows = rowsByAlarmId.get(query.alarmId) ?? [];
  return rows
    .filter(row => row.readerKey === query.memberKey)
    .map(row => {
      const canReadPosition =
        row.isCircle ||
        (row.state === 'active' && row.responseState !== 'declined');
      return {
        ...toSnapshot(row, readAt),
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
