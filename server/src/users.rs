use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Session, delete_failed_logins};
use crate::error::{ApiError, ApiResult};
use crate::exports::delete_user_export;
use crate::extract::Json;
use crate::jobs::delete_user_jobs;
use crate::spots::lock_contributed_spots;
use crate::state::AppState;
use crate::values::{CurrencyCode, PublicText, Timestamp};

pub const MAX_DISPLAY_NAME_LENGTH: usize = 30;
pub type DisplayName = PublicText<2, MAX_DISPLAY_NAME_LENGTH>;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub display_name: String,
    pub default_currency: String,
    pub created_at: Timestamp,
}

/// An absent or null field keeps its value.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UpdateUserRequest {
    #[schema(value_type = Option<String>, min_length = 2, max_length = 30)]
    display_name: Option<DisplayName>,
    default_currency: Option<CurrencyCode>,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        get_current_user,
        update_current_user,
        delete_current_user
    ))
}

#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_current_user(State(pool): State<PgPool>, session: Session) -> ApiResult<Json<User>> {
    Ok(Json(load_user(&pool, session.user_id).await?))
}

#[utoipa::path(patch, path = "/me", responses((status = OK, body = User)))]
async fn update_current_user(
    State(pool): State<PgPool>,
    session: Session,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    sqlx::query!(
        "UPDATE users
         SET display_name = coalesce($2, display_name),
             default_currency = coalesce($3, default_currency)
         WHERE id = $1",
        session.user_id,
        request.display_name.as_ref().map(DisplayName::as_str),
        request.default_currency.map(CurrencyCode::as_str),
    )
    .execute(&pool)
    .await?;
    Ok(Json(load_user(&pool, session.user_id).await?))
}

/// Deletes the account and all that it owns. Its spots remain, without an author.
#[utoipa::path(delete, path = "/me", responses((status = NO_CONTENT)))]
async fn delete_current_user(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let user_id = session.user_id;
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    delete_user_export(&state, &mut transaction, user_id).await?;
    delete_user_jobs(&mut transaction, user_id).await?;
    lock_contributed_spots(&mut transaction, user_id).await?;
    // Foreign keys cascade to every other table.
    let email = sqlx::query_scalar!("DELETE FROM users WHERE id = $1 RETURNING email", user_id)
        .fetch_one(&mut *transaction)
        .await?;
    delete_failed_logins(&mut *transaction, &email).await?;
    transaction.commit().await?;
    state.event_hub.notify_user(user_id);
    Ok(StatusCode::NO_CONTENT)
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
