import type { Coordinates } from '@bavn/protocol';
import type { Database } from '../../db/database';
import { insertRows } from '../insertRows';
import { isWalkableWay } from '../osm/access';
import type { ElementBatch, OsmNode, OsmWay } from '../osm/elements';
import { parseAddressTags, parseNameTags } from '../osm/names';
import { getCentroid } from '../routing/geometry';
import { encodeEdge, getTileIds } from '../routing/networkTiles';
import type { NodeIndex } from './NodeIndex';
import { splitWay } from './splitWay';

/** The middle node of a line, since a centroid can lie off a curved street; the centroid of an area. */
function getPosition(
  element: OsmNode | OsmWay,
  nodeIndex: NodeIndex,
): Coordinates | null {
  if (element.type === 'node') {
    return { lat: element.lat, lng: element.lon };
  }
  const nodes = element.refs.flatMap(id => nodeIndex.getNode(id) ?? []);
  const middleNode = nodes[Math.floor(nodes.length / 2)];
  if (!middleNode) {
    return null;
  }
  const isArea = element.refs[0] === element.refs.at(-1);
  return isArea
    ? getCentroid(nodes)
    : { lat: middleNode.lat, lng: middleNode.lng };
}

function createEdgeRows(way: OsmWay, nodeIndex: NodeIndex) {
  return splitWay(way.refs.map(id => nodeIndex.getNode(id))).flatMap(edge =>
    getTileIds(edge.path).map(tile => ({ tile, edge: encodeEdge(edge) })),
  );
}

function createRows({ elements }: ElementBatch, nodeIndex: NodeIndex) {
  const addresses: object[] = [];
  const features: object[] = [];
  const edges: object[] = [];
  for (const element of elements) {
    if (!element.tags || element.type === 'relation') {
      continue;
    }
    const address = parseAddressTags(element.tags);
    const feature = parseNameTags(element.tags);
    const position = (address ?? feature) && getPosition(element, nodeIndex);
    if (position && address) {
      addresses.push({ ...address, ...position });
    }
    if (position && feature) {
      features.push({ ...feature, ...position });
    }
    if (element.type === 'way' && isWalkableWay(element.tags)) {
      edges.push(...createEdgeRows(element, nodeIndex));
    }
  }
  return { addresses, features, edges };
}

/** Streams addresses, named features and walkable edges into the staging schema. */
export async function stageElements(
  db: Database,
  batches: AsyncIterable<ElementBatch>,
  nodeIndex: NodeIndex,
): Promise<{ addressCount: number; edgeCount: number }> {
  const counts = { addressCount: 0, edgeCount: 0 };
  for await (const batch of batches) {
    const rowsByTable = createRows(batch, nodeIndex);
    for (const [table, rows] of Object.entries(rowsByTable)) {
      if (rows.length > 0) {
        await insertRows(db, `maps_staging.${table}`, rows);
      }
    }
    counts.addressCount += rowsByTable.addresses.length;
    counts.edgeCount += rowsByTable.edges.length;
  }
  return counts;
}
