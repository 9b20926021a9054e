import type {
  Coordinates,
  PlaceSearchHit,
  PlaceSearchRequest,
} from '@bavn/protocol';
import type { Database } from '../../db/database';
import { describePlace } from '../namedPlace';
import { findTown } from '../towns';
import { findByCoordinates } from './findByCoordinates';
import {
  type Candidate,
  type Destination,
  findCandidates,
} from './findCandidates';
import {
  omitAddressee,
  parseSearchText,
  type SearchQuery,
} from './parseSearchText';
import { removeRedundantDestinations } from './removeRedundantDestinations';
import { getTypoKeys, toSearchKey } from './searchKey';

const MAX_HIT_COUNT = 8;
const MIN_TYPO_NAME_LENGTH = 4;
const MAX_TYPO_NAME_LENGTH = 40;

function compareCandidates(a: Candidate, b: Candidate): number {
  const compareFlag = (predicate: (candidate: Candidate) => boolean) =>
    Number(predicate(b)) - Number(predicate(a));
  return (
    compareFlag(candidate => candidate.isInLocality) ||
    compareFlag(candidate => candidate.isNearTown) ||
    compareFlag(candidate => candidate.isInRange) ||
    compareFlag(candidate => candidate.isExactName) ||
    compareFlag(candidate => candidate.unknownHouseNumber === null) ||
    compareFlag(candidate => candidate.isWholeName) ||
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

/** Yields every interpretation as typed, then with one typo, and last the first one without its addressee. */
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
  for (const query of queries.slice(0, 1).flatMap(omitAddressee)) {
    yield { query, keys: [toSearchKey(query.nameWords)] };
  }
}

function findNamedTowns(
  queries: SearchQuery[],
  near: Coordinates,
): Destination[] {
  return queries
    .flatMap(({ townWords }) => findTown(townWords, near) ?? [])
    .map(place => ({ place, unknownHouseNumber: null }));
}

async function findDestinations(
  db: Database,
  { text, near }: PlaceSearchRequest,
): Promise<Destination[]> {
  const place = await findByCoordinates(db, text);
  if (place) {
    return [{ place, unknownHouseNumber: null }];
  }
  const queries = parseSearchText(text);
  const distantMatches: Candidate[][] = [];
  const partialMatches: Candidate[][] = [];
  for (const { query, keys } of generateAttempts(queries)) {
    const candidates = await findCandidates(db, query, keys, near);
    candidates.sort(compareCandidates);
    const conclusiveCandidates = candidates.filter(isConclusive);
    if (conclusiveCandidates.some(candidate => candidate.isInRange)) {
      // The best match of an earlier, more literal attempt stays first if it has the house number.
      const [earlierMatches = []] = distantMatches;
      const leadingMatches = earlierMatches
        .slice(0, 1)
        .filter(match => match.unknownHouseNumber === null);
      return [...leadingMatches, ...candidates, ...earlierMatches];
    }
    if (conclusiveCandidates.length > 0) {
      distantMatches.push(candidates);
    } else if (candidates.length > 0 && (query.houseNumber ?? query.postcode)) {
      partialMatches.push(candidates);
    }
  }
  // A town without the street is closer to the intent than the street in another town.
  return (
    distantMatches[0] ?? [
      ...findNamedTowns(queries, near),
      ...(partialMatches[0] ?? []),
    ]
  );
}

export async function searchPlaces(
  db: Database,
  request: PlaceSearchRequest,
): Promise<PlaceSearchHit[]> {
  return removeRedundantDestinations(await findDestinations(db, request))
    .slice(0, MAX_HIT_COUNT)
    .map(({ place, unknownHouseNumber }) => ({
      ...describePlace(place, request.near),
      unknownHouseNumber,
    }));
}
