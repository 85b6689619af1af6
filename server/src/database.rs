use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgPool, PgTransaction};

use crate::config::Config;

/// Shorter than the app's 10 s request timeout, so that the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// SQLx pings a connection on release, so one that was released more recently needs no second ping.
const PING_AFTER_IDLE: Duration = Duration::from_millis(100);

pub async fn connect_pool(config: &Config) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect(&config.database_url)
        .await
        .context("failed to connect to PostgreSQL at DATABASE_URL")
}

/// Applies the server's migrations and those of the job queue.
pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::migrate!().run(pool).await?;
    PostgresStorage::setup(pool).await?;
    Ok(())
}

/// Begins a read-only transaction whose statements all see the same state.
pub(crate) async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}
