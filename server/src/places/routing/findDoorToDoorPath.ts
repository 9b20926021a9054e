import {
  type Coordinates,
  getDistanceM,
  getPathLengthM,
  projectOntoSegment,
  type WalkingRouteRequest,
} from '@bavn/protocol';
import type { Edge } from './networkTiles';
import { WalkingGraph } from './WalkingGraph';

/** A position farther than this from every way is outside the map data. */
export const MAX_SNAP_DISTANCE_M = 250;

/** Imported node ids are not negative. */
const FROM_NODE_ID = -1;
const TO_NODE_ID = -2;

/** The point of an edge that is nearest to a position. */
interface Snap {
  edge: Edge;
  /** `point` lies between `edge.path[nextIndex - 1]` and `edge.path[nextIndex]`. */
  nextIndex: number;
  point: Coordinates;
  distanceM: number;
}

function snapToSegments(position: Coordinates, edge: Edge): Snap[] {
  return edge.path.slice(1).map((end, index) => {
    const point = projectOntoSegment(position, edge.path[index]!, end);
    const distanceM = getDistanceM(position, point);
    return { edge, nextIndex: index + 1, point, distanceM };
  });
}

function snapToNetwork(
  position: Coordinates,
  edges: Edge[],
  graph: WalkingGraph,
): Snap | undefined {
  const snaps = edges
    .filter(
      ({ path, lengthM }) =>
        getDistanceM(position, path[0]!) - lengthM <= MAX_SNAP_DISTANCE_M,
    )
    .flatMap(edge => snapToSegments(position, edge))
    .filter(snap => snap.distanceM <= MAX_SNAP_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM);
  // On a very small island, no edge is in a network.
  return snaps.find(snap => graph.isInNetwork(snap.edge)) ?? snaps[0];
}

function createEdge(startId: number, endId: number, path: Coordinates[]): Edge {
  return { startId, endId, path, lengthM: getPathLengthM(path) };
}

/** Connects a door to both ends of the edge that it snaps to. */
function createDoorEdges(
  doorId: number,
  door: Coordinates,
  { edge, nextIndex, point }: Snap,
): Edge[] {
  const pathToStart = edge.path.slice(0, nextIndex).reverse();
  const pathToEnd = edge.path.slice(nextIndex);
  return [
    createEdge(doorId, edge.startId, [door, point, ...pathToStart]),
    createEdge(doorId, edge.endId, [door, point, ...pathToEnd]),
  ];
}

function getPathWithinEdge(start: Snap, end: Snap): Coordinates[] {
  const { path } = start.edge;
  const innerPoints =
    start.nextIndex <= end.nextIndex
      ? path.slice(start.nextIndex, end.nextIndex)
      : path.slice(end.nextIndex, start.nextIndex).reverse();
  return [start.point, ...innerPoints, end.point];
}

export function findDoorToDoorPath(
  edges: Edge[],
  { from, to }: WalkingRouteRequest,
): Coordinates[] | 'outsideNetwork' | 'disconnected' {
  const graph = new WalkingGraph();
  edges.forEach(edge => graph.addEdge(edge));
  const fromSnap = snapToNetwork(from, edges, graph);
  const toSnap = snapToNetwork(to, edges, graph);
  if (!fromSnap || !toSnap) {
    return 'outsideNetwork';
  }

  const doorEdges = [
    ...createDoorEdges(FROM_NODE_ID, from, fromSnap),
    ...createDoorEdges(TO_NODE_ID, to, toSnap),
  ];
  if (fromSnap.edge === toSnap.edge) {
    const path = [from, ...getPathWithinEdge(fromSnap, toSnap), to];
    doorEdges.push(createEdge(FROM_NODE_ID, TO_NODE_ID, path));
  }
  doorEdges.forEach(edge => graph.addEdge(edge));
  return graph.findShortestPath(FROM_NODE_ID, TO_NODE_ID) ?? 'disconnected';
}
