//! Tests of the HTTP API. Each test gets its own database on the server at `DATABASE_URL`.
#![allow(clippy::unwrap_used, reason = "a panic is how a test helper fails")]

mod auth;
mod cleanup;
mod errors;
mod events;
mod expenses;
mod exports;
mod features;
mod google_sign_in;
mod headers;
mod health;
mod itinerary;
mod migrations;
mod openapi;
mod packing;
mod password_reset;
mod places;
mod process;
mod rate_limits;
mod spots;
mod support;
mod sync;
mod tls;
mod trip_records;
mod trips;
mod users;
