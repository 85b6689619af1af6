use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{Spot, SpotCategory, SpotRequest};
use crate::error::{ApiError, ApiResult};

const DELETED_AUTHOR_NAME: &str = "Former traveller";

pub struct LockedSpot {
    pub is_author: bool,
}

/// Returns the spots that `viewer_id` may read, in the order of `ids`.
pub async fn load_spots(
    connection: &mut PgConnection,
    ids: &[Uuid],
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Spot>> {
    sqlx::query_as!(
        Spot,
        r#"SELECT spots.id, name, category AS "category: _", description, price_level, lat, lon,
                  upvotes, status AS "status: _", created_at,
                  coalesce((SELECT display_name FROM users WHERE users.id = author_id), $3)
                      AS "author_name!",
                  author_id IS NOT DISTINCT FROM $2 AS "is_author!",
                  spots.id IN (SELECT spot_id FROM spot_votes WHERE user_id = $2) AS "has_voted!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
           JOIN spots USING (id)
           WHERE status = 'visible' OR author_id = $2
           ORDER BY index"#,
        ids,
        viewer_id,
        DELETED_AUTHOR_NAME,
    )
    .fetch_all(connection)
    .await
}

pub async fn load_spot(
    connection: &mut PgConnection,
    id: Uuid,
    viewer_id: Uuid,
) -> ApiResult<Spot> {
    load_spots(connection, &[id], viewer_id)
        .await?
        .pop()
        .ok_or_else(|| create_not_found_error(id))
}

/// Locks the row until commit. Fails with 404 when `viewer_id` may not read the spot.
pub async fn lock_spot(
    connection: &mut PgConnection,
    id: Uuid,
    viewer_id: Uuid,
) -> ApiResult<LockedSpot> {
    sqlx::query_as!(
        LockedSpot,
        r#"SELECT author_id IS NOT DISTINCT FROM $2 AS "is_author!" FROM spots
           WHERE id = $1 AND (status = 'visible' OR author_id = $2)
           FOR NO KEY UPDATE"#,
        id,
        viewer_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| create_not_found_error(id))
}

/// Like `lock_spot`, and fails with 403 when `user_id` is not the author.
async fn lock_own_spot(connection: &mut PgConnection, id: Uuid, user_id: Uuid) -> ApiResult<()> {
    if !lock_spot(connection, id, user_id).await?.is_author {
        return Err(ApiError::NotAuthor);
    }
    Ok(())
}

/// Returns `false`, and writes nothing, when `id` exists.
pub async fn insert_spot(
    connection: &mut PgConnection,
    id: Uuid,
    author_id: Uuid,
    request: &SpotRequest,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO spots (id, author_id, name, category, description, price_level, lat, lon)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO NOTHING",
        id,
        author_id,
        request.name.as_str(),
        request.category as SpotCategory,
        request.description.as_str(),
        request.price_level.0,
        request.lat.0,
        request.lon.0,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn update_own_spot(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
    request: &SpotRequest,
) -> ApiResult<()> {
    lock_own_spot(connection, id, user_id).await?;
    sqlx::query!(
        "UPDATE spots
         SET name = $2, category = $3, description = $4, price_level = $5, lat = $6, lon = $7
         WHERE id = $1",
        id,
        request.name.as_str(),
        request.category as SpotCategory,
        request.description.as_str(),
        request.price_level.0,
        request.lat.0,
        request.lon.0,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_own_spot(
    connection: &mut PgConnection,
    id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_own_spot(connection, id, user_id).await?;
    sqlx::query!("DELETE FROM spots WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(())
}

fn create_not_found_error(id: Uuid) -> ApiError {
    ApiError::NotFound(format!("spot {id}"))
}
