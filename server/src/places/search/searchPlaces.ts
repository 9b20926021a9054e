import {
  getDistanceM,
  type PlaceSearchHit,
  type PlaceSearchRequest,
} from '@bavn/protocol';
import type { Database } from '../../db/database';
import { describePlace, type NamedPlace } from '../namedPlace';
import { findTown } from '../towns';
import {
  type Candidate,
  type Destination,
  findCandidates,
} from './findCandidates';
import { parseSearchText, type SearchQuery } from './parseSearchText';
import { getTypoKeys, toSearchKey } from './searchKey';

const MAX_HIT_COUNT = 8;
const MIN_TYPO_NAME_LENGTH = 4;
const MAX_TYPO_NAME_LENGTH = 40;
const DUPLICATE_RADIUS_M = 3000;

function compareCandidates(a: Candidate, b: Candidate): number {
  const prefer = (predicate: (candidate: Candidate) => boolean) =>
    Number(predicate(b)) - Number(predicate(a));
  return (
    prefer(candidate => candidate.isInLocality) ||
    prefer(candidate => candidate.isNearTown) ||
    prefer(candidate => candidate.isInRange) ||
    prefer(candidate => candidate.isExactName) ||
    prefer(candidate => candidate.unknownHouseNumber === null) ||
    prefer(candidate => candidate.isWholeName) ||
    a.distanceM - b.distanceM
  );
}

/** Whether `candidate` confirms the interpretation that found it. */
function isConclusive(candidate: Candidate): boolean {
  return (
    (candidate.isInLocality || candidate.isNearTown) &&
    (candidate.isExactName || candidate.unknownHouseNumber === null)
  );
}

function isSamePlace(a: NamedPlace, b: NamedPlace): boolean {
  return (
    a.kind === b.kind &&
    a.name === b.name &&
    a.postcode === b.postcode &&
    getDistanceM(a, b) <= DUPLICATE_RADIUS_M
  );
}

/** Yields every interpretation as typed, and then every interpretation with one typo. */
function* generateAttempts(queries: SearchQuery[]) {
  for (const query of queries) {
    yield { query, keys: [toSearchKey(query.nameWords)] };
  }
  for (const query of queries) {
    const { length } = query.nameWords.join('');
    if (length >= MIN_TYPO_NAME_LENGTH && length <= MAX_TYPO_NAME_LENGTH) {
      yield { query, keys: getTypoKeys(query.nameWords) };
    }
  }
}

async function findDestinations(
  db: Database,
  { text, near }: PlaceSearchRequest,
): Promise<Destination[]> {
  const queries = parseSearchText(text);
  let partialMatches: Candidate[] = [];
  for (const { query, keys } of generateAttempts(queries)) {
    const candidates = await findCandidates(db, query, keys, near);
    candidates.sort(compareCandidates);
    if (candidates.some(isConclusive)) {
      return candidates;
    }
    // Without a number, nothing shows that the last words were a town and not part of the name.
    if (partialMatches.length === 0 && (query.houseNumber ?? query.postcode)) {
      partialMatches = candidates;
    }
  }

  // A town without the street is closer to the intent than the street in another town.
  const [town] = queries.flatMap(
    ({ townWords }) => findTown(townWords, near) ?? [],
  );
  return town
    ? [{ place: town, unknownHouseNumber: null }, ...partialMatches]
    : partialMatches;
}

export async function searchPlaces(
  db: Database,
  request: PlaceSearchRequest,
): Promise<PlaceSearchHit[]> {
  const destinations = await findDestinations(db, request);
  const isFirstOccurrence = ({ place }: Destination, index: number) =>
    destinations.findIndex(other => isSamePlace(other.place, place)) === index;
  return destinations
    .filter(isFirstOccurrence)
    .slice(0, MAX_HIT_COUNT)
    .map(({ place, unknownHouseNumber }) => ({
      ...describePlace(place, request.near),
      unknownHouseNumber,
    }));
}
