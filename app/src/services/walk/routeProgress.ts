import { type Coordinates, getDistanceM } from '@bavn/protocol';

/** The point of the segment from `start` to `end` that is nearest to `position`. */
function projectOntoSegment(
  position: Coordinates,
  start: Coordinates,
  end: Coordinates,
): Coordinates {
  const lengthM = getDistanceM(start, end);
  if (lengthM === 0) {
    return start;
  }
  // The law of cosines gives the offset along the segment.
  const offsetM =
    (getDistanceM(start, position) ** 2 -
      getDistanceM(end, position) ** 2 +
      lengthM ** 2) /
    (2 * lengthM);
  const fraction = Math.min(Math.max(offsetM / lengthM, 0), 1);
  return {
    lat: start.lat + fraction * (end.lat - start.lat),
    lng: start.lng + fraction * (end.lng - start.lng),
  };
}

/** Splits `path` at its point nearest to `position`. */
export function splitPath(path: Coordinates[], position: Coordinates | null) {
  let nearest:
    { point: Coordinates; endIndex: number; distanceM: number } | undefined;
  for (const [endIndex, end] of path.entries()) {
    const start = path[endIndex - 1];
    if (start && position) {
      const point = projectOntoSegment(position, start, end);
      const distanceM = getDistanceM(position, point);
      if (!nearest || distanceM < nearest.distanceM) {
        nearest = { point, endIndex, distanceM };
      }
    }
  }
  return nearest
    ? {
        passedPath: [...path.slice(0, nearest.endIndex), nearest.point],
        remainingPath: [nearest.point, ...path.slice(nearest.endIndex)],
      }
    : { passedPath: [], remainingPath: path };
}

function getPathLengthM(path: Coordinates[]): number {
  return path.reduce(
    (lengthM, point, index) =>
      lengthM + getDistanceM(path[index - 1] ?? point, point),
    0,
  );
}

/** The fraction of `path`, from 0 to 1, that lies behind `position`. */
export function getPathProgress(
  path: Coordinates[],
  position: Coordinates | null,
): number {
  const lengthM = getPathLengthM(path);
  return lengthM === 0
    ? 0
    : Math.min(
        getPathLengthM(splitPath(path, position).passedPath) / lengthM,
        1,
      );
}
