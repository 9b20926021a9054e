import { getPathLengthM } from '@bavn/protocol';
import type { Edge } from '../routing/networkTiles';
import type { WayNode } from './NodeIndex';

/** Keeps a long way without junctions from being copied into many tiles. */
const MAX_EDGE_NODE_COUNT = 30;

/** Splits a way into edges at junctions, and leaves a gap at missing nodes and closed barriers. */
export function splitWay(nodes: (WayNode | null)[]): Edge[] {
  const paths: WayNode[][] = [];
  let path: WayNode[] = [];
  for (const node of nodes) {
    if (!node || node.isClosedBarrier) {
      paths.push(path);
      path = [];
    } else if (node.isJunction || path.length === MAX_EDGE_NODE_COUNT) {
      paths.push([...path, node]);
      path = [node];
    } else {
      path.push(node);
    }
  }
  return [...paths, path].filter(({ length }) => length > 1).map(toEdge);
}

function toEdge(path: WayNode[]): Edge {
  return {
    startId: path[0]!.index,
    endId: path.at(-1)!.index,
    lengthM: getPathLengthM(path),
    path,
  };
}
