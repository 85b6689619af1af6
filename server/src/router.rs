use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderName, HeaderValue, Method, Uri, header};
use tower_http::cors::{Any, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::config::Config;
use crate::error::ApiError;
use crate::extract::MAX_BODY_BYTES;
use crate::state::AppState;
use crate::{
    auth, events, expenses, exports, features, health, itinerary, openapi, packing, places, spots,
    sync, trips, users,
};

/// Set on every response, so that the app can tell it from that of a captive portal or a proxy.
const API_MARKER_HEADER: HeaderName = HeaderName::from_static("daypack-api");
const CORS_PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(1);

fn build_api_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::build_base_document())
        .merge(auth::build_routes())
        .merge(events::build_routes())
        .merge(expenses::build_routes())
        .merge(exports::build_routes())
        .merge(features::build_routes())
        .merge(health::build_routes())
        .merge(itinerary::build_routes())
        .merge(packing::build_routes())
        .merge(places::build_routes())
        .merge(spots::build_routes())
        .merge(sync::build_routes())
        .merge(trips::build_routes())
        .merge(users::build_routes())
}

pub fn build_openapi() -> OpenApi {
    openapi::add_error_responses(build_api_routes().into_openapi())
}

pub fn build_router(state: AppState, config: &Config) -> Router {
    let cors = CorsLayer::new()
        .allow_origin(config.cors_allowed_origins.clone())
        .allow_methods(Any)
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([API_MARKER_HEADER, header::RETRY_AFTER])
        .max_age(CORS_PREFLIGHT_MAX_AGE);
    let trace = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO));

    Router::from(build_api_routes())
        .fallback(async |uri: Uri| ApiError::NotFound(format!("route {}", uri.path())))
        .method_not_allowed_fallback(async |method: Method| ApiError::MethodNotAllowed(method))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(cors)
        .layer(SetResponseHeaderLayer::overriding(
            API_MARKER_HEADER,
            HeaderValue::from_static("1"),
        ))
        .layer(trace)
        .with_state(state)
}

/// Records the route template instead of the URI, whose query can hold search text or coordinates.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}
