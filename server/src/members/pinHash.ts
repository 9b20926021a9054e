import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';
import type { Keys } from '../secrets';

const BCRYPT_COST = 10;

/** Half of libuv's four threads. A new database connection needs one, for DNS and SCRAM. */
const limitConcurrency = pLimit(2);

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
