import {
  HOUR_MS,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_LIFETIME_MS,
  type InviteCode,
} from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { generateCode } from '../generateCode';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { hasBlocked } from '../safety/readBlocks';

const MAX_WRONG_GUESSES = 10;
const GUESS_WINDOW_MS = HOUR_MS;

/** Returns the caller's unused code, so that one already shared stays valid. */
export async function issueInviteCode(
  { db, clock }: ServerContext,
  { memberKey }: Caller,
): Promise<InviteCode> {
  const now = clock.now();
  await db
    .deleteFrom('inviteCodes')
    .where('memberKey', '=', memberKey)
    .where('expiresAt', '<=', now)
    .execute();
  const { code, expiresAt } = await db
    .insertInto('inviteCodes')
    .values({
      memberKey,
      code: generateCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH),
      expiresAt: addMilliseconds(now, INVITE_CODE_LIFETIME_MS),
    })
    // DO NOTHING would not return the existing row.
    .onConflict(conflict =>
      conflict.column('memberKey').doUpdateSet({ memberKey }),
    )
    .returning(['code', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Counts before the lookup, so concurrent guesses cannot exceed the limit. */
async function consumeGuess(
  { db, clock }: ServerContext,
  memberKey: number,
): Promise<void> {
  const { guessCount, resetsAt } = await db
    .insertInto('inviteCodeGuesses')
    .values({
      memberKey,
      guessCount: 1,
      resetsAt: addMilliseconds(clock.now(), GUESS_WINDOW_MS),
    })
    .onConflict(conflict =>
      conflict
        .column('memberKey')
        .doUpdateSet({ guessCount: sql`invite_code_guesses.guess_count + 1` }),
    )
    .returning(['guessCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (guessCount > MAX_WRONG_GUESSES) {
    throw new RequestError(
      'rate_limited',
      `More than ${MAX_WRONG_GUESSES} wrong invite codes in one hour`,
      { retryAt: resetsAt.toISOString() },
    );
  }
}

export function createInvalidCodeError(): RequestError {
  return new RequestError(
    'invite_code_invalid',
    'code is unknown, used or expired',
  );
}

/** A blocked requester gets the error of an unknown code, so that the block stays undisclosed. */
export async function assertNoBlock(
  db: Database,
  requesterKey: number,
  contactKey: number,
): Promise<void> {
  if (await hasBlocked(db, requesterKey, contactKey)) {
    throw new RequestError(
      'member_blocked',
      'The caller has blocked this member',
    );
  }
  if (await hasBlocked(db, contactKey, requesterKey)) {
    throw createInvalidCodeError();
  }
}

/** Returns the owner of `code`, without consuming it. */
export async function resolveInviteCode(
  context: ServerContext,
  { memberKey }: Caller,
  code: string,
) {
  const { db, clock } = context;
  await consumeGuess(context, memberKey);
  const member = await db
    .selectFrom('inviteCodes')
    .innerJoin('members', 'members.key', 'inviteCodes.memberKey')
    .select(['key', 'id', 'displayName'])
    .where('code', '=', code)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (!member) {
    throw createInvalidCodeError();
  }
  await assertNoBlock(db, memberKey, member.key);
  // Only wrong guesses count.
  await db
    .updateTable('inviteCodeGuesses')
    .set({ guessCount: sql`guess_count - 1` })
    .where('memberKey', '=', memberKey)
    .execute();
  if (member.key === memberKey) {
    throw new RequestError('invite_code_own', 'code belongs to the caller');
  }
  return member;
}
