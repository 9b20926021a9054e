import type { Coordinates } from '@bavn/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { getDistanceOrder } from '../spatialSql';
import type { SearchTermRow } from '../tables';
import type { SearchQuery } from './parseSearchText';
import { toSearchKey } from './searchKey';

const MAX_MATCH_COUNT = 30;
/** Bounds the work for a typo in a very frequent prefix. */
const MAX_ROWS_PER_KEY = 3000;
/** Sorts after every character of a search key. */
const MAX_CHARACTER = '~';

export interface NameMatch extends SearchTermRow {
  /** The place has the query's postcode or town, or the query has neither. */
  isInLocality: boolean;
}

function getLocalityCondition({ postcode, townWords }: SearchQuery) {
  if (postcode) {
    return sql`postcode = ${postcode}`;
  }
  if (townWords.length > 0) {
    return sql`starts_with(town_key, ${toSearchKey(townWords)})`;
  }
  return sql`true`;
}

/** One index scan per key. Planning `= ANY` for the hundreds of keys of a typo takes longer than this takes to run. */
function selectForEachKey(keys: string[], condition: RawBuilder<unknown>) {
  return sql`
    SELECT key_match.* FROM unnest(${keys}::text[]) AS key, LATERAL (
      SELECT * FROM maps.search_terms WHERE ${condition}
      ORDER BY term LIMIT ${MAX_ROWS_PER_KEY}
    ) AS key_match
  `;
}

function selectByPrefix(keys: string[]) {
  if (keys.length > 1) {
    return selectForEachKey(
      keys,
      sql`term > key AND term < key || ${MAX_CHARACTER}`,
    );
  }
  // With constant bounds, the planner can choose the spatial index for a frequent prefix.
  return sql`
    SELECT * FROM maps.search_terms
    WHERE term > ${keys[0]} AND term < ${keys[0] + MAX_CHARACTER}
  `;
}

/** The places nearest to `origin` whose name equals one of `keys`, and those whose name starts with one. */
export async function findNameMatches(
  db: Database,
  query: SearchQuery,
  keys: string[],
  origin: Coordinates,
): Promise<NameMatch[]> {
  const selections = [
    selectForEachKey(keys, sql`term = key`),
    selectByPrefix(keys),
  ].map(
    matches => sql`(
      SELECT *, ${getLocalityCondition(query)} AS is_in_locality
      FROM (${matches}) AS name_match
      WHERE ${query.houseNumber ? sql`kind = 'street'` : sql`true`}
      ORDER BY is_in_locality DESC, ${getDistanceOrder(origin)}
      LIMIT ${MAX_MATCH_COUNT}
    )`,
  );
  const { rows } =
    await sql<NameMatch>`${sql.join(selections, sql` UNION ALL `)}`.execute(db);
  return rows;
}
