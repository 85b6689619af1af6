use std::sync::Arc;

use axum::http::StatusCode;
use axum_test::TestRequest;
use daypack_server::{database, jobs};
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const NEW_PASSWORD: &str = "a new password";

struct Fixture {
    app: TestApp,
    smtp_server: Arc<MockSmtpServer>,
    user: TestUser,
}

impl Fixture {
    async fn start(pool: &PgPool) -> Self {
        let smtp_server = MockSmtpServer::start().await;
        let arguments = ["--smtp-url", &smtp_server.url, "--mail-from", MAIL_FROM];
        let app = TestApp::with_background_jobs(pool, &arguments).await;
        let user = app.create_user().await;
        Self {
            app,
            smtp_server,
            user,
        }
    }

    async fn request_code(&self) -> String {
        self.app
            .request_password_reset(&self.user.email)
            .expect_success()
            .await;
        self.smtp_server.receive_reset_code().await
    }

    async fn reset_password(&self) {
        let code = self.request_code().await;
        self.confirm_code(&code).expect_success().await;
    }

    fn confirm_code(&self, code: &str) -> TestRequest {
        let body = json!({ "email": self.user.email, "code": code, "password": NEW_PASSWORD });
        self.app
            .server
            .post("/auth/password-reset/confirm")
            .json(&body)
    }
}

#[sqlx::test]
async fn code_is_mailed_to_the_accounts_address(pool: PgPool) {
    let Fixture {
        app,
        smtp_server,
        user,
    } = Fixture::start(&pool).await;
    app.request_password_reset(&user.email.to_uppercase()).await;
    let message = smtp_server.receive_message().await;
    assert!(
        message.contains(&format!("To: {}", user.email)),
        "message: {message}"
    );
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    fixture.reset_password().await;
    let Fixture { app, user, .. } = fixture;
    app.log_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status_ok();
    assert_error(
        &app.log_in(&user.email, PASSWORD).await,
        401,
        "invalid_credentials",
    );
}

#[sqlx::test]
async fn reset_returns_a_valid_session(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let response = fixture.confirm_code(&fixture.request_code().await).await;
    let user = fixture.app.parse_user(&response);
    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn reset_revokes_existing_sessions(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    fixture.reset_password().await;
    assert_error(&fixture.user.get("/me").await, 401, "invalid_session");
}

#[sqlx::test]
async fn reset_clears_the_failed_login_limit(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let Fixture { app, user, .. } = &fixture;
    app.reach_failed_login_limit(&user.email).await;
    fixture.reset_password().await;
    app.log_in(&user.email, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn reset_gives_a_google_account_a_password(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    execute_sql(
        &pool,
        "UPDATE users SET password_hash = NULL, google_subject = 'subject-1'",
    )
    .await;
    fixture.reset_password().await;
    fixture
        .app
        .log_in(&fixture.user.email, NEW_PASSWORD)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn code_may_contain_spaces(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let code = fixture.request_code().await;
    let spaced_code = format!(" {} {} ", &code[..3], &code[3..]);
    fixture.confirm_code(&spaced_code).await.assert_status_ok();
}

#[sqlx::test]
async fn code_works_once_under_concurrent_requests(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let code = fixture.request_code().await;
    let responses = send_concurrently((0..3).map(|_| fixture.confirm_code(&code))).await;
    assert_eq!(count_status(&responses, 200), 1);
    assert_eq!(count_status(&responses, 422), 2);
}

#[sqlx::test]
async fn code_expires_after_15_minutes(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let code = fixture.request_code().await;
    execute_sql(
        &pool,
        "UPDATE password_resets SET created_at = now() - interval '15 minutes'",
    )
    .await;
    assert_error(
        &fixture.confirm_code(&code).await,
        422,
        "invalid_reset_code",
    );
}

#[sqlx::test]
async fn code_is_accepted_on_the_5th_attempt(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let code = fixture.request_code().await;
    send_concurrently((0..4).map(|_| fixture.confirm_code("wrong"))).await;
    fixture.confirm_code(&code).await.assert_status_ok();
}

#[sqlx::test]
async fn code_is_rejected_on_the_6th_attempt(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let code = fixture.request_code().await;
    send_concurrently((0..5).map(|_| fixture.confirm_code("wrong"))).await;
    let response = fixture.confirm_code(&code).await;
    assert_error(&response, 422, "invalid_reset_code");
}

#[sqlx::test]
async fn new_code_invalidates_the_previous_one(pool: PgPool) {
    let fixture = Fixture::start(&pool).await;
    let previous_code = fixture.request_code().await;
    fixture.request_code().await;
    assert_error(
        &fixture.confirm_code(&previous_code).await,
        422,
        "invalid_reset_code",
    );
}

#[sqlx::test]
async fn code_replaced_before_its_job_runs_is_not_mailed(pool: PgPool) {
    database::run_migrations(&pool).await.unwrap();
    let smtp_server = MockSmtpServer::start().await;
    let arguments = ["--smtp-url", &smtp_server.url, "--mail-from", MAIL_FROM];
    let app = TestApp::with_arguments(&pool, &arguments);
    let user = app.create_user().await;
    app.request_password_reset(&user.email).await;
    app.request_password_reset(&user.email).await;

    tokio::spawn(jobs::run_background_jobs(app.state.clone()));
    wait_until(async || count_rows(&pool, "apalis.jobs WHERE status <> 'Done'").await == 0).await;

    assert_eq!(smtp_server.count_messages(), 1);
}

#[sqlx::test]
async fn account_gets_at_most_5_codes_a_day(pool: PgPool) {
    let Fixture { app, user, .. } = Fixture::start(&pool).await;
    let responses =
        send_concurrently((0..8).map(|_| app.request_password_reset(&user.email))).await;
    assert_eq!(count_status(&responses, 202), 8);
    assert_eq!(count_rows(&pool, "password_resets").await, 5);
}

#[sqlx::test]
async fn request_for_an_unknown_email_returns_202(pool: PgPool) {
    let Fixture { app, .. } = Fixture::start(&pool).await;
    let response = app.request_password_reset("unknown@example.com").await;
    response.assert_status(StatusCode::ACCEPTED);
}

#[sqlx::test]
async fn confirmation_for_an_unknown_email_fails_like_a_wrong_code(pool: PgPool) {
    let mut fixture = Fixture::start(&pool).await;
    fixture.user.email = "unknown@example.com".to_owned();
    let response = fixture.confirm_code("123456").await;
    assert_error(&response, 422, "invalid_reset_code");
}

#[sqlx::test]
async fn mail_that_failed_is_sent_by_the_next_server_process(pool: PgPool) {
    let smtp_server = MockSmtpServer::start().await;
    smtp_server.set_available(false);
    let variables = [
        ("SMTP_URL", smtp_server.url.as_str()),
        ("MAIL_FROM", MAIL_FROM),
    ];
    let email = create_user(&pool).await.email;
    let first_server = ServerProcess::start(&pool, &variables).await;
    first_server
        .post_json("/auth/password-reset", json!({ "email": email }))
        .await;
    wait_until(async || count_rows(&pool, "apalis.jobs WHERE run_at > now()").await == 1).await;
    first_server.send_sigterm();
    tokio::task::spawn_blocking(|| first_server.wait_for_exit())
        .await
        .unwrap();

    smtp_server.set_available(true);
    let second_server = ServerProcess::start(&pool, &variables).await;

    let code = smtp_server.receive_reset_code().await;
    let body = json!({ "email": email, "code": code, "password": NEW_PASSWORD });
    assert_eq!(
        second_server
            .post_json("/auth/password-reset/confirm", body)
            .await,
        200
    );
}
