//! Valid request bodies. Fields of `overrides` replace the defaults.

use serde_json::{Value, json};
use uuid::Uuid;

pub const PASSWORD: &str = "correct horse battery";
pub const EARLIER: &str = "2027-01-01T09:00:00.000Z";
pub const UPDATED_AT: &str = "2027-01-01T10:00:00.000Z";
pub const LATER: &str = "2027-01-01T11:00:00.000Z";

pub fn merge_fields(mut defaults: Value, overrides: Value) -> Value {
    for (field, value) in overrides.as_object().unwrap() {
        defaults[field] = value.clone();
    }
    defaults
}

pub fn create_sign_up_body(overrides: Value) -> Value {
    let defaults = json!({ "email": "traveller@example.com", "password": PASSWORD, "displayName": "Traveller" });
    merge_fields(defaults, overrides)
}

pub fn create_trip_body(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Northern Thailand",
        "startDate": "2027-03-01",
        "endDate": "2027-03-05",
        "currency": "EUR",
        "destinations": [],
        "updatedAt": UPDATED_AT,
    });
    merge_fields(defaults, overrides)
}

pub fn create_destination_body(name: &str, order: i32) -> Value {
    json!({ "id": Uuid::new_v4(), "name": name, "lat": 18.79, "lon": 98.98, "countryCode": "TH", "order": order })
}

pub fn create_itinerary_item_body(overrides: Value) -> Value {
    let defaults = json!({ "date": "2027-03-02", "title": "Night train", "order": 1024, "updatedAt": UPDATED_AT });
    merge_fields(defaults, overrides)
}

pub fn create_packing_item_body(overrides: Value) -> Value {
    let defaults = json!({
        "name": "Socks", "category": "clothes", "quantity": 3, "packed": false, "order": 1,
        "updatedAt": UPDATED_AT,
    });
    merge_fields(defaults, overrides)
}

pub fn create_expense_body(overrides: Value) -> Value {
    let defaults = json!({
        "amount": "1000.00", "currency": "THB", "rate": "0.026", "tripCurrency": "EUR",
        "category": "food", "date": "2027-03-02", "note": "Cooking class",
        "createdAt": EARLIER, "updatedAt": UPDATED_AT,
    });
    merge_fields(defaults, overrides)
}

pub fn create_spot_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(), "name": "Khao soi stall", "category": "food",
        "description": "Curry noodles until they run out.", "priceLevel": 1,
        "lat": 18.79, "lon": 98.98,
    });
    merge_fields(defaults, overrides)
}
