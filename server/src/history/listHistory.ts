import type { HistoryPage } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { listAlarmEntries } from './alarmEntries';
import { createPage } from './paging';
import { listWalkEntries } from './walkEntries';

/** One function per kind of entry. */
const ENTRY_SOURCES = [listAlarmEntries, listWalkEntries];

export async function listHistory(
  context: ServerContext,
  caller: Caller,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const entries = await Promise.all(
    ENTRY_SOURCES.map(listEntries => listEntries(context, caller, cursor)),
  );
  return createPage(entries.flat());
}
