use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

async fn create_item_path(user: &TestUser) -> String {
    format!(
        "/trips/{}/packing/{}",
        user.create_trip().await,
        Uuid::new_v4()
    )
}

#[sqlx::test]
async fn pull_returns_every_field_of_a_packing_item(pool: PgPool) {
    let user = create_user(&pool).await;
    let item = create_packing_item_body(json!({ "packed": true }));
    user.put(&create_item_path(&user).await, item.clone()).await;
    let pulled = user.get_json("/sync").await["packingItems"][0].take();
    assert_eq!(pulled, merge_fields(pulled.clone(), item));
}

#[sqlx::test]
async fn upsert_packing_item_names_the_invalid_field(pool: PgPool) {
    let user = create_user(&pool).await;
    let path = create_item_path(&user).await;
    for (field, value) in [
        ("name", json!("")),
        ("name", json!("x".repeat(51))),
        ("category", json!("snacks")),
        ("quantity", json!(0)),
        ("quantity", json!(100)),
    ] {
        let body = create_packing_item_body(json!({ field: value }));
        assert_invalid_field(&user.put(&path, body).await, field);
    }
}

#[sqlx::test]
async fn list_packing_items_sorts_by_order(pool: PgPool) {
    let user = create_user(&pool).await;
    let list_path = format!("/trips/{}/packing", user.create_trip().await);
    for order in [2, 3, 1] {
        let path = format!("{list_path}/{}", Uuid::new_v4());
        let body = create_packing_item_body(json!({ "order": order }));
        user.put(&path, body).expect_success().await;
    }
    let items = user.get_json(&list_path).await;
    assert_eq!(get_field_values(&items, "order"), [1, 2, 3]);
}
