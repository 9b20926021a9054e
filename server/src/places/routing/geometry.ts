import type { Coordinates } from '@bavn/protocol';

export function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}
