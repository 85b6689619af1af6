//! The limit on password guesses for one email address.

use chrono::TimeDelta;
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};
use crate::rolling_limit::RollingLimit;

pub const FAILED_LOGIN_LIMIT: RollingLimit = RollingLimit {
    max_count: 10,
    window: TimeDelta::minutes(15),
};

pub async fn check_failed_login_limit(executor: impl PgExecutor<'_>, email: &str) -> ApiResult<()> {
    let failure_times = sqlx::query_scalar!(
        "SELECT created_at FROM failed_logins WHERE email_hash = $1 ORDER BY created_at DESC",
        hash_email(email),
    )
    .fetch_all(executor)
    .await?;
    match FAILED_LOGIN_LIMIT.calculate_retry_after(&failure_times) {
        Some(retry_after) => Err(ApiError::RateLimited { retry_after }),
        None => Ok(()),
    }
}

pub async fn record_failed_login(executor: impl PgExecutor<'_>, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO failed_logins (email_hash) VALUES ($1)",
        hash_email(email)
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_failed_logins(executor: impl PgExecutor<'_>, email: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM failed_logins WHERE email_hash = $1",
        hash_email(email)
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// The address may belong to someone without an account, so it is not stored as text.
fn hash_email(email: &str) -> Vec<u8> {
    Sha256::digest(email).to_vec()
}
