//! The expenses of a trip.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::state::AppState;
use crate::sync::{DeleteQuery, Entity, RecordPath, SyncWrite, VersionRange, delete_record};
use crate::trips::{TripPath, require_owned_trip_if_empty};
use crate::values::{Amount, CalendarDate, CurrencyCode, OptionalText, Rate, Timestamp};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum ExpenseCategory {
    Stay,
    Food,
    Transport,
    Activities,
    Shopping,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Expense {
    id: Uuid,
    trip_id: Uuid,
    amount: Amount,
    currency: String,
    rate: Rate,
    trip_currency: String,
    /// `amount` times `rate`, rounded half up to 2 decimals. It can be 0.00.
    amount_in_trip_currency: Amount,
    category: ExpenseCategory,
    date: NaiveDate,
    #[schema(required)]
    note: Option<String>,
    created_at: Timestamp,
    updated_at: Timestamp,
}

// `trip_currency` and `date` are not checked against the trip. Otherwise an edit of the trip on one
// device would discard an expense that is queued on another.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ExpenseRequest {
    amount: Amount,
    currency: CurrencyCode,
    /// Must be 1 when `currency` equals `tripCurrency`.
    rate: Rate,
    trip_currency: CurrencyCode,
    category: ExpenseCategory,
    date: CalendarDate,
    #[schema(value_type = Option<String>, max_length = 200)]
    note: OptionalText<200>,
    created_at: Timestamp,
    updated_at: Timestamp,
}

impl ExpenseRequest {
    fn convert_amount(&self) -> ApiResult<Amount> {
        let Rate(rate) = self.rate;
        if self.currency == self.trip_currency && rate != Decimal::ONE {
            let reason = format!("({rate}) must be 1 when currency equals tripCurrency");
            return Err(ApiError::invalid_value("rate", reason));
        }
        self.amount.convert_at_rate(self.rate).ok_or_else(|| {
            ApiError::invalid_value("rate", format!("({rate}) gives an amount above the limit"))
        })
    }
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_expenses))
        .routes(routes!(upsert_expense, delete_expense))
}

/// Returns a trip's expenses, newest first.
#[utoipa::path(
    get,
    path = "/trips/{tripId}/expenses",
    params(TripPath),
    responses((status = OK, body = Vec<Expense>))
)]
async fn list_expenses(
    State(pool): State<PgPool>,
    session: Session,
    Path(path): Path<TripPath>,
) -> ApiResult<Json<Vec<Expense>>> {
    let mut connection = pool.acquire().await?;
    let records = sqlx::query_as!(
        Expense,
        r#"SELECT id, trip_id, amount AS "amount: _", currency, rate AS "rate: _", trip_currency,
                  amount_in_trip_currency AS "amount_in_trip_currency: _",
                  category AS "category: _", date, note, created_at, updated_at
           FROM expenses WHERE trip_id = $1 AND owner_id = $2
           ORDER BY date DESC, created_at DESC, id"#,
        path.trip_id,
        session.user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    require_owned_trip_if_empty(&mut connection, &records, path.trip_id, session.user_id).await?;
    Ok(Json(records))
}

#[utoipa::path(
    put,
    path = "/trips/{tripId}/expenses/{id}",
    params(RecordPath),
    responses((status = OK, body = Expense))
)]
async fn upsert_expense(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Json(request): Json<ExpenseRequest>,
) -> ApiResult<Json<Expense>> {
    let amount_in_trip_currency = request.convert_amount()?;
    let key = path.to_key(Entity::Expense, session.user_id);
    let mut write = SyncWrite::begin_upsert(&state, key, request.updated_at).await?;
    let record = sqlx::query_as!(
        Expense,
        r#"INSERT INTO expenses (id, owner_id, trip_id, amount, currency, rate, trip_currency,
                                 amount_in_trip_currency, category, date, note, created_at,
                                 updated_at, version)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
           ON CONFLICT (id, owner_id) DO UPDATE
           SET amount = $4, currency = $5, rate = $6, trip_currency = $7,
               amount_in_trip_currency = $8, category = $9, date = $10, note = $11,
               created_at = $12, updated_at = $13, version = $14
           RETURNING id, trip_id, amount AS "amount: _", currency, rate AS "rate: _", trip_currency,
                     amount_in_trip_currency AS "amount_in_trip_currency: _",
                     category AS "category: _", date, note, created_at, updated_at"#,
        key.id,
        key.owner_id,
        key.trip_id,
        request.amount.0,
        request.currency.as_str(),
        request.rate.0,
        request.trip_currency.as_str(),
        amount_in_trip_currency.0,
        request.category as ExpenseCategory,
        request.date.0,
        request.note.as_deref(),
        request.created_at.0,
        request.updated_at.0,
        write.version,
    )
    .fetch_one(write.get_connection())
    .await?;
    write.commit().await?;
    Ok(Json(record))
}

#[utoipa::path(
    delete,
    path = "/trips/{tripId}/expenses/{id}",
    params(RecordPath, DeleteQuery),
    responses((status = NO_CONTENT))
)]
async fn delete_expense(
    State(state): State<AppState>,
    session: Session,
    Path(path): Path<RecordPath>,
    Query(query): Query<DeleteQuery>,
) -> ApiResult<StatusCode> {
    let key = path.to_key(Entity::Expense, session.user_id);
    delete_record(&state, key, query.updated_at).await?;
    Ok(StatusCode::NO_CONTENT)
}

pub async fn load_changed_expenses(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<Vec<Expense>> {
    sqlx::query_as!(
        Expense,
        r#"SELECT id, trip_id, amount AS "amount: _", currency, rate AS "rate: _", trip_currency,
                  amount_in_trip_currency AS "amount_in_trip_currency: _",
                  category AS "category: _", date, note, created_at, updated_at
           FROM expenses WHERE owner_id = $1 AND version > $2 AND version <= $3
           ORDER BY version"#,
        range.owner_id,
        range.after,
        range.through,
    )
    .fetch_all(connection)
    .await
}
