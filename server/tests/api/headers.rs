//! CORS headers and the `Daypack-Api` marker header.

use axum::http::{Method, header};
use sqlx::PgPool;

use crate::support::*;

async fn is_origin_allowed(pool: &PgPool, allowed_origins: &str, origin: &str) -> bool {
    let app = TestApp::with_arguments(pool, &["--cors-allowed-origins", allowed_origins]);
    let request = app.server.get("/health").add_header(header::ORIGIN, origin);
    request
        .await
        .contains_header(header::ACCESS_CONTROL_ALLOW_ORIGIN)
}

#[sqlx::test]
async fn cors_allows_a_configured_origin(pool: PgPool) {
    assert!(is_origin_allowed(&pool, "http://localhost:8082", "http://localhost:8082").await);
}

#[sqlx::test]
async fn cors_does_not_allow_another_origin(pool: PgPool) {
    assert!(!is_origin_allowed(&pool, "http://localhost:8082", "http://localhost:9000").await);
}

#[sqlx::test]
async fn cors_normalizes_the_configured_origins(pool: PgPool) {
    let allowed_origins = "http://localhost:8082, https://Example.com/";
    assert!(is_origin_allowed(&pool, allowed_origins, "https://example.com").await);
}

#[sqlx::test]
async fn every_kind_of_response_has_the_marker_header(pool: PgPool) {
    let app = TestApp::new(&pool);
    for (method, path) in [
        (Method::GET, "/health"),
        (Method::GET, "/me"),
        (Method::GET, "/unknown"),
        (Method::DELETE, "/health"),
        (Method::OPTIONS, "/trips"),
    ] {
        let response = app.server.method(method, path).await;
        response.assert_header("daypack-api", "1");
    }
}
