import type { BoundedStreet } from './blocks';
import type { ElementWriter } from './ElementWriter';
import { intersectLines, locatePoint, type Point } from './plane';

const TOLERANCE_M = 0.01;

function isOnStreet(street: BoundedStreet, point: Point): boolean {
  const { alongM, leftM } = locatePoint(street.line, point);
  return (
    Math.abs(leftM) < TOLERANCE_M &&
    alongM > street.startM - TOLERANCE_M &&
    alongM < street.endM + TOLERANCE_M
  );
}

/** Writes each street with a shared node wherever it meets another street or one of `parkEntrances`. */
export function writeStreets(
  writer: ElementWriter,
  streets: BoundedStreet[],
  parkEntrances: Point[],
): void {
  const ways = streets.map(street => ({
    street,
    junctions: parkEntrances.filter(point => isOnStreet(street, point)),
  }));
  ways.forEach((way, index) => {
    for (const other of ways.slice(index + 1)) {
      const point = intersectLines(way.street.line, other.street.line);
      if (isOnStreet(way.street, point) && isOnStreet(other.street, point)) {
        way.junctions.push(point);
        other.junctions.push(point);
      }
    }
  });

  for (const { street, junctions } of ways) {
    const { line, name, highway } = street;
    junctions.sort(
      (a, b) => locatePoint(line, a).alongM - locatePoint(line, b).alongM,
    );
    writer.addWay(junctions, { name, highway });
  }
}
