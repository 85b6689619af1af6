//! One user's spots, votes and reports, for data export and account deletion.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::feedback::ReportReason;
use super::queries::load_spots;
use super::types::Spot;
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SpotVote {
    spot_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SpotReport {
    spot_id: Uuid,
    reason: ReportReason,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpotContributions {
    spots: Vec<Spot>,
    spot_votes: Vec<SpotVote>,
    spot_reports: Vec<SpotReport>,
}

pub async fn load_spot_contributions(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<SpotContributions> {
    let spot_ids = sqlx::query_scalar!(
        "SELECT id FROM spots WHERE author_id = $1 ORDER BY created_at",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let spot_votes = sqlx::query_as!(
        SpotVote,
        "SELECT spot_id FROM spot_votes WHERE user_id = $1 ORDER BY spot_id",
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let spot_reports = sqlx::query_as!(
        SpotReport,
        r#"SELECT spot_id, reason AS "reason: _", created_at FROM spot_reports
           WHERE user_id = $1 ORDER BY created_at"#,
        user_id
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(SpotContributions {
        spots: load_spots(connection, &spot_ids, user_id).await?,
        spot_votes,
        spot_reports,
    })
}

/// Locks every spot that deleting the user will update. Locking in id order prevents a deadlock
/// between two deletions that affect the same spots.
pub async fn lock_contributed_spots(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT FROM spots
         WHERE id IN (SELECT id FROM spots WHERE author_id = $1
                      UNION SELECT spot_id FROM spot_votes WHERE user_id = $1
                      UNION SELECT spot_id FROM spot_reports WHERE user_id = $1)
         ORDER BY id FOR NO KEY UPDATE",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
