-- About 5% of the keys. A short prefix finds enough matches here, and skips the full index.
CREATE INDEX place_keys_prominent_index ON place_keys (key)
    INCLUDE (place_id, prefix_score, country_code, region_key) WHERE prefix_score >= 5;
