use axum::http::Method;
use axum_test::TestResponse;
use daypack_server::database::run_migrations;
use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, PgPool};

use crate::support::*;

async fn update_user(user: &TestUser, body: Value) -> TestResponse {
    user.build_request(Method::PATCH, "/me").json(&body).await
}

async fn wait_for_blocked_queries(pool: &PgPool, expected_count: i64) {
    let blocked_queries =
        "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
    wait_until(async || count_rows(pool, blocked_queries).await == expected_count).await;
}

/// Searches every row of every table, including the job queue's, for the user's id and email.
async fn find_tables_with_user(pool: &PgPool, user: &TestUser) -> Vec<String> {
    let mut transaction = pool.begin().await.unwrap();
    // Makes the JSON in a job's bytea payload searchable.
    execute_sql(&mut *transaction, "SET LOCAL bytea_output = 'escape'").await;
    let table_names: Vec<String> =
        sqlx::query_scalar("SELECT relid::regclass::text FROM pg_stat_user_tables")
            .fetch_all(&mut *transaction)
            .await
            .unwrap();
    let mut matching_names = Vec::new();
    for table_name in table_names {
        let statement = format!(
            "SELECT FROM {table_name} AS record
             WHERE strpos(record::text, $1) > 0 OR strpos(record::text, $2) > 0"
        );
        let query = sqlx::query(AssertSqlSafe(statement))
            .bind(user.id.to_string())
            .bind(&user.email);
        if query
            .fetch_optional(&mut *transaction)
            .await
            .unwrap()
            .is_some()
        {
            matching_names.push(table_name);
        }
    }
    matching_names
}

#[sqlx::test]
async fn update_user_changes_only_the_given_fields(pool: PgPool) {
    let user = create_user(&pool).await;
    update_user(&user, json!({ "displayName": " Renamed " })).await;
    let response = update_user(&user, json!({ "defaultCurrency": "thb" })).await;
    response.assert_json_contains(&json!({ "displayName": "Renamed", "defaultCurrency": "THB" }));
}

#[sqlx::test]
async fn update_user_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    for (field, value) in [("displayName", "x"), ("defaultCurrency", "ABC")] {
        assert_invalid_field(&update_user(&user, json!({ field: value })).await, field);
    }
}

#[sqlx::test]
async fn spot_shows_the_authors_current_display_name(pool: PgPool) {
    let user = create_user(&pool).await;
    let path = user.create_spot(json!({})).await;
    update_user(&user, json!({ "displayName": "Renamed" })).await;
    assert_eq!(user.get_json(&path).await["authorName"], "Renamed");
}

#[sqlx::test]
async fn deleted_user_appears_in_no_table(pool: PgPool) {
    let store = TestObjectStore::new();
    let smtp_server = MockSmtpServer::start().await;
    let arguments = [
        &store.get_argument(),
        "--smtp-url",
        &smtp_server.url,
        "--mail-from",
        MAIL_FROM,
    ];
    let app = TestApp::with_background_jobs(&pool, &arguments).await;
    let user = app.create_user_with_data().await;
    user.create_ready_export().await;
    app.request_password_reset(&user.email)
        .expect_success()
        .await;
    app.log_in(&user.email, "wrong").await;
    assert!(
        find_tables_with_user(&pool, &user)
            .await
            .contains(&"apalis.jobs".to_owned())
    );

    user.delete("/me").expect_success().await;

    assert_eq!(
        find_tables_with_user(&pool, &user).await,
        Vec::<String>::new()
    );
}

#[sqlx::test]
async fn deleted_user_has_no_failed_logins(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let user = app.create_user().await;
    app.log_in(&user.email, "wrong").await;
    user.delete("/me").expect_success().await;
    assert_eq!(count_rows(&pool, "failed_logins").await, 0);
}

#[sqlx::test]
async fn deleted_user_has_no_export_file(pool: PgPool) {
    let store = TestObjectStore::new();
    let app = TestApp::with_background_jobs(&pool, &[&store.get_argument()]).await;
    let user = app.create_user().await;
    user.create_ready_export().await;
    user.delete("/me").expect_success().await;
    assert!(store.list_files().is_empty());
}

#[sqlx::test]
async fn deleted_user_has_no_session(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let user = app.create_user().await;
    user.delete("/me").expect_success().await;
    assert_error(&user.get("/me").await, 401, "invalid_session");
}

#[sqlx::test]
async fn deleted_user_cannot_log_in(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let user = app.create_user().await;
    user.delete("/me").expect_success().await;
    let response = app.log_in(&user.email, PASSWORD).await;
    assert_error(&response, 401, "invalid_credentials");
}

#[sqlx::test]
async fn deleted_users_spot_remains_by_former_traveller(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let author = app.create_user().await;
    let path = author.create_spot(json!({})).await;
    author.delete("/me").expect_success().await;
    let response = app.create_user().await.get(&path).await;
    response.assert_json_contains(&json!({ "authorName": "Former traveller", "isAuthor": false }));
}

#[sqlx::test]
async fn concurrent_deletions_remove_each_users_upvotes(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let author = app.create_user().await;
    let mut paths = [
        author.create_spot(json!({})).await,
        author.create_spot(json!({})).await,
    ];
    let voters = app.create_users(4).await;
    for voter in &voters {
        paths.reverse();
        for path in &paths {
            voter.upvote_spot(path).expect_success().await;
        }
    }

    send_concurrently(voters.iter().map(|voter| voter.delete("/me"))).await;

    let spots = author.get_json("/spots?bbox=98,18,99,19").await;
    assert_eq!(get_field_values(&spots, "upvotes"), [0, 0]);
}

#[sqlx::test]
async fn deleting_a_reporter_decrements_the_report_count(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let path = app.create_user().await.create_spot(json!({})).await;
    let reporters = app.hide_spot(&path).await;
    reporters[0].delete("/me").expect_success().await;
    assert_eq!(count_rows(&pool, "spots WHERE report_count = 2").await, 1);
}

#[sqlx::test]
async fn deleting_a_reporter_leaves_the_spot_hidden(pool: PgPool) {
    let app = TestApp::with_background_jobs(&pool, &[]).await;
    let path = app.create_user().await.create_spot(json!({})).await;
    let reporters = app.hide_spot(&path).await;
    reporters[0].delete("/me").expect_success().await;
    assert_eq!(count_rows(&pool, "spots WHERE status = 'hidden'").await, 1);
}

#[sqlx::test]
async fn write_that_overlaps_the_deletion_of_its_account_returns_401(pool: PgPool) {
    let user = create_user(&pool).await;
    let mut deletion = pool.begin().await.unwrap();
    execute_sql(&mut *deletion, "DELETE FROM users").await;
    let commit_deletion = async {
        wait_for_blocked_queries(&pool, 1).await;
        deletion.commit().await.unwrap();
    };

    let (response, ()) = tokio::join!(user.post_spot(json!({})), commit_deletion);

    assert_error(&response, 401, "invalid_session");
}

#[sqlx::test]
async fn account_deletion_does_not_deadlock_with_a_spot_creation(pool: PgPool) {
    run_migrations(&pool).await.unwrap();
    let user = create_user(&pool).await;
    // Pauses the deletion after it has locked the user's row and before it deletes that row.
    let mut table_lock = pool.begin().await.unwrap();
    execute_sql(&mut *table_lock, "LOCK TABLE exports").await;
    let create_spot = async {
        wait_for_blocked_queries(&pool, 1).await;
        user.post_spot(json!({})).await
    };
    let resume_deletion = async {
        wait_for_blocked_queries(&pool, 2).await;
        table_lock.commit().await.unwrap();
    };

    let (deletion, creation, ()) = tokio::join!(user.delete("/me"), create_spot, resume_deletion);

    assert_eq!([deletion.status_code(), creation.status_code()], [204, 401]);
}
