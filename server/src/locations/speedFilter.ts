import { getDistanceM, type Position, SECOND_MS } from '@bavn/protocol';

/** 252 km/h: above any car or train in Denmark. */
const MAX_SPEED_M_PER_S = 70;
/** Caps the tolerance, so that a coarse fix cannot justify a long jump. */
const MAX_ACCURACY_TOLERANCE_M = 100;

interface FilterState {
  lastLocation: Position | null;
  outlier: Position | null;
}

function isReachable(from: Position, to: Position): boolean {
  const elapsedS = (Date.parse(to.at) - Date.parse(from.at)) / SECOND_MS;
  // `from.accuracyM` counts in full: an accurate fix may correct a coarse one.
  const toleranceM =
    from.accuracyM + Math.min(to.accuracyM, MAX_ACCURACY_TOLERANCE_M);
  return getDistanceM(from, to) <= MAX_SPEED_M_PER_S * elapsedS + toleranceM;
}

/**
 * Accepts each of `positions` (oldest first) that is not older than `lastLocation`
 * and is reachable from it, or from the outlier directly before.
 */
export function applySpeedFilter(
  { lastLocation, outlier }: FilterState,
  positions: Position[],
): FilterState & { acceptedPositions: Position[] } {
  const acceptedPositions: Position[] = [];
  for (const position of positions) {
    if (lastLocation && position.at < lastLocation.at) {
      continue;
    }
    if (
      !lastLocation ||
      isReachable(lastLocation, position) ||
      (outlier && isReachable(outlier, position))
    ) {
      acceptedPositions.push(position);
      lastLocation = position;
      outlier = null;
    } else {
      outlier = position;
    }
  }
  return { lastLocation, outlier, acceptedPositions };
}
