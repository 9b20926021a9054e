import type { Suspension } from '@bavn/protocol';
import type { Database } from '../db/database';

async function getIdentityHash(
  db: Database,
  memberId: string,
): Promise<Buffer> {
  const { identityHash } = await db
    .selectFrom('members')
    .select('identityHash')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new Error(`No member has id ${memberId}`));
  return identityHash;
}

/** Returns `false` if the member was already suspended. */
export async function suspendMember(
  db: Database,
  memberId: string,
  createdAt: Date,
): Promise<boolean> {
  const inserted = await db
    .insertInto('suspensions')
    .values({ identityHash: await getIdentityHash(db, memberId), createdAt })
    .onConflict(conflict => conflict.doNothing())
    .returning('createdAt')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Returns `false` if the member was not suspended. */
export async function reinstateMember(
  db: Database,
  memberId: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('suspensions')
    .where('identityHash', '=', await getIdentityHash(db, memberId))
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
