import type { AccountExport } from '@bavn/protocol';
import type { ServerContext } from '../../context';
import { readTrail } from '../../locations/trails';

export async function exportWalks(
  { db }: ServerContext,
  memberKey: number,
): Promise<AccountExport['walks']> {
  const rows = await db
    .selectFrom('walks')
    .leftJoin('walkPlans', 'walkId', 'walks.id')
    .selectAll('walks')
    .select('plan')
    .where('walkerKey', '=', memberKey)
    .orderBy('startedAt')
    .execute();

  const walks: AccountExport['walks'] = [];
  for (const row of rows) {
    walks.push({
      id: row.id,
      state: row.state,
      arrivalMethod: row.arrivalMethod,
      destination: row.plan?.destination ?? null,
      path: row.plan?.path ?? [],
      startedAt: row.startedAt.toISOString(),
      etaAt: row.etaAt.toISOString(),
      graceMin: row.graceMin,
      endedAt: row.endedAt?.toISOString() ?? null,
      batteryLevel: row.batteryLevel,
      // The plan and the trail are deleted together.
      trail: row.plan ? await readTrail(db, row.id) : [],
    });
  }
  return walks;
}
