//! Data export. An account has at most one export, which bounds the storage that it uses.

mod file;
mod store;

use axum::body::Body;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use chrono::{TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs::{JobKind, enqueue_job};
use crate::state::AppState;
use crate::users::lock_user;
use file::ExportFile;

pub use file::{mark_export_failed, write_export};
pub use store::ExportStore;

pub const EXPORT_LIFETIME: TimeDelta = TimeDelta::hours(24);

#[derive(PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum ExportStatus {
    Pending,
    Ready,
    Failed,
}

#[derive(Serialize, ToSchema)]
struct Export {
    id: Uuid,
    status: ExportStatus,
}

#[derive(Deserialize, IntoParams)]
struct ExportPath {
    id: Uuid,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_export))
        .routes(routes!(get_export))
        .routes(routes!(download_export))
}

/// Starts an export, which replaces the previous one. While one is pending, returns that one.
#[utoipa::path(post, path = "/me/exports", responses((status = ACCEPTED, body = Export)))]
async fn create_export(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<(StatusCode, Json<Export>)> {
    state.services.get_export_store()?;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, session.user_id).await?;
    if let Some(export) = find_user_export(&mut *transaction, session.user_id).await?
        && export.status == ExportStatus::Pending
    {
        return Ok((StatusCode::ACCEPTED, Json(export)));
    }
    delete_user_export(&state, &mut transaction, session.user_id).await?;
    let export = sqlx::query_as!(
        Export,
        r#"INSERT INTO exports (user_id) VALUES ($1) RETURNING id, status AS "status: _""#,
        session.user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    let job_kind = JobKind::WriteExport {
        export_id: export.id,
    };
    enqueue_job(&mut transaction, session.user_id, job_kind).await?;
    transaction.commit().await?;
    Ok((StatusCode::ACCEPTED, Json(export)))
}

/// An export is deleted 24 hours after it was requested.
#[utoipa::path(get, path = "/me/exports/{id}", params(ExportPath), responses((status = OK, body = Export)))]
async fn get_export(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<ExportPath>,
) -> ApiResult<Json<Export>> {
    state.services.get_export_store()?;
    Ok(Json(
        load_export(&state.pool, path.id, session.user_id).await?,
    ))
}

/// Responds with 409 `export_not_ready` unless the export's status is `ready`.
#[utoipa::path(
    get,
    path = "/me/exports/{id}/file",
    params(ExportPath),
    responses((status = OK, body = ExportFile))
)]
async fn download_export(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<ExportPath>,
) -> ApiResult<impl IntoResponse> {
    let store = state.services.get_export_store()?;
    let export = load_export(&state.pool, path.id, session.user_id).await?;
    if export.status != ExportStatus::Ready {
        return Err(ApiError::ExportNotReady);
    }
    let file = store
        .open_file(export.id)
        .await?
        .ok_or_else(|| ApiError::NotFound(format!("the file of export {}", export.id)))?;
    let headers = [
        (header::CONTENT_TYPE, "application/json"),
        (
            header::CONTENT_DISPOSITION,
            r#"attachment; filename="daypack-export.json""#,
        ),
        (header::CACHE_CONTROL, "no-store"),
    ];
    let length_header = [(header::CONTENT_LENGTH, file.meta.size)];
    Ok((
        headers,
        length_header,
        Body::from_stream(file.into_stream()),
    ))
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

async fn load_export(executor: impl PgExecutor<'_>, id: Uuid, user_id: Uuid) -> ApiResult<Export> {
    find_user_export(executor, user_id)
        .await?
        .filter(|export| export.id == id)
        .ok_or_else(|| ApiError::NotFound(format!("export {id}")))
}

async fn find_user_export(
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
