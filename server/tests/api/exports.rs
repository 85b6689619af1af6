use serde_json::Value;
use sqlx::PgPool;

use crate::support::*;

async fn start_app(pool: &PgPool) -> (TestApp, TestObjectStore) {
    let store = TestObjectStore::new();
    let app = TestApp::with_background_jobs(pool, &[&store.get_argument()]).await;
    (app, store)
}

/// Returns a user of an app that has no worker, so that an export stays pending.
async fn create_user_without_worker(pool: &PgPool, store: &TestObjectStore) -> TestUser {
    daypack_server::database::run_migrations(pool)
        .await
        .unwrap();
    TestApp::with_arguments(pool, &[&store.get_argument()])
        .create_user()
        .await
}

#[sqlx::test]
async fn export_holds_every_kind_of_record_of_only_that_account(pool: PgPool) {
    let (app, _store) = start_app(&pool).await;
    app.create_user_with_data().await;
    let user = app.create_user_with_data().await;

    let path = user.create_ready_export().await;

    let file = user.get_json(&format!("{path}/file")).await;
    assert_eq!(file["user"], user.get_json("/me").await);
    assert_eq!(file["trips"], user.get_json("/trips").await);
    for field in [
        "itineraryItems",
        "packingItems",
        "expenses",
        "deletions",
        "spots",
        "spotVotes",
        "spotReports",
    ] {
        assert_eq!(file[field].as_array().unwrap().len(), 1, "field: {field}");
    }
}

#[sqlx::test]
async fn export_returns_404_to_another_user(pool: PgPool) {
    let (app, _store) = start_app(&pool).await;
    let path = app.create_user().await.create_ready_export().await;
    let other_user = app.create_user().await;
    other_user.create_ready_export().await;
    assert_error(&other_user.get(&path).await, 404, "not_found");
    assert_error(
        &other_user.get(&format!("{path}/file")).await,
        404,
        "not_found",
    );
}

#[sqlx::test]
async fn file_of_a_pending_export_returns_409(pool: PgPool) {
    let user = create_user_without_worker(&pool, &TestObjectStore::new()).await;
    let path = user.create_export().await;
    assert_error(
        &user.get(&format!("{path}/file")).await,
        409,
        "export_not_ready",
    );
}

#[sqlx::test]
async fn concurrent_requests_share_one_pending_export(pool: PgPool) {
    let user = create_user_without_worker(&pool, &TestObjectStore::new()).await;
    let responses = send_concurrently((0..2).map(|_| user.post("/me/exports"))).await;
    assert_eq!(responses[0].json::<Value>(), responses[1].json::<Value>());
    assert_eq!(count_rows(&pool, "apalis.jobs").await, 1);
}

#[sqlx::test]
async fn export_written_by_another_process_can_be_downloaded(pool: PgPool) {
    let store = TestObjectStore::new();
    let user = create_user_without_worker(&pool, &store).await;
    let _worker = ServerProcess::start(&pool, &[("OBJECT_STORE_URL", &store.get_url())]).await;
    let path = user.create_ready_export().await;
    user.get(&format!("{path}/file")).await.assert_status_ok();
}

#[sqlx::test]
async fn worker_restarts_after_a_database_error(pool: PgPool) {
    let (app, _store) = start_app(&pool).await;
    execute_sql(
        &pool,
        "ALTER FUNCTION apalis.get_jobs RENAME TO unavailable",
    )
    .await;
    wait_until(async || count_rows(&pool, "apalis.workers").await > 1).await;
    execute_sql(
        &pool,
        "ALTER FUNCTION apalis.unavailable RENAME TO get_jobs",
    )
    .await;
    let user = app.create_user().await;
    let path = user.create_export().await;
    assert_eq!(user.wait_for_export_status(&path).await, "ready");
}

#[sqlx::test]
async fn new_export_replaces_the_previous_one(pool: PgPool) {
    let (app, store) = start_app(&pool).await;
    let user = app.create_user().await;
    let previous_path = user.create_ready_export().await;
    user.create_ready_export().await;
    assert_error(&user.get(&previous_path).await, 404, "not_found");
    assert_eq!(store.list_files().len(), 1);
}

#[sqlx::test]
async fn export_fails_when_the_store_cannot_be_written(pool: PgPool) {
    let (app, store) = start_app(&pool).await;
    std::fs::write(store.get_export_directory(), "not a directory").unwrap();
    let user = app.create_user().await;
    let path = user.create_export().await;
    assert_eq!(user.wait_for_export_status(&path).await, "failed");
}

#[sqlx::test]
async fn export_returns_404_after_24_hours(pool: PgPool) {
    let (app, _store) = start_app(&pool).await;
    let user = app.create_user().await;
    let path = user.create_ready_export().await;
    execute_sql(
        &pool,
        "UPDATE exports SET created_at = now() - interval '24 hours'",
    )
    .await;
    assert_error(&user.get(&format!("{path}/file")).await, 404, "not_found");
}

#[sqlx::test]
async fn missing_file_returns_404(pool: PgPool) {
    let (app, store) = start_app(&pool).await;
    let user = app.create_user().await;
    let path = user.create_ready_export().await;
    std::fs::remove_dir_all(store.get_export_directory()).unwrap();
    assert_error(&user.get(&format!("{path}/file")).await, 404, "not_found");
}
