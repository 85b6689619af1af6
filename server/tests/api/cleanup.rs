use std::fs::File;
use std::time::{Duration, SystemTime};

use daypack_server::jobs::delete_expired_data;
use sqlx::PgPool;

use crate::support::*;

const EXPIRING_TABLES: [&str; 6] = [
    "sessions",
    "used_id_tokens",
    "exports",
    "password_resets",
    "spot_creations",
    "failed_logins",
];

/// Puts one current row in each of `EXPIRING_TABLES`.
async fn create_app_with_rows(pool: &PgPool) -> TestApp {
    let app = TestApp::with_background_jobs(pool, &[]).await;
    app.create_user().await;
    let statements = "
        INSERT INTO used_id_tokens VALUES ('hash', now());
        INSERT INTO exports (user_id) SELECT id FROM users;
        INSERT INTO password_resets (user_id) SELECT id FROM users;
        INSERT INTO spot_creations (user_id) SELECT id FROM users;
        INSERT INTO failed_logins (email_hash) VALUES ('hash')";
    execute_sql(pool, statements).await;
    app
}

async fn assert_row_counts(pool: &PgPool, expected_count: i64) {
    for table_name in EXPIRING_TABLES {
        let row_count = count_rows(pool, table_name).await;
        assert_eq!(row_count, expected_count, "table: {table_name}");
    }
}

#[sqlx::test]
async fn cleanup_keeps_current_rows(pool: PgPool) {
    let app = create_app_with_rows(&pool).await;
    delete_expired_data(&app.state).await.unwrap();
    assert_row_counts(&pool, 1).await;
}

#[sqlx::test]
async fn cleanup_deletes_expired_rows(pool: PgPool) {
    let app = create_app_with_rows(&pool).await;
    let statements = "
        UPDATE sessions SET expires_at = now();
        UPDATE used_id_tokens SET expires_at = now() - interval '1 hour';
        UPDATE exports SET created_at = now() - interval '24 hours';
        UPDATE password_resets SET created_at = now() - interval '24 hours';
        UPDATE spot_creations SET created_at = now() - interval '24 hours';
        UPDATE failed_logins SET created_at = now() - interval '15 minutes'";
    execute_sql(&pool, statements).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_row_counts(&pool, 0).await;
}

#[sqlx::test]
async fn cleanup_deletes_only_export_files_older_than_24_hours(pool: PgPool) {
    let store = TestObjectStore::new();
    let app = TestApp::with_background_jobs(&pool, &[&store.get_argument()]).await;
    app.create_user().await.create_ready_export().await;
    let current_files = store.list_files();
    let old_file = File::create(store.get_export_directory().join("old.json")).unwrap();
    old_file
        .set_modified(SystemTime::now() - Duration::from_hours(25))
        .unwrap();

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(store.list_files(), current_files);
}

#[sqlx::test]
async fn cleanup_deletes_finished_jobs(pool: PgPool) {
    let store = TestObjectStore::new();
    let app = TestApp::with_background_jobs(&pool, &[&store.get_argument()]).await;
    app.create_user().await.create_ready_export().await;
    wait_until(async || count_rows(&pool, "apalis.jobs WHERE status <> 'Done'").await == 0).await;

    delete_expired_data(&app.state).await.unwrap();

    assert_eq!(count_rows(&pool, "apalis.jobs").await, 0);
}

#[sqlx::test]
async fn server_process_runs_the_cleanup(pool: PgPool) {
    create_user(&pool).await;
    execute_sql(&pool, "UPDATE sessions SET expires_at = now()").await;
    let _server = ServerProcess::start(&pool, &[]).await;
    wait_until(async || count_rows(&pool, "sessions").await == 0).await;
}
