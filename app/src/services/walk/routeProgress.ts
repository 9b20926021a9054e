import {
  type Coordinates,
  getDistanceM,
  getPathLengthM,
  projectOntoSegment,
} from '@bavn/protocol';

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
