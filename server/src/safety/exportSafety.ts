import type { SafetyExport } from '@bavn/protocol';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { readBlockList } from './readBlocks';
import { readSuspension } from './suspensions';

async function exportSignals(
  db: Database,
  memberKey: number,
): Promise<SafetyExport['signals']> {
  const rows = await db
    .selectFrom('signals')
    .select(['alarmId', 'kind', 'sentAt', 'isRetracted'])
    .where('memberKey', '=', memberKey)
    .orderBy('sentAt')
    .execute();
  return rows.map(row => ({ ...row, sentAt: row.sentAt.toISOString() }));
}

async function exportMisuseReports(
  db: Database,
  reporterKey: number,
): Promise<SafetyExport['misuseReports']> {
  const rows = await db
    .selectFrom('misuseReports')
    .leftJoin('members', 'members.key', 'reportedKey')
    .select([
      'alarmId',
      'members.id as memberId',
      'reason',
      'misuseReports.createdAt',
    ])
    .where('reporterKey', '=', reporterKey)
    .orderBy('misuseReports.createdAt')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function exportSafety(
  context: ServerContext,
  memberKey: number,
): Promise<SafetyExport> {
  const { db } = context;
  const { blocks, candidates } = await readBlockList(context, memberKey);
  return {
    ...(await readSuspension(db, memberKey)),
    blocks,
    blockCandidates: candidates,
    signals: await exportSignals(db, memberKey),
    misuseReports: await exportMisuseReports(db, memberKey),
  };
}
