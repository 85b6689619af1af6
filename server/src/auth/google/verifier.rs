use chrono::{DateTime, Utc};
use openidconnect::core::{CoreIdToken, CoreIdTokenClaims, CoreIdTokenVerifier, CoreJsonWebKeySet};
use openidconnect::{
    ClaimsVerificationError, ClientId, IssuerUrl, Nonce, SignatureVerificationError,
};
use sha2::{Digest, Sha256};

use super::key_cache::KeyCache;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::users::{DisplayName, MAX_DISPLAY_NAME_LENGTH};
use crate::values::{Email, Secret};

/// Other travellers see the display name, so it is never taken from the email address.
const FALLBACK_DISPLAY_NAME: &str = "Traveller";
const UNKNOWN_KEY_ERROR: ClaimsVerificationError =
    ClaimsVerificationError::SignatureVerification(SignatureVerificationError::NoMatchingKey);

pub struct VerifiedToken {
    pub subject: String,
    pub email: Email,
    pub display_name: String,
    /// Identifies the token by its claims, so that another encoding of it has the same hash.
    pub hash: Vec<u8>,
    pub expires_at: DateTime<Utc>,
}

pub struct GoogleVerifier {
    client_ids: Vec<ClientId>,
    issuer_url: IssuerUrl,
    key_cache: KeyCache,
}

impl GoogleVerifier {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        if config.google_client_ids.is_empty() {
            return Ok(None);
        }
        let client_ids = config.google_client_ids.iter();
        Ok(Some(Self {
            client_ids: client_ids
                .map(|id| ClientId::new(id.trim().to_owned()))
                .collect(),
            issuer_url: config.google_issuer_url.clone(),
            key_cache: KeyCache::new(config.google_issuer_url.clone())?,
        }))
    }

    pub async fn verify_token(
        &self,
        id_token: &Secret,
        nonce: &Secret,
    ) -> ApiResult<VerifiedToken> {
        let token: CoreIdToken = id_token
            .as_str()
            .parse()
            .map_err(|_| ApiError::InvalidIdToken("is not an OpenID Connect ID token"))?;
        let nonce = Nonce::new(nonce.as_str().to_owned());
        let mut result = self.verify_claims(&token, &nonce, self.key_cache.get_keys().await?);
        // The issuer may have rotated its keys.
        if result.as_ref().err() == Some(&UNKNOWN_KEY_ERROR)
            && let Some(keys) = self.key_cache.refresh_keys().await?
        {
            result = self.verify_claims(&token, &nonce, keys);
        }
        convert_claims(result.map_err(convert_verification_error)?, &nonce)
    }

    /// An openidconnect verifier accepts one audience, so each client id is tried in turn.
    fn verify_claims<'token>(
        &self,
        token: &'token CoreIdToken,
        nonce: &Nonce,
        keys: CoreJsonWebKeySet,
    ) -> Result<&'token CoreIdTokenClaims, ClaimsVerificationError> {
        for client_id in &self.client_ids {
            let verifier = CoreIdTokenVerifier::new_public_client(
                client_id.clone(),
                self.issuer_url.clone(),
                keys.clone(),
            );
            match token.claims(&verifier, nonce) {
                Err(ClaimsVerificationError::InvalidAudience(_)) => {}
                result => return result,
            }
        }
        Err(ClaimsVerificationError::InvalidAudience(
            "no client id matches".to_owned(),
        ))
    }
}

fn convert_claims(claims: &CoreIdTokenClaims, nonce: &Nonce) -> ApiResult<VerifiedToken> {
    let email = claims
        .email()
        .filter(|_| claims.email_verified() == Some(true))
        .and_then(|email| Email::try_from(email.to_string()).ok())
        .ok_or(ApiError::InvalidIdToken("has no verified email"))?;
    let name = claims.name().and_then(|names| names.get(None));
    let subject = claims.subject().to_string();
    let identity = format!("{subject} {} {}", claims.issue_time(), nonce.secret());
    Ok(VerifiedToken {
        subject,
        email,
        display_name: choose_display_name(name.map_or("", |name| name.as_str())),
        hash: Sha256::digest(identity).to_vec(),
        expires_at: claims.expiration(),
    })
}

fn choose_display_name(name: &str) -> String {
    let truncated_name: String = name.trim().chars().take(MAX_DISPLAY_NAME_LENGTH).collect();
    match DisplayName::try_from(truncated_name) {
        Ok(display_name) => display_name.as_str().to_owned(),
        Err(_) => FALLBACK_DISPLAY_NAME.to_owned(),
    }
}

/// Drops openidconnect's own message, which quotes the token's claims.
fn convert_verification_error(error: ClaimsVerificationError) -> ApiError {
    ApiError::InvalidIdToken(match error {
        ClaimsVerificationError::Expired(_) => "has expired",
        ClaimsVerificationError::InvalidAudience(_) => "has an audience outside GOOGLE_CLIENT_IDS",
        ClaimsVerificationError::InvalidIssuer(_) => "has an issuer other than GOOGLE_ISSUER_URL",
        ClaimsVerificationError::InvalidNonce(_) => "does not match nonce",
        ClaimsVerificationError::SignatureVerification(_) => "has an invalid signature",
        _ => "has unsupported headers or claims",
    })
}
