import type { AlarmEndState, AlarmEntry } from '@bavn/protocol';
import type { InferResult } from 'kysely';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { createCursorFilter, SOURCE_ROW_LIMIT } from './paging';

function selectEndedAlarms({ db, clock }: ServerContext, caller: Caller) {
  return db
    .selectFrom('senderAlarms as alarms')
    .leftJoin('members as helper', 'helper.key', 'alarms.resolvedByHelperKey')
    .select(builder => [
      'alarms.id',
      'alarms.state',
      'alarms.startedAt',
      'alarms.endedAt',
      'helper.id as helperId',
      'helper.displayName as helperName',
      builder
        .selectFrom('senderRecordings as recordings')
        .select('recordings.deleteAt')
        .whereRef('recordings.alarmId', '=', 'alarms.id')
        .where('recordings.deleteAt', '>', clock.now())
        .limit(1)
        .as('recordingDeleteAt'),
    ])
    .where('alarms.senderKey', '=', caller.memberKey)
    .where('alarms.state', '!=', 'active')
    .$narrowType<{ state: AlarmEndState; endedAt: Date }>();
}

type AlarmRow = InferResult<ReturnType<typeof selectEndedAlarms>>[number];

function toAlarmEntry(row: AlarmRow): AlarmEntry {
  return {
    kind: 'alarm',
    id: row.id,
    state: row.state,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt.toISOString(),
    resolvedBy: row.helperId
      ? { id: row.helperId, displayName: row.helperName }
      : null,
    recordingDeleteAt: row.recordingDeleteAt?.toISOString() ?? null,
  };
}

export async function listAlarmEntries(
  context: ServerContext,
  caller: Caller,
  cursor: string | undefined,
): Promise<AlarmEntry[]> {
  const rows = await selectEndedAlarms(context, caller)
    .where(createCursorFilter('alarms', cursor))
    .orderBy('alarms.startedAt', 'desc')
    .orderBy('alarms.id', 'desc')
    .limit(SOURCE_ROW_LIMIT)
    .execute();
  return rows.map(toAlarmEntry);
}

export async function getAlarmEntry(
  context: ServerContext,
  caller: Caller,
  alarmId: string,
): Promise<AlarmEntry> {
  const row = await selectEndedAlarms(context, caller)
    .where('alarms.id', '=', alarmId)
    .executeTakeFirstOrThrow(
      () =>
        new RequestError(
          'not_found',
          `The caller has no ended alarm ${alarmId}`,
        ),
    );
  return toAlarmEntry(row);
}
