import {
  type Coordinates,
  getDistanceM,
  getPathLengthM,
  MAX_ROUTED_DISTANCE_M,
  WALKING_SPEED_M_PER_S,
  type WalkingRoute,
  type WalkingRouteRequest,
} from '@bavn/protocol';
import type { Database } from '../../db/database';
import { findDoorToDoorPath, MAX_SNAP_DISTANCE_M } from './findDoorToDoorPath';
import { loadEdges } from './loadEdges';

/** Typical ratio of walking distance to straight-line distance in a town. */
const DETOUR_FACTOR = 1.3;
/** The area that is loaded grows by these lengths until it contains the route. */
const EXTRA_DETOURS_M = [2 * MAX_SNAP_DISTANCE_M, 2500, 8000];
/** Below this distance, the way out to the street and back would be most of the route. */
const MIN_ROUTED_DISTANCE_M = 10;
/** Tile counts grow without bound towards the poles, and tile ids do not wrap at the antimeridian. */
const MAX_ROUTED_LATITUDE = 80;
const MAX_ROUTED_LONGITUDE = 179;

function createRoute(
  path: Coordinates[],
  distanceM: number,
  estimated: boolean,
): WalkingRoute {
  return {
    distanceM: Math.round(distanceM),
    durationS: Math.round(distanceM / WALKING_SPEED_M_PER_S),
    path,
    estimated,
  };
}

function isRoutable({ from, to }: WalkingRouteRequest): boolean {
  return (
    getDistanceM(from, to) <= MAX_ROUTED_DISTANCE_M &&
    Math.abs(from.lat) <= MAX_ROUTED_LATITUDE &&
    Math.abs(from.lng) <= MAX_ROUTED_LONGITUDE
  );
}

async function findStreetPath(
  db: Database,
  request: WalkingRouteRequest,
  estimatedLengthM: number,
): Promise<Coordinates[] | null> {
  let path: Coordinates[] | null = null;
  let pathLengthM = Infinity;
  for (const extraDetourM of EXTRA_DETOURS_M) {
    const maxLengthM = Math.min(pathLengthM, estimatedLengthM + extraDetourM);
    const edges = await loadEdges(db, request, maxLengthM);
    const result = findDoorToDoorPath(edges, request);
    if (result === 'outsideNetwork') {
      return null;
    }
    if (result !== 'disconnected') {
      path = result;
      pathLengthM = getPathLengthM(path);
    }
    // A path longer than `maxLengthM` may have a shorter alternative outside the loaded area.
    if (pathLengthM <= maxLengthM) {
      break;
    }
  }
  return path;
}

/** The shortest walk, or a straight-line estimate where the map data has none. */
export async function planRoute(
  db: Database,
  request: WalkingRouteRequest,
): Promise<WalkingRoute> {
  const straightPath = [request.from, request.to];
  const straightDistanceM = getPathLengthM(straightPath);
  if (straightDistanceM < MIN_ROUTED_DISTANCE_M) {
    return createRoute(straightPath, straightDistanceM, false);
  }
  const estimatedLengthM = straightDistanceM * DETOUR_FACTOR;
  const path = isRoutable(request)
    ? await findStreetPath(db, request, estimatedLengthM)
    : null;
  return path
    ? createRoute(path, getPathLengthM(path), false)
    : createRoute(straightPath, estimatedLengthM, true);
}
