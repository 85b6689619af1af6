use sqlx::PgConnection;
use uuid::Uuid;

use super::types::{DestinationRequest, Trip, TripRequest};
use crate::error::ApiResult;
use crate::sync::{Entity, RecordKey, VersionRange};
use crate::values::CountryCode;

/// Fails with 404 when the trip is missing, deleted or another user's.
pub async fn require_owned_trip(
    connection: &mut PgConnection,
    trip_id: Uuid,
    owner_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM trips WHERE id = $1 AND owner_id = $2",
        trip_id,
        owner_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Entity::Trip.to_not_found_error(trip_id))?;
    Ok(())
}

/// Skips the query when `records`, selected by `trip_id` and `owner_id`, already proves ownership.
pub async fn require_owned_trip_if_empty<Record>(
    connection: &mut PgConnection,
    records: &[Record],
    trip_id: Uuid,
    owner_id: Uuid,
) -> ApiResult<()> {
    if records.is_empty() {
        require_owned_trip(connection, trip_id, owner_id).await?;
    }
    Ok(())
}

pub async fn load_trip(connection: &mut PgConnection, key: RecordKey) -> ApiResult<Trip> {
    sqlx::query_as!(
        Trip,
        r#"SELECT id, name, start_date, end_date, currency, budget AS "budget: _",
                  get_destinations_json(trips) AS "destinations!: _", created_at, updated_at
           FROM trips WHERE id = $1 AND owner_id = $2"#,
        key.id,
        key.owner_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Entity::Trip.to_not_found_error(key.id))
}

pub async fn load_changed_trips(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<Vec<Trip>> {
    sqlx::query_as!(
        Trip,
        r#"SELECT id, name, start_date, end_date, currency, budget AS "budget: _",
                  get_destinations_json(trips) AS "destinations!: _", created_at, updated_at
           FROM trips WHERE owner_id = $1 AND version > $2 AND version <= $3
           ORDER BY version"#,
        range.owner_id,
        range.after,
        range.through,
    )
    .fetch_all(connection)
    .await
}

pub async fn store_trip(
    connection: &mut PgConnection,
    key: RecordKey,
    version: i64,
    request: &TripRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO trips
             (id, owner_id, name, start_date, end_date, currency, budget, updated_at, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id, owner_id) DO UPDATE
         SET name = $3, start_date = $4, end_date = $5, currency = $6, budget = $7,
             updated_at = $8, version = $9",
        key.id,
        key.owner_id,
        request.name.as_str(),
        request.start_date.0,
        request.end_date.0,
        request.currency.as_str(),
        request.budget.map(|budget| budget.0),
        request.updated_at.0,
        version,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn replace_destinations(
    connection: &mut PgConnection,
    key: RecordKey,
    destinations: &[DestinationRequest],
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM destinations WHERE trip_id = $1 AND owner_id = $2",
        key.id,
        key.owner_id
    )
    .execute(&mut *connection)
    .await?;

    let ids: Vec<Uuid> = destinations.iter().map(|entry| entry.id).collect();
    let names: Vec<&str> = destinations
        .iter()
        .map(|entry| entry.name.as_str())
        .collect();
    let latitudes: Vec<f64> = destinations.iter().map(|entry| entry.lat.0).collect();
    let longitudes: Vec<f64> = destinations.iter().map(|entry| entry.lon.0).collect();
    let orders: Vec<i32> = destinations.iter().map(|entry| entry.order).collect();
    let country_codes: Vec<Option<&str>> = destinations
        .iter()
        .map(|entry| entry.country_code.as_ref().map(CountryCode::as_str))
        .collect();
    sqlx::query!(
        r#"INSERT INTO destinations (trip_id, owner_id, id, name, lat, lon, country_code, "order")
           SELECT $1, $2, *
           FROM unnest($3::uuid[], $4::text[], $5::float8[], $6::float8[], $7::text[], $8::int[])"#,
        key.id,
        key.owner_id,
        &ids,
        &names as &[&str],
        &latitudes,
        &longitudes,
        &country_codes as &[Option<&str>],
        &orders,
    )
    .execute(connection)
    .await?;
    Ok(())
}
