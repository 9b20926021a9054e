import { offsetCoordinates } from '@bavn/protocol';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applySpeedFilter } from '../../src/locations/speedFilter';

const EMPTY_STATE = { lastLocation: null, outlier: null };

/** The position of report number `index`, at 5 s intervals. */
function createPosition(northM: number, index: number) {
  return {
    ...offsetCoordinates({ lat: 55.6761, lng: 12.5683 }, { northM }),
    accuracyM: 10,
    at: new Date(index * 5000).toISOString(),
  };
}

test('a car at 180 km/h is accepted', () => {
  const positions = [0, 250, 500, 750].map(createPosition);

  expect(applySpeedFilter(EMPTY_STATE, positions).acceptedPositions).toEqual(
    positions,
  );
});

test('two outliers that disagree are both rejected', () => {
  const positions = [0, 9000, -9000].map(createPosition);

  expect(applySpeedFilter(EMPTY_STATE, positions).lastLocation).toBe(
    positions[0],
  );
});

test('two outliers that agree but are not consecutive are both rejected', () => {
  const positions = [0, 9000, 5, 9000].map(createPosition);

  expect(applySpeedFilter(EMPTY_STATE, positions).lastLocation).toBe(
    positions[2],
  );
});

test('an accurate fix corrects a coarse one at once', () => {
  const positions = [
    { ...createPosition(0, 0), accuracyM: 1500 },
    createPosition(1200, 1),
  ];

  expect(applySpeedFilter(EMPTY_STATE, positions).lastLocation).toBe(
    positions[1],
  );
});

test('low accuracy does not justify a jump', () => {
  const positions = [
    createPosition(0, 0),
    { ...createPosition(1200, 1), accuracyM: 1500 },
  ];

  expect(applySpeedFilter(EMPTY_STATE, positions).lastLocation).toBe(
    positions[0],
  );
});

test('the result does not depend on how points are split into reports', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 2000 })),
      fc.nat(10),
      (offsetsM, splitIndex) => {
        const positions = offsetsM.map(createPosition);
        const first = applySpeedFilter(
          EMPTY_STATE,
          positions.slice(0, splitIndex),
        );
        const second = applySpeedFilter(first, positions.slice(splitIndex));

        expect([
          ...first.acceptedPositions,
          ...second.acceptedPositions,
        ]).toEqual(applySpeedFilter(EMPTY_STATE, positions).acceptedPositions);
      },
    ),
  );
});
