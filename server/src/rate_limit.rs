//! Request rate limits. Each server process counts separately.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::{HeaderMap, request::Parts};
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One IPv6 subscriber controls at least a /64.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::new(0xffff, 0xffff, 0xffff, 0xffff, 0, 0, 0, 0);

pub struct RateLimits {
    address_limiter: DefaultKeyedRateLimiter<IpAddr>,
    user_limiter: DefaultKeyedRateLimiter<Uuid>,
    trusted_proxy_count: usize,
}

impl RateLimits {
    pub fn new(config: &Config) -> Self {
        Self {
            address_limiter: RateLimiter::keyed(Quota::per_minute(
                config.auth_rate_limit_per_minute,
            )),
            user_limiter: RateLimiter::keyed(Quota::per_minute(config.api_rate_limit_per_minute)),
            trusted_proxy_count: config.trusted_proxy_count,
        }
    }

    pub fn check_user(&self, user_id: Uuid) -> ApiResult<()> {
        check_key(&self.user_limiter, &user_id)
    }

    /// Frees the counters of addresses and users whose quota has refilled.
    pub fn remove_idle_keys(&self) {
        self.address_limiter.retain_recent();
        self.user_limiter.retain_recent();
    }
}

/// Counts a request against `AUTH_RATE_LIMIT_PER_MINUTE`. Every handler that accepts credentials
/// takes this extractor.
pub struct AuthRateLimit;

impl FromRequestParts<AppState> for AuthRateLimit {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .context("the router is served without ConnectInfo")?;
        let limits = &state.rate_limits;
        let address =
            find_forwarded_address(&parts.headers, limits.trusted_proxy_count).unwrap_or(peer.ip());
        check_key(&limits.address_limiter, &mask_address(address))?;
        Ok(Self)
    }
}

fn check_key<Key: Clone + Eq + Hash>(
    limiter: &DefaultKeyedRateLimiter<Key>,
    key: &Key,
) -> ApiResult<()> {
    limiter
        .check_key(key)
        .map_err(|denial| ApiError::RateLimited {
            retry_after: denial.wait_time_from(limiter.clock().now()),
        })
}

/// Counts from the right, because the client can forge every entry before those of the proxies.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    str::from_utf8(entry).ok()?.trim().parse().ok()
}

fn mask_address(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
        address => address,
    }
}
