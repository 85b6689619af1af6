use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn put_new_item(user: &TestUser, trip_id: Uuid, overrides: Value) -> TestResponse {
    let path = format!("/trips/{trip_id}/days/items/{}", Uuid::new_v4());
    user.put(&path, create_itinerary_item_body(overrides)).await
}

#[sqlx::test]
async fn list_itinerary_items_returns_every_stored_field(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    let item = json!({
        "date": "2027-03-02", "time": "09:00", "title": "'); DROP TABLE trips; --",
        "placeName": "Hội An", "lat": 15.88, "lon": 108.33, "note": "Line 1\nLine 2",
        "spotId": Uuid::new_v4(), "order": -1024, "tripId": trip_id,
    });
    put_new_item(&user, trip_id, item.clone()).await;
    let items = user.get_json(&format!("/trips/{trip_id}/days")).await;
    let metadata = json!({ "id": items[0]["id"], "updatedAt": UPDATED_AT });
    assert_eq!(items, json!([merge_fields(item, metadata)]));
}

#[sqlx::test]
async fn list_itinerary_items_sorts_by_date_then_order(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    for item in [
        json!({ "title": "D", "date": null, "order": 0 }),
        json!({ "title": "C", "date": "2027-03-02", "order": 2 }),
        json!({ "title": "B", "date": "2027-03-02", "order": 1 }),
        json!({ "title": "A", "date": "2027-03-01", "order": 3 }),
    ] {
        put_new_item(&user, trip_id, item).await;
    }
    let items = user.get_json(&format!("/trips/{trip_id}/days")).await;
    assert_eq!(get_field_values(&items, "title"), ["A", "B", "C", "D"]);
}

#[sqlx::test]
async fn upsert_itinerary_item_counts_title_length_in_code_points(pool: PgPool) {
    let user = create_user(&pool).await;
    let title = json!({ "title": "🎒".repeat(80) });
    put_new_item(&user, user.create_trip().await, title.clone())
        .await
        .assert_json_contains(&title);
}

#[sqlx::test]
async fn upsert_itinerary_item_stores_blank_note_as_null(pool: PgPool) {
    let user = create_user(&pool).await;
    let response = put_new_item(&user, user.create_trip().await, json!({ "note": " " })).await;
    response.assert_json_contains(&json!({ "note": null }));
}

#[sqlx::test]
async fn upsert_itinerary_item_removes_control_characters(pool: PgPool) {
    let user = create_user(&pool).await;
    let input = json!({ "note": "\u{1B} Bus\t12\r\nFerry\u{7F}" });
    let response = put_new_item(&user, user.create_trip().await, input).await;
    response.assert_json_contains(&json!({ "note": "Bus\t12\nFerry" }));
}

#[sqlx::test]
async fn upsert_itinerary_item_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    for (field, value) in [
        ("title", json!("")),
        ("title", json!("🎒".repeat(81))),
        ("title", json!("Night\0train")),
        ("date", json!("2027-02-30")),
        ("time", json!("24:00")),
        ("note", json!("x".repeat(501))),
        ("lon", json!(180.1)),
        ("order", json!(1.5)),
        ("order", json!(i64::MAX)),
    ] {
        assert_invalid_field(
            &put_new_item(&user, trip_id, json!({ field: value })).await,
            field,
        );
    }
}

#[sqlx::test]
async fn upsert_itinerary_item_rejects_lat_without_lon(pool: PgPool) {
    let user = create_user(&pool).await;
    let response = put_new_item(&user, user.create_trip().await, json!({ "lat": 15.88 })).await;
    assert_invalid_field(&response, "lon");
}

#[sqlx::test]
async fn shortening_a_trip_keeps_the_date_of_an_item_outside_it(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    put_new_item(&user, trip_id, json!({ "date": "2027-03-05" })).await;
    let shorter_trip = create_trip_body(json!({ "endDate": "2027-03-03", "updatedAt": LATER }));
    user.put(&format!("/trips/{trip_id}"), shorter_trip)
        .expect_success()
        .await;
    let items = user.get_json(&format!("/trips/{trip_id}/days")).await;
    assert_eq!(get_field_values(&items, "date"), ["2027-03-05"]);
}
