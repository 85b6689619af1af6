//! Sign-in with a Google ID token.

mod key_cache;
mod queries;
mod verifier;

use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;

use super::session::{AuthResponse, create_session};
use crate::error::ApiResult;
use crate::extract::Json;
use crate::rate_limit::AuthRateLimit;
use crate::state::AppState;
use crate::values::{CurrencyCode, Secret};
use queries::{find_or_create_user, mark_token_used};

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
