use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn unknown_route_returns_404(pool: PgPool) {
    let response = TestApp::new(&pool).server.get("/unknown").await;
    assert_error(&response, 404, "not_found");
}

#[sqlx::test]
async fn unsupported_method_returns_405(pool: PgPool) {
    let response = TestApp::new(&pool).server.delete("/health").await;
    assert_error(&response, 405, "method_not_allowed");
}

#[sqlx::test]
async fn malformed_json_returns_400(pool: PgPool) {
    let request = TestApp::new(&pool).server.post("/auth/login");
    let response = request.text("{").content_type("application/json").await;
    assert_error(&response, 400, "malformed_request");
}

#[sqlx::test]
async fn missing_field_is_named_in_the_message(pool: PgPool) {
    let request = TestApp::new(&pool).server.post("/auth/login");
    let response = request.json(&json!({ "email": "you@example.com" })).await;
    assert_error(&response, 422, "invalid_value");
    response.assert_text_contains("missing field `password`");
}

#[sqlx::test]
async fn array_instead_of_an_object_returns_422(pool: PgPool) {
    let user = create_user(&pool).await;
    let response = user
        .post("/auth/login")
        .json(&json!([user.email, PASSWORD]))
        .await;
    assert_invalid_field(&response, "body");
}

#[sqlx::test]
async fn malformed_id_returns_400(pool: PgPool) {
    let user = create_user(&pool).await;
    assert_error(&user.get("/trips/123").await, 400, "malformed_request");
}

#[sqlx::test]
async fn body_over_256_kib_returns_413(pool: PgPool) {
    let request = TestApp::new(&pool).server.post("/auth/login");
    let response = request.json(&"x".repeat(256 * 1024)).await;
    assert_error(&response, 413, "body_too_large");
}
