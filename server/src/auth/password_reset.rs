//! Password reset through a mailed code.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::failed_logins::delete_failed_logins;
use super::password::hash_password;
use super::session::{AuthResponse, create_session};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::jobs::{JobKind, enqueue_job};
use crate::rate_limit::AuthRateLimit;
use crate::rolling_limit::RollingLimit;
use crate::state::AppState;
use crate::values::{Email, NewPassword, Secret};

pub const RESET_CODE_LIMIT: RollingLimit = RollingLimit {
    max_count: 5,
    window: TimeDelta::hours(24),
};
const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: Email,
}

#[derive(Deserialize, ToSchema)]
pub struct ConfirmPasswordResetRequest {
    email: Email,
    /// The 6 digits from the mail. Spaces are ignored.
    code: Secret,
    password: NewPassword,
}

struct ActiveReset {
    id: Uuid,
    user_id: Uuid,
}

/// Mails a code, which replaces earlier ones. The response is the same for an unknown email, and
/// for an account that has had 5 codes in 24 hours.
#[utoipa::path(post, path = "/auth/password-reset", security(()), responses((status = ACCEPTED)))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<StatusCode> {
    state.services.get_mailer()?;
    create_reset_if_allowed(&state.pool, &request.email).await?;
    Ok(StatusCode::ACCEPTED)
}

/// Sets the password, revokes every session and creates a new one.
#[utoipa::path(
    post,
    path = "/auth/password-reset/confirm",
    security(()),
    responses((status = OK, body = AuthResponse))
)]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<ConfirmPasswordResetRequest>,
) -> ApiResult<Json<AuthResponse>> {
    state.services.get_mailer()?;
    let reset = verify_code(&state, &request.email, &request.code).await?;
    let password_hash = hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        reset.user_id,
        password_hash
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE password_resets SET is_used = true WHERE id = $1 AND NOT is_used RETURNING id",
        reset.id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::InvalidResetCode)?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = $1", reset.user_id)
        .execute(&mut *transaction)
        .await?;
    delete_failed_logins(&mut *transaction, request.email.as_str()).await?;
    let response = create_session(&mut transaction, &state.token_codec, reset.user_id).await?;
    transaction.commit().await?;
    state.event_hub.notify_user(reset.user_id);
    Ok(Json(response))
}

/// Runs as a job. Sends nothing when the account is deleted, or the code has expired or been
/// replaced. The retry of a replaced code would otherwise arrive after the valid one.
pub async fn send_reset_code(state: &AppState, reset_id: Uuid) -> anyhow::Result<()> {
    let email = sqlx::query_scalar!(
        "SELECT email FROM password_resets AS reset JOIN users ON users.id = user_id
         WHERE reset.id = $1 AND reset.created_at > $2
           AND reset.created_at =
               (SELECT max(created_at) FROM password_resets WHERE user_id = users.id)",
        reset_id,
        Utc::now() - CODE_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(email) = email else { return Ok(()) };
    let text = format!(
        "Your Daypack code is {}\n\n\
         Type it in the app within {} minutes to choose a new password.\n\n\
         If you didn't ask for it, ignore this email. Your password stays the same.\n",
        state.reset_code_key.derive_code(reset_id),
        CODE_LIFETIME.num_minutes(),
    );
    let mailer = state.services.get_mailer()?;
    mailer
        .send_text(&email, "Reset your Daypack password", text)
        .await
}

async fn create_reset_if_allowed(pool: &PgPool, email: &Email) -> ApiResult<()> {
    let mut transaction = pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email.as_str()
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(user_id) = user_id else {
        return Ok(());
    };
    let creation_times = sqlx::query_scalar!(
        "SELECT created_at FROM password_resets WHERE user_id = $1 ORDER BY created_at DESC",
        user_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    if RESET_CODE_LIMIT
        .calculate_retry_after(&creation_times)
        .is_some()
    {
        return Ok(());
    }
    let reset_id = sqlx::query_scalar!(
        "INSERT INTO password_resets (user_id) VALUES ($1) RETURNING id",
        user_id
    )
    .fetch_one(&mut *transaction)
    .await?;
    enqueue_job(
        &mut transaction,
        user_id,
        JobKind::SendResetCode { reset_id },
    )
    .await?;
    Ok(transaction.commit().await?)
}

/// Counts the attempt before comparing, so that concurrent guesses cannot exceed the limit.
async fn verify_code(state: &AppState, email: &Email, code: &Secret) -> ApiResult<ActiveReset> {
    let digits: String = code.as_str().split_whitespace().collect();
    sqlx::query_as!(
        ActiveReset,
        "UPDATE password_resets SET attempt_count = attempt_count + 1
         WHERE id = (SELECT reset.id FROM password_resets AS reset JOIN users ON users.id = user_id
                     WHERE email = $1 ORDER BY reset.created_at DESC LIMIT 1)
           AND NOT is_used AND attempt_count < $2 AND created_at > $3
         RETURNING id, user_id",
        email.as_str(),
        MAX_ATTEMPTS_PER_CODE,
        Utc::now() - CODE_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?
    .filter(|reset| state.reset_code_key.derive_code(reset.id) == digits)
    .ok_or(ApiError::InvalidResetCode)
}
