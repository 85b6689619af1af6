use iso_currency::Currency;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

const AMOUNT_DECIMAL_PLACES: u32 = 2;
const RATE_DECIMAL_PLACES: u32 = 12;
/// Exclusive upper bound, set by the 10 integer digits of the amount and rate columns.
const DECIMAL_LIMIT: i64 = 10_000_000_000;

/// An ISO 4217 code. It is uppercased.
#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^[A-Za-z]{3}$", examples("EUR"))]
pub struct CurrencyCode(Currency);

impl CurrencyCode {
    pub fn as_str(self) -> &'static str {
        self.0.code()
    }
}

impl Default for CurrencyCode {
    fn default() -> Self {
        Self(Currency::EUR)
    }
}

impl TryFrom<String> for CurrencyCode {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        Currency::from_code(&input.trim().to_ascii_uppercase())
            .map(Self)
            .ok_or_else(|| format!("{input:.40} is not an ISO 4217 currency code"))
    }
}

/// Money as a decimal string with at most 2 decimals, up to 9999999999.99. In a request it is above 0.
#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
#[schema(value_type = String, pattern = r"^[0-9]{1,10}(\.[0-9]{1,2})?$", examples("12.50"))]
pub struct Amount(pub Decimal);

impl Amount {
    /// Rounds half up. Returns `None` when the result exceeds the maximum amount.
    pub fn convert_at_rate(self, rate: Rate) -> Option<Self> {
        let converted = self.0.checked_mul(rate.0)?.round_dp_with_strategy(
            AMOUNT_DECIMAL_PLACES,
            RoundingStrategy::MidpointAwayFromZero,
        );
        (converted < DECIMAL_LIMIT.into()).then_some(Self(converted))
    }
}

impl TryFrom<String> for Amount {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        parse_positive_decimal(&input, AMOUNT_DECIMAL_PLACES).map(Self)
    }
}

impl Serialize for Amount {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&format_args!("{:.2}", self.0))
    }
}

/// An exchange rate above 0, as a decimal string with at most 12 decimals.
#[derive(Clone, Copy, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
#[schema(value_type = String, pattern = r"^[0-9]{1,10}(\.[0-9]{1,12})?$", examples("0.026"))]
pub struct Rate(pub Decimal);

impl TryFrom<String> for Rate {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        parse_positive_decimal(&input, RATE_DECIMAL_PLACES).map(Self)
    }
}

impl Serialize for Rate {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(&self.0.normalize())
    }
}

fn parse_positive_decimal(input: &str, max_decimal_places: u32) -> Result<Decimal, String> {
    // rust_decimal also accepts underscores and a sign.
    let has_plain_syntax = input
        .bytes()
        .all(|byte| byte.is_ascii_digit() || byte == b'.');
    let value = Decimal::from_str_exact(input)
        .ok()
        .filter(|value| has_plain_syntax && !value.is_zero() && *value < DECIMAL_LIMIT.into())
        .ok_or_else(|| format!("{input:.40} is not a decimal above 0 and below {DECIMAL_LIMIT}"))?;
    // Trailing zeros count, because an amount such as 50.000 may mean fifty thousand.
    if value.scale() > max_decimal_places {
        return Err(format!(
            "{value} has more than {max_decimal_places} decimal places"
        ));
    }
    Ok(value.normalize())
}
