//! Spots that travellers share.

mod bounding_box;
mod contributions;
mod daily_limit;
mod duplicates;
mod feedback;
mod queries;
mod search;
mod types;

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::users::lock_user;
use daily_limit::record_spot_creation;
use queries::{delete_own_spot, insert_spot, load_spot, load_spots, update_own_spot};
use search::SpotSearch;
use types::{Spot, SpotPath, SpotQuery, SpotRequest};

pub use contributions::{SpotContributions, load_spot_contributions, lock_contributed_spots};
pub use daily_limit::SPOT_CREATION_LIMIT;
pub use types::SpotSort;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_spots, create_spot))
        .routes(routes!(duplicates::list_duplicate_spots))
        .routes(routes!(get_spot, update_spot, delete_spot))
        .routes(routes!(feedback::upvote_spot))
        .routes(routes!(feedback::report_spot))
}

/// Returns at most 300 spots inside `bbox`.
#[utoipa::path(get, path = "/spots", params(SpotQuery), responses((status = OK, body = Vec<Spot>)))]
async fn list_spots(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<SpotQuery>,
) -> ApiResult<Json<Vec<Spot>>> {
    let mut connection = pool.acquire().await?;
    let search = SpotSearch::new(query, session.user_id);
    let ids = search.find_ids(&mut connection).await?;
    let spots = load_spots(&mut connection, &ids, session.user_id).await?;
    Ok(Json(spots))
}

/// Creates a spot. Responds with 429 `spot_limit_reached` after 20 spots in 24 hours.
#[utoipa::path(
    post,
    path = "/spots",
    responses(
        (status = CREATED, body = Spot),
        (status = OK, body = Spot, description = "The caller's spot with this id was updated"),
    )
)]
async fn create_spot(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<SpotRequest>,
) -> ApiResult<(StatusCode, Json<Spot>)> {
    let id = request
        .id
        .ok_or_else(|| ApiError::invalid_value("id", "is required"))?;
    let mut transaction = pool.begin().await?;
    // Locked before the insert, whose foreign key lock would deadlock with an account deletion.
    lock_user(&mut transaction, session.user_id).await?;
    let status = if insert_spot(&mut transaction, id, session.user_id, &request).await? {
        record_spot_creation(&mut transaction, session.user_id).await?;
        StatusCode::CREATED
    } else {
        // A retry after a lost response. The form may have been edited in between.
        update_own_spot(&mut transaction, id, session.user_id, &request).await?;
        StatusCode::OK
    };
    let spot = load_spot(&mut transaction, id, session.user_id).await?;
    transaction.commit().await?;
    Ok((status, Json(spot)))
}

#[utoipa::path(get, path = "/spots/{id}", params(SpotPath), responses((status = OK, body = Spot)))]
async fn get_spot(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<SpotPath>,
) -> ApiResult<Json<Spot>> {
    let mut connection = pool.acquire().await?;
    let spot = load_spot(&mut connection, path.id, session.user_id).await?;
    Ok(Json(spot))
}

/// Replaces the fields of the caller's spot. A hidden spot stays hidden.
#[utoipa::path(put, path = "/spots/{id}", params(SpotPath), responses((status = OK, body = Spot)))]
async fn update_spot(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<SpotPath>,
    Json(request): Json<SpotRequest>,
) -> ApiResult<Json<Spot>> {
    let mut transaction = pool.begin().await?;
    update_own_spot(&mut transaction, path.id, session.user_id, &request).await?;
    let spot = load_spot(&mut transaction, path.id, session.user_id).await?;
    transaction.commit().await?;
    Ok(Json(spot))
}

#[utoipa::path(delete, path = "/spots/{id}", params(SpotPath), responses((status = NO_CONTENT)))]
async fn delete_spot(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<SpotPath>,
) -> ApiResult<StatusCode> {
    let mut transaction = pool.begin().await?;
    delete_own_spot(&mut transaction, path.id, session.user_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
