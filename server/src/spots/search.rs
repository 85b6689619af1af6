//! Selects the spots in a bounding box.
//!
//! A box with few spots is read from the spatial index and sorted. A dense box is answered by
//! scanning another index in result order until enough of its entries are inside the box.
//! PostgreSQL keeps no statistics on points, so it cannot choose between the two itself.

use sqlx::PgConnection;
use uuid::Uuid;

use super::bounding_box::Position;
use super::types::{SpotCategory, SpotQuery, SpotSort};

const MAX_RESULT_COUNT: i64 = 300;
const DENSE_BOX_SPOT_COUNT: i64 = 2000;

pub struct SpotSearch {
    edges: Vec<f64>,
    center: Position,
    category: Option<SpotCategory>,
    sort: SpotSort,
    viewer_id: Uuid,
}

impl SpotSearch {
    pub fn new(query: SpotQuery, viewer_id: Uuid) -> Self {
        Self {
            edges: query.bbox.to_edges(),
            center: query.bbox.get_center(),
            category: query.category,
            sort: query.sort,
            viewer_id,
        }
    }

    pub async fn find_ids(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        if !self.is_box_dense(connection).await? {
            return self.sort_spots_in_box(connection).await;
        }
        match self.sort {
            SpotSort::Upvotes => self.scan_by_upvotes(connection).await,
            SpotSort::Distance => self.scan_by_distance(connection).await,
        }
    }

    async fn is_box_dense(&self, connection: &mut PgConnection) -> sqlx::Result<bool> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS (
                   SELECT FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
                   WHERE $2::text IS NULL OR category = $2
                   OFFSET $3
               ) AS "is_dense!""#,
            &self.edges,
            self.category as Option<SpotCategory>,
            DENSE_BOX_SPOT_COUNT,
        )
        .fetch_one(connection)
        .await
    }

    /// Reads `spots_location_index`.
    async fn sort_spots_in_box(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM split_bounding_box($1) AS area JOIN spots ON location <@ area
             WHERE ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
             ORDER BY CASE WHEN $5 THEN
                          convert_to_geocentric(location) <-> convert_to_geocentric(point($6, $7))
                      END,
                      author_id IS DISTINCT FROM $3, upvotes DESC, created_at DESC
             LIMIT $4",
            &self.edges,
            self.category as Option<SpotCategory>,
            self.viewer_id,
            MAX_RESULT_COUNT,
            matches!(self.sort, SpotSort::Distance),
            self.center.lon,
            self.center.lat,
        )
        .fetch_all(connection)
        .await
    }

    /// Reads the viewer's own spots, then `spots_upvotes_index`.
    async fn scan_by_upvotes(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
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
            &self.edges,
            self.category as Option<SpotCategory>,
            self.viewer_id,
            MAX_RESULT_COUNT,
        )
        .fetch_all(connection)
        .await
    }

    /// Reads `spots_geocentric_index`.
    async fn scan_by_distance(&self, connection: &mut PgConnection) -> sqlx::Result<Vec<Uuid>> {
        sqlx::query_scalar!(
            "SELECT id FROM spots
             WHERE is_in_bounding_box(location, $1)
               AND ($2::text IS NULL OR category = $2) AND (status = 'visible' OR author_id = $3)
             ORDER BY convert_to_geocentric(location) <-> convert_to_geocentric(point($5, $6))
             LIMIT $4",
            &self.edges,
            self.category as Option<SpotCategory>,
            self.viewer_id,
            MAX_RESULT_COUNT,
            self.center.lon,
            self.center.lat,
        )
        .fetch_all(connection)
        .await
    }
}
