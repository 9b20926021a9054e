import type { Member } from '@bavn/protocol';
import { getSubscription } from '../billing/getSubscription';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';

/** The member's own view of the account. */
export async function getMember(
  { db, clock }: ServerContext,
  memberKey: number,
): Promise<Member> {
  const row = await db
    .selectFrom('members')
    .selectAll()
    .where('key', '=', memberKey)
    .executeTakeFirstOrThrow(
      () => new RequestError('unauthenticated', 'The member has been deleted'),
    );
  return {
    id: row.id,
    displayName: row.displayName,
    alertRadiusKm: row.alertRadiusKm,
    language: row.language,
    hasPin: row.pinHash !== null,
    trialEndsAt: row.trialEndsAt.toISOString(),
    subscription: getSubscription(row, clock.now()),
    createdAt: row.createdAt.toISOString(),
  };
}
