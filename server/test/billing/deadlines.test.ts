import { DAY_MS, MINUTE_MS } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getReverifyTime } from '../../src/billing/purchaseDeadlines';
import { getTrialEnd } from '../../src/billing/trial';

test.each([
  ['2027-01-07T12:00:00+01:00', '2027-04-07T12:00:00+02:00'],
  ['2026-11-30T12:00:00+01:00', '2027-02-28T12:00:00+01:00'],
  ['2027-11-30T12:00:00+01:00', '2028-02-29T12:00:00+01:00'],
  ['2026-12-01T00:30:00+01:00', '2027-03-01T00:30:00+01:00'],
])('a trial from %s ends at %s', (joinedAt, expectedEnd) => {
  expect(getTrialEnd(new Date(joinedAt))).toEqual(new Date(expectedEnd));
});

test('a purchase that can still renew is verified again after a minute to a day', () => {
  const verifiedAt = new Date('2027-01-07T00:00:00Z');
  fc.assert(
    fc.property(
      fc.integer({ min: -60 * DAY_MS, max: 366 * DAY_MS }),
      fc.boolean(),
      (remainingMs, willRenew) => {
        const periodEndsAt = new Date(verifiedAt.getTime() + remainingMs);
        const delayMs =
          Number(getReverifyTime({ periodEndsAt, willRenew }, verifiedAt)) -
          verifiedAt.getTime();
        expect(delayMs).toBeGreaterThanOrEqual(MINUTE_MS);
        expect(delayMs).toBeLessThanOrEqual(DAY_MS);
      },
    ),
  );
});
