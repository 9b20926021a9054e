import { expect, test } from 'vitest';
import { closeCoastlines, joinPaths } from '../../maps/basemap/rings';

const bounds = { south: 0, west: 0, north: 10, east: 10 };
const southPoint = [-1, 5];
const centerPoint = [5, 5];
const northPoint = [11, 5];

test('joined paths keep the direction of the first', () => {
  const [path] = joinPaths([
    [centerPoint, northPoint],
    [centerPoint, southPoint],
  ]);
  expect([path[0], path.at(-1)]).toEqual([southPoint, northPoint]);
});

test.each([
  ['northward', 'eastern', [southPoint, centerPoint, northPoint], 10],
  ['southward', 'western', [northPoint, centerPoint, southPoint], 0],
])(
  'a %s coastline is closed along the %s border',
  (_direction, _side, coastline, borderLng) => {
    const [ring] = closeCoastlines([coastline], bounds);
    expect(new Set(ring.map(([, lng]) => lng))).toEqual(
      new Set([5, borderLng]),
    );
  },
);
