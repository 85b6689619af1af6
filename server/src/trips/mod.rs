//! Trips and their destinations.

mod queries;
mod types;

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::state::AppState;
use crate::sync::{RecordKey, SyncWrite, VersionRange, delete_record};
use crate::values::Timestamp;
use queries::{load_trip, replace_destinations, store_trip};
use types::TripRequest;

pub use queries::{load_changed_trips, require_owned_trip, require_owned_trip_if_empty};
pub use types::{Trip, TripPath};

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_trips))
        .routes(routes!(get_trip, upsert_trip, delete_trip))
}

/// Returns the caller's trips by start date.
#[utoipa::path(get, path = "/trips", responses((status = OK, body = Vec<Trip>)))]
async fn list_trips(State(pool): State<PgPool>, session: Session) -> ApiResult<Json<Vec<Trip>>> {
    let mut connection = pool.acquire().await?;
    let mut trips = load_changed_trips(&mut connection, VersionRange::all(session.user_id)).await?;
    trips.sort_by_key(|trip| (trip.start_date, trip.id));
    Ok(Json(trips))
}

#[utoipa::path(get, path = "/trips/{tripId}", params(TripPath), responses((status = OK, body = Trip)))]
async fn get_trip(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<TripPath>,
) -> ApiResult<Json<Trip>> {
    let key = RecordKey::for_trip(path.trip_id, session.user_id);
    let mut connection = pool.acquire().await?;
    Ok(Json(load_trip(&mut connection, key).await?))
}

/// Creates or replaces a trip, including its list of destinations.
#[utoipa::path(put, path = "/trips/{tripId}", params(TripPath), responses((status = OK, body = Trip)))]
async fn upsert_trip(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<TripPath>,
    Json(request): Json<TripRequest>,
) -> ApiResult<Json<Trip>> {
    request.validate()?;
    let key = RecordKey::for_trip(path.trip_id, session.user_id);
    let mut write = SyncWrite::begin_upsert(&state, key, request.updated_at).await?;
    let version = write.version;
    store_trip(write.get_connection(), key, version, &request).await?;
    replace_destinations(write.get_connection(), key, &request.destinations).await?;
    let trip = load_trip(write.get_connection(), key).await?;
    write.commit().await?;
    Ok(Json(trip))
}

/// Deletes a trip and every record under it. Later writes to the trip get 404.
#[utoipa::path(delete, path = "/trips/{tripId}", params(TripPath), responses((status = NO_CONTENT)))]
async fn delete_trip(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<TripPath>,
) -> ApiResult<StatusCode> {
    let key = RecordKey::for_trip(path.trip_id, session.user_id);
    delete_record(&state, key, Timestamp::now()).await?;
    Ok(StatusCode::NO_CONTENT)
}
