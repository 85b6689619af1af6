use chrono::{TimeDelta, Utc};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::types::Export;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const EXPORT_LIFETIME: TimeDelta = TimeDelta::hours(24);

pub async fn insert_export(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Export> {
    sqlx::query_as!(
        Export,
        r#"INSERT INTO exports (user_id) VALUES ($1) RETURNING id, status AS "status: _""#,
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn mark_export_failed(pool: &PgPool, export_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE exports SET status = 'failed' WHERE id = $1",
        export_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes the user's export, if there is one, and its file.
pub async fn delete_user_export(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    let export_id = sqlx::query_scalar!(
        "DELETE FROM exports WHERE user_id = $1 RETURNING id",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    if let Some(export_id) = export_id
        && let Ok(store) = state.services.get_export_store()
    {
        store.delete_file(export_id).await;
    }
    Ok(())
}

pub async fn load_export(
    executor: impl PgExecutor<'_>,
    id: Uuid,
    user_id: Uuid,
) -> ApiResult<Export> {
    find_user_export(executor, user_id)
        .await?
        .filter(|export| export.id == id)
        .ok_or_else(|| ApiError::NotFound(format!("export {id}")))
}

pub async fn find_user_export(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> sqlx::Result<Option<Export>> {
    sqlx::query_as!(
        Export,
        r#"SELECT id, status AS "status: _" FROM exports WHERE user_id = $1 AND created_at > $2"#,
        user_id,
        Utc::now() - EXPORT_LIFETIME,
    )
    .fetch_optional(executor)
    .await
}
