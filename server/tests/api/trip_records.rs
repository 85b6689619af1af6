//! The conflict, tombstone, ownership and limit rules, checked for every entity under a trip.

use axum_test::TestRequest;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

struct Resource {
    list_segment: &'static str,
    record_segment: &'static str,
    table_name: &'static str,
    max_count: i64,
    create_body: fn(Value) -> Value,
}

const RESOURCES: &[Resource] = &[
    Resource {
        list_segment: "days",
        record_segment: "days/items",
        table_name: "itinerary_items",
        max_count: 10_000,
        create_body: create_itinerary_item_body,
    },
    Resource {
        list_segment: "packing",
        record_segment: "packing",
        table_name: "packing_items",
        max_count: 1000,
        create_body: create_packing_item_body,
    },
    Resource {
        list_segment: "expenses",
        record_segment: "expenses",
        table_name: "expenses",
        max_count: 20_000,
        create_body: create_expense_body,
    },
];

/// Builds the requests for one record id.
#[derive(Clone, Copy)]
struct RecordClient<'a> {
    user: &'a TestUser,
    resource: &'a Resource,
    trip_id: Uuid,
    id: Uuid,
}

impl RecordClient<'_> {
    fn put(self, updated_at: &str) -> TestRequest {
        let body = (self.resource.create_body)(json!({ "updatedAt": updated_at }));
        self.user.put(&self.get_path(), body)
    }

    fn delete(self, updated_at: &str) -> TestRequest {
        self.user
            .delete(&self.get_path())
            .add_query_param("updatedAt", updated_at)
    }

    fn get_list(self) -> TestRequest {
        self.user.get(&format!(
            "/trips/{}/{}",
            self.trip_id, self.resource.list_segment
        ))
    }

    async fn list_timestamps(self) -> Vec<Value> {
        get_field_values(&self.get_list().await.json(), "updatedAt")
    }

    fn with_new_id(self) -> Self {
        Self {
            id: Uuid::new_v4(),
            ..self
        }
    }

    async fn fill_trip_to_limit(self, pool: &PgPool) {
        self.put(UPDATED_AT).expect_success().await;
        let copy_count = self.resource.max_count - 1;
        duplicate_row(pool, self.resource.table_name, self.id, copy_count).await;
    }

    fn get_path(self) -> String {
        format!(
            "/trips/{}/{}/{}",
            self.trip_id, self.resource.record_segment, self.id
        )
    }
}

async fn create_record_clients(user: &TestUser) -> impl Iterator<Item = RecordClient<'_>> {
    let trip_id = user.create_trip().await;
    RESOURCES.iter().map(move |resource| RecordClient {
        user,
        resource,
        trip_id,
        id: Uuid::new_v4(),
    })
}

#[sqlx::test]
async fn later_upsert_replaces_the_record(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.put(UPDATED_AT).expect_success().await;
        record.put(LATER).expect_success().await;
        assert_eq!(record.list_timestamps().await, [LATER]);
    }
}

#[sqlx::test]
async fn upsert_returns_409_when_updated_at_is_not_later(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.put(UPDATED_AT).expect_success().await;
        assert_error(&record.put(UPDATED_AT).await, 409, "stale_write");
        assert_error(&record.put(EARLIER).await, 409, "stale_write");
    }
}

#[sqlx::test]
async fn later_delete_removes_the_record(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.put(UPDATED_AT).expect_success().await;
        record.delete(LATER).await.assert_status_no_content();
        assert!(record.list_timestamps().await.is_empty());
    }
}

#[sqlx::test]
async fn older_delete_returns_409(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.put(UPDATED_AT).expect_success().await;
        assert_error(&record.delete(EARLIER).await, 409, "stale_write");
    }
}

#[sqlx::test]
async fn delete_without_updated_at_returns_400(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        let response = user.delete(&record.get_path()).await;
        assert_error(&response, 400, "malformed_request");
    }
}

#[sqlx::test]
async fn tombstone_of_unknown_id_rejects_an_older_upsert(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.delete(LATER).expect_success().await;
        assert_error(&record.put(UPDATED_AT).await, 409, "stale_write");
    }
}

#[sqlx::test]
async fn later_upsert_replaces_the_tombstone(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.delete(UPDATED_AT).expect_success().await;
        record.put(LATER).expect_success().await;
        assert_eq!(user.get_json("/sync").await["deletions"], json!([]));
    }
}

#[sqlx::test]
async fn every_route_returns_404_for_the_trip_of_another_user(pool: PgPool) {
    let owner = create_user(&pool).await;
    let other_user = create_user(&pool).await;
    for record in create_record_clients(&owner).await {
        record.put(UPDATED_AT).expect_success().await;
        let record = RecordClient {
            user: &other_user,
            ..record
        };
        for request in [record.get_list(), record.put(LATER), record.delete(LATER)] {
            assert_error(&request.await, 404, "not_found");
        }
    }
}

#[sqlx::test]
async fn write_returns_404_when_the_id_belongs_to_another_trip(pool: PgPool) {
    let owner = create_user(&pool).await;
    let other_user = create_user(&pool).await;
    for record in create_record_clients(&owner).await {
        record.put(UPDATED_AT).expect_success().await;
        for user in [&owner, &other_user] {
            let record = RecordClient {
                user,
                trip_id: user.create_trip().await,
                ..record
            };
            assert_error(&record.put(LATER).await, 404, "not_found");
            assert_error(&record.delete(LATER).await, 404, "not_found");
        }
    }
}

#[sqlx::test]
async fn write_returns_404_after_the_trip_is_deleted(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        user.delete(&format!("/trips/{}", record.trip_id))
            .expect_success()
            .await;
        assert_error(&record.put(LATER).await, 404, "not_found");
        assert_error(&record.delete(LATER).await, 404, "not_found");
    }
}

#[sqlx::test]
async fn count_limit_rejects_a_new_record(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.fill_trip_to_limit(&pool).await;
        let response = record.with_new_id().put(UPDATED_AT).await;
        assert_error(&response, 422, "limit_exceeded");
    }
}

#[sqlx::test]
async fn count_limit_allows_an_update(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.fill_trip_to_limit(&pool).await;
        record.put(LATER).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn count_limit_rejects_restoring_a_deleted_record(pool: PgPool) {
    let user = create_user(&pool).await;
    for record in create_record_clients(&user).await {
        record.delete(UPDATED_AT).expect_success().await;
        record.with_new_id().fill_trip_to_limit(&pool).await;
        assert_error(&record.put(LATER).await, 422, "limit_exceeded");
    }
}
