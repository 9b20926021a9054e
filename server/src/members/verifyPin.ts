import { MAX_PIN_ATTEMPTS, PIN_LOCKOUT_MS } from '@bavn/protocol';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { createTryLaterError, RequestError } from '../http/RequestError';
import { comparePin, serializePinOperation } from './pinHash';

type PinKind = 'regular' | 'duress';

/** Counts the attempt before hashing, so concurrent requests cannot exceed `MAX_PIN_ATTEMPTS`. */
function reserveAttempt({ db, clock }: ServerContext, memberKey: number) {
  return db.transaction().execute(async transaction => {
    const member = await transaction
      .selectFrom('members')
      .select([
        'pinHash',
        'duressPinHash',
        'pinAttemptCount',
        'pinLockedUntil',
        'isPinAttemptsResetPending',
        'pinAttemptsResetAt',
      ])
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

    const isResetDue =
      member.isPinAttemptsResetPending &&
      (!member.pinAttemptsResetAt ||
        addMilliseconds(member.pinAttemptsResetAt, PIN_LOCKOUT_MS) <= now);
    const pinAttemptCount =
      member.pinLockedUntil || isResetDue ? 1 : member.pinAttemptCount + 1;
    const pinLockedUntil =
      pinAttemptCount < MAX_PIN_ATTEMPTS
        ? null
        : addMilliseconds(now, PIN_LOCKOUT_MS);
    await transaction
      .updateTable('members')
      .set({
        pinAttemptCount,
        pinLockedUntil,
        ...(isResetDue && {
          isPinAttemptsResetPending: false,
          pinAttemptsResetAt: now,
        }),
      })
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

/** Undoes `reserveAttempt`, and keeps the earlier wrong attempts counted. */
async function releaseAttempt(db: Database, memberKey: number): Promise<void> {
  await db
    .updateTable('members')
    .set(eb => ({
      pinAttemptCount: eb('pinAttemptCount', '-', 1),
      pinLockedUntil: null,
    }))
    .where('key', '=', memberKey)
    .where('pinAttemptCount', '>', 0)
    .execute();
}

/** Leaves the attempt counted, also for a match. */
async function matchPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<PinKind> {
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
  return isRegular ? 'regular' : 'duress';
}

/**
 * Accepts either PIN, for ending an alarm or a walk. Both request a reset of the lockout counter,
 * so that it does not tell them apart. `reserveAttempt` applies at most one per `PIN_LOCKOUT_MS`:
 * repeated endings with the duress PIN would otherwise allow unlimited guesses.
 * Call it outside any transaction: a rollback would undo the counted attempt.
 * @throws RequestError `pin_wrong`, `pin_locked` or `pin_not_set`.
 */
export function identifyPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<PinKind> {
  return serializePinOperation(memberKey, async () => {
    const pinKind = await matchPin(context, memberKey, pin);
    await releaseAttempt(context.db, memberKey);
    await context.db
      .updateTable('members')
      .set({ isPinAttemptsResetPending: true })
      .where('key', '=', memberKey)
      .where('pinAttemptCount', '>', 0)
      .execute();
    return pinKind;
  });
}

/**
 * Requires the regular PIN. The duress PIN leaves the lockout counter unchanged, as a
 * request that fails in an outage does. Call it outside any transaction.
 * @throws RequestError `unavailable` for the duress PIN, and the errors of `identifyPin`.
 */
export function verifyPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<void> {
  return serializePinOperation(memberKey, async () => {
    if ((await matchPin(context, memberKey, pin)) === 'duress') {
      await releaseAttempt(context.db, memberKey);
      throw createTryLaterError();
    }
    await context.db
      .updateTable('members')
      .set({ pinAttemptCount: 0, pinLockedUntil: null })
      .where('key', '=', memberKey)
      .execute();
  });
}
