import type { WalkEntry } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { createCursorFilter, SOURCE_ROW_LIMIT } from './paging';

export async function listWalkEntries(
  { db }: ServerContext,
  caller: Caller,
  cursor: string | undefined,
): Promise<WalkEntry[]> {
  const rows = await db
    .selectFrom('walks')
    .select(['id', 'state', 'startedAt', 'endedAt'])
    .where('walkerKey', '=', caller.memberKey)
    .where('endedAt', 'is not', null)
    .$narrowType<{ state: WalkEntry['state']; endedAt: Date }>()
    .where(createCursorFilter('walks', cursor))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(SOURCE_ROW_LIMIT)
    .execute();
  return rows.map(row => ({
    ...row,
    kind: 'walk',
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
  }));
}
