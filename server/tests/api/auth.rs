use argon2::{Argon2, password_hash::PasswordHasher};
use axum::http::StatusCode;
use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const COMPOSED_PASSWORD: &str = "caf\u{E9} au lait";
const DECOMPOSED_PASSWORD: &str = "cafe\u{301} au lait";

async fn sign_up(app: &TestApp, overrides: Value) -> TestResponse {
    app.server
        .post("/auth/signup")
        .json(&create_sign_up_body(overrides))
        .await
}

#[sqlx::test]
async fn sign_up_returns_normalized_user(pool: PgPool) {
    let input = json!({ "email": " You@Example.COM ", "displayName": " Traveller ", "defaultCurrency": "thb" });
    let response = sign_up(&TestApp::new(&pool), input).await;
    response.assert_status(StatusCode::CREATED);
    response.assert_json_contains(&json!({
        "user": { "email": "you@example.com", "displayName": "Traveller", "defaultCurrency": "THB" }
    }));
}

#[sqlx::test]
async fn sign_up_defaults_the_currency_to_eur(pool: PgPool) {
    let response = sign_up(&TestApp::new(&pool), json!({})).await;
    response.assert_json_contains(&json!({ "user": { "defaultCurrency": "EUR" } }));
}

#[sqlx::test]
async fn sign_up_accepts_passwords_of_8_and_128_code_points(pool: PgPool) {
    let app = TestApp::new(&pool);
    for length in [8, 128] {
        let email = format!("{length}@example.com");
        let input = json!({ "email": email, "password": "🎒".repeat(length) });
        sign_up(&app, input)
            .await
            .assert_status(StatusCode::CREATED);
    }
}

#[sqlx::test]
async fn sign_up_returns_409_when_email_differs_only_in_case(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let response = sign_up(&app, json!({ "email": user.email.to_uppercase() })).await;
    assert_error(&response, 409, "email_taken");
}

#[sqlx::test]
async fn sign_up_names_the_invalid_field(pool: PgPool) {
    let app = TestApp::new(&pool);
    for (field, value) in [
        ("email", json!("you")),
        ("email", json!("you@example")),
        ("email", json!("you\0@example.com")),
        ("password", json!("1234567")),
        ("password", json!("x".repeat(129))),
        ("displayName", json!(" x ")),
        ("displayName", json!("\u{200B} \u{200B}")),
        ("displayName", json!("x".repeat(31))),
        ("defaultCurrency", json!("ABC")),
    ] {
        assert_invalid_field(&sign_up(&app, json!({ field: value })).await, field);
    }
}

#[sqlx::test]
async fn sign_up_error_does_not_contain_the_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    for password in [json!("7654321"), json!(7_654_321)] {
        let response = sign_up(&app, json!({ "password": password })).await;
        assert!(!response.text().contains("7654321"));
    }
}

#[sqlx::test]
async fn sign_up_stores_an_argon2id_hash(pool: PgPool) {
    create_user(&pool).await;
    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert!(hash.starts_with("$argon2id$"));
}

#[sqlx::test]
async fn log_in_ignores_case_and_spaces_in_email(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let response = app
        .log_in(&format!(" {} ", user.email.to_uppercase()), PASSWORD)
        .await;
    response.assert_json_contains(&json!({ "user": { "id": user.id } }));
}

#[sqlx::test]
async fn log_in_ignores_invisible_characters_in_email(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let pasted_email = format!("\u{FEFF} \u{202A}{}\u{202C}\u{200B}", user.email);
    app.log_in(&pasted_email, PASSWORD).await.assert_status_ok();
}

#[sqlx::test]
async fn log_in_accepts_a_decomposed_accent_in_email(pool: PgPool) {
    let app = TestApp::new(&pool);
    sign_up(&app, json!({ "email": "jos\u{E9}@example.com" })).await;
    let response = app.log_in("jose\u{301}@example.com", PASSWORD).await;
    response.assert_status_ok();
}

#[sqlx::test]
async fn log_in_does_not_trim_the_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let response = app.log_in(&user.email, &format!("{PASSWORD} ")).await;
    assert_error(&response, 401, "invalid_credentials");
}

#[sqlx::test]
async fn log_in_accepts_both_forms_of_an_accent_in_the_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.parse_user(&sign_up(&app, json!({ "password": DECOMPOSED_PASSWORD })).await);
    for password in [COMPOSED_PASSWORD, DECOMPOSED_PASSWORD] {
        app.log_in(&user.email, password).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn log_in_accepts_a_stored_hash_of_a_decomposed_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let hash = Argon2::default().hash_password(DECOMPOSED_PASSWORD.as_bytes());
    sqlx::query("UPDATE users SET password_hash = $1")
        .bind(hash.unwrap().to_string())
        .execute(&pool)
        .await
        .unwrap();
    let response = app.log_in(&user.email, DECOMPOSED_PASSWORD).await;
    response.assert_status_ok();
}

#[sqlx::test]
async fn log_in_response_is_equal_for_unknown_email_and_wrong_password(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let wrong_password = app.log_in(&user.email, "wrong").await;
    let unknown_email = app.log_in("unknown@example.com", PASSWORD).await;
    assert_eq!(unknown_email.text(), wrong_password.text());
}

#[sqlx::test]
async fn get_current_user_returns_the_owner_of_the_token(pool: PgPool) {
    let user = create_user(&pool).await;
    assert_eq!(user.get_json("/me").await["email"], user.email);
}

#[sqlx::test]
async fn log_out_revokes_the_token(pool: PgPool) {
    let user = create_user(&pool).await;
    user.post("/auth/logout").await.assert_status_no_content();
    assert_error(&user.get("/me").await, 401, "invalid_session");
}

#[sqlx::test]
async fn log_out_keeps_other_sessions(pool: PgPool) {
    let app = TestApp::new(&pool);
    let user = app.create_user().await;
    let second_session: Value = app.log_in(&user.email, PASSWORD).await.json();
    let second_token = second_session["token"].as_str().unwrap();
    app.server
        .post("/auth/logout")
        .authorization_bearer(second_token)
        .expect_success()
        .await;
    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn token_with_another_signature_is_rejected(pool: PgPool) {
    let mut user = create_user(&pool).await;
    let other_user = create_user(&pool).await;
    let (claims, _) = user.token.rsplit_once('.').unwrap();
    let (_, other_signature) = other_user.token.rsplit_once('.').unwrap();
    user.token = format!("{claims}.{other_signature}");
    assert_error(&user.get("/me").await, 401, "invalid_session");
}

#[sqlx::test]
async fn expired_session_is_rejected(pool: PgPool) {
    let user = create_user(&pool).await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now()").await;
    assert_error(&user.get("/me").await, 401, "invalid_session");
}

#[sqlx::test]
async fn request_extends_the_session_to_180_days(pool: PgPool) {
    let user = create_user(&pool).await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now() + '1 hour'").await;
    user.get("/me").expect_success().await;
    let is_extended: bool =
        sqlx::query_scalar("SELECT expires_at > now() + '179 days' FROM sessions")
            .fetch_one(&pool)
            .await
            .unwrap();
    assert!(is_extended);
}
