import { createHmac } from 'node:crypto';
import bcrypt from 'bcrypt';
import type { Keys } from '../../src/secrets';

const MIN_BCRYPT_COST = 4;

/**
 * Returns the stored form of `pin` at bcrypt's lowest cost. A comparison takes its cost
 * from the hash, so a fixture's PIN is cheap to check. A PIN set by a route has the full cost.
 */
export function hashFixturePin(keys: Keys, pin: string): string {
  const mac = createHmac('sha256', keys.pin).update(pin).digest('base64');
  return bcrypt.hashSync(mac, MIN_BCRYPT_COST);
}
