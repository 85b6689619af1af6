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

/// The server searches a box with many spots differently from one with few.
const SPARSE_AND_DENSE_COUNTS: [i32; 2] = [400, 6000];

/// Replaces all spots. Spot `n`, counted from 1, has `n` up-votes and lies `n` × 0.0001 degrees
/// from (0, `center_lon`): to the east when `n` is even, and to the west when it is odd.
async fn replace_spots_with_series(pool: &PgPool, spot_count: i32, center_lon: i32) {
    execute_sql(pool, "TRUNCATE spots CASCADE").await;
    let statement = "
        INSERT INTO spots (id, name, category, description, price_level, lat, lon, upvotes)
        SELECT gen_random_uuid(), 'Spot', 'food', 'Description', 1, 0,
               ($2 + (-1.0) ^ n * n * 0.0001 + 180) % 360 - 180, n
        FROM generate_series(1, $1) AS n";
    let query = sqlx::query(statement).bind(spot_count).bind(center_lon);
    query.execute(pool).await.unwrap();
}

fn list_highest_upvote_counts(spot_count: i32) -> Vec<i32> {
    (1..=spot_count).rev().take(300).collect()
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
async fn list_spots_returns_the_300_most_upvoted_across_the_antimeridian(pool: PgPool) {
    let user = create_user(&pool).await;
    for spot_count in SPARSE_AND_DENSE_COUNTS {
        replace_spots_with_series(&pool, spot_count, 180).await;
        let upvotes = list_field(&user, "bbox=179,-1,-179,1", "upvotes").await;
        assert_eq!(upvotes, list_highest_upvote_counts(spot_count));
    }
}

#[sqlx::test]
async fn list_spots_returns_the_300_nearest_across_the_antimeridian(pool: PgPool) {
    let user = create_user(&pool).await;
    for spot_count in SPARSE_AND_DENSE_COUNTS {
        replace_spots_with_series(&pool, spot_count, 180).await;
        let upvotes = list_field(&user, "bbox=179,-1,-179,1&sort=distance", "upvotes").await;
        assert_eq!(upvotes, (1..=300).collect::<Vec<_>>());
    }
}

#[sqlx::test]
async fn list_spots_applies_every_filter_before_the_limit(pool: PgPool) {
    let user = create_user(&pool).await;
    let exclude_spots = "
        UPDATE spots SET name = 'Other category', category = 'stay' WHERE upvotes % 50 = 0;
        UPDATE spots SET name = 'Hidden', status = 'hidden' WHERE upvotes % 50 = 1;
        UPDATE spots SET name = 'North', lat = 0.002 WHERE upvotes % 50 = 2;
        UPDATE spots SET name = 'East', lon = 1.1 WHERE upvotes % 50 = 3";
    for spot_count in SPARSE_AND_DENSE_COUNTS {
        replace_spots_with_series(&pool, spot_count, 0).await;
        execute_sql(&pool, exclude_spots).await;
        for sort in ["upvotes", "distance"] {
            let query = format!("bbox=-1,-0.001,1,0.001&category=food&sort={sort}");
            assert_eq!(list_field(&user, &query, "name").await, ["Spot"; 300]);
        }
    }
}

#[sqlx::test]
async fn list_spots_puts_the_callers_own_spot_first_even_when_hidden(pool: PgPool) {
    let user = create_user(&pool).await;
    for spot_count in SPARSE_AND_DENSE_COUNTS {
        replace_spots_with_series(&pool, spot_count, 0).await;
        user.create_spot(json!({ "lat": 0.5, "lon": 0.5 })).await;
        execute_sql(
            &pool,
            "UPDATE spots SET status = 'hidden' WHERE upvotes = 0",
        )
        .await;
        let upvotes = list_field(&user, "bbox=-1,-1,1,1", "upvotes").await;
        assert_eq!(upvotes[0], 0);
        assert_eq!(upvotes[1..], list_highest_upvote_counts(spot_count)[..299]);
    }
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
