//! The limit on how many spots a user creates.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::rolling_limit::RollingLimit;

pub const SPOT_CREATION_LIMIT: RollingLimit = RollingLimit {
    max_count: 20,
    window: TimeDelta::hours(24),
};

/// Counts one new spot against the user's limit, or fails with 429 when the limit is reached.
/// Call `lock_user` first, so that the limit holds under concurrent requests.
pub async fn record_spot_creation(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let creation_times = sqlx::query_scalar!(
        "SELECT created_at FROM spot_creations WHERE user_id = $1 ORDER BY created_at DESC",
        user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    if let Some(retry_after) = SPOT_CREATION_LIMIT.calculate_retry_after(&creation_times) {
        return Err(ApiError::SpotLimitReached { retry_after });
    }
    sqlx::query!("INSERT INTO spot_creations (user_id) VALUES ($1)", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
