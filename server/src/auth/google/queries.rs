use sqlx::PgConnection;
use uuid::Uuid;

use super::verifier::VerifiedToken;
use crate::error::{ApiError, ApiResult};
use crate::values::CurrencyCode;

pub async fn mark_token_used(
    connection: &mut PgConnection,
    token: &VerifiedToken,
) -> ApiResult<()> {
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
pub async fn find_or_create_user(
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
