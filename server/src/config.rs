use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;

use anyhow::ensure;
use axum::http::HeaderValue;
use clap::builder::NonEmptyStringValueParser;
use clap::{ArgAction, Parser};
use lettre::message::Mailbox;
use openidconnect::IssuerUrl;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;

/// Daypack's API server. Every option can be set through its environment variable.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// PostgreSQL address, such as postgres://localhost/daypack
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Size of this process's PostgreSQL connection pool; one connection listens for events
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_max_connections: u32,

    /// Key that signs session tokens and derives password reset codes; at least 32 bytes
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// PEM file with the certificate chain
    #[arg(long, env, requires = "tls_key_path")]
    pub tls_certificate_path: Option<PathBuf>,

    /// PEM file with the certificate's private key
    #[arg(long, env, requires = "tls_certificate_path")]
    pub tls_key_path: Option<PathBuf>,

    /// Serve without TLS on an address other than loopback, such as behind a TLS proxy
    #[arg(long, env, action = ArgAction::Set, default_value_t = false)]
    pub allow_plain_http: bool,

    /// Number of proxies in front of the server that append to X-Forwarded-For
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Comma-separated browser origins that may call the API
    #[arg(long, env, value_delimiter = ',', value_parser = parse_origin)]
    pub cors_allowed_origins: Vec<HeaderValue>,

    /// Comma-separated OAuth client ids, one per platform; enables Google sign-in
    #[arg(long, env, value_delimiter = ',', value_parser = NonEmptyStringValueParser::new())]
    pub google_client_ids: Vec<String>,

    /// OpenID Connect issuer of the ID tokens
    #[arg(long, env, default_value = "https://accounts.google.com", value_parser = parse_issuer_url)]
    pub google_issuer_url: IssuerUrl,

    /// Mail server, such as smtps://user:password@mail.example.com; enables password reset
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<String>,

    /// Sender of mail, such as "Daypack <no-reply@example.com>"
    #[arg(long, env, requires = "smtp_url")]
    pub mail_from: Option<Mailbox>,

    /// Directory for export files, such as file:///var/lib/daypack; enables data export
    #[arg(long, env)]
    pub object_store_url: Option<Url>,

    /// Requests per client address to the routes that take credentials
    #[arg(long, env, default_value = "60")]
    pub auth_rate_limit_per_minute: NonZeroU32,

    /// Requests per signed-in user
    #[arg(long, env, default_value = "6000")]
    pub api_rate_limit_per_minute: NonZeroU32,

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
        ensure!(
            self.bind_address.ip().is_loopback()
                || self.tls_certificate_path.is_some()
                || self.allow_plain_http,
            "BIND_ADDRESS ({}) is not a loopback address; set TLS_CERTIFICATE_PATH and \
             TLS_KEY_PATH, or ALLOW_PLAIN_HTTP=true behind a TLS proxy",
            self.bind_address
        );
        Ok(())
    }
}

fn parse_origin(input: &str) -> anyhow::Result<HeaderValue> {
    let origin = input.trim().trim_end_matches('/');
    ensure!(
        origin != "*",
        "expected an origin such as https://example.com, not a wildcard"
    );
    Ok(origin.to_ascii_lowercase().parse()?)
}

fn parse_issuer_url(input: &str) -> Result<IssuerUrl, url::ParseError> {
    IssuerUrl::new(input.to_owned())
}
