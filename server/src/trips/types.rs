use std::collections::HashSet;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::values::{
    Amount, CalendarDate, CountryCode, CurrencyCode, Latitude, Longitude, Text, Timestamp,
};

const MAX_TRIP_DAYS: i64 = 365;
const MAX_DESTINATION_COUNT: usize = 200;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct TripPath {
    pub trip_id: Uuid,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trip {
    pub id: Uuid,
    pub name: String,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub currency: String,
    #[schema(required)]
    pub budget: Option<Amount>,
    #[schema(value_type = Vec<Destination>)]
    pub destinations: Json<Vec<Destination>>,
    pub created_at: Timestamp,
    pub updated_at: Timestamp,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Destination {
    id: Uuid,
    name: String,
    lat: f64,
    lon: f64,
    #[schema(required)]
    country_code: Option<String>,
    order: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripRequest {
    #[schema(value_type = String, min_length = 1, max_length = 60)]
    pub name: Text<1, 60>,
    pub start_date: CalendarDate,
    /// The trip has at most 365 days, counting both ends.
    pub end_date: CalendarDate,
    pub currency: CurrencyCode,
    pub budget: Option<Amount>,
    #[schema(max_items = 200)]
    pub destinations: Vec<DestinationRequest>,
    pub updated_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DestinationRequest {
    pub id: Uuid,
    #[schema(value_type = String, min_length = 1, max_length = 120)]
    pub name: Text<1, 120>,
    pub lat: Latitude,
    pub lon: Longitude,
    pub country_code: Option<CountryCode>,
    pub order: i32,
}

impl TripRequest {
    pub fn validate(&self) -> ApiResult<()> {
        check_date_range(self.start_date.0, self.end_date.0)?;
        check_destinations(&self.destinations)
    }
}

fn check_date_range(start_date: NaiveDate, end_date: NaiveDate) -> ApiResult<()> {
    let day_count = (end_date - start_date).num_days() + 1;
    if day_count < 1 {
        let reason = format!("({end_date}) must not be before startDate ({start_date})");
        return Err(ApiError::invalid_value("endDate", reason));
    }
    if day_count > MAX_TRIP_DAYS {
        let reason = format!("({end_date}) gives {day_count} days; the limit is {MAX_TRIP_DAYS}");
        return Err(ApiError::invalid_value("endDate", reason));
    }
    Ok(())
}

fn check_destinations(destinations: &[DestinationRequest]) -> ApiResult<()> {
    if destinations.len() > MAX_DESTINATION_COUNT {
        return Err(ApiError::LimitExceeded(format!(
            "destinations has {} entries; the limit is {MAX_DESTINATION_COUNT}",
            destinations.len()
        )));
    }
    let mut seen_ids = HashSet::new();
    for destination in destinations {
        if !seen_ids.insert(destination.id) {
            let reason = format!("must not repeat an id ({})", destination.id);
            return Err(ApiError::invalid_value("destinations", reason));
        }
    }
    Ok(())
}
