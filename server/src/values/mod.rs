//! Validated values. Deserialization is the only way to build one from a request, so a handler
//! never receives an invalid value.

mod credentials;
mod datetime;
mod geography;
mod integer;
mod money;
mod text;

pub use credentials::{Email, NewPassword, Secret};
pub use datetime::{CalendarDate, LocalTime, Timestamp};
pub use geography::{CountryCode, Latitude, Longitude};
pub use integer::BoundedInteger;
pub use money::{Amount, CurrencyCode, Rate};
pub use text::{OptionalText, PublicText, Text};
