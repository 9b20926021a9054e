import { offsetCoordinates } from '@bavn/protocol';
import fc from 'fast-check';
import {
  getPathProgress,
  splitPath,
} from '../../../src/services/walk/routeProgress';

const getPoint = (northM: number, eastM = 0) =>
  offsetCoordinates({ lat: 55.6761, lng: 12.5683 }, { northM, eastM });
const path = [getPoint(0), getPoint(300), getPoint(300), getPoint(1000)];

test('progress is the projection of the position onto the path', () => {
  fc.assert(
    fc.property(
      fc.nat(1000),
      fc.integer({ min: -50, max: 50 }),
      (northM, eastM) => {
        expect(getPathProgress(path, getPoint(northM, eastM))).toBeCloseTo(
          northM / 1000,
          2,
        );
      },
    ),
  );
});

test('progress stops at the end of the path', () => {
  expect(getPathProgress(path, getPoint(1200))).toBeCloseTo(1);
});

test('without a position the whole path remains', () => {
  expect(splitPath(path, null)).toEqual({
    passedPath: [],
    remainingPath: path,
  });
});
