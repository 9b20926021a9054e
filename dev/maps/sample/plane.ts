/** Meters east and north of the district's center. */
export interface Point {
  x: number;
  y: number;
}

export interface Line {
  origin: Point;
  /** Radians, counterclockwise from east. */
  angle: number;
}

export function createLine(x: number, y: number, degrees: number): Line {
  return { origin: { x, y }, angle: (degrees * Math.PI) / 180 };
}

export function createLineThrough(start: Point, end: Point): Line {
  return { origin: start, angle: Math.atan2(end.y - start.y, end.x - start.x) };
}

export function reverseLine({ origin, angle }: Line): Line {
  return { origin, angle: angle + Math.PI };
}

export function offsetLine(line: Line, leftM: number): Line {
  return { ...line, origin: getPointAt(line, 0, leftM) };
}

export function getPointAt(
  { origin, angle }: Line,
  alongM: number,
  leftM = 0,
): Point {
  return {
    x: origin.x + alongM * Math.cos(angle) - leftM * Math.sin(angle),
    y: origin.y + alongM * Math.sin(angle) + leftM * Math.cos(angle),
  };
}

/** The inverse of `getPointAt`. */
export function locatePoint({ origin, angle }: Line, point: Point) {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  return {
    alongM: x * Math.cos(angle) + y * Math.sin(angle),
    leftM: y * Math.cos(angle) - x * Math.sin(angle),
  };
}

export function interpolatePoint(start: Point, end: Point, fraction: number) {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

/** Parallel lines give a point with infinite or NaN coordinates. */
export function intersectLines(line: Line, other: Line): Point {
  const { leftM } = locatePoint(other, line.origin);
  return getPointAt(line, leftM / Math.sin(other.angle - line.angle));
}

export function getCenter(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Each vertex of a polygon with the next one. */
export function getSides<Vertex extends Point>(polygon: Vertex[]) {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length]!;
    const lengthM = Math.hypot(end.x - start.x, end.y - start.y);
    return { start, end, lengthM };
  });
}

export function getAreaM2(polygon: Point[]): number {
  return getSides(polygon).reduce(
    (sum, { start, end }) => sum + (start.x * end.y - end.x * start.y) / 2,
    0,
  );
}

/** Chaikin's corner cutting. */
export function smoothPolygon(polygon: Point[], iterationCount = 3): Point[] {
  if (iterationCount === 0) {
    return polygon;
  }
  const cutPolygon = getSides(polygon).flatMap(({ start, end }) => [
    interpolatePoint(start, end, 0.25),
    interpolatePoint(start, end, 0.75),
  ]);
  return smoothPolygon(cutPolygon, iterationCount - 1);
}

/** Inserts points, so that the path can be bent into a smooth curve. */
export function densifyPath(path: Point[]): Point[] {
  const maxStepM = 40;
  const points = getSides(path)
    .slice(0, -1)
    .flatMap(({ start, end, lengthM }) => {
      const stepCount = Math.max(1, Math.ceil(lengthM / maxStepM));
      return Array.from({ length: stepCount }, (_, index) =>
        index === 0 ? start : interpolatePoint(start, end, index / stepCount),
      );
    });
  return [...points, ...path.slice(-1)];
}
