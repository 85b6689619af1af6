mod app;
mod bodies;
mod object_store;
mod oidc_provider;
mod server_process;
mod smtp_server;
mod user;

pub use app::*;
pub use bodies::*;
pub use object_store::*;
pub use oidc_provider::*;
pub use server_process::*;
pub use smtp_server::*;
pub use user::*;

use std::time::Duration;

use axum_test::TestResponse;
use serde_json::Value;
use sqlx::{AssertSqlSafe, PgExecutor, PgPool};
use uuid::Uuid;

const POLL_INTERVAL: Duration = Duration::from_millis(50);
const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

#[track_caller]
pub fn assert_error(response: &TestResponse, expected_status: u16, expected_code: &str) {
    assert_eq!(
        response.status_code(),
        expected_status,
        "body: {}",
        response.text()
    );
    assert_eq!(response.json::<Value>()["code"], expected_code);
}

#[track_caller]
pub fn assert_invalid_field(response: &TestResponse, expected_field: &str) {
    assert_error(response, 422, "invalid_value");
    let body = response.json::<Value>();
    assert!(
        body["fields"][expected_field].is_string(),
        "fields does not name {expected_field}: {body}"
    );
}

pub fn count_status(responses: &[TestResponse], status: u16) -> usize {
    responses
        .iter()
        .filter(|response| response.status_code() == status)
        .count()
}

pub fn get_retry_after_seconds(response: &TestResponse) -> u64 {
    response
        .header("retry-after")
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

pub async fn execute_sql(executor: impl PgExecutor<'_>, statement: &'static str) {
    sqlx::raw_sql(statement).execute(executor).await.unwrap();
}

/// `source` is a table name, optionally followed by a WHERE clause.
pub async fn count_rows(pool: &PgPool, source: &'static str) -> i64 {
    sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")))
        .fetch_one(pool)
        .await
        .unwrap()
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    let result = tokio::time::timeout(WAIT_TIMEOUT, polling).await;
    assert!(result.is_ok(), "condition is false after {WAIT_TIMEOUT:?}");
}

/// Returns `field` of each object in the JSON array `records`.
pub fn get_field_values(records: &Value, field: &str) -> Vec<Value> {
    records
        .as_array()
        .unwrap()
        .iter()
        .map(|record| record[field].clone())
        .collect()
}

/// Inserts `copy_count` copies of a synced row, each with a new id and version.
pub async fn duplicate_row(pool: &PgPool, table_name: &'static str, id: Uuid, copy_count: i64) {
    let statement = format!(
        "WITH owner AS (
             UPDATE users SET sync_version = sync_version + $2
             WHERE id = (SELECT owner_id FROM {table_name} WHERE id = $1) RETURNING sync_version
         )
         INSERT INTO {table_name}
         SELECT copy.*
         FROM {table_name} AS source, owner, generate_series(0, $2 - 1) AS index,
              jsonb_populate_record(source, jsonb_build_object(
                  'id', gen_random_uuid(), 'version', sync_version - index)) AS copy
         WHERE source.id = $1"
    );
    sqlx::query(AssertSqlSafe(statement))
        .bind(id)
        .bind(copy_count)
        .execute(pool)
        .await
        .unwrap();
}
