//! Sign-in with a Google ID token.

mod key_cache;
mod verifier;

use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::session::{AuthResponse, create_session};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::rate_limit::AuthRateLimit;
use crate::state::AppState;
use crate::values::{CurrencyCode, Secret};
use verifier::VerifiedToken;

pub use verifier::GoogleVerifier;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GoogleSignInRequest {
    id_token: Secret,
    /// The `nonce` parameter of the authorization request.
    nonce: Secret,
    /// Applies only to a new account. EUR when absent.
    default_currency: Option<CurrencyCode>,
}

/// Creates the account on the first sign-in. Responds with 409 `email_taken` when the token's
/// email belongs to another account.
#[utoipa::path(post, path = "/auth/google", security(()), responses((status = OK, body = AuthResponse)))]
pub async fn sign_in_with_google(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<GoogleSignInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    let verifier = state.services.get_google_verifier()?;
    let token = verifier
        .verify_token(&request.id_token, &request.nonce)
        .await?;
    let default_currency = request.default_currency.unwrap_or_default();

    let mut transaction = state.pool.begin().await?;
    mark_token_used(&mut transaction, &token).await?;
    let user_id = find_or_create_user(&mut transaction, &token, default_currency).await?;
    let response = create_session(&mut transaction, &state.token_codec, user_id).await?;
    transaction.commit().await?;
    Ok(Json(response))
}

async fn mark_token_used(connection: &mut PgConnection, token: &VerifiedToken) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO used_id_tokens (token_hash, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        token.hash,
        token.expires_at,
    )
    .execute(connection)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::InvalidIdToken("has already been used"));
    }
    Ok(())
}

/// Never links by email: sign-up does not verify addresses, so the password account with this
/// email may belong to someone else.
async fn find_or_create_user(
    connection: &mut PgConnection,
    token: &VerifiedToken,
    default_currency: CurrencyCode,
) -> ApiResult<Uuid> {
    sqlx::query!(
        "INSERT INTO users (google_subject, email, display_name, default_currency)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING",
        token.subject,
        token.email.as_str(),
        token.display_name,
        default_currency.as_str(),
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE google_subject = $1",
        token.subject
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::EmailTaken)
}
