import {
  type Coordinates,
  getDistanceM,
  type WalkingRoute,
} from '@bavn/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetWalkingRouteQuery } from '../api/placesApi';
import { useStablePosition } from './useStablePosition';

const REFETCH_DISTANCE_M = 25;
/** Larger than `REFETCH_DISTANCE_M`, so that the line does not flicker at walking speed. */
const STALE_DISTANCE_M = 100;

function isRouteEndCurrent(
  routeEnd: Coordinates | undefined,
  position: Coordinates,
): boolean {
  return (
    routeEnd !== undefined &&
    getDistanceM(routeEnd, position) <= STALE_DISTANCE_M
  );
}

/** The route between two moving positions, or `null` while none is known for those positions. */
export function useWalkingRoute(
  from: Coordinates | null | undefined,
  to: Coordinates | null | undefined,
): WalkingRoute | null {
  const stableFrom = useStablePosition(from, REFETCH_DISTANCE_M);
  const stableTo = useStablePosition(to, REFETCH_DISTANCE_M);
  const { data: route } = useGetWalkingRouteQuery(
    stableFrom && stableTo ? { from: stableFrom, to: stableTo } : skipToken,
  );
  if (!route || !from || !to) {
    return null;
  }
  const isCurrent =
    isRouteEndCurrent(route.path[0], from) &&
    isRouteEndCurrent(route.path.at(-1), to);
  return isCurrent ? route : null;
}
