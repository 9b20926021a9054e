import { type Kysely, sql } from 'kysely';

/**
 * Map data has its own schema, which an import replaces as a whole. The factor
 * 0.56 is cos(56°): it gives both axes of a point the same scale in Denmark.
 */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE SCHEMA maps;

    CREATE TABLE maps.sources (fingerprint text NOT NULL);

    CREATE TABLE maps.addresses (
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      number integer NOT NULL,
      suffix text COLLATE "C" NOT NULL,
      street text COLLATE "C" NOT NULL,
      postcode text COLLATE "C" NOT NULL,
      town text COLLATE "C" NOT NULL
    );
    CREATE INDEX ON maps.addresses (street, postcode, number);
    CREATE INDEX ON maps.addresses USING gist (point(lng * 0.56, lat));

    CREATE TABLE maps.search_terms (
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      term text COLLATE "C" NOT NULL,
      is_whole_name boolean NOT NULL,
      kind text NOT NULL,
      name text NOT NULL,
      postcode text NOT NULL,
      town text NOT NULL,
      town_key text NOT NULL
    );
    CREATE UNIQUE INDEX ON maps.search_terms (term, kind, name, postcode, lat, lng);
    CREATE INDEX ON maps.search_terms USING gist (point(lng * 0.56, lat));

    CREATE TABLE maps.network_tiles (id integer NOT NULL, edges json NOT NULL);
    CREATE UNIQUE INDEX ON maps.network_tiles (id);
  `.execute(db);
}
