import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import type { Keys } from '../secrets';

const BCRYPT_COST = 10;

/** A PIN has too few values to resist offline search, so it is keyed before hashing. */
function computePinMac(keys: Keys, pin: string): string {
  return createHmac('sha256', keys.pin).update(pin).digest('base64');
}

export function hashPin(keys: Keys, pin: string): Promise<string> {
  return bcrypt.hash(computePinMac(keys, pin), BCRYPT_COST);
}

export function comparePin(
  keys: Keys,
  pin: string,
  pinHash: string,
): Promise<boolean> {
  return bcrypt.compare(computePinMac(keys, pin), pinHash);
}
