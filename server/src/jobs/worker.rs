//! Runs queued jobs. Every server process has one worker.

use std::time::Duration;

use apalis::prelude::{
    BackendExt, BoxDynError, Data, WorkerBuilder, WorkerBuilderExt, WorkerError,
};
use apalis_postgres::{Config, PostgresStorage};
use futures_util::FutureExt;
use uuid::Uuid;

use super::queue::{Job, JobKind, QUEUE_NAME, schedule_retry};
use crate::auth::send_reset_code;
use crate::exports::{mark_export_failed, write_export};
use crate::state::AppState;

const MAX_CONCURRENT_JOBS: usize = 4;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
/// After this many missed heartbeats, the jobs of a crashed process are queued again.
const MAX_MISSED_HEARTBEATS: usize = 6;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const FIRST_RETRY_DELAY: Duration = Duration::from_secs(1);

/// An apalis worker stops at the first database error, so this restarts it until shutdown.
pub async fn run_worker(state: &AppState) {
    loop {
        if let Err(error) = process_queue(state).await {
            tracing::warn!("the job worker stopped: {error}");
        }
        tokio::select! {
            () = state.shutdown_token.cancelled() => return,
            () = tokio::time::sleep(RESTART_DELAY) => {}
        }
    }
}

async fn process_queue(state: &AppState) -> Result<(), WorkerError> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .batch_size(MAX_CONCURRENT_JOBS)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let storage = PostgresStorage::<Job>::new(&state.pool).with_config(config);
    let shutdown_signal = state.shutdown_token.clone().cancelled_owned();
    WorkerBuilder::new(Uuid::new_v4().to_string())
        .backend(storage.poll_with_interval(POLL_INTERVAL))
        .catch_panic()
        .concurrency(MAX_CONCURRENT_JOBS)
        .data(state.clone())
        .build(run_job)
        .run_until(shutdown_signal.map(Ok::<(), WorkerError>))
        .boxed()
        .await
}

/// A retry is queued as a new, delayed job. Unlike apalis's retry layer, which sleeps in memory,
/// that keeps the backoff across a restart.
async fn run_job(job: Job, state: Data<AppState>) -> Result<(), BoxDynError> {
    let result = match job.kind {
        JobKind::SendResetCode { reset_id } => send_reset_code(&state, reset_id).await,
        JobKind::WriteExport { export_id } => write_export(&state, export_id, job.user_id).await,
    };
    let Err(error) = result else { return Ok(()) };

    if job.retry_count < get_max_retry_count(job.kind) {
        let delay = FIRST_RETRY_DELAY * 2_u32.pow(job.retry_count);
        schedule_retry(&state.pool, job, delay).await?;
        tracing::warn!(
            "job {:?} failed; retrying in {delay:?}: {error:#}",
            job.kind
        );
    } else {
        tracing::error!("job {:?} failed on its last attempt: {error:#}", job.kind);
        if let JobKind::WriteExport { export_id } = job.kind {
            mark_export_failed(&state.pool, export_id).await?;
        }
    }
    Ok(())
}

fn get_max_retry_count(kind: JobKind) -> u32 {
    match kind {
        // The delays total 8.5 minutes, which leaves time to use the code.
        JobKind::SendResetCode { .. } => 9,
        // The app shows a progress indicator until the export is ready or has failed.
        JobKind::WriteExport { .. } => 2,
    }
}
