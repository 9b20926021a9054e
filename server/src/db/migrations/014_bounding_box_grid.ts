import { type Kysely, sql } from 'kysely';

/** A stored box still contains its circle, and is replaced by the member's next report. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Contains the circle. Snapped outwards to a grid, so a small move leaves the index as is.
    -- A coarser grid would make each alarm read more rows that do not match.
    CREATE OR REPLACE FUNCTION get_bounding_box(lat float8, lng float8, radius_m float8)
    RETURNS box LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
    DECLARE
      grid_degrees CONSTANT float8 := 1.0 / 512;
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
        point(floor(west / grid_degrees) * grid_degrees, floor((lat - lat_span) / grid_degrees) * grid_degrees),
        point(ceil(east / grid_degrees) * grid_degrees, ceil((lat + lat_span) / grid_degrees) * grid_degrees)
      );
    END $$;
  `.execute(db);
}
