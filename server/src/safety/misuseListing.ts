import { sql } from 'kysely';
import type { Database } from '../db/database';

async function listReportLines(
  db: Database,
  maxCount: number,
): Promise<string[]> {
  const reports = await db
    .selectFrom('misuseReports as report')
    .innerJoin('members as reporter', 'reporter.key', 'report.reporterKey')
    .leftJoin(
      'members as reported',
      'reported.identityHash',
      'report.reportedIdentityHash',
    )
    .select([
      'report.id',
      'report.createdAt',
      'report.alarmId',
      'report.reason',
      'reporter.id as reporterId',
      'reported.id as reportedId',
      'report.reportedRole',
      sql<number>`(
        SELECT count(DISTINCT reporter_key)::integer FROM misuse_reports
        WHERE reported_identity_hash = report.reported_identity_hash
      )`.as('reporterCount'),
    ])
    .orderBy('report.createdAt', 'desc')
    .limit(maxCount)
    .execute();
  return reports.flatMap(report => [
    `${report.createdAt.toISOString()}  ${report.reason}  alarm ${report.alarmId ?? '(deleted)'}`,
    `  about ${report.reportedRole} ${report.reportedId ?? '(deleted)'} (distinct reporters: ${report.reporterCount})`,
    `  report ${report.id} from member ${report.reporterId}`,
  ]);
}

async function listSuspensionLines(db: Database): Promise<string[]> {
  const members = await db
    .selectFrom('suspensions')
    .innerJoin('members', 'members.identityHash', 'suspensions.identityHash')
    .select(['members.id', 'suspensions.createdAt'])
    .orderBy('suspensions.createdAt', 'desc')
    .execute();
  return members.map(
    ({ id, createdAt }) => `${createdAt.toISOString()}  member ${id}`,
  );
}

function formatSection(heading: string, lines: string[]): string {
  return lines.length > 0
    ? [`${heading}:`, ...lines].join('\n')
    : `${heading}: none.`;
}

/** The newest `maxCount` reports and every suspended member. It holds no text that a member wrote. */
export async function createMisuseListing(
  db: Database,
  maxCount: number,
): Promise<string> {
  return [
    formatSection('Misuse reports', await listReportLines(db, maxCount)),
    formatSection('Suspended members', await listSuspensionLines(db)),
  ].join('\n\n');
}
