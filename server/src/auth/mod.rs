//! Sign-up, login and logout.

mod password;
mod session;
mod token;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::values::{CurrencyCode, Email, NewPassword, Secret, Text};
use password::{hash_password, verify_password};
use session::{AuthResponse, create_session};

pub use session::Session;
pub use token::TokenCodec;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignUpRequest {
    email: Email,
    password: NewPassword,
    #[schema(value_type = String, min_length = 2, max_length = 30)]
    display_name: Text<2, 30>,
    /// EUR when absent.
    default_currency: Option<CurrencyCode>,
}

#[derive(Deserialize, ToSchema)]
struct LoginRequest {
    email: Email,
    password: Secret,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up))
        .routes(routes!(log_in))
        .routes(routes!(log_out))
}

#[utoipa::path(post, path = "/auth/signup", security(()), responses((status = CREATED, body = AuthResponse)))]
async fn sign_up(
    State(state): State<AppState>,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthResponse>)> {
    let password_hash = hash_password(request.password).await?;
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (email, password_hash, display_name, default_currency)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT ON CONSTRAINT users_email_unique DO NOTHING
         RETURNING id",
        request.email.as_str(),
        password_hash,
        request.display_name.as_str(),
        request.default_currency.unwrap_or_default().as_str(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ApiError::EmailTaken)?;
    Ok((
        StatusCode::CREATED,
        Json(create_session(&state, user_id).await?),
    ))
}

#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = AuthResponse)))]
async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    let account = sqlx::query!(
        "SELECT id, password_hash FROM users WHERE email = $1",
        request.email.as_str()
    )
    .fetch_optional(&state.pool)
    .await?;
    let (user_id, password_hash) = account.map(|row| (row.id, row.password_hash)).unzip();
    let is_password_valid = verify_password(request.password, password_hash).await?;
    match user_id {
        Some(user_id) if is_password_valid => Ok(Json(create_session(&state, user_id).await?)),
        _ => Err(ApiError::InvalidCredentials),
    }
}

#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT, description = "The token is revoked")))]
async fn log_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&state.pool)
        .await?;
    state.event_hub.notify_user(session.user_id);
    Ok(StatusCode::NO_CONTENT)
}
