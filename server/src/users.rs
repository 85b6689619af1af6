use axum::extract::State;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::values::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub default_currency: String,
    pub created_at: Timestamp,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_current_user))
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_current_user(State(pool): State<PgPool>, session: Session) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&pool, session.user_id).await?))
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, display_name, default_currency, created_at FROM users WHERE id = $1",
        user_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or(ApiError::InvalidSession)
}

/// Locks the user's row until commit, which serializes that user's concurrent requests.
pub async fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::InvalidSession)?;
    Ok(())
}
