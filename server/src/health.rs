use axum::extract::State;
use sqlx::PgPool;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

#[utoipa::path(get, path = "/health", security(()), responses((status = OK, description = "The database answers")))]
async fn check_health(State(pool): State<PgPool>) -> ApiResult<()> {
    sqlx::query_scalar!("SELECT 1").fetch_one(&pool).await?;
    Ok(())
}
