import { offsetCoordinates } from '@bavn/protocol';
import type {
  OsmNode,
  OsmTags,
  OsmWay,
} from '@bavn/server/src/places/osm/elements';
import { DISTRICT_CENTER } from '../../web/device/deviceState';
import { densifyPath, type Point } from './plane';

/** Bends the straight streets of the layout with a smooth displacement that is zero at the center. */
function toCoordinates({ x, y }: Point) {
  return offsetCoordinates(DISTRICT_CENTER, {
    eastM: x + 55 * Math.sin(y / 370) + 22 * Math.sin((x + y) / 230),
    northM: y + 60 * Math.sin(x / 410) + 20 * Math.sin((x - y) / 260),
  });
}

/** Collects OpenStreetMap elements. Ways that are given the same `Point` object share a node. */
export class ElementWriter {
  readonly nodes: OsmNode[] = [];
  readonly ways: OsmWay[] = [];
  private readonly nodeIdByPoint = new Map<Point, number>();

  addNode(point: Point, tags?: OsmTags): number {
    const id = this.nodes.length + 1;
    const { lat, lng } = toCoordinates(point);
    this.nodes.push({ type: 'node', id, lat, lon: lng, tags });
    this.nodeIdByPoint.set(point, id);
    return id;
  }

  addWay(points: Point[], tags: OsmTags): void {
    const refs = densifyPath(points).map(
      point => this.nodeIdByPoint.get(point) ?? this.addNode(point),
    );
    this.ways.push({ type: 'way', id: this.ways.length + 1, refs, tags });
  }

  addArea(polygon: Point[], tags: OsmTags): void {
    this.addWay([...polygon, ...polygon.slice(0, 1)], tags);
  }
}
