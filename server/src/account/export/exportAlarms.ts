import type { AccountExport } from '@bavn/protocol';
import { selectAlertedAlarmIds } from '../../alarms/recipients';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { readTrail } from '../../locations/trails';
import { toStoredChunk } from '../../recordings/readChunks';

/** Only the helpers whose names the sender may read. */
function listNamedHelpers(db: Database, senderKey: number) {
  return db
    .selectFrom('alarms')
    .innerJoin('senderAlarmResponses as alarmResponses', 'alarmId', 'alarms.id')
    .innerJoin('members', 'members.key', 'helperKey')
    .select(['alarmId', 'members.id', 'displayName', 'alarmResponses.state'])
    .where('senderKey', '=', senderKey)
    .where('alarmResponses.state', 'in', ['going', 'arrived'])
    .orderBy('goingAt')
    .execute();
}

export async function exportAlarms(
  { db }: ServerContext,
  memberKey: number,
): Promise<AccountExport['alarms']> {
  const rows = await db
    .selectFrom('senderAlarms as alarms')
    .leftJoin('members', 'members.key', 'resolvedByHelperKey')
    .leftJoin('trails', 'trails.parentId', 'alarms.id')
    .selectAll('alarms')
    .select(['members.id as resolvedByHelperId', 'trails.parentId as trailId'])
    .where('senderKey', '=', memberKey)
    .orderBy('alarms.startedAt')
    .execute();
  const helpers = await listNamedHelpers(db, memberKey);

  const alarms: AccountExport['alarms'] = [];
  for (const row of rows) {
    alarms.push({
      id: row.id,
      state: row.state,
      startedAt: row.startedAt.toISOString(),
      endedAt: row.endedAt?.toISOString() ?? null,
      duressAt: row.duressAt?.toISOString(),
      resolvedByHelperId: row.resolvedByHelperId,
      helpers: helpers.filter(({ alarmId }) => alarmId === row.id),
      trail: row.trailId ? await readTrail(db, row.trailId) : [],
    });
  }
  return alarms;
}

export async function exportResponses(
  { db }: ServerContext,
  memberKey: number,
): Promise<AccountExport['responses']> {
  const rows = await db
    .selectFrom('alarms')
    .leftJoin('alarmResponses', join =>
      join.onRef('alarmId', '=', 'alarms.id').on('helperKey', '=', memberKey),
    )
    .select([
      'alarms.id',
      'startedAt',
      'alarmResponses.state',
      'distanceKm',
      'goingAt',
      'arrivedAt',
    ])
    .where('alarms.id', '=', eb => eb.fn.any(selectAlertedAlarmIds(memberKey)))
    .orderBy('startedAt')
    .execute();
  return rows.map(row => ({
    alarmId: row.id,
    state: row.state ?? 'notified',
    distanceKm: row.distanceKm,
    alarmStartedAt: row.startedAt.toISOString(),
    goingAt: row.goingAt?.toISOString() ?? null,
    arrivedAt: row.arrivedAt?.toISOString() ?? null,
  }));
}

export async function exportRecordings(
  { db, clock, settings }: ServerContext,
  memberKey: number,
): Promise<AccountExport['recordings']> {
  const rows = await db
    .selectFrom('senderRecordings as recordings')
    .innerJoin('alarms', 'alarms.id', 'alarmId')
    .selectAll('recordings')
    .where('senderKey', '=', memberKey)
    .where('deleteAt', '>', clock.now())
    .orderBy('alarms.startedAt')
    .orderBy('seq')
    .execute();
  return rows.map(row => ({
    ...toStoredChunk(row),
    alarmId: row.alarmId,
    url: `${settings.PUBLIC_URL}/alarms/${row.alarmId}/recordings/${row.seq}`,
  }));
}
