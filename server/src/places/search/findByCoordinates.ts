import type { Coordinates } from '@bavn/protocol';
import type { Database } from '../../db/database';
import { findNearestPlace } from '../findNearestPlace';
import type { NamedPlace } from '../namedPlace';

/** Decimal degrees with a point or a comma. Two decimals tell them from a house number and floor. */
const DEGREES_PATTERN = /(?<![\d-])\d{1,2}[.,]\d{2,}/g;
const DENMARK_BOUNDS = { minLat: 54, maxLat: 58, minLng: 8, maxLng: 16 };

function isInDenmark({ lat, lng }: Coordinates): boolean {
  const { minLat, maxLat, minLng, maxLng } = DENMARK_BOUNDS;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}

/** Accepts either order, since Denmark's latitudes and longitudes do not overlap. */
function parseCoordinates(text: string): Coordinates | undefined {
  const degrees = (text.match(DEGREES_PATTERN) ?? []).map(match =>
    Number(match.replace(',', '.')),
  );
  const coordinates = { lat: Math.max(...degrees), lng: Math.min(...degrees) };
  return degrees.length === 2 && isInDenmark(coordinates)
    ? coordinates
    : undefined;
}

/** The exact position that `text` gives. It is not named after the nearest address, which may be another house. */
export async function findByCoordinates(
  db: Database,
  text: string,
): Promise<NamedPlace | undefined> {
  const coordinates = parseCoordinates(text);
  if (!coordinates) {
    return undefined;
  }
  const nearestPlace = await findNearestPlace(db, coordinates);
  return {
    ...coordinates,
    kind: 'landmark',
    name: `${coordinates.lat.toFixed(4)}, ${coordinates.lng.toFixed(4)}`,
    postcode: '',
    town: nearestPlace?.locality ?? '',
  };
}
