//! The content of an export, and the job that writes it.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult};
use crate::spots::{SpotContributions, load_spot_contributions};
use crate::state::AppState;
use crate::sync::{SyncChanges, VersionRange, load_changes};
use crate::users::{User, load_user};
use crate::values::Timestamp;

const FORMAT_VERSION: u32 = 1;

/// Everything that an account owns. Records have the same fields as in the API.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportFile {
    /// Incremented when a field is removed or changes its meaning.
    format_version: u32,
    exported_at: Timestamp,
    user: User,
    /// Google's id of the account, when it signs in with Google.
    #[schema(required)]
    google_subject: Option<String>,
    #[serde(flatten)]
    records: SyncChanges,
    #[serde(flatten)]
    contributions: SpotContributions,
}

/// Runs as a job. Writes nothing when the export or its account has been deleted.
pub async fn write_export(state: &AppState, export_id: Uuid, user_id: Uuid) -> anyhow::Result<()> {
    let file = match load_export_file(&state.pool, user_id).await {
        Err(ApiError::InvalidSession) => return Ok(()),
        result => result?,
    };
    let content = tokio::task::spawn_blocking(move || serde_json::to_vec_pretty(&file)).await??;

    // The row stays locked during the write, so an account deletion waits and then finds the file.
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE exports SET status = 'ready' WHERE id = $1",
        export_id
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        let store = state.services.get_export_store()?;
        store.write_file(export_id, content).await?;
    }
    Ok(transaction.commit().await?)
}

async fn load_export_file(pool: &PgPool, user_id: Uuid) -> ApiResult<ExportFile> {
    let mut snapshot = begin_snapshot(pool).await?;
    let user = load_user(&mut *snapshot, user_id).await?;
    let google_subject =
        sqlx::query_scalar!("SELECT google_subject FROM users WHERE id = $1", user_id)
            .fetch_one(&mut *snapshot)
            .await?;
    let records = load_changes(&mut snapshot, VersionRange::all(user_id)).await?;
    let contributions = load_spot_contributions(&mut snapshot, user_id).await?;
    snapshot.commit().await?;
    Ok(ExportFile {
        format_version: FORMAT_VERSION,
        exported_at: Timestamp::now(),
        user,
        google_subject,
        records,
        contributions,
    })
}
