//! `GET /spots/duplicates`: existing spots that a new one may repeat.

use std::collections::HashSet;

use axum::extract::State;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use uuid::Uuid;

use super::queries::load_spots;
use super::types::{Spot, SpotCategory};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::places::normalize_name;
use crate::values::{Latitude, Longitude, Text};

const DUPLICATE_RADIUS_METERS: f64 = 30.0;
const MIN_TRIGRAM_SIMILARITY: f64 = 0.4;
const MAX_DUPLICATE_COUNT: usize = 10;

#[derive(Deserialize, IntoParams)]
pub struct DuplicateQuery {
    lat: Latitude,
    lon: Longitude,
    category: SpotCategory,
    #[param(value_type = String, min_length = 2, max_length = 60)]
    name: Text<2, 60>,
}

/// Returns at most 10 spots of `category` within 30 m that have a similar name, nearest first.
#[utoipa::path(
    get,
    path = "/spots/duplicates",
    params(DuplicateQuery),
    responses((status = OK, body = Vec<Spot>))
)]
pub async fn list_duplicate_spots(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<DuplicateQuery>,
) -> ApiResult<Json<Vec<Spot>>> {
    let mut connection = pool.acquire().await?;
    let nearby_spots = sqlx::query!(
        "SELECT id, name
         FROM spots, convert_to_geocentric(point($1, $2)) AS center
         WHERE convert_to_geocentric(location) <@ cube_enlarge(center, $3, 3)
           AND convert_to_geocentric(location) <-> center <= $3
           AND category = $4 AND (status = 'visible' OR author_id = $5)
         ORDER BY cube_distance(convert_to_geocentric(location), center)",
        query.lon.0,
        query.lat.0,
        DUPLICATE_RADIUS_METERS,
        query.category as SpotCategory,
        session.user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let ids: Vec<Uuid> = nearby_spots
        .into_iter()
        .filter(|spot| are_names_similar(&spot.name, query.name.as_str()))
        .map(|spot| spot.id)
        .take(MAX_DUPLICATE_COUNT)
        .collect();
    let spots = load_spots(&mut connection, &ids, session.user_id).await?;
    Ok(Json(spots))
}

fn are_names_similar(left_name: &str, right_name: &str) -> bool {
    let (left, right) = (normalize_name(left_name), normalize_name(right_name));
    // A name of only emoji or punctuation has an empty key, which every other key contains.
    if left.is_empty() || right.is_empty() {
        return left_name == right_name;
    }
    left.contains(&right)
        || right.contains(&left)
        || calculate_trigram_similarity(&left, &right) >= MIN_TRIGRAM_SIMILARITY
}

/// Returns the Jaccard index of the two sets of trigrams.
fn calculate_trigram_similarity(left: &str, right: &str) -> f64 {
    let (left, right) = (collect_trigrams(left), collect_trigrams(right));
    left.intersection(&right).count() as f64 / left.union(&right).count() as f64
}

/// Pads `key` as PostgreSQL's pg_trgm does, which gives its first letters more weight.
fn collect_trigrams(key: &str) -> HashSet<[char; 3]> {
    let characters: Vec<char> = format!("  {key} ").chars().collect();
    characters.array_windows().copied().collect()
}

#[cfg(test)]
mod tests {
    use super::are_names_similar;

    #[test]
    fn names_are_similar_when_one_contains_the_other_after_normalization() {
        assert!(are_names_similar(
            "PHỞ",
            "Best pho stall in the old quarter"
        ));
    }

    #[test]
    fn names_are_similar_with_a_spelling_difference() {
        assert!(are_names_similar("Khao Soi Khun Yai", "Kao Soy Khun Yai"));
    }

    #[test]
    fn names_with_a_similarity_of_0_4_are_similar() {
        assert!(are_names_similar("Bamboo", "Bambus"));
    }

    #[test]
    fn names_with_a_similarity_of_0_36_are_not_similar() {
        assert!(!are_names_similar("Bamboo", "Bambusa"));
    }

    #[test]
    fn names_that_share_one_short_word_are_not_similar() {
        assert!(!are_names_similar("Riverside Bar", "Sunset Noodle Bar"));
    }

    #[test]
    fn name_without_letters_is_similar_only_to_itself() {
        assert!(are_names_similar("🍜🍜", "🍜🍜"));
        assert!(!are_names_similar("🍜🍜", "Noodle stall"));
    }
}
