import { type Coordinates, getDistanceM } from '@bavn/protocol';
import { useState } from 'react';

/** Returns the same coordinates until `position` is more than `thresholdM` away from them. */
export function useStablePosition(
  position: Coordinates | null | undefined,
  thresholdM: number,
): Coordinates | null {
  const [stablePosition, setStablePosition] = useState<Coordinates | null>(
    null,
  );
  if (!position) {
    return null;
  }
  if (stablePosition && getDistanceM(stablePosition, position) <= thresholdM) {
    return stablePosition;
  }
  const movedPosition = { lat: position.lat, lng: position.lng };
  setStablePosition(movedPosition);
  return movedPosition;
}
