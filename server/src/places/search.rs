//! Runs lookups and ranks their matches.

use std::collections::HashSet;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::query::{
    Lookup, build_alternative_lookups, build_literal_lookup, build_typo_lookup,
    build_unrestricted_lookup,
};

const MAX_RESULT_COUNT: usize = 10;
/// Larger than `MAX_RESULT_COUNT`, because a place can match through several keys.
const MAX_KEYS_PER_LOOKUP: i64 = 60;
/// A literal match with this score makes other interpretations of the query unnecessary.
const STRONG_SCORE: f32 = 7.0;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Place {
    name: String,
    lat: f64,
    lon: f64,
    country_code: String,
    #[schema(required)]
    region: Option<String>,
    #[serde(skip)]
    id: i32,
    #[serde(skip)]
    score: f32,
}

pub async fn find_places(connection: &mut PgConnection, query: &str) -> sqlx::Result<Vec<Place>> {
    let Some(literal_lookup) = build_literal_lookup(query) else {
        return Ok(Vec::new());
    };
    let mut places = run_lookup(connection, &literal_lookup).await?;
    if places.iter().any(|place| place.score >= STRONG_SCORE) {
        return Ok(rank_places(places));
    }

    let alternative_lookups = build_alternative_lookups(query);
    for lookup in &alternative_lookups {
        places.extend(run_lookup(connection, lookup).await?);
    }
    places.extend(run_lookup(connection, &build_typo_lookup(&literal_lookup)).await?);
    for build_fallback in [build_typo_lookup, build_unrestricted_lookup] {
        for lookup in &alternative_lookups {
            if places.is_empty() {
                places = run_lookup(connection, &build_fallback(lookup)).await?;
            }
        }
    }
    Ok(rank_places(places))
}

async fn run_lookup(connection: &mut PgConnection, lookup: &Lookup) -> sqlx::Result<Vec<Place>> {
    // U+10FFFF sorts after every other character, so appending it gives the end of a prefix range.
    // Keys below the score of place_keys_prominent_index are read only when they can be in the result.
    sqlx::query_as!(
        Place,
        r#"WITH prominent_keys AS (
               SELECT place_id, country_code, region_key, prefix_score
               FROM place_keys WHERE key > $2 AND key < $2 || U&'\+10FFFF' AND prefix_score >= 5
           ), matching_keys AS (
               SELECT place_id, country_code, region_key, exact_score AS score
               FROM place_keys WHERE key = ANY($1)
               UNION ALL
               SELECT * FROM prominent_keys
               UNION ALL
               SELECT place_id, country_code, region_key, prefix_score
               FROM place_keys WHERE key > $2 AND key < $2 || U&'\+10FFFF' AND prefix_score < 5
                 AND ($3::text IS NOT NULL OR (SELECT count(*) FROM prominent_keys) < $5)
           ), best_keys AS (
               SELECT place_id, score FROM matching_keys
               WHERE $3 IS NULL
                  OR starts_with(region_key, $3)
                  OR country_code IN (SELECT country_code FROM country_keys
                                      WHERE key >= $3 AND key < $3 || U&'\+10FFFF')
               ORDER BY score DESC, place_id
               LIMIT $5
           )
           SELECT id, name, lat, lon, country_code, region, score - $4 AS "score!"
           FROM best_keys JOIN places ON id = place_id"#,
        &lookup.exact_keys,
        lookup.prefix,
        lookup.area_key,
        lookup.penalty,
        MAX_KEYS_PER_LOOKUP,
    )
    .fetch_all(connection)
    .await
}

fn rank_places(mut places: Vec<Place>) -> Vec<Place> {
    places.sort_by(|left, right| {
        right
            .score
            .total_cmp(&left.score)
            .then(left.id.cmp(&right.id))
    });
    let mut seen_ids = HashSet::new();
    places.retain(|place| seen_ids.insert(place.id));
    places.truncate(MAX_RESULT_COUNT);
    places
}
