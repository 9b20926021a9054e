import { type Coordinates, getDistanceM } from '@bavn/protocol';
import createGraph, { type NodeId } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import type { Edge } from './networkTiles';

/** A connected component with fewer meters of way is a mapping gap, such as a path in a courtyard. */
const MIN_NETWORK_LENGTH_M = 1500;

export class WalkingGraph {
  private readonly graph = createGraph<Coordinates, Edge>();

  /** Of several edges between the same two nodes, the shortest is kept. */
  addEdge(edge: Edge): void {
    const parallelEdge = this.getEdge(edge.startId, edge.endId);
    if (parallelEdge && parallelEdge.lengthM <= edge.lengthM) {
      return;
    }
    this.graph.addNode(edge.startId, edge.path[0]);
    this.graph.addNode(edge.endId, edge.path.at(-1));
    this.graph.addLink(
      Math.min(edge.startId, edge.endId),
      Math.max(edge.startId, edge.endId),
      edge,
    );
  }

  /** Whether `edge` belongs to a connected component of at least `MIN_NETWORK_LENGTH_M`. */
  isInNetwork(edge: Edge): boolean {
    // Iterating a Set also visits the entries that are added meanwhile.
    const reachedEdges = new Set([this.getEdge(edge.startId, edge.endId)!]);
    let lengthM = 0;
    for (const reachedEdge of reachedEdges) {
      lengthM += reachedEdge.lengthM;
      if (lengthM >= MIN_NETWORK_LENGTH_M) {
        return true;
      }
      for (const nodeId of [reachedEdge.startId, reachedEdge.endId]) {
        this.graph
          .getLinks(nodeId)
          ?.forEach(link => reachedEdges.add(link.data));
      }
    }
    return false;
  }

  /** Returns `null` if the nodes are not connected. */
  findShortestPath(startId: number, endId: number): Coordinates[] | null {
    const pathFinder = aStar(this.graph, {
      distance: (_from, _to, link) => link.data.lengthM,
      heuristic: (from, to) => getDistanceM(from.data, to.data),
    });
    // The library lists the nodes from the end to the start.
    const [startNode, ...nodes] = pathFinder.find(startId, endId).toReversed();
    if (!startNode) {
      return null;
    }
    const points = nodes.flatMap((node, index) => {
      const previousId = (nodes[index - 1] ?? startNode).id;
      const edge = this.getEdge(previousId, node.id)!;
      const isForward = edge.startId === previousId;
      return (isForward ? edge.path : edge.path.toReversed()).slice(1);
    });
    return [startNode.data, ...points];
  }

  private getEdge(nodeId: NodeId, otherId: NodeId): Edge | undefined {
    return nodeId < otherId
      ? this.graph.getLink(nodeId, otherId)?.data
      : this.graph.getLink(otherId, nodeId)?.data;
  }
}
