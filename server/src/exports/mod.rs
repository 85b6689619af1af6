//! Data export. An account has at most one export, which bounds the storage that it uses.

mod file;
mod queries;
mod store;
mod types;

use axum::body::Body;
use axum::extract::State;
use axum::http::{StatusCode, header};
use axum::response::IntoResponse;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::jobs::{JobKind, enqueue_job};
use crate::state::AppState;
use crate::users::lock_user;
use file::ExportFile;
use queries::{find_user_export, insert_export, load_export};
use types::{Export, ExportPath, ExportStatus};

pub use file::write_export;
pub use queries::{EXPORT_LIFETIME, delete_user_export, mark_export_failed};
pub use store::ExportStore;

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
    let export = insert_export(&mut transaction, session.user_id).await?;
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
