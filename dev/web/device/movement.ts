import { getDistanceM } from '@bavn/protocol';
import type { SimulatedDevice } from './SimulatedDevice';

/** Moves a walking device by one second's distance, in a straight line. */
export function advanceWalk(device: SimulatedDevice): void {
  const { position, walk } = device.getState();
  if (!walk) {
    return;
  }
  const { destination, speedMPerS } = walk;
  const fraction = speedMPerS / getDistanceM(position, destination);
  if (fraction >= 1) {
    device.updateState({ position: destination, walk: null });
    return;
  }
  device.updateState({
    position: {
      lat: position.lat + (destination.lat - position.lat) * fraction,
      lng: position.lng + (destination.lng - position.lng) * fraction,
    },
  });
}
