-- Clients generate ids, so every key includes owner_id: an upsert cannot reach another user's row.

CREATE TABLE trips (
    id uuid NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    currency text NOT NULL,
    budget numeric(12, 2),
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (id, owner_id)
);
CREATE INDEX trips_version_index ON trips (owner_id, version);

CREATE TABLE destinations (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    country_code text,
    "order" integer NOT NULL,
    PRIMARY KEY (trip_id, owner_id, id),
    FOREIGN KEY (trip_id, owner_id) REFERENCES trips ON DELETE CASCADE
);

CREATE TABLE itinerary_items (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    date date,
    time text,
    title text NOT NULL,
    place_name text,
    lat double precision,
    lon double precision,
    note text,
    -- Not a foreign key: the item outlives the spot.
    spot_id uuid,
    "order" integer NOT NULL,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (id, owner_id),
    FOREIGN KEY (trip_id, owner_id) REFERENCES trips ON DELETE CASCADE
);
CREATE INDEX itinerary_items_trip_index ON itinerary_items (trip_id, owner_id);
CREATE INDEX itinerary_items_version_index ON itinerary_items (owner_id, version);

CREATE TABLE tombstones (
    id uuid NOT NULL,
    entity text NOT NULL,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL for a trip. Deleting a trip removes the tombstones under it.
    trip_id uuid,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (id, entity, owner_id),
    FOREIGN KEY (trip_id, owner_id) REFERENCES trips ON DELETE CASCADE
);
CREATE INDEX tombstones_trip_index ON tombstones (trip_id, owner_id);
CREATE INDEX tombstones_version_index ON tombstones (owner_id, version);

-- The sync metadata of every entity, so that the conflict and paging queries are written once.
CREATE VIEW sync_records AS
    SELECT entity, id, owner_id, trip_id, updated_at, version, true AS is_deleted FROM tombstones
    UNION ALL
    SELECT 'trip'::text, id, owner_id, NULL::uuid, updated_at, version, false FROM trips
    UNION ALL
    SELECT 'itineraryItem'::text, id, owner_id, trip_id, updated_at, version, false FROM itinerary_items;

-- One row. Replacing epoch after a restore makes every device upload its records again.
CREATE TABLE sync_epoch (
    epoch uuid NOT NULL
);
CREATE UNIQUE INDEX sync_epoch_single_row ON sync_epoch ((true));
INSERT INTO sync_epoch VALUES (gen_random_uuid());

-- A trip's destinations in the API's JSON format.
CREATE FUNCTION get_destinations_json(trip trips) RETURNS json
LANGUAGE sql STABLE
RETURN (
    SELECT coalesce(json_agg(destination ORDER BY "order", id), '[]')
    FROM (
        SELECT id, name, lat, lon, country_code AS "countryCode", "order"
        FROM destinations
        WHERE trip_id = trip.id AND owner_id = trip.owner_id
    ) AS destination
);
