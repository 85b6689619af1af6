use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn put_trip(user: &TestUser, trip_id: Uuid, overrides: Value) -> TestResponse {
    user.put(&format!("/trips/{trip_id}"), create_trip_body(overrides))
        .await
}

#[sqlx::test]
async fn upsert_trip_returns_normalized_values(pool: PgPool) {
    let user = create_user(&pool).await;
    let input = json!({ "name": " Hội An ", "currency": "vnd", "budget": "500", "updatedAt": "2027-01-01T17:00:00+07:00" });
    put_trip(&user, Uuid::new_v4(), input).await.assert_json_contains(
        &json!({ "name": "Hội An", "currency": "VND", "budget": "500.00", "updatedAt": UPDATED_AT }),
    );
}

#[sqlx::test]
async fn upsert_trip_returns_destinations_by_order(pool: PgPool) {
    let user = create_user(&pool).await;
    let pai = create_destination_body("Pai", 1);
    let chiang_mai = create_destination_body("Chiang Mai", 0);
    let response = put_trip(
        &user,
        Uuid::new_v4(),
        json!({ "destinations": [pai, chiang_mai] }),
    )
    .await;
    assert_eq!(
        response.json::<Value>()["destinations"],
        json!([chiang_mai, pai])
    );
}

#[sqlx::test]
async fn upsert_trip_replaces_destinations(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = Uuid::new_v4();
    put_trip(
        &user,
        trip_id,
        json!({ "destinations": [create_destination_body("Pai", 0)] }),
    )
    .await;
    let hue = create_destination_body("Huế", 0);
    put_trip(
        &user,
        trip_id,
        json!({ "destinations": [hue], "updatedAt": LATER }),
    )
    .await;
    assert_eq!(
        user.get_json(&format!("/trips/{trip_id}")).await["destinations"],
        json!([hue])
    );
}

#[sqlx::test]
async fn upsert_trip_accepts_365_days(pool: PgPool) {
    let user = create_user(&pool).await;
    let dates = json!({ "startDate": "2027-01-01", "endDate": "2027-12-31" });
    put_trip(&user, Uuid::new_v4(), dates)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn upsert_trip_rejects_366_days(pool: PgPool) {
    let user = create_user(&pool).await;
    let dates = json!({ "startDate": "2027-01-01", "endDate": "2028-01-01" });
    assert_invalid_field(&put_trip(&user, Uuid::new_v4(), dates).await, "endDate");
}

#[sqlx::test]
async fn upsert_trip_names_both_dates_when_end_is_before_start(pool: PgPool) {
    let user = create_user(&pool).await;
    let response = put_trip(&user, Uuid::new_v4(), json!({ "endDate": "2027-02-27" })).await;
    response.assert_json_contains(
        &json!({ "message": "endDate (2027-02-27) must not be before startDate (2027-03-01)" }),
    );
}

#[sqlx::test]
async fn upsert_trip_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    let pai = create_destination_body("Pai", 0);
    for (field, value) in [
        ("name", json!("  ")),
        ("name", json!("x".repeat(61))),
        ("startDate", json!("2027-02-30")),
        ("startDate", json!("-9999-01-01")),
        ("endDate", json!("+20270-01-01")),
        ("currency", json!("EURO")),
        ("budget", json!("0")),
        ("budget", json!("-5")),
        ("budget", json!("1.005")),
        ("budget", json!("10000000000")),
        ("budget", json!(500)),
        ("destinations", json!([pai, pai])),
        ("updatedAt", json!("yesterday")),
    ] {
        assert_invalid_field(
            &put_trip(&user, Uuid::new_v4(), json!({ field: value })).await,
            field,
        );
    }
}

#[sqlx::test]
async fn upsert_trip_names_the_index_of_an_invalid_destination(pool: PgPool) {
    let user = create_user(&pool).await;
    let destination = merge_fields(create_destination_body("Pai", 0), json!({ "lat": 91 }));
    let response = put_trip(
        &user,
        Uuid::new_v4(),
        json!({ "destinations": [destination] }),
    )
    .await;
    assert_invalid_field(&response, "destinations[0].lat");
}

#[sqlx::test]
async fn upsert_trip_rejects_201_destinations(pool: PgPool) {
    let user = create_user(&pool).await;
    let destinations: Vec<Value> = (0..201)
        .map(|order| create_destination_body("Pai", order))
        .collect();
    let response = put_trip(
        &user,
        Uuid::new_v4(),
        json!({ "destinations": destinations }),
    )
    .await;
    assert_error(&response, 422, "limit_exceeded");
}

#[sqlx::test]
async fn upsert_trip_rejects_the_501st_trip(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    duplicate_row(&pool, "trips", trip_id, 499).await;
    assert_error(
        &put_trip(&user, Uuid::new_v4(), json!({})).await,
        422,
        "limit_exceeded",
    );
}

#[sqlx::test]
async fn upsert_trip_returns_409_when_updated_at_is_older(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    assert_error(
        &put_trip(&user, trip_id, json!({ "updatedAt": EARLIER })).await,
        409,
        "stale_write",
    );
}

#[sqlx::test]
async fn list_trips_omits_trips_of_other_users(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    create_user(&pool).await.create_trip().await;
    assert_eq!(
        get_field_values(&user.get_json("/trips").await, "id"),
        [json!(trip_id)]
    );
}

#[sqlx::test]
async fn list_trips_sorts_by_start_date(pool: PgPool) {
    let user = create_user(&pool).await;
    for (name, start_date) in [
        ("B", "2027-03-02"),
        ("C", "2027-03-03"),
        ("A", "2027-03-01"),
    ] {
        let input = json!({ "name": name, "startDate": start_date });
        put_trip(&user, Uuid::new_v4(), input).await;
    }
    let trips = user.get_json("/trips").await;
    assert_eq!(get_field_values(&trips, "name"), ["A", "B", "C"]);
}

#[sqlx::test]
async fn every_trip_route_returns_404_for_another_user(pool: PgPool) {
    let trip_id = create_user(&pool).await.create_trip().await;
    let other_user = create_user(&pool).await;
    let path = format!("/trips/{trip_id}");
    for request in [
        other_user.get(&path),
        other_user.put(&path, create_trip_body(json!({ "updatedAt": LATER }))),
        other_user.delete(&path),
    ] {
        assert_error(&request.await, 404, "not_found");
    }
}

#[sqlx::test]
async fn upsert_trip_returns_404_after_deletion(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    user.delete(&format!("/trips/{trip_id}"))
        .expect_success()
        .await;
    let response = put_trip(
        &user,
        trip_id,
        json!({ "updatedAt": "9999-01-01T00:00:00Z" }),
    )
    .await;
    assert_error(&response, 404, "not_found");
}

#[sqlx::test]
async fn delete_trip_succeeds_when_updated_at_is_in_the_future(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = Uuid::new_v4();
    put_trip(
        &user,
        trip_id,
        json!({ "updatedAt": "9999-01-01T00:00:00Z" }),
    )
    .await;
    user.delete(&format!("/trips/{trip_id}"))
        .expect_success()
        .await;
    assert_eq!(user.get_json("/trips").await, json!([]));
}

#[sqlx::test]
async fn repeated_delete_trip_returns_204(pool: PgPool) {
    let user = create_user(&pool).await;
    let path = format!("/trips/{}", user.create_trip().await);
    user.delete(&path).expect_success().await;
    user.delete(&path).await.assert_status_no_content();
}

#[sqlx::test]
async fn delete_trip_removes_every_record_under_it(pool: PgPool) {
    let user = TestApp::new(&pool).create_user_with_data().await;
    let trips = user.get_json("/trips").await;
    let path = format!("/trips/{}", trips[0]["id"].as_str().unwrap());
    user.delete(&path).expect_success().await;
    for table_name in [
        "destinations",
        "itinerary_items",
        "packing_items",
        "expenses",
    ] {
        let row_count = count_rows(&pool, table_name).await;
        assert_eq!(row_count, 0, "table: {table_name}");
    }
}
