use axum::http::StatusCode;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn create_app_with_spot(pool: &PgPool) -> (TestApp, TestUser, String) {
    let app = TestApp::new(pool);
    let author = app.create_user().await;
    let path = author.create_spot(json!({})).await;
    (app, author, path)
}

#[sqlx::test]
async fn upvote_sets_has_voted_only_for_the_voter(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    let spot: Value = app.create_user().await.upvote_spot(&path).await.json();
    assert_eq!(spot["hasVoted"], true);
    assert_eq!(author.get_json(&path).await["hasVoted"], false);
}

#[sqlx::test]
async fn concurrent_upvotes_count_once_per_user(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    let voters = app.create_users(3).await;
    let requests = voters
        .iter()
        .cycle()
        .take(12)
        .map(|voter| voter.upvote_spot(&path));

    let responses = send_concurrently(requests).await;

    assert_eq!(count_status(&responses, 200), 12);
    assert_eq!(author.get_json(&path).await["upvotes"], 3);
}

#[sqlx::test]
async fn repeated_reports_from_two_users_leave_a_spot_visible(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    let reporters = app.create_users(2).await;
    let requests = reporters
        .iter()
        .cycle()
        .take(8)
        .map(|user| user.report_spot(&path));

    let responses = send_concurrently(requests).await;

    assert_eq!(count_status(&responses, 204), 8);
    assert_eq!(author.get_json(&path).await["status"], "visible");
}

#[sqlx::test]
async fn three_concurrent_reports_hide_a_spot(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    let reporters = app.create_users(3).await;
    send_concurrently(reporters.iter().map(|user| user.report_spot(&path))).await;
    assert_eq!(author.get_json(&path).await["status"], "hidden");
}

#[sqlx::test]
async fn hidden_spot_is_listed_only_for_its_author(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    let reporters = app.hide_spot(&path).await;
    for list_path in [
        "/spots?bbox=98,18,99,19",
        "/spots?bbox=98,18,99,19&sort=distance",
        "/spots/duplicates?lat=18.79&lon=98.98&category=food&name=khao",
    ] {
        let authors_spots = author.get_json(list_path).await;
        assert_eq!(get_field_values(&authors_spots, "status"), ["hidden"]);
        assert_eq!(reporters[0].get_json(list_path).await, json!([]));
    }
}

#[sqlx::test]
async fn hidden_spot_returns_404_to_other_users(pool: PgPool) {
    let (app, _, path) = create_app_with_spot(&pool).await;
    app.hide_spot(&path).await;
    let user = app.create_user().await;
    for request in [
        user.get(&path),
        user.delete(&path),
        user.upvote_spot(&path),
        user.report_spot(&path),
    ] {
        assert_error(&request.await, 404, "not_found");
    }
}

#[sqlx::test]
async fn retry_of_the_report_that_hid_a_spot_returns_204(pool: PgPool) {
    let (app, _, path) = create_app_with_spot(&pool).await;
    let reporters = app.hide_spot(&path).await;
    let response = reporters[2].report_spot(&path).await;
    response.assert_status(StatusCode::NO_CONTENT);
}

#[sqlx::test]
async fn editing_a_hidden_spot_leaves_it_hidden(pool: PgPool) {
    let (app, author, path) = create_app_with_spot(&pool).await;
    app.hide_spot(&path).await;
    let spot: Value = author.put(&path, create_spot_body(json!({}))).await.json();
    assert_eq!(spot["status"], "hidden");
}

#[sqlx::test]
async fn author_cannot_report_their_own_spot(pool: PgPool) {
    let (_, author, path) = create_app_with_spot(&pool).await;
    assert_error(
        &author.report_spot(&path).await,
        403,
        "cannot_report_own_spot",
    );
}

#[sqlx::test]
async fn report_rejects_an_unknown_reason(pool: PgPool) {
    let (app, _, path) = create_app_with_spot(&pool).await;
    let request = app.create_user().await.report_spot(&path);
    assert_invalid_field(&request.json(&json!({ "reason": "dull" })).await, "reason");
}

#[sqlx::test]
async fn report_is_stored_with_its_reason(pool: PgPool) {
    let (app, _, path) = create_app_with_spot(&pool).await;
    app.create_user().await.report_spot(&path).await;
    let report_count = count_rows(&pool, "spot_reports WHERE reason = 'closed'").await;
    assert_eq!(report_count, 1);
}
