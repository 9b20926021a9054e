import {
  type Coordinates,
  getDistanceM,
  isPositionStale,
  type Position,
} from '@bavn/protocol';

const GEOFENCE_RADIUS_M = 50;
const MAX_ACCURACY_M = 50;
const REQUIRED_FIX_COUNT = 2;

interface GeofenceState {
  hasBeenOutsideGeofence: boolean;
  /** Consecutive fresh and accurate fixes inside the geofence, after having been outside. */
  geofenceFixCount: number;
}

/** Applies `positions`, oldest first. */
export function advanceGeofence(
  { hasBeenOutsideGeofence, geofenceFixCount }: GeofenceState,
  destination: Coordinates,
  positions: Position[],
  now: Date,
): GeofenceState {
  for (const position of positions) {
    const distanceM = getDistanceM(position, destination);
    const isInside =
      distanceM <= GEOFENCE_RADIUS_M &&
      position.accuracyM <= MAX_ACCURACY_M &&
      !isPositionStale(now.getTime() - Date.parse(position.at), 'walk');
    geofenceFixCount =
      isInside && hasBeenOutsideGeofence ? geofenceFixCount + 1 : 0;
    // The whole accuracy circle must be outside, or jitter at the start would count as a walk.
    hasBeenOutsideGeofence ||=
      distanceM - position.accuracyM > GEOFENCE_RADIUS_M;
  }
  return { hasBeenOutsideGeofence, geofenceFixCount };
}

export function hasArrived({ geofenceFixCount }: GeofenceState): boolean {
  return geofenceFixCount >= REQUIRED_FIX_COUNT;
}
