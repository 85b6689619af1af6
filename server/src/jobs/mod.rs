//! Background work: a job queue in PostgreSQL, and the scheduled removal of expired data.

mod cleanup;
mod queue;
mod worker;

use crate::state::AppState;

pub use cleanup::delete_expired_data;
pub(crate) use queue::{JobKind, delete_user_jobs, enqueue_job};

/// Returns once shutdown has begun and the running jobs have completed.
pub async fn run_background_jobs(state: AppState) {
    tokio::join!(
        worker::run_worker(&state),
        state
            .shutdown_token
            .run_until_cancelled(cleanup::run_cleanup_schedule(&state)),
    );
}
