import type { Coordinates, PlaceKind } from '@bavn/protocol';
import type { HouseNumber } from './houseNumber';
import type { StoredEdge } from './routing/networkTiles';

/** An unknown part is an empty string, so that it can be joined on. */
export interface Locality {
  postcode: string;
  town: string;
}

export interface AddressRow extends Coordinates, HouseNumber, Locality {
  street: string;
}

/** A place has one row for each search key that finds it. */
export interface SearchTermRow extends Coordinates, Locality {
  term: string;
  /** False if `term` starts at a later word of the name. */
  isWholeName: boolean;
  kind: PlaceKind;
  name: string;
  townKey: string;
}

export interface PlaceTables {
  'maps.sources': { fingerprint: string };
  'maps.addresses': AddressRow;
  'maps.searchTerms': SearchTermRow;
  'maps.networkTiles': { id: number; edges: StoredEdge[] };
}
