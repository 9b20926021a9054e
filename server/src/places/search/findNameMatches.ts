import type { Coordinates } from '@bavn/protocol';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { getDistanceOrder } from '../spatialSql';
import type { SearchTermRow } from '../tables';
import type { SearchQuery } from './parseSearchText';
import { toSearchKey } from './searchKey';

const MAX_MATCH_COUNT = 30;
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

function selectByPrefix(keys: string[]) {
  // With constant bounds, the planner can choose the spatial index for a frequent prefix.
  if (keys.length === 1) {
    return sql`
      SELECT * FROM maps.search_terms
      WHERE term > ${keys[0]} AND term < ${keys[0] + MAX_CHARACTER}
    `;
  }
  // OFFSET 0 makes the planner scan the index once per key.
  return sql`
    SELECT prefix_match.* FROM unnest(${keys}::text[]) AS key, LATERAL (
      SELECT * FROM maps.search_terms
      WHERE term > key AND term < key || ${MAX_CHARACTER}
      OFFSET 0
    ) AS prefix_match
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
    sql`SELECT * FROM maps.search_terms WHERE term = ANY(${keys}) OFFSET 0`,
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
