import { expect, test } from 'vitest';
import * as protocol from '../src';

// Other tests import these constants, so only a literal detects a changed value.
test.each([
  ['ALARM_EXPIRY_MS', 2 * 3_600_000],
  ['CHUNK_DURATION_MS', 10_000],
  ['DEFAULT_GRACE_MIN', 10],
  ['INVITE_CODE_LENGTH', 8],
  ['LOCATION_INTERVAL_MS', { alarm: 5000, walk: 15_000, idle: 5 * 60_000 }],
  ['MIN_ALERT_RADIUS_KM', 0.5],
  ['MAX_ALERT_RADIUS_KM', 10],
  ['MIN_PIN_LENGTH', 4],
  ['MAX_PIN_LENGTH', 6],
  ['MAX_PIN_ATTEMPTS', 5],
  ['PIN_LOCKOUT_MS', 60_000],
  ['PRESENCE_MAX_AGE_MS', 15 * 60_000],
  ['RECORDING_RETENTION_MS', 48 * 3_600_000],
] as const)('%s is %j', (name, expected) => {
  expect(protocol[name]).toEqual(expected);
});
