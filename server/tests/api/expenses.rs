use axum_test::TestResponse;
use serde::Deserialize;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

/// The app's tests read the same file.
const CONVERSION_CASES: &str = include_str!("../fixtures/conversions.json");

#[derive(Deserialize)]
struct ConversionCase {
    amount: String,
    rate: String,
    /// `None` when the result exceeds the maximum amount.
    expected: Option<String>,
}

async fn put_new_expense(user: &TestUser, trip_id: Uuid, overrides: Value) -> TestResponse {
    let path = format!("/trips/{trip_id}/expenses/{}", Uuid::new_v4());
    user.put(&path, create_expense_body(overrides)).await
}

#[sqlx::test]
async fn upsert_expense_converts_each_shared_case(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    for case in serde_json::from_str::<Vec<ConversionCase>>(CONVERSION_CASES).unwrap() {
        let input = json!({ "amount": case.amount, "rate": case.rate });
        let response = put_new_expense(&user, trip_id, input).await;
        match case.expected {
            Some(expected) => {
                assert_eq!(response.json::<Value>()["amountInTripCurrency"], expected)
            }
            None => assert_invalid_field(&response, "rate"),
        }
    }
}

#[sqlx::test]
async fn pull_returns_every_field_of_an_expense(pool: PgPool) {
    let user = create_user(&pool).await;
    let expense = create_expense_body(json!({ "rate": "0.000036500001" }));
    put_new_expense(&user, user.create_trip().await, expense.clone()).await;
    let pulled = user.get_json("/sync").await["expenses"][0].take();
    assert_eq!(pulled, merge_fields(pulled.clone(), expense));
}

#[sqlx::test]
async fn upsert_expense_requires_rate_1_for_equal_currencies(pool: PgPool) {
    let user = create_user(&pool).await;
    let response = put_new_expense(
        &user,
        user.create_trip().await,
        json!({ "currency": "eur" }),
    )
    .await;
    assert_invalid_field(&response, "rate");
}

#[sqlx::test]
async fn upsert_expense_accepts_values_from_before_a_trip_edit(pool: PgPool) {
    let user = create_user(&pool).await;
    let input = json!({ "date": "2026-01-01", "tripCurrency": "GBP" });
    put_new_expense(&user, user.create_trip().await, input)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn upsert_expense_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    for (field, value) in [
        ("amount", json!("0")),
        ("amount", json!("1.235")),
        ("amount", json!("50.000")),
        ("amount", json!("12,50")),
        ("amount", json!("9".repeat(40))),
        ("rate", json!("0")),
        ("rate", json!("0.0000000000001")),
        ("category", json!("visas")),
        ("note", json!("x".repeat(201))),
    ] {
        assert_invalid_field(
            &put_new_expense(&user, trip_id, json!({ field: value })).await,
            field,
        );
    }
}

#[sqlx::test]
async fn list_expenses_sorts_newest_first(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    for (note, date, created_at) in [
        ("B", "2027-03-02", EARLIER),
        ("C", "2027-03-01", LATER),
        ("A", "2027-03-02", LATER),
    ] {
        let input = json!({ "note": note, "date": date, "createdAt": created_at });
        put_new_expense(&user, trip_id, input).await;
    }
    let expenses = user.get_json(&format!("/trips/{trip_id}/expenses")).await;
    assert_eq!(get_field_values(&expenses, "note"), ["A", "B", "C"]);
}
