//! Removes expired data. Every step is idempotent, so each server process runs the schedule.

use std::time::Duration;

use chrono::Utc;

use super::queue::delete_finished_jobs;
use crate::auth::{FAILED_LOGIN_LIMIT, RESET_CODE_LIMIT};
use crate::exports::EXPORT_LIFETIME;
use crate::spots::SPOT_CREATION_LIMIT;
use crate::state::AppState;

const CLEANUP_INTERVAL: Duration = Duration::from_mins(10);

pub async fn run_cleanup_schedule(state: &AppState) {
    loop {
        state.rate_limits.remove_idle_keys();
        if let Err(error) = delete_expired_data(state).await {
            tracing::warn!("failed to delete expired data: {error:#}");
        }
        tokio::time::sleep(CLEANUP_INTERVAL).await;
    }
}

pub async fn delete_expired_data(state: &AppState) -> anyhow::Result<()> {
    let export_cutoff = Utc::now() - EXPORT_LIFETIME;
    // A used ID token is kept past its expiry, in case a server's clock is behind the database's.
    let statements = [
        sqlx::query!("DELETE FROM sessions WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM used_id_tokens WHERE expires_at < now() - interval '1 hour'"),
        sqlx::query!("DELETE FROM exports WHERE created_at < $1", export_cutoff),
        sqlx::query!(
            "DELETE FROM password_resets WHERE created_at < $1",
            RESET_CODE_LIMIT.get_window_start()
        ),
        sqlx::query!(
            "DELETE FROM failed_logins WHERE created_at < $1",
            FAILED_LOGIN_LIMIT.get_window_start()
        ),
        sqlx::query!(
            "DELETE FROM spot_creations WHERE created_at < $1",
            SPOT_CREATION_LIMIT.get_window_start()
        ),
    ];
    for statement in statements {
        statement.execute(&state.pool).await?;
    }
    delete_finished_jobs(&state.pool).await?;
    if let Ok(store) = state.services.get_export_store() {
        store.delete_files_before(export_cutoff).await?;
    }
    Ok(())
}
