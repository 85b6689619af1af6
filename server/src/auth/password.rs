use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash};
use tokio::sync::Semaphore;

use crate::values::{NewPassword, Secret};

/// One hash takes 19 MiB and a whole core, so only a few run at a time.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_password(password: NewPassword) -> anyhow::Result<String> {
    run_hash_task(move || {
        let hash = Argon2::default().hash_password(password.as_str().as_bytes())?;
        Ok(hash.to_string())
    })
    .await
}

/// Computes a hash even when `stored_hash` is `None`, so that response time does not reveal
/// whether an account exists.
pub async fn verify_password(
    password: Secret,
    stored_hash: Option<String>,
) -> anyhow::Result<bool> {
    run_hash_task(move || {
        let password = password.as_str().as_bytes();
        let Some(stored_hash) = stored_hash else {
            Argon2::default().hash_password(password)?;
            return Ok(false);
        };
        let stored_hash = PasswordHash::new(&stored_hash)?;
        Ok(Argon2::default()
            .verify_password(password, &stored_hash)
            .is_ok())
    })
    .await
}

async fn run_hash_task<T: Send + 'static>(
    task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    let permit = HASH_PERMITS.acquire().await?;
    // The blocking task owns the permit, because it keeps running if the client disconnects.
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        task()
    })
    .await?
}
