import type { HistoryPage } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Caller } from '../identity/sessions';
import { listAlarmEntries } from './alarmEntries';
import { createPage } from './paging';
import { listWalkEntries } from './walkEntries';

export async function listHistory(
  context: ServerContext,
  caller: Caller,
  cursor: string | undefined,
): Promise<HistoryPage> {
  const entries = await Promise.all([
    listAlarmEntries(context, caller, cursor),
    listWalkEntries(context, caller, cursor),
  ]);
  return createPage(entries.flat());
}
