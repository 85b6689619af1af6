use std::ops::RangeInclusive;

use email_address::{EmailAddress, Options};
use serde::{Deserialize, Deserializer, de};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

use super::text::is_invisible_character;

const MAX_EMAIL_BYTES: usize = 254;
const PASSWORD_LENGTHS: RangeInclusive<usize> = 8..=128;

/// An email address. It is stripped of invisible characters, trimmed, lowercased and put in NFC.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(format = Email)]
pub struct Email(String);

impl Email {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Email {
    type Error = String;

    fn try_from(mut input: String) -> Result<Self, String> {
        input.retain(|character| !is_invisible_character(character));
        let address: String = input.trim().to_lowercase().nfc().collect();
        let options = Options::default()
            .with_required_tld()
            .without_display_text()
            .without_domain_literal();
        let is_valid = address.len() <= MAX_EMAIL_BYTES
            && !address
                .contains(|character: char| character.is_whitespace() || character.is_control())
            && EmailAddress::parse_with_options(&address, options).is_ok();
        if !is_valid {
            return Err(format!(
                "expected name@example.com in at most {MAX_EMAIL_BYTES} bytes"
            ));
        }
        Ok(Self(address))
    }
}

/// A string that never appears in an error message or a log.
#[derive(ToSchema)]
#[schema(format = Password)]
pub struct Secret(String);

impl Secret {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl<'de> Deserialize<'de> for Secret {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        // The type error of `String::deserialize` would quote the value.
        match serde_json::Value::deserialize(deserializer)? {
            serde_json::Value::String(secret) => Ok(Self(secret)),
            _ => Err(de::Error::custom("expected a string")),
        }
    }
}

/// A password of 8 to 128 code points. It is not trimmed.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "Secret")]
#[schema(value_type = String, format = Password, min_length = 8, max_length = 128)]
pub struct NewPassword(Secret);

impl NewPassword {
    pub fn as_str(&self) -> &str {
        self.0.as_str()
    }
}

impl TryFrom<Secret> for NewPassword {
    type Error = String;

    fn try_from(secret: Secret) -> Result<Self, String> {
        if !PASSWORD_LENGTHS.contains(&secret.as_str().chars().count()) {
            return Err(format!(
                "length must be in {PASSWORD_LENGTHS:?} code points"
            ));
        }
        Ok(Self(secret))
    }
}
