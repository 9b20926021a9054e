import type { AccountExport, Position } from '@bavn/protocol';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { getMember } from '../../members/getMember';

async function readLastLocation(
  db: Database,
  memberKey: number,
): Promise<Position | null> {
  const row = await db
    .selectFrom('presences')
    .select(['lat', 'lng', 'accuracyM', 'locatedAt as at'])
    .where('memberKey', '=', memberKey)
    .where('locatedAt', 'is not', null)
    .$narrowType<Record<'lat' | 'lng' | 'accuracyM' | 'at', NotNull>>()
    .executeTakeFirst();
  return row ? { ...row, at: row.at.toISOString() } : null;
}

export async function exportMember(
  context: ServerContext,
  memberKey: number,
): Promise<AccountExport['member']> {
  const member = await getMember(context, memberKey);
  const { pseudonymId } = await context.db
    .selectFrom('members')
    .select('pseudonymId')
    .where('key', '=', memberKey)
    .executeTakeFirstOrThrow();
  const lastLocation = await readLastLocation(context.db, memberKey);
  return { ...member, pseudonymId, lastLocation };
}

export async function exportPurchases(
  { db }: ServerContext,
  memberKey: number,
): Promise<AccountExport['purchases']> {
  const rows = await db
    .selectFrom('purchases')
    .select(['plan', 'periodEndsAt', 'willRenew'])
    .where('memberKey', '=', memberKey)
    .orderBy('periodEndsAt')
    .execute();
  return rows.map(row => ({
    ...row,
    periodEndsAt: row.periodEndsAt.toISOString(),
  }));
}

export async function exportProblemReports(
  { db }: ServerContext,
  memberKey: number,
): Promise<AccountExport['problemReports']> {
  const rows = await db
    .selectFrom('problemReports')
    .select(['text', 'appVersion', 'createdAt'])
    .where('memberKey', '=', memberKey)
    .orderBy('createdAt')
    .execute();
  return rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
