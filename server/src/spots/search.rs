//! `GET /spots`: the spots in a bounding box.

use axum::extract::State;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::bounding_box::BoundingBox;
use super::queries::load_spots;
use super::types::{Spot, SpotCategory};
use crate::auth::Session;
use crate::error::ApiResult;
use crate::extract::{Json, Query};

const MAX_RESULT_COUNT: i64 = 300;

/// `upvotes` lists the caller's own spots, then the most up-voted. `distance` is measured from
/// the centre of the box.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SpotSort {
    #[default]
    Upvotes,
    Distance,
}

#[derive(Deserialize, IntoParams)]
pub struct SpotQuery {
    /// `west,south,east,north` in degrees. West greater than east crosses the antimeridian.
    #[param(value_type = String, example = "98.9,18.7,99.1,18.9")]
    bbox: BoundingBox,
    category: Option<SpotCategory>,
    #[serde(default)]
    sort: SpotSort,
}

/// Returns at most 300 spots inside `bbox`.
#[utoipa::path(get, path = "/spots", params(SpotQuery), responses((status = OK, body = Vec<Spot>)))]
pub async fn list_spots(
    State(pool): State<PgPool>,
    session: Session,
    Query(query): Query<SpotQuery>,
) -> ApiResult<Json<Vec<Spot>>> {
    let mut connection = pool.acquire().await?;
    let ids = match query.sort {
        SpotSort::Upvotes => find_top_spot_ids(&mut connection, &query, session.user_id).await?,
        SpotSort::Distance => {
            find_nearest_spot_ids(&mut connection, &query, session.user_id).await?
        }
    };
    let spots = load_spots(&mut connection, &ids, session.user_id).await?;
    Ok(Json(spots))
}

async fn find_top_spot_ids(
    connection: &mut PgConnection,
    query: &SpotQuery,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
         WHERE ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
         ORDER BY author_id IS DISTINCT FROM $3, upvotes DESC, created_at DESC
         LIMIT $4",
        &query.bbox.to_edges(),
        query.category as Option<SpotCategory>,
        viewer_id,
        MAX_RESULT_COUNT,
    )
    .fetch_all(connection)
    .await
}

async fn find_nearest_spot_ids(
    connection: &mut PgConnection,
    query: &SpotQuery,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let center = query.bbox.get_center();
    sqlx::query_scalar!(
        "SELECT id FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
         WHERE ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
         ORDER BY calculate_distance_meters(point($5, $6), location)
         LIMIT $4",
        &query.bbox.to_edges(),
        query.category as Option<SpotCategory>,
        viewer_id,
        MAX_RESULT_COUNT,
        center.lon,
        center.lat,
    )
    .fetch_all(connection)
    .await
}
