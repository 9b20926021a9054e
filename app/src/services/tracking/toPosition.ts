import type { Position } from '@bavn/protocol';
import type { LocationFix } from '../../ports/location';

export function toPosition({
  lat,
  lng,
  accuracyM,
  timestampMs,
}: LocationFix): Position {
  return { lat, lng, accuracyM, at: new Date(timestampMs).toISOString() };
}
