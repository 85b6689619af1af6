use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{TimeDelta, Utc};
use headers::{Authorization, HeaderMapExt, authorization::Bearer};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::token::TokenCodec;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::{User, load_user};

/// Measured from the session's last use.
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(180);
/// The expiry is extended at most this often, so that most requests write nothing.
const EXTENSION_INTERVAL: TimeDelta = TimeDelta::days(1);

/// The caller's session. A handler that takes one responds with 401 when there is none, and
/// with 429 above `API_RATE_LIMIT_PER_MINUTE`.
#[derive(Clone, Copy)]
pub struct Session {
    pub id: Uuid,
    pub user_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct AuthResponse {
    token: String,
    user: User,
}

pub async fn create_session(
    connection: &mut PgConnection,
    token_codec: &TokenCodec,
    user_id: Uuid,
) -> ApiResult<AuthResponse> {
    let session_id = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id",
        user_id,
        Utc::now() + SESSION_LIFETIME,
    )
    .fetch_one(&mut *connection)
    .await?;
    Ok(AuthResponse {
        token: token_codec.encode_token(session_id)?,
        user: load_user(connection, user_id).await?,
    })
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let id = parts
            .headers
            .typed_get::<Authorization<Bearer>>()
            .and_then(|bearer| state.token_codec.decode_session_id(bearer.token()))
            .ok_or(ApiError::InvalidSession)?;
        let session = Self::load(&state.pool, id).await?;
        state.rate_limits.check_user(session.user_id)?;
        Ok(session)
    }
}

impl Session {
    /// Fails when the session is revoked or expired. Counts as a use of the session.
    pub async fn load(pool: &PgPool, id: Uuid) -> ApiResult<Self> {
        let row = sqlx::query!(
            "SELECT user_id, expires_at FROM sessions WHERE id = $1 AND expires_at > now()",
            id
        )
        .fetch_optional(pool)
        .await?
        .ok_or(ApiError::InvalidSession)?;

        let extended_expiry = Utc::now() + SESSION_LIFETIME;
        if extended_expiry - row.expires_at > EXTENSION_INTERVAL {
            sqlx::query!(
                "UPDATE sessions SET expires_at = $2 WHERE id = $1",
                id,
                extended_expiry
            )
            .execute(pool)
            .await?;
        }
        Ok(Self {
            id,
            user_id: row.user_id,
        })
    }
}
