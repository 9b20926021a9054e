import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS } from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ServerContext } from '../context';
import { createTryLaterError, RequestError } from '../http/RequestError';
import { comparePin } from './pinHash';

/** Counts the attempt before hashing, so concurrent requests cannot exceed `MAX_PIN_ATTEMPTS`. */
function reserveAttempt({ db, clock }: ServerContext, memberKey: number) {
  return db.transaction().execute(async transaction => {
    const member = await transaction
      .selectFrom('members')
      .select(['pinHash', 'duressPinHash', 'pinAttemptCount', 'pinLockedUntil'])
      .where('key', '=', memberKey)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!member?.pinHash) {
      throw new RequestError('pin_not_set', 'The member has no PIN');
    }
    const now = clock.now();
    if (member.pinLockedUntil && member.pinLockedUntil > now) {
      throw new RequestError(
        'pin_locked',
        'PIN entry is locked until retryAt',
        {
          retryAt: member.pinLockedUntil.toISOString(),
        },
      );
    }

    const pinAttemptCount = member.pinLockedUntil
      ? 1
      : member.pinAttemptCount + 1;
    const pinLockedUntil =
      pinAttemptCount < MAX_PIN_ATTEMPTS
        ? null
        : addMilliseconds(now, PIN_LOCKOUT_MS);
    await transaction
      .updateTable('members')
      .set({ pinAttemptCount, pinLockedUntil })
      .where('key', '=', memberKey)
      .execute();
    return {
      pinHash: member.pinHash,
      duressPinHash: member.duressPinHash,
      pinAttemptCount,
      pinLockedUntil,
    };
  });
}

/**
 * Both PINs take equal time, and reset the lockout counter alike.
 * Call it outside any transaction: a rollback would undo the counted attempt.
 * @throws RequestError `pin_wrong`, `pin_locked` or `pin_not_set`.
 */
export async function identifyPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<'regular' | 'duress'> {
  const attempt = await reserveAttempt(context, memberKey);
  // Always two comparisons, so that the duration does not tell whether a duress PIN exists.
  const [isRegular, isDuress] = await Promise.all([
    comparePin(context.keys, pin, attempt.pinHash),
    comparePin(context.keys, pin, attempt.duressPinHash ?? attempt.pinHash),
  ]);
  if (!isRegular && !isDuress) {
    throw new RequestError('pin_wrong', 'pin does not match', {
      remainingAttempts: MAX_PIN_ATTEMPTS - attempt.pinAttemptCount,
      retryAt: attempt.pinLockedUntil?.toISOString(),
    });
  }
  await context.db
    .updateTable('members')
    .set({ pinAttemptCount: 0, pinLockedUntil: null })
    .where('key', '=', memberKey)
    .execute();
  return isRegular ? 'regular' : 'duress';
}

/**
 * Requires the regular PIN. Call it outside any transaction.
 * @throws RequestError `unavailable` for the duress PIN, and the errors of `identifyPin`.
 */
export async function verifyPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<void> {
  if ((await identifyPin(context, memberKey, pin)) === 'duress') {
    throw createTryLaterError();
  }
}
