use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Creates a spot, then counts the duplicates of a food spot named "khao soi" at `position`.
async fn count_duplicates(pool: &PgPool, spot_overrides: Value, position: &str) -> usize {
    create_user(pool).await.create_spot(spot_overrides).await;
    let path = format!("/spots/duplicates?{position}&category=food&name=khao+soi");
    let spots = create_user(pool).await.get_json(&path).await;
    spots.as_array().unwrap().len()
}

#[sqlx::test]
async fn similar_spot_28_meters_away_is_a_duplicate(pool: PgPool) {
    let spot = json!({ "lat": 60.0, "lon": 10.0005 });
    assert_eq!(count_duplicates(&pool, spot, "lat=60&lon=10").await, 1);
}

#[sqlx::test]
async fn similar_spot_31_meters_away_is_not_a_duplicate(pool: PgPool) {
    let spot = json!({ "lat": 0.0002, "lon": 0.0002 });
    assert_eq!(count_duplicates(&pool, spot, "lat=0&lon=0").await, 0);
}

#[sqlx::test]
async fn similar_spot_across_the_antimeridian_is_a_duplicate(pool: PgPool) {
    let spot = json!({ "lat": -16.8, "lon": -179.9999 });
    assert_eq!(
        count_duplicates(&pool, spot, "lat=-16.8&lon=179.9999").await,
        1
    );
}

#[sqlx::test]
async fn spot_of_another_category_is_not_a_duplicate(pool: PgPool) {
    let spot = json!({ "lat": 0, "lon": 0, "category": "stay" });
    assert_eq!(count_duplicates(&pool, spot, "lat=0&lon=0").await, 0);
}

#[sqlx::test]
async fn spot_with_a_different_name_is_not_a_duplicate(pool: PgPool) {
    let spot = json!({ "lat": 0, "lon": 0, "name": "Mango sticky rice" });
    assert_eq!(count_duplicates(&pool, spot, "lat=0&lon=0").await, 0);
}

#[sqlx::test]
async fn subnormal_coordinate_is_treated_as_zero(pool: PgPool) {
    let spot = json!({ "lat": 5e-324, "lon": 0 });
    assert_eq!(count_duplicates(&pool, spot, "lat=0&lon=5e-324").await, 1);
}
