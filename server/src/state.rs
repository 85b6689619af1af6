use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;

use crate::auth::TokenCodec;
use crate::config::Config;

#[derive(Clone, FromRef)]
pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) token_codec: Arc<TokenCodec>,
}

impl AppState {
    pub fn new(pool: PgPool, config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            token_codec: Arc::new(TokenCodec::new(config.jwt_secret.as_bytes())?),
        })
    }
}
