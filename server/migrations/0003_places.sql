CREATE TABLE places (
    id integer PRIMARY KEY,
    name text NOT NULL,
    region text,
    country_code text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);

-- One row per normalized name of a place. The C collation makes a prefix search a range scan.
CREATE TABLE place_keys (
    key text COLLATE "C" NOT NULL,
    place_id integer NOT NULL,
    exact_score real NOT NULL,
    prefix_score real NOT NULL,
    country_code text NOT NULL,
    region_key text
);
CREATE INDEX place_keys_index ON place_keys (key)
    INCLUDE (place_id, exact_score, prefix_score, country_code, region_key);

CREATE TABLE country_keys (
    key text COLLATE "C" NOT NULL,
    country_code text NOT NULL
);
CREATE INDEX country_keys_index ON country_keys (key);

-- Empty until the gazetteer is loaded.
CREATE TABLE gazetteer_version (
    version integer PRIMARY KEY
);
