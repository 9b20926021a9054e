import { getDistanceM } from '@bavn/protocol';
import type { NamedPlace } from '../namedPlace';
import type { Destination } from './findCandidates';

const SAME_PLACE_RADIUS_M = 2000;

/** A street in central Copenhagen has a postcode for every few blocks. */
function isSamePlace(a: NamedPlace, b: NamedPlace): boolean {
  return (
    a.kind === b.kind &&
    a.name === b.name &&
    (a.postcode === b.postcode || a.kind === 'street') &&
    getDistanceM(a, b) <= SAME_PLACE_RADIUS_M
  );
}

function isAddressOnStreet(place: NamedPlace, street: NamedPlace): boolean {
  return (
    place.street === street.name &&
    getDistanceM(place, street) <= SAME_PLACE_RADIUS_M
  );
}

/** Removes repeated places, and "unknown number" for a street whose next postcode has the number. */
export function removeRedundantDestinations(
  destinations: Destination[],
): Destination[] {
  const places = destinations.map(({ place }) => place);
  return destinations.filter(
    ({ place }, index) =>
      places.findIndex(other => isSamePlace(other, place)) === index &&
      !places.some(other => isAddressOnStreet(other, place)),
  );
}
