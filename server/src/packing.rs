//! The packing items of a trip.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::sync::{DeleteQuery, Entity, RecordPath, SyncWrite, VersionRange, delete_record};
use crate::trips::{TripPath, require_owned_trip_if_empty};
use crate::values::{BoundedInteger, Text, Timestamp};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum PackingCategory {
    Clothes,
    Toiletries,
    Electronics,
    Documents,
    Gear,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PackingItem {
    id: Uuid,
    trip_id: Uuid,
    name: String,
    category: PackingCategory,
    quantity: i32,
    packed: bool,
    order: i32,
    updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PackingItemRequest {
    #[schema(value_type = String, min_length = 1, max_length = 50)]
    name: Text<1, 50>,
    category: PackingCategory,
    #[schema(value_type = i32, minimum = 1, maximum = 99)]
    quantity: BoundedInteger<1, 99>,
    packed: bool,
    order: i32,
    updated_at: Timestamp,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_packing_items))
        .routes(routes!(upsert_packing_item, delete_packing_item))
}

/// Returns a trip's packing items by `order`.
#[utoipa::path(
    get,
    path = "/trips/{tripId}/packing",
    params(TripPath),
    responses((status = OK, body = Vec<PackingItem>))
)]
async fn list_packing_items(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<TripPath>,
) -> ApiResult<Json<Vec<PackingItem>>> {
    let mut connection = pool.acquire().await?;
    let records = sqlx::query_as!(
        PackingItem,
        r#"SELECT id, trip_id, name, category AS "category: _", quantity, packed, "order",
                  updated_at
           FROM packing_items WHERE trip_id = $1 AND owner_id = $2
           ORDER BY "order", id"#,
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
    path = "/trips/{tripId}/packing/{id}",
    params(RecordPath),
    responses((status = OK, body = PackingItem))
)]
async fn upsert_packing_item(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Json(request): Json<PackingItemRequest>,
) -> ApiResult<Json<PackingItem>> {
    let key = path.to_key(Entity::PackingItem, session.user_id);
    let mut write = SyncWrite::begin_upsert(&state, key, request.updated_at).await?;
    let record = sqlx::query_as!(
        PackingItem,
        r#"INSERT INTO packing_items (id, owner_id, trip_id, name, category, quantity, packed,
                                      "order", updated_at, version)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
           ON CONFLICT (id, owner_id) DO UPDATE
           SET name = $4, category = $5, quantity = $6, packed = $7, "order" = $8,
               updated_at = $9, version = $10
           RETURNING id, trip_id, name, category AS "category: _", quantity, packed, "order",
                     updated_at"#,
        key.id,
        key.owner_id,
        key.trip_id,
        request.name.as_str(),
        request.category as PackingCategory,
        request.quantity.0,
        request.packed,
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
    path = "/trips/{tripId}/packing/{id}",
    params(RecordPath, DeleteQuery),
    responses((status = NO_CONTENT))
)]
async fn delete_packing_item(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Query(query): Query<DeleteQuery>,
) -> ApiResult<StatusCode> {
    let key = path.to_key(Entity::PackingItem, session.user_id);
    delete_record(&state, key, query.updated_at).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_changed_packing_items(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<Vec<PackingItem>> {
    sqlx::query_as!(
        PackingItem,
        r#"SELECT id, trip_id, name, category AS "category: _", quantity, packed, "order",
                  updated_at
           FROM packing_items WHERE owner_id = $1 AND version > $2 AND version <= $3
           ORDER BY version"#,
        range.owner_id,
        range.after,
        range.through,
    )
    .fetch_all(connection)
    .await
}
