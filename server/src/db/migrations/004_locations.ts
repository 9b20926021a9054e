import { type Kysely, sql } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION get_distance_m(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
    RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN 2 * 6371008.8::float8 * asin(float8smaller(1, sqrt(
      sin(radians(lat2 - lat1) / 2) ^ 2
      + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )));

    CREATE FUNCTION get_distance_m(position1 jsonb, position2 jsonb)
    RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN get_distance_m(
      (position1 -> 'lat')::float8, (position1 -> 'lng')::float8,
      (position2 -> 'lat')::float8, (position2 -> 'lng')::float8
    );

    -- Contains the circle. Snapped outwards to 0.01 degrees, so most moves leave the index as is.
    CREATE FUNCTION get_bounding_box(lat float8, lng float8, radius_m float8)
    RETURNS box LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
    DECLARE
      lat_span float8 := radius_m / 111000;
      lng_span float8 := lat_span / greatest(cosd(abs(lat) + lat_span), 1e-9);
      west float8 := lng - lng_span;
      east float8 := lng + lng_span;
    BEGIN
      IF west < -180 OR east > 180 THEN
        west := -180;
        east := 180;
      END IF;
      RETURN box(
        point(floor(west * 100) / 100, floor((lat - lat_span) * 100) / 100),
        point(ceil(east * 100) / 100, ceil((lat + lat_span) * 100) / 100)
      );
    END $$;

    CREATE TABLE presences (
      member_key integer PRIMARY KEY REFERENCES members (key) ON DELETE CASCADE,
      lat double precision,
      lng double precision,
      radius_m double precision,
      located_at timestamptz,
      accuracy_m double precision,
      reported_at timestamptz NOT NULL,
      bounding_box box GENERATED ALWAYS AS (get_bounding_box(lat, lng, radius_m)) STORED,
      meters_by_minute jsonb NOT NULL DEFAULT '{}'
    ) WITH (fillfactor = 80);
    CREATE INDEX ON presences USING gist (bounding_box);

    CREATE TABLE trails (
      parent_id uuid PRIMARY KEY,
      parent_type text NOT NULL CHECK (parent_type IN ('alarm', 'walk')),
      member_key integer NOT NULL REFERENCES members (key) ON DELETE CASCADE,
      last_location jsonb,
      outlier jsonb,
      started_at timestamptz NOT NULL,
      delete_at timestamptz
    );
    CREATE INDEX ON trails (member_key);
    CREATE INDEX ON trails (delete_at);

    CREATE TABLE location_points (
      parent_id uuid NOT NULL REFERENCES trails ON DELETE CASCADE,
      device_time_ms double precision NOT NULL,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      accuracy_m double precision NOT NULL,
      at timestamptz NOT NULL,
      PRIMARY KEY (parent_id, device_time_ms)
    );
  `.execute(db);
}
