CREATE TABLE spots (
    id uuid PRIMARY KEY,
    -- NULL once the author's account is deleted.
    author_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    category text NOT NULL,
    description text NOT NULL,
    price_level integer NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    location point NOT NULL GENERATED ALWAYS AS (point(lon, lat)) STORED,
    upvotes integer NOT NULL DEFAULT 0,
    report_count integer NOT NULL DEFAULT 0,
    status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX spots_author_id_index ON spots (author_id);
CREATE INDEX spots_location_index ON spots USING gist (location)
    INCLUDE (id, category, upvotes, created_at) WHERE status = 'visible';
CREATE INDEX spots_upvotes_index ON spots (upvotes DESC, created_at DESC)
    INCLUDE (id, category, location) WHERE status = 'visible';

CREATE TABLE spot_votes (
    spot_id uuid NOT NULL REFERENCES spots ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (spot_id, user_id)
);
CREATE INDEX spot_votes_user_id_index ON spot_votes (user_id);

CREATE TABLE spot_reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    spot_id uuid NOT NULL REFERENCES spots ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (spot_id, user_id)
);
CREATE INDEX spot_reports_user_id_index ON spot_reports (user_id);

-- One row per created spot. It outlives the spot, so that the daily limit counts deleted spots.
CREATE TABLE spot_creations (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX spot_creations_user_id_index ON spot_creations (user_id, created_at);

-- Triggers maintain the counters, so that they also follow a cascade or an operator's DELETE.
CREATE FUNCTION update_spot_upvotes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE spots SET upvotes = upvotes + 1 WHERE id = NEW.spot_id;
    ELSE
        UPDATE spots SET upvotes = upvotes - 1 WHERE id = OLD.spot_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_spot_upvotes AFTER INSERT OR DELETE ON spot_votes
    FOR EACH ROW EXECUTE FUNCTION update_spot_upvotes();

CREATE FUNCTION update_spot_report_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE spots SET report_count = report_count + 1 WHERE id = NEW.spot_id;
    ELSE
        UPDATE spots SET report_count = report_count - 1 WHERE id = OLD.spot_id;
    END IF;
    RETURN NULL;
END $$;
CREATE TRIGGER update_spot_report_count AFTER INSERT OR DELETE ON spot_reports
    FOR EACH ROW EXECUTE FUNCTION update_spot_report_count();

-- Converts {west, south, east, north} to one box, or to two when it crosses the antimeridian.
CREATE FUNCTION split_bounding_box(edges double precision[]) RETURNS SETOF box
LANGUAGE sql IMMUTABLE PARALLEL SAFE ROWS 2
BEGIN ATOMIC
    SELECT box(point(edges[1], edges[2]),
               point(CASE WHEN edges[1] > edges[3] THEN 180 ELSE edges[3] END, edges[4]))
    UNION ALL
    SELECT box(point(-180, edges[2]), point(edges[3], edges[4])) WHERE edges[1] > edges[3];
END;

-- Great-circle distance between two (lon, lat) points, by the haversine formula.
CREATE FUNCTION calculate_distance_meters(origin point, target point) RETURNS double precision
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371000 * asin(least(1, sqrt(
    sin(radians(target[1] - origin[1]) / 2) ^ 2
    + cos(radians(origin[1])) * cos(radians(target[1])) * sin(radians(target[0] - origin[0]) / 2) ^ 2
)));
