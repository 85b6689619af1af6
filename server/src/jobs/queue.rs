//! Adds jobs to apalis's tables and removes them. apalis creates those tables at start-up, outside
//! `migrations/`, so the statements here are not checked at compile time.

use std::time::Duration;

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use apalis_postgres::queries::push_tasks;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::users::lock_user;

pub const QUEUE_NAME: &str = "daypack";

/// A payload outlives its job, so it holds only ids.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Job {
    pub user_id: Uuid,
    pub kind: JobKind,
    pub retry_count: u32,
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub enum JobKind {
    SendResetCode { reset_id: Uuid },
    WriteExport { export_id: Uuid },
}

/// Inside a transaction, the job is queued only if that transaction commits.
pub async fn enqueue_job(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: JobKind,
) -> ApiResult<()> {
    let job = Job {
        user_id,
        kind,
        retry_count: 0,
    };
    schedule_job(connection, job, Duration::ZERO).await
}

/// Queues nothing when the account was deleted while the job ran.
pub async fn schedule_retry(pool: &PgPool, mut job: Job, delay: Duration) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    match lock_user(&mut transaction, job.user_id).await {
        Err(ApiError::InvalidSession) => return Ok(()),
        result => result?,
    }
    job.retry_count += 1;
    schedule_job(&mut transaction, job, delay).await?;
    Ok(transaction.commit().await?)
}

async fn schedule_job(connection: &mut PgConnection, job: Job, delay: Duration) -> ApiResult<()> {
    let payload = serde_json::to_vec(&job).context("failed to serialize the job")?;
    let task = TaskBuilder::new(payload).run_after(delay).build();
    push_tasks(connection, QUEUE_NAME, vec![task])
        .await
        .map_err(|error| match error {
            apalis_postgres::Error::Database(error) => error.into(),
            error => ApiError::Internal(error.into()),
        })
}

pub async fn delete_user_jobs(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query(
        "DELETE FROM apalis.jobs WHERE convert_from(job, 'UTF8')::jsonb ->> 'user_id' = $1",
    )
    .bind(user_id.to_string())
    .execute(connection)
    .await?;
    Ok(())
}

/// Also deletes the rows of stopped workers, since each start registers a new one.
pub async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::raw_sql(
        "DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed') OR attempts >= max_attempts;
         DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(pool)
    .await?;
    Ok(())
}
