import { z } from 'zod';

export const EARTH_RADIUS_M = 6_371_008.8;
export const WALKING_SPEED_M_PER_S = 1.3;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latDelta = (to.lat - from.lat) * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(lngDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Equirectangular offset: exact northwards, approximate eastwards. */
export function offsetCoordinates(
  origin: Coordinates,
  { northM = 0, eastM = 0 }: { northM?: number; eastM?: number },
): Coordinates {
  const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / metersPerDegree,
    lng: origin.lng + eastM / (metersPerDegree * lngScale),
  };
}
