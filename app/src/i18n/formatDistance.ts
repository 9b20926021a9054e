import {
  type Coordinates,
  getBearingDegrees,
  getDistanceM,
} from '@bavn/protocol';
import type { TFunction } from 'i18next';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
/** Below this distance, position error dominates the bearing. */
const MIN_BEARING_DISTANCE_M = 15;

function formatDecimal(t: TFunction, decimal: string | number): string {
  return String(decimal).replace('.', t('units.decimalSeparator'));
}

/** "12 m", "150 m", "1.2 km", "300 km". */
export function formatDistance(t: TFunction, distanceM: number): string {
  const stepM = distanceM < 100 ? 1 : 10;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1000) {
    return t('units.meters', { value: roundedM });
  }
  const distanceKm = distanceM / 1000;
  const roundedKm = Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0));
  return t('units.kilometers', { value: formatDecimal(t, roundedKm) });
}

/** "400 m north-west". */
export function formatDistanceAndDirection(
  t: TFunction,
  from: Coordinates,
  to: Coordinates,
): string {
  const distanceM = getDistanceM(from, to);
  if (distanceM < MIN_BEARING_DISTANCE_M) {
    return t('map.veryClose');
  }
  const compassIndex = Math.round(getBearingDegrees(from, to) / 45);
  return t('units.offset', {
    distance: formatDistance(t, distanceM),
    direction: t(`units.directions.${COMPASS_POINTS[compassIndex] ?? 'north'}`),
  });
}

/** "55.6878 north, 12.5615 east", for reading aloud. */
export function formatCoordinates(
  t: TFunction,
  { lat, lng }: Coordinates,
): string {
  const latitude = formatDecimal(t, Math.abs(lat).toFixed(4));
  const longitude = formatDecimal(t, Math.abs(lng).toFixed(4));
  const latDirection = t(`units.directions.${lat < 0 ? 'south' : 'north'}`);
  const lngDirection = t(`units.directions.${lng < 0 ? 'west' : 'east'}`);
  return `${latitude} ${latDirection}, ${longitude} ${lngDirection}`;
}
