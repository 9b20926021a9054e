import {
  type Coordinates,
  getDistanceM,
  MAX_ROUTED_DISTANCE_M,
} from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { formatHouseNumber, type HouseNumber } from '../houseNumber';
import { toAddressPlace, type NamedPlace } from '../namedPlace';
import type { AddressRow } from '../tables';
import { findTown } from '../towns';
import { findNameMatches, type NameMatch } from './findNameMatches';
import type { SearchQuery } from './parseSearchText';

/** A suburb has its own postal name: "Valby Langgade, København" is in 2500 Valby. */
const TOWN_RADIUS_M = 8000;
/** People omit this word: Kongens Lyngby is called Lyngby. */
const TOWN_QUALIFIER_PATTERN =
  /^(Kongens|Kirke|Store|Lille|Gammel|Ny|Over|Neder|Nørre|Sønder|Øster|Vester) /;

export interface Destination {
  place: NamedPlace;
  unknownHouseNumber: string | null;
}

export interface Candidate extends Destination {
  isInLocality: boolean;
  isNearTown: boolean;
  /** Within walking distance, or a town that the query names in full. */
  isInRange: boolean;
  isExactName: boolean;
  isWholeName: boolean;
  distanceM: number;
}

function isCompleteName({ isWholeName, kind, name }: NameMatch): boolean {
  return isWholeName || (kind === 'town' && TOWN_QUALIFIER_PATTERN.test(name));
}

async function findAddresses(
  db: Database,
  streets: NameMatch[],
  { number }: HouseNumber,
): Promise<AddressRow[]> {
  const { rows } = await sql<AddressRow>`
    SELECT * FROM maps.addresses
    WHERE number = ${number} AND (street, postcode) IN (
      SELECT * FROM unnest(
        ${streets.map(street => street.name)}::text[],
        ${streets.map(street => street.postcode)}::text[]
      )
    )
    ORDER BY suffix
  `.execute(db);
  return rows;
}

/** A plain 12 finds 12, 12A and 12B. An unknown number or letter finds the street. */
function resolveHouseNumber(
  street: NameMatch,
  houseNumber: HouseNumber,
  addressesWithNumber: AddressRow[],
): Destination[] {
  const addresses = addressesWithNumber.filter(
    address =>
      address.street === street.name && address.postcode === street.postcode,
  );
  const toDestination = (address: AddressRow) => ({
    place: toAddressPlace(address),
    unknownHouseNumber: null,
  });
  if (houseNumber.suffix === '' && addresses.length > 0) {
    return addresses.map(toDestination);
  }
  const exactAddress = addresses.find(
    ({ suffix }) => suffix === houseNumber.suffix,
  );
  if (exactAddress) {
    return [toDestination(exactAddress)];
  }
  return [
    { place: street, unknownHouseNumber: formatHouseNumber(houseNumber) },
  ];
}

/** Finds the places for one interpretation of the search text, whose name is one of `keys`. */
export async function findCandidates(
  db: Database,
  query: SearchQuery,
  keys: string[],
  near: Coordinates,
): Promise<Candidate[]> {
  const { houseNumber } = query;
  const town = findTown(query.townWords, near);
  const isNearTown = (position: Coordinates) =>
    town !== undefined && getDistanceM(town, position) <= TOWN_RADIUS_M;
  const origin = town && !isNearTown(near) ? town : near;

  const matches = await findNameMatches(db, query, keys, origin);
  const addresses =
    houseNumber && matches.length > 0
      ? await findAddresses(db, matches, houseNumber)
      : [];

  return matches.flatMap(match => {
    const destinations = houseNumber
      ? resolveHouseNumber(match, houseNumber, addresses)
      : [{ place: match, unknownHouseNumber: null }];
    const isExactName = isCompleteName(match) && keys.includes(match.term);
    // One distance for all letters of a number keeps them in alphabetical order.
    const distanceM = getDistanceM(origin, destinations[0]?.place ?? match);
    return destinations.map(destination => ({
      ...destination,
      isInLocality: match.isInLocality,
      isNearTown: isNearTown(match),
      isInRange:
        distanceM <= MAX_ROUTED_DISTANCE_M ||
        (isExactName && match.kind === 'town'),
      isExactName,
      isWholeName: match.isWholeName,
      distanceM,
    }));
  });
}
