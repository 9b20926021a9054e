import type { Coordinates } from '@bavn/protocol';
import { isClosedBarrier, isWalkableWay } from '../osm/access';
import type { ElementBatch, OsmNode } from '../osm/elements';
import { parseAddressTags, parseNameTags } from '../osm/names';

/** OpenStreetMap's own precision, which fits a 32-bit integer. */
const UNITS_PER_DEGREE = 1e7;
const MISSING_COORDINATE = 2 ** 31 - 1;

export interface WayNode extends Coordinates {
  /** Unique within one import. */
  index: number;
  /** More than one way, or one way twice, passes through the node. */
  isJunction: boolean;
  isClosedBarrier: boolean;
}

/**
 * The nodes of the imported ways, at 16 bytes per reference. A Map would need
 * several times that, and holds at most 2^24 entries.
 */
export class NodeIndex {
  private readonly lats: Int32Array;
  private readonly lngs: Int32Array;
  private readonly closedBarrierIds = new Set<number>();

  /** `sortedIds` has one entry for each reference from a way. */
  constructor(private readonly sortedIds: Float64Array) {
    this.lats = new Int32Array(sortedIds.length).fill(MISSING_COORDINATE);
    this.lngs = new Int32Array(sortedIds.length);
  }

  /** Ignores a node that no imported way refers to. */
  addNode(node: OsmNode): void {
    const index = this.findFirstIndex(node.id);
    if (index === null) {
      return;
    }
    this.lats[index] = Math.round(node.lat * UNITS_PER_DEGREE);
    this.lngs[index] = Math.round(node.lon * UNITS_PER_DEGREE);
    if (node.tags && isClosedBarrier(node.tags)) {
      this.closedBarrierIds.add(node.id);
    }
  }

  /** Returns `null` for a node that is missing from the source. */
  getNode(id: number): WayNode | null {
    const index = this.findFirstIndex(id);
    if (index === null || this.lats[index] === MISSING_COORDINATE) {
      return null;
    }
    return {
      index,
      lat: this.lats[index]! / UNITS_PER_DEGREE,
      lng: this.lngs[index]! / UNITS_PER_DEGREE,
      isJunction: this.sortedIds[index + 1] === id,
      isClosedBarrier: this.closedBarrierIds.has(id),
    };
  }

  private findFirstIndex(id: number): number | null {
    let low = 0;
    let high = this.sortedIds.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.sortedIds[middle]! < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return this.sortedIds[low] === id ? low : null;
  }
}

async function collectNodeIds(
  batches: AsyncIterable<ElementBatch>,
): Promise<Float64Array> {
  const chunks: Float64Array[] = [];
  for await (const { elements } of batches) {
    const ways = elements
      .filter(element => element.type === 'way')
      .filter(
        ({ tags = {} }) =>
          isWalkableWay(tags) || parseNameTags(tags) || parseAddressTags(tags),
      );
    chunks.push(Float64Array.from(ways.flatMap(way => way.refs)));
  }

  const idCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const ids = new Float64Array(idCount);
  let offset = 0;
  for (const chunk of chunks) {
    ids.set(chunk, offset);
    offset += chunk.length;
  }
  return ids.sort();
}

/** Takes two passes, so that the nodes of buildings and fields, which are most nodes, are never held. */
export async function buildNodeIndex(
  readPass: (step: string) => AsyncIterable<ElementBatch>,
): Promise<NodeIndex> {
  const nodeIndex = new NodeIndex(
    await collectNodeIds(readPass('Reading ways')),
  );
  for await (const { elements } of readPass('Reading nodes')) {
    for (const element of elements) {
      if (element.type === 'node') {
        nodeIndex.addNode(element);
      }
    }
  }
  return nodeIndex;
}
