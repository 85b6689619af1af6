//! `GET /events`: tells a user's open devices when to pull.

mod hub;

use std::convert::Infallible;
use std::time::Duration;

use axum::extract::State;
use axum::response::sse::{Event, KeepAlive, Sse};
use futures_util::{Stream, StreamExt, stream};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::state::AppState;

pub use hub::EventHub;

/// The app reconnects after 60 s of silence.
const KEEP_ALIVE_INTERVAL: Duration = Duration::from_secs(25);

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(stream_events))
}

/// Sends an event on connect and after each change. An event carries no data; it prompts a pull.
/// The stream ends when its session is revoked.
#[utoipa::path(
    get,
    path = "/events",
    responses((status = OK, body = String, content_type = "text/event-stream"))
)]
async fn stream_events(
    State(state): State<AppState>,
    session: Session,
) -> Sse<impl Stream<Item = Result<Event, Infallible>>> {
    let pool = state.pool;
    // The first event covers the changes made while the device was not connected.
    let events = stream::iter([()])
        .chain(state.event_hub.subscribe_to_user(session.user_id))
        .take_while(move |()| {
            let pool = pool.clone();
            async move { Session::load(&pool, session.id).await.is_ok() }
        })
        .map(|()| Ok(Event::default().data("changed")))
        .take_until(state.shutdown_token.cancelled_owned());
    Sse::new(events).keep_alive(KeepAlive::new().interval(KEEP_ALIVE_INTERVAL))
}
