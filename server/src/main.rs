use std::io::IsTerminal;

use anyhow::Context;
use clap::Parser;
use daypack_server::{
    config::Config, database, http_server, jobs, places, router, state::AppState,
};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tracing_subscriber::EnvFilter;

/// glibc's allocator retains the 19 MiB buffer of each password hash, which adds up to hundreds
/// of MiB after a burst of logins.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let config = Config::parse();
    config.validate()?;
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_new(&config.rust_log).context("RUST_LOG is invalid")?)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    let pool = database::connect_pool(&config).await?;
    let state = AppState::new(pool.clone(), &config)?;
    database::run_migrations(&pool).await?;
    places::load_bundled_gazetteer(&pool).await?;

    cancel_on_shutdown_signal(state.shutdown_token.clone())?;
    let router = router::build_router(state.clone(), &config);
    let background_jobs = tokio::spawn(jobs::run_background_jobs(state.clone()));
    http_server::serve_router(router, &config, state.shutdown_token).await?;
    background_jobs.await?;
    pool.close().await;
    Ok(())
}

/// Cancels `shutdown_token` on SIGINT or SIGTERM.
fn cancel_on_shutdown_signal(shutdown_token: CancellationToken) -> std::io::Result<()> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down after requests in flight complete");
        shutdown_token.cancel();
    });
    Ok(())
}
