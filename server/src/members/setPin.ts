import type { Member } from '@bavn/protocol';
import { findActiveAlarm } from '../alarms/findActiveAlarm';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { findRunningWalk } from '../walks/findRunningWalk';
import { getMember } from './getMember';
import { consumePinGrant } from './pinGrant';
import { comparePin, hashPin, serializePinOperation } from './pinHash';
import { verifyPin } from './verifyPin';

interface PinHashes {
  pinHash?: string;
  duressPinHash?: null;
}

/**
 * Refusing a `pin` that equals the duress PIN would reveal it. During an alarm or a walk, when
 * the change may be forced, both PINs stay as they are. Otherwise the duress PIN is removed.
 */
async function computePinHashes(
  { db, keys }: ServerContext,
  memberKey: number,
  pin: string,
): Promise<PinHashes> {
  const pinHash = await hashPin(keys, pin);
  const { duressPinHash } = await db
    .selectFrom('members')
    .select('duressPinHash')
    .where('key', '=', memberKey)
    .executeTakeFirstOrThrow();
  // Also compares without a duress PIN, for an equal duration.
  const isMatch = await comparePin(keys, pin, duressPinHash ?? pinHash);
  if (!duressPinHash || !isMatch) {
    return { pinHash };
  }
  const alarmOrWalk =
    (await findActiveAlarm(db, memberKey)) ??
    (await findRunningWalk(db, memberKey));
  return alarmOrWalk ? {} : { pinHash, duressPinHash: null };
}

/** Also lifts the lockout. A new PIN cannot end a concealed alarm, since the change may be forced. */
async function replacePinHashes(
  transaction: Database,
  memberKey: number,
  hashes: PinHashes,
): Promise<void> {
  await transaction
    .updateTable('members')
    .set({ ...hashes, pinAttemptCount: 0, pinLockedUntil: null })
    .where('key', '=', memberKey)
    .execute();
  if (hashes.pinHash) {
    await transaction
      .updateTable('alarms')
      .set({ isPinReplaced: true })
      .where('senderKey', '=', memberKey)
      .where('state', '=', 'active')
      .where('concealedAt', 'is not', null)
      .execute();
  }
}

/** Consumes the session's grant. Resolves `false` when the member has a PIN and there is no grant. */
function storePinHashes(
  { db, clock }: ServerContext,
  caller: Caller,
  hashes: PinHashes,
): Promise<boolean> {
  return db.transaction().execute(async transaction => {
    if (await consumePinGrant(transaction, caller, clock.now())) {
      await replacePinHashes(transaction, caller.memberKey, hashes);
      return true;
    }
    const { numUpdatedRows } = await transaction
      .updateTable('members')
      .set({ ...hashes, pinAttemptCount: 0 })
      .where('key', '=', caller.memberKey)
      .where('pinHash', 'is', null)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  });
}

/** Replaces the PIN without a session. The caller must have verified a fresh broker sign-in. */
export async function resetPin(
  context: ServerContext,
  memberKey: number,
  pin: string,
): Promise<void> {
  const hashes = await serializePinOperation(memberKey, () =>
    computePinHashes(context, memberKey, pin),
  );
  await context.db
    .transaction()
    .execute(transaction => replacePinHashes(transaction, memberKey, hashes));
}

export async function setPin(
  context: ServerContext,
  caller: Caller,
  pin: string,
): Promise<Member> {
  const hashes = await serializePinOperation(caller.memberKey, () =>
    computePinHashes(context, caller.memberKey, pin),
  );
  if (!(await storePinHashes(context, caller, hashes))) {
    // A retry after a lost response succeeds. Any other PIN counts towards the lockout.
    await verifyPin(context, caller.memberKey, pin).catch((error: unknown) => {
      throw error instanceof RequestError
        ? new RequestError(
            'pin_already_set',
            'Replacing the PIN requires POST /me/pin/grant',
          )
        : error;
    });
  }
  return getMember(context, caller.memberKey);
}
