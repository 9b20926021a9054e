import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { insertSearchTerms, type SearchablePlace } from '../search/searchTerms';

const BATCH_SIZE = 5000;

/** A street has one place in each postcode, at its median house number. */
const addressStreets = sql`
  SELECT 'street' AS kind, street AS name, '{}'::text[] AS aliases, postcode,
    mode() WITHIN GROUP (ORDER BY town) AS town,
    (array_agg(lat ORDER BY number, lat, lng))[count(*) / 2 + 1] AS lat,
    (array_agg(lng ORDER BY number, lat, lng))[count(*) / 2 + 1] AS lng
  FROM maps_staging.addresses
  GROUP BY street, postcode
`;

const postalDistricts = sql`
  SELECT 'town', trim(postcode || ' ' || mode() WITHIN GROUP (ORDER BY town)),
    '{}'::text[], '', '', avg(lat), avg(lng)
  FROM address_streets
  WHERE postcode <> ''
  GROUP BY postcode
`;

/** One feature per name and square kilometer, with the locality of the nearest address within 1 km. */
const locatedFeatures = sql`
  SELECT kind, name, aliases,
    coalesce(postcode, '') AS postcode, coalesce(town, '') AS town, lat, lng
  FROM (
    SELECT DISTINCT ON (kind, name, round(lat * 100), round(lng * 56)) *
    FROM maps_staging.features
    ORDER BY kind, name, round(lat * 100), round(lng * 56), cardinality(aliases) DESC
  ) AS feature
  LEFT JOIN LATERAL (
    SELECT postcode, town FROM maps_staging.addresses
    WHERE postcode <> ''
      AND point(lng * 0.56, lat) <@ circle(point(feature.lng * 0.56, feature.lat), 0.01)
    ORDER BY point(lng * 0.56, lat) <-> point(feature.lng * 0.56, feature.lat)
    LIMIT 1
  ) AS address ON kind <> 'town'
`;

const places = sql`
  WITH address_streets AS (${addressStreets})
  SELECT * FROM address_streets
  UNION ALL ${postalDistricts}
  UNION ALL
  SELECT * FROM (${locatedFeatures}) AS feature
  WHERE NOT EXISTS (
    SELECT FROM address_streets AS street
    WHERE (street.kind, street.name, street.postcode) = (feature.kind, feature.name, feature.postcode)
  )
`;

/**
 * Derives the searchable places from the staged rows, and returns their count.
 * `connection` must be a single connection, because it holds a cursor.
 */
export async function stageSearchTerms(connection: Database): Promise<number> {
  // Sorted by name, so that the rows of one prefix are on adjacent pages.
  await sql`DECLARE places CURSOR WITH HOLD FOR ${places} ORDER BY name`.execute(
    connection,
  );
  let placeCount = 0;
  try {
    let batch: SearchablePlace[];
    do {
      const fetchBatch = sql<SearchablePlace>`FETCH ${sql.lit(BATCH_SIZE)} FROM places`;
      batch = (await fetchBatch.execute(connection)).rows;
      await insertSearchTerms(connection, 'maps_staging', batch);
      placeCount += batch.length;
    } while (batch.length === BATCH_SIZE);
  } finally {
    await sql`CLOSE places`.execute(connection);
  }
  return placeCount;
}
