import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Keys } from '../secrets';

const BCRYPT_COST = 10;

/** Half of libuv's four threads. A new database connection needs one, for DNS and SCRAM. */
const limitConcurrency = pLimit(2);

const queuesByMemberKey = new Map<number, LimitFunction>();

/**
 * Runs one member's operations one at a time. Her PIN changes could otherwise fill the shared
 * queue, and a running check, which counts as a wrong attempt, could lock out its own retry.
 */
export function serializePinOperation<Result>(
  memberKey: number,
  operation: () => Promise<Result>,
): Promise<Result> {
  const enqueue = queuesByMemberKey.get(memberKey) ?? pLimit(1);
  queuesByMemberKey.set(memberKey, enqueue);
  return enqueue(() =>
    operation().finally(() => {
      if (enqueue.pendingCount === 0) {
        queuesByMemberKey.delete(memberKey);
      }
    }),
  );
}

/** A PIN has too few values to resist offline search, so it is keyed before hashing. */
function computePinMac(keys: Keys, pin: string): string {
  return createHmac('sha256', keys.pin).update(pin).digest('base64');
}

export function hashPin(keys: Keys, pin: string): Promise<string> {
  return limitConcurrency(() =>
    bcrypt.hash(computePinMac(keys, pin), BCRYPT_COST),
  );
}

export function comparePin(
  keys: Keys,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  return limitConcurrency(() =>
    bcrypt.compare(computePinMac(keys, pin), pinHash),
  );
}
