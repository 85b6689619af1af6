//! Accepts connections, with or without TLS.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum_server::accept::NoDelayAcceptor;
use axum_server::tls_rustls::{RustlsAcceptor, RustlsConfig};
use axum_server::{Handle, Server};
use tokio::net::{TcpListener, TcpSocket};
use tokio_util::sync::CancellationToken;

use crate::config::Config;

/// Closes a connection that sends no request.
const FIRST_REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// Also closes an idle HTTP/1 connection, so it exceeds the 60 s for which proxies keep one.
const HEADER_READ_TIMEOUT: Duration = Duration::from_secs(75);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);
const LISTEN_BACKLOG: u32 = 1024;

/// Returns once `shutdown_token` is cancelled and the requests in flight have completed.
pub async fn serve_router(
    router: Router,
    config: &Config,
    shutdown_token: CancellationToken,
) -> anyhow::Result<()> {
    let tls_config = load_tls_config(config).await?;
    let listener = bind_listener(config.bind_address)
        .with_context(|| format!("failed to bind BIND_ADDRESS ({})", config.bind_address))?;
    tracing::info!(address = %listener.local_addr()?, "listening");

    let handle = Handle::<SocketAddr>::new();
    let mut server = Server::from_listener(listener)
        .handle(handle.clone())
        .acceptor(NoDelayAcceptor::new())
        .first_request_timeout(FIRST_REQUEST_TIMEOUT);
    server
        .http_builder()
        .http1()
        .header_read_timeout(HEADER_READ_TIMEOUT);
    tokio::spawn(async move {
        shutdown_token.cancelled().await;
        handle.graceful_shutdown(Some(SHUTDOWN_TIMEOUT));
    });

    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    match tls_config {
        Some(tls_config) => {
            let add_tls = |acceptor| RustlsAcceptor::new(tls_config).acceptor(acceptor);
            server.map(add_tls).serve(service).await?;
        }
        None => server.serve(service).await?,
    }
    Ok(())
}

/// Connections inherit TCP keepalive from the listener. Without it, the socket of a phone that
/// loses its network during an upload or on an idle HTTP/2 connection is never closed.
fn bind_listener(address: SocketAddr) -> std::io::Result<TcpListener> {
    let socket = match address {
        SocketAddr::V4(_) => TcpSocket::new_v4()?,
        SocketAddr::V6(_) => TcpSocket::new_v6()?,
    };
    socket.set_keepalive(true)?;
    socket.set_reuseaddr(true)?;
    socket.bind(address)?;
    socket.listen(LISTEN_BACKLOG)
}

async fn load_tls_config(config: &Config) -> anyhow::Result<Option<RustlsConfig>> {
    let (Some(certificate_path), Some(key_path)) =
        (&config.tls_certificate_path, &config.tls_key_path)
    else {
        return Ok(None);
    };
    RustlsConfig::from_pem_file(certificate_path, key_path)
        .await
        .map(Some)
        .context("failed to load TLS_CERTIFICATE_PATH and TLS_KEY_PATH")
}

#[cfg(test)]
mod tests {
    use tokio::net::TcpStream;

    use super::*;

    #[tokio::test]
    async fn accepted_connection_has_tcp_keepalive() {
        let listener = bind_listener(SocketAddr::from(([127, 0, 0, 1], 0))).unwrap();
        let address = listener.local_addr().unwrap();
        let _client = TcpStream::connect(address).await.unwrap();
        let (connection, _) = listener.accept().await.unwrap();
        let socket = TcpSocket::from_std_stream(connection.into_std().unwrap());
        assert!(socket.keepalive().unwrap());
    }
}
