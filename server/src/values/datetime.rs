use std::fmt;
use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;

const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=9999;

/// A `YYYY-MM-DD` date, local to the traveller, in the years 1900 to 9999.
#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct CalendarDate(pub NaiveDate);

impl TryFrom<String> for CalendarDate {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        NaiveDate::parse_from_str(&input, "%Y-%m-%d")
            .ok()
            .filter(|date| SUPPORTED_YEARS.contains(&date.year()))
            .map(Self)
            .ok_or_else(|| {
                format!("{input:.40} is not a YYYY-MM-DD date in the years {SUPPORTED_YEARS:?}")
            })
    }
}

/// An `HH:mm` time of day, local to the traveller.
#[derive(Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
pub struct LocalTime(pub String);

impl TryFrom<String> for LocalTime {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        const FORMAT: &str = "%H:%M";
        NaiveTime::parse_from_str(&input, FORMAT)
            .map(|time| Self(time.format(FORMAT).to_string()))
            .map_err(|_| format!("{input:.40} is not an HH:mm time"))
    }
}

/// An RFC 3339 instant with millisecond precision. Responses use UTC.
#[derive(Clone, Copy, PartialEq, PartialOrd, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Timestamp(pub DateTime<Utc>);

impl Timestamp {
    pub fn now() -> Self {
        Self(Utc::now())
    }
}

impl From<DateTime<Utc>> for Timestamp {
    fn from(instant: DateTime<Utc>) -> Self {
        Self(instant)
    }
}

impl TryFrom<String> for Timestamp {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        DateTime::parse_from_rfc3339(&input)
            .ok()
            .and_then(|instant| DateTime::from_timestamp_millis(instant.timestamp_millis()))
            .filter(|instant| SUPPORTED_YEARS.contains(&instant.year()))
            .map(Self)
            .ok_or_else(|| {
                format!("{input:.40} is not an RFC 3339 timestamp in the years {SUPPORTED_YEARS:?}")
            })
    }
}

impl fmt::Display for Timestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0.to_rfc3339_opts(SecondsFormat::Millis, true))
    }
}

impl Serialize for Timestamp {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}
