use argon2::Argon2;
use argon2::password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash};
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;

use crate::values::{NewPassword, Secret};

/// One hash takes 19 MiB and a whole core, so only a few run at a time.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_password(password: NewPassword) -> anyhow::Result<String> {
    run_hash_task(move || compute_hash(&normalize_password(password.as_str()))).await
}

/// Also tries `password` as typed, because a stored hash may be of a password that is not in NFC.
pub async fn verify_password(
    password: Secret,
    stored_hash: Option<String>,
) -> anyhow::Result<bool> {
    run_hash_task(move || {
        let (typed, stored_hash) = (password.as_str(), stored_hash.as_deref());
        let normalized = normalize_password(typed);
        Ok(matches_hash(&normalized, stored_hash)?
            || (typed != normalized && matches_hash(typed, stored_hash)?))
    })
    .await
}

/// Keyboards differ in whether they type an accented letter as one code point or as two.
fn normalize_password(password: &str) -> String {
    password.nfc().collect()
}

fn compute_hash(password: &str) -> anyhow::Result<String> {
    let hash = Argon2::default().hash_password(password.as_bytes())?;
    Ok(hash.to_string())
}

/// Computes a hash even when `stored_hash` is `None`, so that response time does not reveal
/// whether an account exists.
fn matches_hash(password: &str, stored_hash: Option<&str>) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        compute_hash(password)?;
        return Ok(false);
    };
    Ok(Argon2::default()
        .verify_password(password.as_bytes(), &PasswordHash::new(stored_hash)?)
        .is_ok())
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
