use serde::Deserialize;
use utoipa::ToSchema;

/// About 0.1 mm. A smaller magnitude becomes 0, because PostgreSQL raises an error on underflow.
const MIN_NONZERO_DEGREES: f64 = 1e-9;

/// WGS 84 degrees north.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
#[schema(minimum = -90, maximum = 90)]
pub struct Latitude(pub f64);

impl TryFrom<f64> for Latitude {
    type Error = String;

    fn try_from(degrees: f64) -> Result<Self, String> {
        parse_degrees(degrees, 90.0).map(Self)
    }
}

/// WGS 84 degrees east.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "f64")]
#[schema(minimum = -180, maximum = 180)]
pub struct Longitude(pub f64);

impl TryFrom<f64> for Longitude {
    type Error = String;

    fn try_from(degrees: f64) -> Result<Self, String> {
        parse_degrees(degrees, 180.0).map(Self)
    }
}

fn parse_degrees(degrees: f64, limit: f64) -> Result<f64, String> {
    if !(-limit..=limit).contains(&degrees) {
        return Err(format!("{degrees:?} is not from -{limit} to {limit}"));
    }
    if degrees.abs() < MIN_NONZERO_DEGREES {
        return Ok(0.0);
    }
    Ok(degrees)
}

/// A two-letter country code. It is uppercased.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^[A-Za-z]{2}$")]
pub struct CountryCode(String);

impl CountryCode {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for CountryCode {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let code = input.trim().to_ascii_uppercase();
        if code.len() != 2 || !code.bytes().all(|byte| byte.is_ascii_uppercase()) {
            return Err(format!("{input:.40} is not a two-letter country code"));
        }
        Ok(Self(code))
    }
}
