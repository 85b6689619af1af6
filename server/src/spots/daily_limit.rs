//! The limit on how many spots a user creates.

use chrono::{TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::users::lock_user;

const MAX_SPOTS_PER_WINDOW: i64 = 20;
const WINDOW: TimeDelta = TimeDelta::hours(24);

/// Counts one new spot against the user's limit, or fails with 429 when the limit is reached.
pub async fn record_spot_creation(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    lock_user(connection, user_id).await?;
    let window_start = Utc::now() - WINDOW;
    let recent = sqlx::query!(
        r#"SELECT count(*) AS "spot_count!", min(created_at) AS oldest_created_at
           FROM spot_creations WHERE user_id = $1 AND created_at > $2"#,
        user_id,
        window_start,
    )
    .fetch_one(&mut *connection)
    .await?;
    if let Some(oldest_created_at) = recent.oldest_created_at
        && recent.spot_count >= MAX_SPOTS_PER_WINDOW
    {
        return Err(ApiError::SpotLimitReached {
            retry_after: (oldest_created_at - window_start)
                .to_std()
                .unwrap_or_default(),
        });
    }
    sqlx::query!("INSERT INTO spot_creations (user_id) VALUES ($1)", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
