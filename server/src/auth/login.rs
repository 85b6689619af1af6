//! Sign-up, login and logout.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::failed_logins::{check_failed_login_limit, record_failed_login};
use super::password::{hash_password, verify_password};
use super::session::{AuthResponse, Session, create_session};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::rate_limit::AuthRateLimit;
use crate::state::AppState;
use crate::users::DisplayName;
use crate::values::{CurrencyCode, Email, NewPassword, Secret};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    email: Email,
    password: NewPassword,
    #[schema(value_type = String, min_length = 2, max_length = 30)]
    display_name: DisplayName,
    /// EUR when absent.
    default_currency: Option<CurrencyCode>,
}

#[derive(Deserialize, ToSchema)]
pub struct LoginRequest {
    email: Email,
    password: Secret,
}

#[utoipa::path(post, path = "/auth/signup", security(()), responses((status = CREATED, body = AuthResponse)))]
pub async fn sign_up(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<(StatusCode, Json<AuthResponse>)> {
    let password_hash = hash_password(request.password).await?;
    let mut transaction = state.pool.begin().await?;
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
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::EmailTaken)?;
    let response = create_session(&mut transaction, &state.token_codec, user_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(response)))
}

/// Responds with 429 after 10 failures for the email in 15 minutes.
#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = AuthResponse)))]
pub async fn log_in(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<AuthResponse>> {
    let email = request.email.as_str();
    let password_hash =
        sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", email)
            .fetch_optional(&state.pool)
            .await?
            .flatten();
    let is_password_valid = verify_password(request.password, password_hash.clone()).await?;
    // Checked after hashing, where requests queue. Before it, a burst of guesses would all pass.
    check_failed_login_limit(&state.pool, email).await?;
    if !is_password_valid {
        record_failed_login(&state.pool, email).await?;
        return Err(ApiError::InvalidCredentials);
    }

    let mut transaction = state.pool.begin().await?;
    // Finds no row if the password was reset during hashing.
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
        email,
        password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidCredentials)?;
    let response = create_session(&mut transaction, &state.token_codec, user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

#[utoipa::path(post, path = "/auth/logout", responses((status = NO_CONTENT, description = "The token is revoked")))]
pub async fn log_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session.id)
        .execute(&state.pool)
        .await?;
    state.event_hub.notify_user(session.user_id);
    Ok(StatusCode::NO_CONTENT)
}
