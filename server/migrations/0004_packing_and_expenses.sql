CREATE TABLE packing_items (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    quantity integer NOT NULL,
    packed boolean NOT NULL,
    "order" integer NOT NULL,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (id, owner_id),
    FOREIGN KEY (trip_id, owner_id) REFERENCES trips ON DELETE CASCADE
);
CREATE INDEX packing_items_trip_index ON packing_items (trip_id, owner_id);
CREATE INDEX packing_items_version_index ON packing_items (owner_id, version);

CREATE TABLE expenses (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    amount numeric(12, 2) NOT NULL,
    currency text NOT NULL,
    rate numeric(22, 12) NOT NULL,
    -- The currency that the amount was converted to. The trip's currency can change afterwards.
    trip_currency text NOT NULL,
    amount_in_trip_currency numeric(12, 2) NOT NULL,
    category text NOT NULL,
    date date NOT NULL,
    note text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    version bigint NOT NULL,
    PRIMARY KEY (id, owner_id),
    FOREIGN KEY (trip_id, owner_id) REFERENCES trips ON DELETE CASCADE
);
CREATE INDEX expenses_trip_index ON expenses (trip_id, owner_id);
CREATE INDEX expenses_version_index ON expenses (owner_id, version);

CREATE OR REPLACE VIEW sync_records AS
    SELECT entity, id, owner_id, trip_id, updated_at, version, true AS is_deleted FROM tombstones
    UNION ALL
    SELECT 'trip'::text, id, owner_id, NULL::uuid, updated_at, version, false FROM trips
    UNION ALL
    SELECT 'itineraryItem'::text, id, owner_id, trip_id, updated_at, version, false FROM itinerary_items
    UNION ALL
    SELECT 'packingItem'::text, id, owner_id, trip_id, updated_at, version, false FROM packing_items
    UNION ALL
    SELECT 'expense'::text, id, owner_id, trip_id, updated_at, version, false FROM expenses;
