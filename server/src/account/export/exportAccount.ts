import type { AccountExport } from '@bavn/protocol';
import { readCircle } from '../../circle/readCircle';
import type { ServerContext } from '../../context';
import { verifyPin } from '../../members/verifyPin';
import { exportSafety } from '../../safety/exportSafety';
import {
  exportAlarms,
  exportRecordings,
  exportResponses,
} from './exportAlarms';
import {
  exportMember,
  exportProblemReports,
  exportPurchases,
} from './exportMember';
import { exportWalks } from './exportWalks';

/** A new kind of personal data gets a line here and a field in `accountExportSchema`. */
async function readSections(
  context: ServerContext,
  memberKey: number,
): Promise<AccountExport> {
  return {
    exportedAt: context.clock.now().toISOString(),
    member: await exportMember(context, memberKey),
    circle: (await readCircle(context.db, memberKey)).links,
    alarms: await exportAlarms(context, memberKey),
    responses: await exportResponses(context, memberKey),
    walks: await exportWalks(context, memberKey),
    recordings: await exportRecordings(context, memberKey),
    safety: await exportSafety(context, memberKey),
    purchases: await exportPurchases(context, memberKey),
    problemReports: await exportProblemReports(context, memberKey),
  };
}

/** Reads every section from one database snapshot. */
export async function exportAccount(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<AccountExport> {
  await verifyPin(context, memberKey, pin);
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(db => readSections({ ...context, db }, memberKey));
}
