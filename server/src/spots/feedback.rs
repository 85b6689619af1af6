//! Votes and reports. Triggers on their tables maintain `upvotes` and `report_count`.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;

use super::queries::{load_spot, lock_spot};
use super::types::{Spot, SpotPath};
use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};

const REPORT_COUNT_THRESHOLD: i32 = 3;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum ReportReason {
    Wrong,
    Closed,
    Offensive,
    Spam,
}

#[derive(Deserialize, ToSchema)]
pub struct ReportRequest {
    reason: ReportReason,
}

/// Adds the caller's up-vote. A repeat changes nothing.
#[utoipa::path(post, path = "/spots/{id}/vote", params(SpotPath), responses((status = OK, body = Spot)))]
pub async fn upvote_spot(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<SpotPath>,
) -> ApiResult<Json<Spot>> {
    let mut transaction = pool.begin().await?;
    lock_spot(&mut transaction, path.id, session.user_id).await?;
    sqlx::query!(
        "INSERT INTO spot_votes (spot_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        path.id,
        session.user_id,
    )
    .execute(&mut *transaction)
    .await?;
    let spot = load_spot(&mut transaction, path.id, session.user_id).await?;
    transaction.commit().await?;
    Ok(Json(spot))
}

/// Adds the caller's report, and hides the spot at 3 reports. A repeat changes nothing.
#[utoipa::path(post, path = "/spots/{id}/report", params(SpotPath), responses((status = NO_CONTENT)))]
pub async fn report_spot(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<SpotPath>,
    Json(request): Json<ReportRequest>,
) -> ApiResult<StatusCode> {
    // Checked before visibility, so that a retry of the report that hid the spot succeeds.
    let is_repeat = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM spot_reports WHERE spot_id = $1 AND user_id = $2) AS "exists!""#,
        path.id,
        session.user_id,
    )
    .fetch_one(&pool)
    .await?;
    if is_repeat {
        return Ok(StatusCode::NO_CONTENT);
    }

    let mut transaction = pool.begin().await?;
    let spot = lock_spot(&mut transaction, path.id, session.user_id).await?;
    if spot.is_author {
        return Err(ApiError::CannotReportOwnSpot);
    }
    sqlx::query!(
        "INSERT INTO spot_reports (spot_id, user_id, reason) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        path.id,
        session.user_id,
        request.reason as ReportReason,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE spots SET status = 'hidden' WHERE id = $1 AND report_count >= $2",
        path.id,
        REPORT_COUNT_THRESHOLD,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
