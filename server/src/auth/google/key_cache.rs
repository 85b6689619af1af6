//! The issuer's signing keys. They are fetched on first use, so the server starts without them.

use std::num::NonZeroU32;
use std::time::{Duration, Instant};

use anyhow::anyhow;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use openidconnect::core::{CoreJsonWebKeySet, CoreProviderMetadata};
use openidconnect::{IssuerUrl, reqwest};
use tokio::sync::Mutex;

use crate::error::{ApiError, ApiResult};

/// Bounds how long a key stays trusted after the issuer withdraws it.
const MAX_KEY_AGE: Duration = Duration::from_hours(1);
/// Discovery makes two requests, and both must fit in the app's 10 s timeout.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(4);
/// Stops tokens with unknown key ids from causing a request to the issuer each.
const FETCH_QUOTA: Quota = Quota::per_minute(NonZeroU32::new(6).unwrap());

struct CachedKeys {
    keys: CoreJsonWebKeySet,
    fetched_at: Instant,
}

pub struct KeyCache {
    issuer_url: IssuerUrl,
    http_client: reqwest::Client,
    fetch_limiter: DefaultDirectRateLimiter,
    /// Locked during a fetch, so that concurrent requests share one.
    entry: Mutex<Option<CachedKeys>>,
}

impl KeyCache {
    pub fn new(issuer_url: IssuerUrl) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder()
            .redirect(reqwest::redirect::Policy::none())
            .timeout(REQUEST_TIMEOUT)
            .build()?;
        Ok(Self {
            issuer_url,
            http_client,
            fetch_limiter: RateLimiter::direct(FETCH_QUOTA),
            entry: Mutex::default(),
        })
    }

    pub async fn get_keys(&self) -> ApiResult<CoreJsonWebKeySet> {
        let mut entry = self.entry.lock().await;
        if let Some(cached) = entry.as_ref()
            && cached.fetched_at.elapsed() < MAX_KEY_AGE
        {
            return Ok(cached.keys.clone());
        }
        self.fetch_keys(&mut entry).await?.ok_or_else(|| {
            ApiError::IssuerUnavailable(anyhow!("recent requests for its keys failed"))
        })
    }

    /// Returns `None` when `FETCH_QUOTA` is exhausted.
    pub async fn refresh_keys(&self) -> ApiResult<Option<CoreJsonWebKeySet>> {
        self.fetch_keys(&mut *self.entry.lock().await).await
    }

    async fn fetch_keys(
        &self,
        entry: &mut Option<CachedKeys>,
    ) -> ApiResult<Option<CoreJsonWebKeySet>> {
        if self.fetch_limiter.check().is_err() {
            return Ok(None);
        }
        let metadata =
            CoreProviderMetadata::discover_async(self.issuer_url.clone(), &self.http_client)
                .await
                .map_err(|error| ApiError::IssuerUnavailable(error.into()))?;
        *entry = Some(CachedKeys {
            keys: metadata.jwks().clone(),
            fetched_at: Instant::now(),
        });
        Ok(Some(metadata.jwks().clone()))
    }
}
