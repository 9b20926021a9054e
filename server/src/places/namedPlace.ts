import {
  type Coordinates,
  getDistanceM,
  type Place,
  type PlaceKind,
} from '@bavn/protocol';
import { formatHouseNumber } from './houseNumber';
import type { AddressRow, Locality } from './tables';

export interface NamedPlace extends Coordinates, Locality {
  kind: PlaceKind;
  name: string;
  /** Only for an address. */
  street?: string;
}

export function toAddressPlace(address: AddressRow): NamedPlace {
  const name = `${address.street} ${formatHouseNumber(address)}`;
  return { ...address, kind: 'address', name };
}

/** The API's view of `place`, with its distance from `origin`. */
export function describePlace(place: NamedPlace, origin: Coordinates): Place {
  const { kind, name, lat, lng } = place;
  const locality = `${place.postcode} ${place.town}`.trim() || null;
  return {
    kind,
    label: locality ? `${name}, ${locality}` : name,
    name,
    locality,
    lat,
    lng,
    distanceM: Math.round(getDistanceM(origin, place)),
  };
}
