use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use uuid::Uuid;

/// Derives password reset codes, so that neither the database nor a job payload holds one.
pub struct ResetCodeKey(Hmac<Sha256>);

impl ResetCodeKey {
    pub fn new(secret: &[u8]) -> anyhow::Result<Self> {
        // The prefix separates these messages from the session tokens that `secret` also signs.
        Ok(Self(
            Hmac::new_from_slice(secret)?.chain_update("password-reset:"),
        ))
    }

    /// Returns 6 decimal digits.
    pub fn derive_code(&self, reset_id: Uuid) -> String {
        let digest = self
            .0
            .clone()
            .chain_update(reset_id)
            .finalize()
            .into_bytes();
        let number = u32::from_be_bytes([digest[0], digest[1], digest[2], digest[3]]);
        format!("{:06}", number % 1_000_000)
    }
}
