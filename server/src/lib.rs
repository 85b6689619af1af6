//! Daypack's HTTP API. Each resource module holds its handlers, its types and its SQL.

pub mod config;
pub mod database;
pub mod http_server;
pub mod jobs;
pub mod places;
pub mod router;
pub mod state;

mod auth;
mod error;
mod events;
mod expenses;
mod exports;
mod extract;
mod features;
mod health;
mod itinerary;
mod mail;
mod openapi;
mod packing;
mod rate_limit;
mod rolling_limit;
mod spots;
mod sync;
mod trips;
mod users;
mod values;
