import type { Suspension } from '@bavn/protocol';
import type { Database } from '../db/database';

/** A misuse report's id stands for the reported member, whose account may be deleted. */
async function getIdentityHash(
  db: Database,
  memberOrReportId: string,
): Promise<Buffer> {
  const { identityHash } = await db
    .selectFrom('members')
    .select('identityHash')
    .where('id', '=', memberOrReportId)
    .unionAll(
      db
        .selectFrom('misuseReports')
        .select('reportedIdentityHash as identityHash')
        .where('id', '=', memberOrReportId),
    )
    .executeTakeFirstOrThrow(
      () => new Error(`No member or misuse report has id ${memberOrReportId}`),
    );
  return identityHash;
}

/** Returns `false` if the member was already suspended. */
export async function suspendMember(
  db: Database,
  memberOrReportId: string,
  createdAt: Date,
): Promise<boolean> {
  const inserted = await db
    .insertInto('suspensions')
    .values({
      identityHash: await getIdentityHash(db, memberOrReportId),
      createdAt,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('createdAt')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Returns `false` if the member was not suspended. */
export async function reinstateMember(
  db: Database,
  memberOrReportId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('suspensions')
    .where('identityHash', '=', await getIdentityHash(db, memberOrReportId))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function readSuspension(
  db: Database,
  memberKey: number,
): Promise<Suspension> {
  const suspension = await db
    .selectFrom('suspensions')
    .innerJoin('members', 'members.identityHash', 'suspensions.identityHash')
    .select('suspensions.createdAt')
    .where('members.key', '=', memberKey)
    .executeTakeFirst();
  return { suspendedAt: suspension?.createdAt.toISOString() ?? null };
}
