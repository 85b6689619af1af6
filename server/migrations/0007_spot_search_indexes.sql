-- cube ships with PostgreSQL, and a database's owner may create it.
CREATE EXTENSION IF NOT EXISTS cube;

-- Converts a (lon, lat) point to (x, y, z) in meters from the centre of the Earth. The distance
-- between two results sorts like the great-circle distance, and equals it at short range.
CREATE FUNCTION convert_to_geocentric(location point) RETURNS cube
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    6371000 * cos(radians(location[1])) * cos(radians(location[0])),
    6371000 * cos(radians(location[1])) * sin(radians(location[0])),
    6371000 * sin(radians(location[1]))
]);
DROP FUNCTION calculate_distance_meters;

-- The same test as "location <@ split_bounding_box(edges)", for a scan of another index.
CREATE FUNCTION is_in_bounding_box(location point, edges double precision[]) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN location[1] NOT BETWEEN edges[2] AND edges[4] THEN false
    WHEN edges[1] <= edges[3] THEN location[0] BETWEEN edges[1] AND edges[3]
    ELSE location[0] >= edges[1] OR location[0] <= edges[3]
END;

-- The included columns make the searches index-only scans.
DROP INDEX spots_location_index, spots_upvotes_index;
CREATE INDEX spots_location_index ON spots USING gist (location)
    INCLUDE (id, author_id, created_at, upvotes, category, status);
CREATE INDEX spots_upvotes_index ON spots (upvotes DESC, created_at DESC)
    INCLUDE (location, id, author_id, category) WHERE status = 'visible';
CREATE INDEX spots_geocentric_index ON spots USING gist (convert_to_geocentric(location));
