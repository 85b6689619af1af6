use std::io::IsTerminal;
use std::time::Duration;

use anyhow::Context;
use clap::Parser;
use daypack_server::{config::Config, places, router, state::AppState};
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

/// Shorter than the app's 10 s request timeout, so that the app receives the 503.
const DATABASE_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    config.validate()?;
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_new(&config.rust_log).context("RUST_LOG is invalid")?)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    let pool = PgPoolOptions::new()
        .acquire_timeout(DATABASE_ACQUIRE_TIMEOUT)
        .connect(&config.database_url)
        .await
        .context("failed to connect to PostgreSQL at DATABASE_URL")?;
    sqlx::migrate!().run(&pool).await?;
    places::load_bundled_gazetteer(&pool).await?;

    let state = AppState::new(pool.clone(), &config)?;
    let shutdown_signal = listen_for_shutdown_signal(state.shutdown_token.clone())?;
    let app = router::build_router(state, &config);
    let listener = TcpListener::bind(config.bind_address)
        .await
        .with_context(|| format!("failed to bind BIND_ADDRESS ({})", config.bind_address))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    axum::serve(listener, app)
        .with_graceful_shutdown(shutdown_signal)
        .await?;
    pool.close().await;
    Ok(())
}

/// Returns a future that cancels `shutdown_token` and completes on SIGINT or SIGTERM.
fn listen_for_shutdown_signal(
    shutdown_token: CancellationToken,
) -> std::io::Result<impl Future<Output = ()>> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    Ok(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down after requests in flight complete");
        shutdown_token.cancel();
    })
}
