use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::TokenCodec;
use crate::config::Config;
use crate::events::EventHub;

#[derive(Clone, FromRef)]
pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) token_codec: Arc<TokenCodec>,
    pub(crate) event_hub: EventHub,
    /// Cancelled when shutdown begins, which ends the event streams.
    pub shutdown_token: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            event_hub: EventHub::start(&pool),
            shutdown_token: CancellationToken::new(),
            pool,
            token_codec: Arc::new(TokenCodec::new(config.jwt_secret.as_bytes())?),
        })
    }
}
