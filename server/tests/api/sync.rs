use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn create_item(user: &TestUser, trip_id: Uuid) -> Uuid {
    let item_id = Uuid::new_v4();
    let path = format!("/trips/{trip_id}/days/items/{item_id}");
    user.put(&path, create_itinerary_item_body(json!({})))
        .expect_success()
        .await;
    item_id
}

fn get_next_page_path(page: &Value) -> String {
    format!(
        "/sync?cursor={}&epoch={}",
        page["cursor"],
        page["epoch"].as_str().unwrap()
    )
}

#[sqlx::test]
async fn pull_returns_only_changes_after_the_cursor(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    let first_page = user.get_json("/sync?cursor=0").await;
    let item_id = create_item(&user, trip_id).await;

    let page = user.get_json(&get_next_page_path(&first_page)).await;

    assert_eq!(page["trips"], json!([]));
    assert_eq!(
        get_field_values(&page["itineraryItems"], "id"),
        [json!(item_id)]
    );
}

#[sqlx::test]
async fn pull_omits_records_of_other_users(pool: PgPool) {
    let other_user = create_user(&pool).await;
    create_item(&other_user, other_user.create_trip().await).await;
    let user = create_user(&pool).await;
    let trip_ids = [
        json!(user.create_trip().await),
        json!(user.create_trip().await),
    ];

    let page = user.get_json("/sync").await;

    assert_eq!(get_field_values(&page["trips"], "id"), trip_ids);
    assert_eq!(page["itineraryItems"], json!([]));
}

#[sqlx::test]
async fn pull_returns_a_deletion_without_the_records_content(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    let item_id = create_item(&user, trip_id).await;
    let path = format!("/trips/{trip_id}/days/items/{item_id}?updatedAt={LATER}");
    user.delete(&path).expect_success().await;

    let page = user.get_json("/sync").await;

    let expected =
        json!({ "entity": "itineraryItem", "id": item_id, "tripId": trip_id, "updatedAt": LATER });
    assert_eq!(page["deletions"], json!([expected]));
}

#[sqlx::test]
async fn pull_returns_the_servers_time(pool: PgPool) {
    let user = create_user(&pool).await;
    let start_ms = Utc::now().timestamp_millis();
    let page = user.get_json("/sync").await;
    let end_ms = Utc::now().timestamp_millis();
    let server_time: DateTime<Utc> = page["serverTime"].as_str().unwrap().parse().unwrap();
    assert!((start_ms..=end_ms).contains(&server_time.timestamp_millis()));
}

#[sqlx::test]
async fn pull_lists_only_the_trip_after_a_trip_is_deleted(pool: PgPool) {
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    let item_id = create_item(&user, trip_id).await;
    create_item(&user, trip_id).await;
    user.delete(&format!(
        "/trips/{trip_id}/days/items/{item_id}?updatedAt={LATER}"
    ))
    .expect_success()
    .await;
    user.delete(&format!("/trips/{trip_id}"))
        .expect_success()
        .await;

    let page = user.get_json("/sync").await;

    assert_eq!(get_field_values(&page["deletions"], "entity"), ["trip"]);
    assert_eq!(page["itineraryItems"], json!([]));
}

#[sqlx::test]
async fn pull_splits_changes_into_pages_of_1000(pool: PgPool) {
    let user = create_user(&pool).await;
    let item_id = create_item(&user, user.create_trip().await).await;
    duplicate_row(&pool, "itinerary_items", item_id, 999).await;

    let first_page = user.get_json("/sync").await;
    let second_page = user.get_json(&get_next_page_path(&first_page)).await;

    let summarize_page = |page: &Value| {
        (
            get_field_values(&page["itineraryItems"], "id").len(),
            page["hasMore"] == true,
        )
    };
    assert_eq!(summarize_page(&first_page), (999, true));
    assert_eq!(summarize_page(&second_page), (1, false));
}

#[sqlx::test]
async fn pull_without_changes_has_a_body_under_300_bytes(pool: PgPool) {
    let user = create_user(&pool).await;
    user.create_trip().await;
    let page = user.get_json("/sync").await;
    let response = user.get(&get_next_page_path(&page)).expect_success().await;
    assert!(response.as_bytes().len() < 300);
}

#[sqlx::test]
async fn pulls_during_concurrent_writes_skip_no_record(pool: PgPool) {
    const ITEMS_PER_WRITER: usize = 40;
    let user = create_user(&pool).await;
    let trip_id = user.create_trip().await;
    let write_items = async || {
        for _ in 0..ITEMS_PER_WRITER {
            create_item(&user, trip_id).await;
        }
    };
    let mut path = "/sync".to_owned();
    let mut pulled_count = 0;
    let mut pull_pages = async |page_count| {
        for _ in 0..page_count {
            let page = user.get_json(&path).await;
            pulled_count += get_field_values(&page["itineraryItems"], "id").len();
            path = get_next_page_path(&page);
        }
    };

    tokio::join!(write_items(), write_items(), write_items(), pull_pages(80));
    pull_pages(1).await;

    assert_eq!(pulled_count, 3 * ITEMS_PER_WRITER);
}

#[sqlx::test]
async fn pull_returns_409_when_epoch_was_replaced(pool: PgPool) {
    let user = create_user(&pool).await;
    let page = user.get_json("/sync").await;
    execute_sql(&pool, "UPDATE sync_epoch SET epoch = gen_random_uuid()").await;
    assert_error(
        &user.get(&get_next_page_path(&page)).await,
        409,
        "resync_required",
    );
}

#[sqlx::test]
async fn pull_returns_409_when_cursor_is_above_the_server_version(pool: PgPool) {
    let user = create_user(&pool).await;
    assert_error(&user.get("/sync?cursor=1").await, 409, "resync_required");
}

#[sqlx::test]
async fn pull_rejects_a_negative_cursor(pool: PgPool) {
    let user = create_user(&pool).await;
    assert_invalid_field(&user.get("/sync?cursor=-1").await, "cursor");
}
