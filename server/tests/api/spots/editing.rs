use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn create_spots_to_daily_limit(user: &TestUser) -> Vec<String> {
    let mut paths = Vec::new();
    for _ in 0..20 {
        paths.push(user.create_spot(json!({})).await);
    }
    paths
}

#[sqlx::test]
async fn create_spot_returns_every_field(pool: PgPool) {
    let body = create_spot_body(json!({}));
    let response = create_user(&pool).await.post_spot(body.clone()).await;

    response.assert_status(StatusCode::CREATED);
    let spot: Value = response.json();
    let derived_fields = json!({
        "upvotes": 0, "status": "visible", "authorName": "Traveller", "isAuthor": true,
        "hasVoted": false, "createdAt": spot["createdAt"],
    });
    assert_eq!(spot, merge_fields(body, derived_fields));
}

#[sqlx::test]
async fn is_author_is_false_for_another_user(pool: PgPool) {
    let author = create_user(&pool).await;
    let path = author.create_spot(json!({})).await;
    let spot = create_user(&pool).await.get_json(&path).await;
    assert_eq!(spot["isAuthor"], false);
}

#[sqlx::test]
async fn spot_does_not_identify_the_authors_account(pool: PgPool) {
    let author = create_user(&pool).await;
    let path = author.create_spot(json!({})).await;
    let spot = create_user(&pool).await.get_json(&path).await;
    assert!(!spot.to_string().contains(&author.id.to_string()));
    assert!(!spot.to_string().contains(&author.email));
}

#[sqlx::test]
async fn create_spot_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    for (field, value) in [
        ("id", json!(null)),
        ("name", json!(" x ")),
        ("name", json!("\u{200B}\u{2060}")),
        ("name", json!("x".repeat(61))),
        ("category", json!("bar")),
        ("description", json!("Too short")),
        ("description", json!("x".repeat(501))),
        ("priceLevel", json!(0)),
        ("priceLevel", json!(4)),
        ("lat", json!(90.1)),
        ("lon", json!(-180.1)),
    ] {
        assert_invalid_field(&user.post_spot(json!({ field: value })).await, field);
    }
}

#[sqlx::test]
async fn create_spot_with_a_repeated_id_updates_the_same_spot(pool: PgPool) {
    let user = create_user(&pool).await;
    let id = Uuid::new_v4();
    user.create_spot(json!({ "id": id })).await;

    let response = user
        .post_spot(json!({ "id": id, "name": "Corrected" }))
        .await;

    response.assert_status_ok();
    let spots = user.get_json("/spots?bbox=-180,-90,180,90").await;
    assert_eq!(get_field_values(&spots, "name"), ["Corrected"]);
}

#[sqlx::test]
async fn concurrent_requests_with_one_id_create_one_spot(pool: PgPool) {
    let user = create_user(&pool).await;
    let id = Uuid::new_v4();
    let responses = send_concurrently((0..5).map(|_| user.post_spot(json!({ "id": id })))).await;
    assert_eq!(count_status(&responses, 201), 1);
    assert_eq!(count_status(&responses, 200), 4);
}

#[sqlx::test]
async fn only_the_author_can_change_a_spot(pool: PgPool) {
    let id = Uuid::new_v4();
    let path = create_user(&pool)
        .await
        .create_spot(json!({ "id": id }))
        .await;
    let other_user = create_user(&pool).await;
    for request in [
        other_user.post_spot(json!({ "id": id })),
        other_user.put(&path, create_spot_body(json!({}))),
        other_user.delete(&path),
    ] {
        assert_error(&request.await, 403, "not_author");
    }
}

#[sqlx::test]
async fn update_spot_moves_it_to_another_bounding_box(pool: PgPool) {
    let user = create_user(&pool).await;
    let path = user.create_spot(json!({})).await;
    let body = create_spot_body(json!({ "name": "Moved", "lat": 1.5, "lon": 1.5 }));
    user.put(&path, body).expect_success().await;
    let spots = user.get_json("/spots?bbox=1,1,2,2").await;
    assert_eq!(get_field_values(&spots, "name"), ["Moved"]);
}

#[sqlx::test]
async fn delete_spot_removes_a_spot_that_has_votes_and_reports(pool: PgPool) {
    let author = create_user(&pool).await;
    let path = author.create_spot(json!({})).await;
    let other_user = create_user(&pool).await;
    other_user.upvote_spot(&path).expect_success().await;
    other_user.report_spot(&path).expect_success().await;

    author.delete(&path).expect_success().await;

    assert_error(&author.get(&path).await, 404, "not_found");
}

#[sqlx::test]
async fn daily_limit_holds_under_concurrent_requests(pool: PgPool) {
    let user = create_user(&pool).await;
    let responses = send_concurrently((0..30).map(|_| user.post_spot(json!({})))).await;
    assert_eq!(count_status(&responses, 201), 20);
    assert_eq!(count_status(&responses, 429), 10);
}

#[sqlx::test]
async fn daily_limit_counts_deleted_spots(pool: PgPool) {
    let user = create_user(&pool).await;
    let paths = create_spots_to_daily_limit(&user).await;
    user.delete(&paths[0]).expect_success().await;
    assert_error(&user.post_spot(json!({})).await, 429, "spot_limit_reached");
}

#[sqlx::test]
async fn daily_limit_sets_retry_after_from_the_oldest_spot(pool: PgPool) {
    let user = create_user(&pool).await;
    create_spots_to_daily_limit(&user).await;
    execute_sql(
        &pool,
        "UPDATE spot_creations SET created_at = now() - interval '23 hours'",
    )
    .await;
    let retry_after_seconds = get_retry_after_seconds(&user.post_spot(json!({})).await);
    assert!((3000..=3600).contains(&retry_after_seconds));
}

#[sqlx::test]
async fn daily_limit_ignores_spots_older_than_24_hours(pool: PgPool) {
    let user = create_user(&pool).await;
    create_spots_to_daily_limit(&user).await;
    execute_sql(
        &pool,
        "UPDATE spot_creations SET created_at = now() - interval '24 hours'",
    )
    .await;
    user.post_spot(json!({}))
        .await
        .assert_status(StatusCode::CREATED);
}

#[sqlx::test]
async fn daily_limit_allows_a_retry_of_the_20th_spot(pool: PgPool) {
    let user = create_user(&pool).await;
    let paths = create_spots_to_daily_limit(&user).await;
    let id = paths[19].trim_start_matches("/spots/");
    user.post_spot(json!({ "id": id })).await.assert_status_ok();
}
