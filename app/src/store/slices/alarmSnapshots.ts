import type { Alarm, Position } from '@bavn/protocol';

export function isBefore(timestamp: string, otherTimestamp: string): boolean {
  return Date.parse(timestamp) < Date.parse(otherTimestamp);
}

export function pickNewerPosition(
  stored: Position | null,
  incoming: Position | null,
): Position | null {
  if (!stored || !incoming) {
    return incoming ?? stored;
  }
  return isBefore(incoming.at, stored.at) ? stored : incoming;
}

/** Outside the circle, "Can't help" ends access to the live position. */
export function hasLivePosition(alarm: Alarm): boolean {
  return alarm.role !== 'nearby' || alarm.response.state !== 'declined';
}

/** The newer snapshot with the newer position, in whichever order they arrived. */
export function mergeSnapshots<Snapshot extends Alarm>(
  stored: Snapshot | null | undefined,
  incoming: Snapshot,
): Snapshot {
  if (stored?.id !== incoming.id) {
    return incoming;
  }
  const newer = isBefore(incoming.readAt, stored.readAt) ? stored : incoming;
  if (!hasLivePosition(newer)) {
    return newer;
  }
  return {
    ...newer,
    lastLocation: pickNewerPosition(stored.lastLocation, incoming.lastLocation),
  };
}
