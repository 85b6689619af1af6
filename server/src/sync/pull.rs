//! `GET /sync`: the caller's changes after a cursor.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::changes::{SyncChanges, VersionRange, load_changes};
use crate::auth::Session;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::state::AppState;
use crate::values::Timestamp;

const MAX_CHANGES_PER_PAGE: i64 = 1000;

#[derive(Deserialize, IntoParams)]
struct SyncQuery {
    /// The `cursor` of the previous page, or 0 for all records.
    #[serde(default)]
    #[param(minimum = 0)]
    cursor: i64,
    /// The `epoch` of the previous pull. Absent on the first pull.
    epoch: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SyncPage {
    #[serde(flatten)]
    changes: SyncChanges,
    cursor: i64,
    has_more: bool,
    epoch: Uuid,
    server_time: Timestamp,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(pull_changes))
}

/// Returns at most 1,000 changes after `cursor`, from one database snapshot.
#[utoipa::path(get, path = "/sync", params(SyncQuery), responses((status = OK, body = SyncPage)))]
async fn pull_changes(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<SyncQuery>,
) -> ApiResult<Json<SyncPage>> {
    let mut snapshot = begin_snapshot(&pool).await?;
    let current = sqlx::query!(
        "SELECT sync_version, epoch FROM users, sync_epoch WHERE id = $1",
        session.user_id
    )
    .fetch_optional(&mut *snapshot)
    .await?
    .ok_or(ApiError::InvalidSession)?;
    check_cursor(&query, current.sync_version, current.epoch)?;

    let mut range = VersionRange {
        owner_id: session.user_id,
        after: query.cursor,
        through: current.sync_version,
    };
    let mut changes = SyncChanges::default();
    if range.after < range.through {
        range = limit_to_one_page(&mut snapshot, range).await?;
        changes = load_changes(&mut snapshot, range).await?;
    }
    snapshot.commit().await?;

    Ok(Json(SyncPage {
        changes,
        cursor: range.through,
        has_more: range.through < current.sync_version,
        epoch: current.epoch,
        server_time: Timestamp::now(),
    }))
}

/// A different epoch or a cursor above `sync_version` means that a backup was restored.
fn check_cursor(query: &SyncQuery, sync_version: i64, current_epoch: Uuid) -> ApiResult<()> {
    let cursor = query.cursor;
    if cursor < 0 {
        return Err(ApiError::invalid_value(
            "cursor",
            format!("({cursor}) must not be negative"),
        ));
    }
    if let Some(epoch) = query.epoch
        && epoch != current_epoch
    {
        return Err(ApiError::ResyncRequired(format!(
            "epoch ({epoch}) is not the server's epoch"
        )));
    }
    if cursor > sync_version {
        return Err(ApiError::ResyncRequired(format!(
            "cursor ({cursor}) is above the server's version ({sync_version})"
        )));
    }
    Ok(())
}

async fn limit_to_one_page(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<VersionRange> {
    let next_page_version = sqlx::query_scalar!(
        r#"SELECT version AS "version!" FROM sync_records
           WHERE owner_id = $1 AND version > $2
           ORDER BY version OFFSET $3 LIMIT 1"#,
        range.owner_id,
        range.after,
        MAX_CHANGES_PER_PAGE,
    )
    .fetch_optional(connection)
    .await?;
    Ok(VersionRange {
        through: next_page_version.map_or(range.through, |version| version - 1),
        ..range
    })
}
