import { type Coordinates, getDistanceM } from '@bavn/protocol';
import type { Database } from '../db/database';
import type { NamedPlace } from './namedPlace';
import { splitWords, toSearchKey } from './search/searchKey';
import { insertSearchTerms, type SearchablePlace } from './search/searchTerms';
import geoNames from './towns.json' with { type: 'json' };

/** The postal district in "Aarhus C" or "København NV". */
const DISTRICT_PATTERN = /^([ckm]|[ns]?(v|ø|oe?)?)$/;

const towns = geoNames.towns.map(town => {
  const place: SearchablePlace = {
    aliases: [],
    ...town,
    kind: 'town',
    postcode: '',
    town: '',
  };
  const names = [place.name, ...place.aliases];
  return { place, keys: names.map(name => toSearchKey(splitWords(name))) };
});

/** Of several bundled towns with the name `words`, returns the one nearest to `near`. */
export function findTown(
  words: string[],
  near: Coordinates,
): NamedPlace | undefined {
  const key = toSearchKey(words.filter(word => !DISTRICT_PATTERN.test(word)));
  return towns
    .filter(({ keys }) => keys.includes(key))
    .map(({ place }) => place)
    .sort((a, b) => getDistanceM(near, a) - getDistanceM(near, b))[0];
}

/** Idempotent. */
export function insertTowns(db: Database, schema: string): Promise<void> {
  return insertSearchTerms(
    db,
    schema,
    towns.map(({ place }) => place),
  );
}
