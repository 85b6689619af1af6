use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
}

/// Converts between a session id and its signed JSON Web Token.
pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        // A token has no `exp` claim: the expiry is in the sessions table, where use extends it.
        let mut validation = Validation::new(Algorithm::HS256);
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn encode_token(&self, session_id: Uuid) -> anyhow::Result<String> {
        let header = Header::new(Algorithm::HS256);
        Ok(jsonwebtoken::encode(
            &header,
            &Claims { session_id },
            &self.encoding_key,
        )?)
    }

    pub fn decode_session_id(&self, token: &str) -> Option<Uuid> {
        let token_data =
            jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation).ok()?;
        Some(token_data.claims.session_id)
    }
}
