import { getDistanceM } from '@bavn/protocol';
import type { NamedPlace } from '../namedPlace';
import type { Destination } from './findCandidates';

const SAME_PLACE_RADIUS_M = 2000;
const streetNameCollator = new Intl.Collator('da', {
  sensitivity: 'base',
  ignorePunctuation: true,
});

/** OpenStreetMap spells one street in several ways: "H.C. Ørsteds Vej" and "H. C. Ørsteds Vej". */
function isSameStreetName(a: string, b: string): boolean {
  return streetNameCollator.compare(a, b) === 0;
}

/** A street in central Copenhagen has a postcode for every few blocks. */
function isSamePlace(a: NamedPlace, b: NamedPlace): boolean {
  return (
    a.kind === b.kind &&
    getDistanceM(a, b) <= SAME_PLACE_RADIUS_M &&
    (a.kind === 'street'
      ? isSameStreetName(a.name, b.name)
      : a.name === b.name && a.postcode === b.postcode)
  );
}

function isAddressOnStreet(place: NamedPlace, street: NamedPlace): boolean {
  return (
    place.street !== undefined &&
    getDistanceM(place, street) <= SAME_PLACE_RADIUS_M &&
    isSameStreetName(place.street, street.name)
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
