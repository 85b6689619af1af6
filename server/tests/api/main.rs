//! Tests of the HTTP API. Each test gets its own database on the server at `DATABASE_URL`.
#![allow(clippy::unwrap_used, reason = "a panic is how a test helper fails")]

mod auth;
mod errors;
mod events;
mod expenses;
mod itinerary;
mod openapi;
mod packing;
mod places;
mod process;
mod spots;
mod support;
mod sync;
mod trip_records;
mod trips;
