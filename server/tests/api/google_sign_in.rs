use std::sync::Arc;

use axum_test::TestResponse;
use chrono::Utc;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

async fn start_app(pool: &PgPool) -> (TestApp, Arc<MockOidcProvider>) {
    let provider = MockOidcProvider::start().await;
    let arguments = [
        "--google-client-ids=ios-client,android-client",
        "--google-issuer-url",
        &provider.issuer_url,
    ];
    (TestApp::with_arguments(pool, &arguments), provider)
}

async fn sign_in(app: &TestApp, id_token: String) -> TestResponse {
    let body = json!({ "idToken": id_token, "nonce": NONCE, "defaultCurrency": "THB" });
    app.server.post("/auth/google").json(&body).await
}

#[sqlx::test]
async fn first_sign_in_creates_an_account(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let response = sign_in(&app, provider.create_id_token(json!({}))).await;
    let user_response = app.parse_user(&response).get("/me").await;
    user_response.assert_json_contains(&json!({
        "email": "google@example.com", "displayName": "Google Traveller", "defaultCurrency": "THB",
    }));
}

#[sqlx::test]
async fn subject_identifies_the_account_across_clients_and_emails(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let first = sign_in(&app, provider.create_id_token(json!({}))).await;
    let claims = json!({ "aud": "android-client", "email": "renamed@example.com", "iat": 1 });
    let second = sign_in(&app, provider.create_id_token(claims)).await;
    assert_eq!(app.parse_user(&second).id, app.parse_user(&first).id);
}

#[sqlx::test]
async fn token_with_an_invalid_claim_returns_401(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    for (claims, expected_reason) in [
        (json!({ "iss": "https://issuer.example.com" }), "issuer"),
        (json!({ "aud": "other-client" }), "audience"),
        (json!({ "nonce": "other-nonce" }), "nonce"),
        (json!({ "nonce": null }), "nonce"),
        (json!({ "exp": Utc::now().timestamp() - 1 }), "expired"),
        (json!({ "email_verified": false }), "verified email"),
        (json!({ "email": null }), "verified email"),
    ] {
        let response = sign_in(&app, provider.create_id_token(claims)).await;
        assert_error(&response, 401, "invalid_id_token");
        response.assert_text_contains(expected_reason);
    }
}

#[sqlx::test]
async fn token_with_a_wrong_signature_returns_401(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let response = sign_in(&app, provider.forge_id_token("0")).await;
    assert_error(&response, 401, "invalid_id_token");
    response.assert_text_contains("signature");
}

#[sqlx::test]
async fn malformed_token_returns_401(pool: PgPool) {
    let (app, _) = start_app(&pool).await;
    assert_error(
        &sign_in(&app, "a.b.c".to_owned()).await,
        401,
        "invalid_id_token",
    );
}

#[sqlx::test]
async fn reused_token_returns_401(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let id_token = provider.create_id_token(json!({}));
    sign_in(&app, id_token.clone()).await.assert_status_ok();
    assert_error(&sign_in(&app, id_token).await, 401, "invalid_id_token");
}

#[sqlx::test]
async fn token_signed_with_a_rotated_key_is_accepted(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    sign_in(&app, provider.create_id_token(json!({ "iat": 1 })))
        .await
        .assert_status_ok();
    provider.rotate_key();
    sign_in(&app, provider.create_id_token(json!({})))
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn keys_are_cached_between_sign_ins(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    for issued_at in 1..=3 {
        sign_in(&app, provider.create_id_token(json!({ "iat": issued_at }))).await;
    }
    assert_eq!(provider.get_key_request_count(), 1);
}

#[sqlx::test]
async fn unknown_key_ids_do_not_each_cause_a_key_request(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let id_token = provider.forge_id_token("unknown");
    for _ in 0..30 {
        assert_error(
            &sign_in(&app, id_token.clone()).await,
            401,
            "invalid_id_token",
        );
    }
    assert!(provider.get_key_request_count() < 15);
}

#[sqlx::test]
async fn sign_in_returns_503_until_the_issuer_is_available(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let id_token = provider.create_id_token(json!({}));
    provider.set_available(false);
    assert_error(
        &sign_in(&app, id_token.clone()).await,
        503,
        "issuer_unavailable",
    );
    provider.set_available(true);
    sign_in(&app, id_token).await.assert_status_ok();
}

#[sqlx::test]
async fn server_starts_while_the_issuer_is_unavailable(pool: PgPool) {
    let provider = MockOidcProvider::start().await;
    provider.set_available(false);
    let variables = [
        ("GOOGLE_CLIENT_IDS", "ios-client"),
        ("GOOGLE_ISSUER_URL", &provider.issuer_url),
    ];
    let server = ServerProcess::start(&pool, &variables).await;
    assert_eq!(
        server
            .post_json("/auth/signup", create_sign_up_body(json!({})))
            .await,
        201
    );
}

#[sqlx::test]
async fn email_of_a_password_account_returns_409(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let claims = json!({ "email": app.create_user().await.email.to_uppercase() });
    assert_error(
        &sign_in(&app, provider.create_id_token(claims)).await,
        409,
        "email_taken",
    );
}

#[sqlx::test]
async fn google_account_has_no_password(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    sign_in(&app, provider.create_id_token(json!({})))
        .await
        .assert_status_ok();
    assert_error(
        &app.log_in("google@example.com", "").await,
        401,
        "invalid_credentials",
    );
}

#[sqlx::test]
async fn long_name_is_truncated_to_30_code_points(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    let claims = json!({ "name": "é".repeat(40) });
    let body: Value = sign_in(&app, provider.create_id_token(claims)).await.json();
    assert_eq!(body["user"]["displayName"], "é".repeat(30));
}

#[sqlx::test]
async fn short_or_absent_name_gets_the_fallback_display_name(pool: PgPool) {
    let (app, provider) = start_app(&pool).await;
    for (subject, name) in [("short", json!("X")), ("absent", json!(null))] {
        let claims =
            json!({ "sub": subject, "email": format!("{subject}@example.com"), "name": name });
        let body: Value = sign_in(&app, provider.create_id_token(claims)).await.json();
        assert_eq!(body["user"]["displayName"], "Traveller");
    }
}
