import type { Random } from '../random';
import { insetBlock } from './blocks';
import type { ElementWriter } from './ElementWriter';
import type { DistrictLayout } from './layOutDistrict';
import {
  getCenter,
  getSides,
  interpolatePoint,
  type Point,
  smoothPolygon,
} from './plane';

/** Writes a park with a circular path and its lake. Returns the entrances, which lie on the streets around it. */
export function writePark(
  writer: ElementWriter,
  { name, lake, block }: DistrictLayout['parks'][number],
  random: Random,
): Point[] {
  const center = getCenter(block);
  const entrances = getSides(block).map(({ start, end }) =>
    interpolatePoint(start, end, random(0.35, 0.65)),
  );
  const circularPath = smoothPolygon(
    block
      .flatMap((vertex, index) => [vertex, entrances[index]!])
      .map(point => interpolatePoint(center, point, random(0.5, 0.9))),
  );

  writer.addArea(insetBlock(block, 6), { leisure: 'park', name });
  writer.addArea(circularPath, { highway: 'footway' });
  for (const entrance of entrances) {
    const getDistanceM = ({ x, y }: Point) =>
      Math.hypot(x - entrance.x, y - entrance.y);
    const nearestPoint = circularPath.reduce((nearest, point) =>
      getDistanceM(point) < getDistanceM(nearest) ? point : nearest,
    );
    writer.addWay([entrance, nearestPoint], { highway: 'footway' });
  }
  if (lake) {
    const shore = circularPath.map(point =>
      interpolatePoint(center, point, 0.8),
    );
    writer.addArea(shore, { natural: 'water', name: lake });
  }
  return entrances;
}
