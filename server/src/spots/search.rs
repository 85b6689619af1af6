//! `GET /spots`: the spots in a bounding box.
//!
//! A box with few spots is read from the spatial index and sorted. A dense box is answered by
//! scanning another index in result order until enough of its entries are inside the box.
//! PostgreSQL keeps no statistics on points, so it cannot choose between the two itself.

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
const DENSE_BOX_SPOT_COUNT: i64 = 2000;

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
    let viewer_id = session.user_id;
    let is_dense = is_box_dense(&mut connection, &query).await?;
    let ids = match query.sort {
        SpotSort::Upvotes if is_dense => {
            scan_by_upvotes(&mut connection, &query, viewer_id).await?
        }
        SpotSort::Distance if is_dense => {
            scan_by_distance(&mut connection, &query, viewer_id).await?
        }
        _ => sort_spots_in_box(&mut connection, &query, viewer_id).await?,
    };
    Ok(Json(load_spots(&mut connection, &ids, viewer_id).await?))
}

async fn is_box_dense(connection: &mut PgConnection, query: &SpotQuery) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
               WHERE $2::text IS NULL OR category = $2
               OFFSET $3
           ) AS "is_dense!""#,
        &query.bbox.to_edges(),
        query.category as Option<SpotCategory>,
        DENSE_BOX_SPOT_COUNT,
    )
    .fetch_one(connection)
    .await
}

async fn sort_spots_in_box(
    connection: &mut PgConnection,
    query: &SpotQuery,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let center = query.bbox.get_center();
    sqlx::query_scalar!(
        "SELECT id FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
         WHERE ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
         ORDER BY CASE WHEN $5 THEN
                      convert_to_geocentric(location) <-> convert_to_geocentric(point($6, $7))
                  END,
                  author_id IS DISTINCT FROM $3, upvotes DESC, created_at DESC
         LIMIT $4",
        &query.bbox.to_edges(),
        query.category as Option<SpotCategory>,
        viewer_id,
        MAX_RESULT_COUNT,
        matches!(query.sort, SpotSort::Distance),
        center.lon,
        center.lat,
    )
    .fetch_all(connection)
    .await
}

async fn scan_by_upvotes(
    connection: &mut PgConnection,
    query: &SpotQuery,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH matches AS NOT MATERIALIZED (
               SELECT id, author_id, upvotes, created_at, status FROM spots
               WHERE is_in_bounding_box(location, $1) AND ($2::text IS NULL OR category = $2)
           )
           SELECT id AS "id!" FROM (
               SELECT id, true AS is_author, upvotes, created_at FROM matches WHERE author_id = $3
               UNION ALL
               (SELECT id, false, upvotes, created_at FROM matches
                WHERE status = 'visible' AND author_id IS DISTINCT FROM $3
                ORDER BY upvotes DESC, created_at DESC LIMIT $4)
           ) AS candidates
           ORDER BY is_author DESC, upvotes DESC, created_at DESC
           LIMIT $4"#,
        &query.bbox.to_edges(),
        query.category as Option<SpotCategory>,
        viewer_id,
        MAX_RESULT_COUNT,
    )
    .fetch_all(connection)
    .await
}

async fn scan_by_distance(
    connection: &mut PgConnection,
    query: &SpotQuery,
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let center = query.bbox.get_center();
    sqlx::query_scalar!(
        "SELECT id FROM spots
         WHERE is_in_bounding_box(location, $1)
           AND ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
         ORDER BY convert_to_geocentric(location) <-> convert_to_geocentric(point($5, $6))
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
