import { type Coordinates, getDistanceM, type Place } from '@bavn/protocol';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetNearestPlaceQuery } from '../api/placesApi';
import { useStablePosition } from './useStablePosition';

const REFETCH_DISTANCE_M = 20;
/** Larger than `REFETCH_DISTANCE_M`, so that the text does not flicker at walking speed. */
const STALE_DISTANCE_M = 50;

/** The place nearest to a moving position, or `null` while none is known for that position. */
export function useNearestPlace(
  position: Coordinates | null | undefined,
): Place | null {
  const stablePosition = useStablePosition(position, REFETCH_DISTANCE_M);
  const { data } = useGetNearestPlaceQuery(stablePosition ?? skipToken);
  if (
    !position ||
    !data?.place ||
    getDistanceM(data.queriedPosition, position) > STALE_DISTANCE_M
  ) {
    return null;
  }
  return { ...data.place, distanceM: getDistanceM(data.place, position) };
}
