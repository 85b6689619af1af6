use std::net::SocketAddr;

use anyhow::ensure;
use axum::http::HeaderValue;
use clap::Parser;

const MIN_JWT_SECRET_BYTES: usize = 32;

/// Daypack's API server. Every option can be set through its environment variable.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL address, such as postgres://localhost/daypack
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Key that signs session tokens; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',')]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Log filter, in tracing-subscriber's EnvFilter syntax
    #[arg(long, env, default_value = "info,sqlx=error")]
    pub rust_log: String,
}

impl Config {
    /// Checks secrets separately from parsing, because clap prints a value that it rejects.
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            self.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET has {} bytes; expected at least {MIN_JWT_SECRET_BYTES}",
            self.jwt_secret.len()
        );
        Ok(())
    }
}
