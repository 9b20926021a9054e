import {
  type Coordinates,
  getDistanceM,
  offsetCoordinates,
  type WalkingRouteRequest,
} from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { getCentroid } from './geometry';
import { decodeEdge, type Edge, getTileIds } from './networkTiles';

/** Loads every edge that a route of at most `maxLengthM` can use: those in an ellipse around both ends. */
export async function loadEdges(
  db: Database,
  { from, to }: WalkingRouteRequest,
  maxLengthM: number,
): Promise<Edge[]> {
  const semiMinorAxisM =
    Math.sqrt(maxLengthM ** 2 - getDistanceM(from, to) ** 2) / 2;
  const halfHeightM = Math.hypot(
    semiMinorAxisM,
    getDistanceM(from, { lat: to.lat, lng: from.lng }) / 2,
  );
  const halfWidthM = Math.hypot(
    semiMinorAxisM,
    getDistanceM(from, { lat: from.lat, lng: to.lng }) / 2,
  );
  const center = getCentroid([from, to]);
  const tileIds = getTileIds([
    offsetCoordinates(center, { northM: halfHeightM, eastM: halfWidthM }),
    offsetCoordinates(center, { northM: -halfHeightM, eastM: -halfWidthM }),
  ]);
  const tiles = await db
    .selectFrom('maps.networkTiles')
    .select('edges')
    .where(sql<boolean>`id = ANY(${tileIds})`)
    .execute();

  const getMinRouteLengthM = (via: Coordinates) =>
    getDistanceM(from, via) + getDistanceM(via, to);
  return tiles
    .flatMap(tile => tile.edges.map(decodeEdge))
    .filter(
      // No point of an edge is farther than its length from its first point.
      ({ path, lengthM }) =>
        getMinRouteLengthM(path[0]!) - 2 * lengthM <= maxLengthM,
    );
}
