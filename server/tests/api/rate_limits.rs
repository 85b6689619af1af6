use axum::http::header;
use axum_test::{TestRequest, TestResponse};
use sqlx::PgPool;

use crate::support::*;

const ONE_PER_MINUTE: &str = "--auth-rate-limit-per-minute=1";
const ORIGIN: &str = "http://localhost:8082";

async fn exceed_limit_from_browser(pool: &PgPool) -> TestResponse {
    let app = TestApp::with_arguments(pool, &[ONE_PER_MINUTE, "--cors-allowed-origins", ORIGIN]);
    app.server.post("/auth/login").await;
    let request = app.server.post("/auth/login");
    request.add_header(header::ORIGIN, ORIGIN).await
}

fn post_login_from(app: &TestApp, forwarded_for: &str) -> TestRequest {
    app.server
        .post("/auth/login")
        .add_header("x-forwarded-for", forwarded_for)
}

#[sqlx::test]
async fn routes_that_take_credentials_share_one_limit(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[ONE_PER_MINUTE]);
    app.create_user().await;
    for route in [
        "signup",
        "login",
        "google",
        "password-reset",
        "password-reset/confirm",
    ] {
        assert_error(
            &app.server.post(&format!("/auth/{route}")).await,
            429,
            "rate_limited",
        );
    }
}

#[sqlx::test]
async fn limited_response_has_retry_after(pool: PgPool) {
    let response = exceed_limit_from_browser(&pool).await;
    assert!((1..=60).contains(&get_retry_after_seconds(&response)));
}

#[sqlx::test]
async fn limited_response_has_the_marker_header(pool: PgPool) {
    let response = exceed_limit_from_browser(&pool).await;
    response.assert_header("daypack-api", "1");
}

#[sqlx::test]
async fn limited_response_has_cors_headers(pool: PgPool) {
    let response = exceed_limit_from_browser(&pool).await;
    response.assert_header(header::ACCESS_CONTROL_ALLOW_ORIGIN, ORIGIN);
    response.assert_header(
        header::ACCESS_CONTROL_EXPOSE_HEADERS,
        "daypack-api,retry-after",
    );
}

#[sqlx::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[ONE_PER_MINUTE]);
    post_login_from(&app, "192.0.2.1").await;
    assert_error(
        &post_login_from(&app, "192.0.2.2").await,
        429,
        "rate_limited",
    );
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[ONE_PER_MINUTE, "--trusted-proxy-count=1"]);
    post_login_from(&app, "192.0.2.1").await;
    assert_ne!(post_login_from(&app, "192.0.2.2").await.status_code(), 429);
}

#[sqlx::test]
async fn entries_that_the_client_prepends_do_not_evade_the_limit(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[ONE_PER_MINUTE, "--trusted-proxy-count=2"]);
    post_login_from(&app, "192.0.2.1, 203.0.113.1").await;
    let response = post_login_from(&app, "198.51.100.7, 192.0.2.1, 203.0.113.2").await;
    assert_error(&response, 429, "rate_limited");
}

#[sqlx::test]
async fn addresses_of_one_ipv6_network_share_a_limit(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[ONE_PER_MINUTE, "--trusted-proxy-count=1"]);
    post_login_from(&app, "2001:db8::1").await;
    assert_error(
        &post_login_from(&app, "2001:db8::2").await,
        429,
        "rate_limited",
    );
}

#[sqlx::test]
async fn api_limit_covers_every_route_of_a_user(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &["--api-rate-limit-per-minute=1"]);
    let user = app.create_user().await;
    user.get("/me").await.assert_status_ok();
    assert_error(&user.get("/trips").await, 429, "rate_limited");
}

#[sqlx::test]
async fn api_limit_applies_to_each_user_separately(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &["--api-rate-limit-per-minute=1"]);
    for user in app.create_users(2).await {
        user.get("/me").await.assert_status_ok();
    }
}

#[sqlx::test]
async fn ten_failed_logins_block_the_correct_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    app.reach_failed_login_limit(&user.email).await;
    let response = app.log_in(&user.email, PASSWORD).await;
    assert_error(&response, 429, "rate_limited");
}

#[sqlx::test]
async fn failed_logins_do_not_block_another_email(pool: PgPool) {
    let app = TestApp::new(&pool);
    let users = app.create_users(2).await;
    app.reach_failed_login_limit(&users[0].email).await;
    let response = app.log_in(&users[1].email, PASSWORD).await;
    response.assert_status_ok();
}

#[sqlx::test]
async fn failed_login_limit_also_applies_to_an_unknown_email(pool: PgPool) {
    let app = TestApp::new(&pool);
    app.reach_failed_login_limit("unknown@example.com").await;
    assert_error(
        &app.log_in("unknown@example.com", "wrong").await,
        429,
        "rate_limited",
    );
}

#[sqlx::test]
async fn failed_logins_stop_counting_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    app.reach_failed_login_limit(&user.email).await;
    execute_sql(
        &pool,
        "UPDATE failed_logins SET created_at = now() - interval '15 minutes'",
    )
    .await;
    app.log_in(&user.email, PASSWORD).await.assert_status_ok();
}
