import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  EARTH_RADIUS_M,
  getBearingDegrees,
  getDistanceM,
  offsetCoordinates,
} from '../src/geo';

const COPENHAGEN = { lat: 55.6761, lng: 12.5683 };

test('the distance from Copenhagen to Aarhus is 157 km', () => {
  expect(
    getDistanceM(COPENHAGEN, { lat: 56.1629, lng: 10.2039 }) / 1000,
  ).toBeCloseTo(157, 0);
});

test('the distance to the antipode is half the circumference', () => {
  const antipode = { lat: -COPENHAGEN.lat, lng: COPENHAGEN.lng - 180 };

  expect(getDistanceM(COPENHAGEN, antipode)).toBeCloseTo(
    Math.PI * EARTH_RADIUS_M,
    0,
  );
});

test('an offset of up to 1 km gives that distance', () => {
  const offsetArbitrary = fc.integer({ min: -1000, max: 1000 });
  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (northM, eastM) => {
      const target = offsetCoordinates(COPENHAGEN, { northM, eastM });

      expect(getDistanceM(COPENHAGEN, target)).toBeCloseTo(
        Math.hypot(northM, eastM),
        0,
      );
    }),
  );
});

test.each([
  { offset: { northM: 100 }, bearing: 0 },
  { offset: { eastM: 100 }, bearing: 90 },
  { offset: { northM: -100 }, bearing: 180 },
  { offset: { northM: 100, eastM: -100 }, bearing: 315 },
])('the offset $offset has the bearing $bearing', ({ offset, bearing }) => {
  expect(
    getBearingDegrees(COPENHAGEN, offsetCoordinates(COPENHAGEN, offset)),
  ).toBeCloseTo(bearing, 1);
});
