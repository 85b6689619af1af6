use std::sync::Arc;

use axum::extract::FromRef;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::{ResetCodeKey, TokenCodec};
use crate::config::Config;
use crate::events::EventHub;
use crate::features::OptionalServices;
use crate::rate_limit::RateLimits;

#[derive(Clone, FromRef)]
pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) token_codec: Arc<TokenCodec>,
    pub(crate) reset_code_key: Arc<ResetCodeKey>,
    pub(crate) rate_limits: Arc<RateLimits>,
    pub(crate) services: Arc<OptionalServices>,
    pub(crate) event_hub: EventHub,
    /// Cancelled when shutdown begins, which ends the event streams and the background jobs.
    pub shutdown_token: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, config: &Config) -> anyhow::Result<Self> {
        let secret = config.jwt_secret.as_bytes();
        Ok(Self {
            token_codec: Arc::new(TokenCodec::new(secret)?),
            reset_code_key: Arc::new(ResetCodeKey::new(secret)?),
            rate_limits: Arc::new(RateLimits::new(config)),
            services: Arc::new(OptionalServices::new(config)?),
            event_hub: EventHub::start(&pool),
            shutdown_token: CancellationToken::new(),
            pool,
        })
    }
}
