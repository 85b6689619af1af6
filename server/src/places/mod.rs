//! Place search over the bundled gazetteer.

mod gazetteer;
mod loader;
mod normalize;
mod query;
mod search;

use axum::extract::State;
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::state::AppState;
use crate::values::Text;
use search::{Place, find_places};

pub use loader::{load_bundled_gazetteer, load_gazetteer};
pub(crate) use normalize::normalize_name;

#[derive(Deserialize, IntoParams)]
struct PlaceQuery {
    /// A place name or its beginning, optionally followed by a country or region.
    #[param(max_length = 120)]
    q: String,
}

pub(crate) fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_places))
}

/// Returns at most 10 places, best match first.
#[utoipa::path(get, path = "/places", params(PlaceQuery), responses((status = OK, body = Vec<Place>)))]
async fn search_places(
    State(pool): State<PgPool>,
    _session: Session,
    Query(query): Query<PlaceQuery>,
) -> ApiResult<Json<Vec<Place>>> {
    let text =
        Text::<0, 120>::try_from(query.q).map_err(|reason| ApiError::invalid_value("q", reason))?;
    let mut connection = pool.acquire().await?;
    Ok(Json(find_places(&mut connection, text.as_str()).await?))
}
