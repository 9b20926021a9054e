import type { Coordinates } from '@bavn/protocol';
import type { LiveMarker } from '../map/LiveMap';

export function getDestinationMarkers(
  destination: Coordinates | null,
): LiveMarker[] {
  return destination
    ? [{ id: 'destination', kind: 'destination', position: destination }]
    : [];
}

export function getOwnMarkers(position: Coordinates | null): LiveMarker[] {
  return position ? [{ id: 'self', kind: 'self', position }] : [];
}
