import { offsetCoordinates } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceGeofence, hasArrived } from '../../src/walks/geofence';

const destination = { lat: 55.6761, lng: 12.5683 };
const now = new Date('2027-01-07T01:14:00Z');
const initialState = { hasBeenOutsideGeofence: false, geofenceFixCount: 0 };

function applyFixes(
  fixes: { distanceM: number; accuracyM?: number; ageS?: number }[],
  state = initialState,
) {
  const positions = fixes.map(({ distanceM, accuracyM = 10, ageS = 0 }) => ({
    ...offsetCoordinates(destination, { northM: distanceM }),
    accuracyM,
    at: new Date(now.getTime() - ageS * 1000).toISOString(),
  }));
  return advanceGeofence(state, destination, positions, now);
}

test.each([
  [{ distanceM: 49, accuracyM: 50, ageS: 44 }, true],
  [{ distanceM: 51 }, false],
  [{ distanceM: 0, accuracyM: 51 }, false],
  [{ distanceM: 0, ageS: 45 }, false],
])('two fixes of %j arrive: %s', (fix, expected) => {
  expect(hasArrived(applyFixes([{ distanceM: 200 }, fix, fix]))).toBe(expected);
});

test('a fix outside restarts the count', () => {
  expect(
    hasArrived(applyFixes([200, 10, 80, 10].map(distanceM => ({ distanceM })))),
  ).toBe(false);
});

test('a walk that never leaves the geofence never arrives', () => {
  const fixes = fc.array(
    fc.record({ distanceM: fc.nat(49), accuracyM: fc.nat(100) }),
  );
  fc.assert(
    fc.property(fixes, insideFixes => !hasArrived(applyFixes(insideFixes))),
  );
});

test('the state does not depend on how fixes are batched', () => {
  const fixes = fc.array(
    fc.record({
      distanceM: fc.nat(150),
      accuracyM: fc.nat(70),
      ageS: fc.nat(60),
    }),
  );
  fc.assert(
    fc.property(fixes, fixes, (firstBatch, secondBatch) => {
      expect(applyFixes(secondBatch, applyFixes(firstBatch))).toEqual(
        applyFixes([...firstBatch, ...secondBatch]),
      );
    }),
  );
});
