import { DAY_MS, type ProblemReportRequest } from '@bavn/protocol';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';

const MAX_REPORTS_PER_DAY = 20;

export async function createProblemReport(
  { db, clock }: ServerContext,
  memberKey: number,
  report: ProblemReportRequest,
): Promise<void> {
  const createdAt = clock.now();
  await db.transaction().execute(async transaction => {
    // The lock serializes the count with the member's concurrent reports.
    await transaction
      .selectFrom('members')
      .select('key')
      .where('key', '=', memberKey)
      .forNoKeyUpdate()
      .execute();
    const recentReports = await transaction
      .selectFrom('problemReports')
      .select('id')
      .where('memberKey', '=', memberKey)
      .where('createdAt', '>', subMilliseconds(createdAt, DAY_MS))
      .execute();
    if (recentReports.length >= MAX_REPORTS_PER_DAY) {
      throw new RequestError(
        'rate_limited',
        `A member can send ${MAX_REPORTS_PER_DAY} reports in 24 hours`,
      );
    }
    await transaction
      .insertInto('problemReports')
      .values({ ...report, memberKey, createdAt })
      .execute();
  });
}
