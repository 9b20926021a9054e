import type { Position } from './basemap';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

function isClosed(path: Position[]): boolean {
  return path[0] === path.at(-1);
}

/** Joins paths that share an end node, which is the same `Position` object. The first path keeps its direction. */
export function joinPaths(paths: Position[][]): Position[][] {
  const remainingPaths = new Set(paths);
  const extendEnd = (path: Position[]): Position[] => {
    const end = path.at(-1);
    const next = [...remainingPaths].find(
      other => other[0] === end || other.at(-1) === end,
    );
    if (!next || isClosed(path)) {
      return path;
    }
    remainingPaths.delete(next);
    return extendEnd([
      ...path,
      ...(next[0] === end ? next : next.toReversed()),
    ]);
  };

  const joinedPaths: Position[][] = [];
  for (const path of remainingPaths) {
    remainingPaths.delete(path);
    joinedPaths.push(extendEnd(extendEnd(path).toReversed()).toReversed());
  }
  return joinedPaths;
}

/** The parts of `path` inside `bounds`, each with the next point beyond the border. */
function clipPath(path: Position[], bounds: Bounds): Position[][] {
  const { south, west, north, east } = bounds;
  const isInside = ([lat, lng]: Position) =>
    lat > south && lat < north && lng > west && lng < east;
  const parts: Position[][] = [];
  path.slice(1).forEach((end, index) => {
    const start = path[index]!;
    const lastPart = parts.at(-1);
    if (lastPart && isInside(start)) {
      lastPart.push(end);
    } else if (isInside(start) || isInside(end)) {
      parts.push([start, end]);
    }
  });
  return parts;
}

/** The nearest point of the border, and its clockwise offset from the northwest corner, in sides. */
function projectOntoBorder([lat, lng]: Position, bounds: Bounds) {
  const { south, west, north, east } = bounds;
  const x = (lng - west) / (east - west);
  const y = (north - lat) / (north - south);
  const projections: { gap: number; offset: number; position: Position }[] = [
    { gap: y, offset: x, position: [north, lng] },
    { gap: 1 - x, offset: 1 + y, position: [lat, east] },
    { gap: 1 - y, offset: 3 - x, position: [south, lng] },
    { gap: x, offset: 4 - y, position: [lat, west] },
  ];
  return projections.reduce((a, b) => (b.gap < a.gap ? b : a));
}

/**
 * Turns coastlines into the rings of the sea. A coastline has the water on its
 * right, so one that leaves `bounds` continues clockwise along the border.
 */
export function closeCoastlines(
  coastlines: Position[][],
  bounds: Bounds,
): Position[][] {
  const { south, west, north, east } = bounds;
  const corners: Position[] = [
    [north, west],
    [north, east],
    [south, east],
    [south, west],
  ];
  const paths = joinPaths(coastlines.flatMap(path => clipPath(path, bounds)));
  const openPaths = paths.filter(path => !isClosed(path));

  const borderPaths = openPaths.map(path => {
    const end = path.at(-1)!;
    const exit = projectOntoBorder(end, bounds);
    const next = openPaths
      .map(([start]) => {
        const entry = projectOntoBorder(start!, bounds);
        const distance = (entry.offset - exit.offset + 4) % 4;
        return { start: start!, entry, distance };
      })
      .reduce((a, b) => (b.distance < a.distance ? b : a));
    const passedCorners = [...corners, ...corners].slice(
      Math.ceil(exit.offset),
      Math.ceil(exit.offset + next.distance),
    );
    return [
      end,
      exit.position,
      ...passedCorners,
      next.entry.position,
      next.start,
    ];
  });
  return joinPaths([...paths, ...borderPaths]);
}
