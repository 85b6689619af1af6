//! Daypack's HTTP API. Each resource module holds its handlers, its types and its SQL.

pub mod config;
pub mod places;
pub mod router;
pub mod state;

mod auth;
mod error;
mod events;
mod expenses;
mod extract;
mod health;
mod itinerary;
mod openapi;
mod packing;
mod spots;
mod sync;
mod trips;
mod users;
mod values;
