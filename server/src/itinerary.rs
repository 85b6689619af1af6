//! The itinerary items of a trip.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::sync::{DeleteQuery, Entity, RecordPath, SyncWrite, VersionRange, delete_record};
use crate::trips::{TripPath, require_owned_trip_if_empty};
use crate::values::{CalendarDate, Latitude, LocalTime, Longitude, OptionalText, Text, Timestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ItineraryItem {
    id: Uuid,
    trip_id: Uuid,
    #[schema(required)]
    date: Option<NaiveDate>,
    #[schema(required)]
    time: Option<String>,
    title: String,
    #[schema(required)]
    place_name: Option<String>,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lon: Option<f64>,
    #[schema(required)]
    note: Option<String>,
    #[schema(required)]
    spot_id: Option<Uuid>,
    order: i32,
    updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ItineraryItemRequest {
    /// May be outside the trip's dates. Such an item, like an undated one, is shown as Unscheduled.
    date: Option<CalendarDate>,
    time: Option<LocalTime>,
    #[schema(value_type = String, min_length = 1, max_length = 80)]
    title: Text<1, 80>,
    #[schema(value_type = Option<String>, max_length = 120)]
    place_name: OptionalText<120>,
    lat: Option<Latitude>,
    lon: Option<Longitude>,
    #[schema(value_type = Option<String>, max_length = 500)]
    note: OptionalText<500>,
    spot_id: Option<Uuid>,
    order: i32,
    updated_at: Timestamp,
}

impl ItineraryItemRequest {
    fn validate(&self) -> ApiResult<()> {
        match (self.lat, self.lon) {
            (Some(_), None) => Err(ApiError::invalid_value("lon", "is required with lat")),
            (None, Some(_)) => Err(ApiError::invalid_value("lat", "is required with lon")),
            _ => Ok(()),
        }
    }
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_itinerary_items))
        .routes(routes!(upsert_itinerary_item, delete_itinerary_item))
}

/// Returns a trip's items by `date`, then `order`. Undated items come last.
#[utoipa::path(
    get,
    path = "/trips/{tripId}/days",
    params(TripPath),
    responses((status = OK, body = Vec<ItineraryItem>))
)]
async fn list_itinerary_items(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<TripPath>,
) -> ApiResult<Json<Vec<ItineraryItem>>> {
    let mut connection = pool.acquire().await?;
    let records = sqlx::query_as!(
        ItineraryItem,
        r#"SELECT id, trip_id, date, time, title, place_name, lat, lon, note, spot_id, "order",
                  updated_at
           FROM itinerary_items WHERE trip_id = $1 AND owner_id = $2
           ORDER BY date, "order", id"#,
        path.trip_id,
        session.user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    require_owned_trip_if_empty(&mut connection, &records, path.trip_id, session.user_id).await?;
    Ok(Json(records))
}

#[utoipa::path(
    put,
    path = "/trips/{tripId}/days/items/{id}",
    params(RecordPath),
    responses((status = OK, body = ItineraryItem))
)]
async fn upsert_itinerary_item(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Json(request): Json<ItineraryItemRequest>,
) -> ApiResult<Json<ItineraryItem>> {
    request.validate()?;
    let key = path.to_key(Entity::ItineraryItem, session.user_id);
    let mut write = SyncWrite::begin_upsert(&state, key, request.updated_at).await?;
    let record = sqlx::query_as!(
        ItineraryItem,
        r#"INSERT INTO itinerary_items (id, owner_id, trip_id, date, time, title, place_name, lat,
                                        lon, note, spot_id, "order", updated_at, version)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
           ON CONFLICT (id, owner_id) DO UPDATE
           SET date = $4, time = $5, title = $6, place_name = $7, lat = $8, lon = $9, note = $10,
               spot_id = $11, "order" = $12, updated_at = $13, version = $14
           RETURNING id, trip_id, date, time, title, place_name, lat, lon, note, spot_id, "order",
                     updated_at"#,
        key.id,
        key.owner_id,
        key.trip_id,
        request.date.map(|date| date.0),
        request.time.map(|time| time.0),
        request.title.as_str(),
        request.place_name.as_deref(),
        request.lat.map(|lat| lat.0),
        request.lon.map(|lon| lon.0),
        request.note.as_deref(),
        request.spot_id,
        request.order,
        request.updated_at.0,
        write.version,
    )
    .fetch_one(write.get_connection())
    .await?;
    write.commit().await?;
    Ok(Json(record))
}

#[utoipa::path(
    delete,
    path = "/trips/{tripId}/days/items/{id}",
    params(RecordPath, DeleteQuery),
    responses((status = NO_CONTENT))
)]
async fn delete_itinerary_item(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Query(query): Query<DeleteQuery>,
) -> ApiResult<StatusCode> {
    let key = path.to_key(Entity::ItineraryItem, session.user_id);
    delete_record(&state, key, query.updated_at).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_changed_itinerary_items(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<Vec<ItineraryItem>> {
    sqlx::query_as!(
        ItineraryItem,
        r#"SELECT id, trip_id, date, time, title, place_name, lat, lon, note, spot_id, "order",
                  updated_at
           FROM itinerary_items WHERE owner_id = $1 AND version > $2 AND version <= $3
           ORDER BY version"#,
        range.owner_id,
        range.after,
        range.through,
    )
    .fetch_all(connection)
    .await
}
