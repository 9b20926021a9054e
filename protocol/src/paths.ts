import { type Coordinates, getDistanceM } from './geo';

export function getPathLengthM(path: Coordinates[]): number {
  return path.reduce(
    (sum, point, index) => sum + getDistanceM(path[index - 1] ?? point, point),
    0,
  );
}

/** The point between `start` and `end` that is nearest to `position`. */
export function projectOntoSegment(
  position: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const lngWeight = Math.cos((position.lat * Math.PI) / 180) ** 2;
  const latDelta = end.lat - start.lat;
  const lngDelta = end.lng - start.lng;
  const squaredLength = latDelta ** 2 + lngDelta ** 2 * lngWeight;
  if (squaredLength === 0) {
    return start;
  }
  const dotProduct =
    (position.lat - start.lat) * latDelta +
    (position.lng - start.lng) * lngDelta * lngWeight;
  const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength));
  return {
    lat: start.lat + latDelta * fraction,
    lng: start.lng + lngDelta * fraction,
  };
}
