import {
  MAX_QUEUED_POINT_COUNT,
  pointQueued,
  trackingSlice,
} from '../../../src/store/slices/trackingSlice';

function createPoint(index, parentId?) {
  return {
    lat: 55,
    lng: 12,
    accuracyM: 10,
    at: new Date(index).toISOString(),
    parentId,
  };
}

function queuePoint(queue, point) {
  return trackingSlice.reducer(
    { ...trackingSlice.getInitialState(), queue },
    pointQueued(point),
  ).queue;
}

test('only the newest idle point is kept', () => {
  const trailPoint = createPoint(0, 'alarm');

  expect(queuePoint([trailPoint, createPoint(1)], createPoint(2))).toEqual([
    trailPoint,
    createPoint(2),
  ]);
});

test('a full queue drops its oldest point', () => {
  const points = Array.from(
    { length: MAX_QUEUED_POINT_COUNT + 1 },
    (_item, index) => createPoint(index, 'alarm'),
  );

  expect(queuePoint(points.slice(0, -1), points.at(-1))).toEqual(
    points.slice(1),
  );
});
