use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

/// Creates spots by another author at the given `(lat, lon)` positions, and returns a viewer.
async fn create_spots_at(pool: &PgPool, positions: &[(f64, f64)]) -> TestUser {
    let app = TestApp::new(pool);
    let author = app.create_user().await;
    for (lat, lon) in positions {
        author.create_spot(json!({ "lat": lat, "lon": lon })).await;
    }
    app.create_user().await
}

/// Spot `n`, counted from 1, has `n` up-votes and lies `n` × 0.0001 degrees east of (0, 0).
async fn insert_spot_series(pool: &PgPool, spot_count: i32) {
    let statement = "
        INSERT INTO spots (id, name, category, description, price_level, lat, lon, upvotes)
        SELECT gen_random_uuid(), 'Spot', 'food', 'Description', 1, 0, n * 0.0001, n
        FROM generate_series(1, $1) AS n";
    sqlx::query(statement)
        .bind(spot_count)
        .execute(pool)
        .await
        .unwrap();
}

async fn list_field(user: &TestUser, query: &str, field: &str) -> Vec<Value> {
    get_field_values(&user.get_json(&format!("/spots?{query}")).await, field)
}

#[sqlx::test]
async fn list_spots_omits_spots_outside_the_box(pool: PgPool) {
    let user = create_spots_at(&pool, &[(18.5, 98.5), (20.0, 98.6), (18.5, 100.0)]).await;
    assert_eq!(list_field(&user, "bbox=98,18,99,19", "lon").await, [98.5]);
}

#[sqlx::test]
async fn list_spots_crosses_the_antimeridian(pool: PgPool) {
    let user = create_spots_at(&pool, &[(-18.0, 178.4), (-18.0, -179.9), (-18.0, 0.0)]).await;
    for sort in ["upvotes", "distance"] {
        let query = format!("bbox=177,-19,-178,-16&sort={sort}");
        assert_eq!(list_field(&user, &query, "lon").await, [-179.9, 178.4]);
    }
}

#[sqlx::test]
async fn list_spots_filters_by_category_before_the_limit(pool: PgPool) {
    insert_spot_series(&pool, 400).await;
    let overrides = json!({ "category": "stay", "lat": 0.9, "lon": 0.9 });
    create_user(&pool).await.create_spot(overrides).await;
    let user = create_user(&pool).await;
    for sort in ["upvotes", "distance"] {
        let query = format!("bbox=-1,-1,1,1&category=stay&sort={sort}");
        assert_eq!(list_field(&user, &query, "category").await, ["stay"]);
    }
}

#[sqlx::test]
async fn list_spots_returns_the_300_most_upvoted(pool: PgPool) {
    insert_spot_series(&pool, 400).await;
    let upvotes = list_field(&create_user(&pool).await, "bbox=-1,-1,1,1", "upvotes").await;
    assert_eq!(upvotes, (101..=400).rev().collect::<Vec<_>>());
}

#[sqlx::test]
async fn list_spots_puts_the_callers_own_spots_first(pool: PgPool) {
    insert_spot_series(&pool, 400).await;
    let user = create_user(&pool).await;
    user.create_spot(json!({ "lat": 0.5, "lon": 0.5 })).await;
    let upvotes = list_field(&user, "bbox=-1,-1,1,1", "upvotes").await;
    assert_eq!(upvotes[..2], [0, 400]);
    assert_eq!(upvotes.len(), 300);
}

#[sqlx::test]
async fn list_spots_by_distance_returns_the_300_nearest(pool: PgPool) {
    insert_spot_series(&pool, 400).await;
    let user = create_user(&pool).await;
    let upvotes = list_field(&user, "bbox=-180,-90,180,90&sort=distance", "upvotes").await;
    assert_eq!(upvotes, (1..=300).collect::<Vec<_>>());
}

#[sqlx::test]
async fn list_spots_by_distance_compares_meters_and_not_degrees(pool: PgPool) {
    let user = create_spots_at(&pool, &[(70.5, 20.0), (70.0, 21.0)]).await;
    let longitudes = list_field(&user, "bbox=18,69,22,71&sort=distance", "lon").await;
    assert_eq!(longitudes, [21.0, 20.0]);
}

#[sqlx::test]
async fn list_spots_rejects_an_invalid_box(pool: PgPool) {
    let user = create_user(&pool).await;
    for bbox in [
        "",
        "1,2,3",
        "1,2,3,4,5",
        "a,b,c,d",
        "0,10,1,5",
        "181,0,1,1",
        "NaN,0,1,1",
    ] {
        let response = user.get(&format!("/spots?bbox={bbox}")).await;
        assert_error(&response, 400, "malformed_request");
        response.assert_text_contains("bbox");
    }
}
