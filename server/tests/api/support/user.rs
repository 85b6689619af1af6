use std::rc::Rc;

use axum::http::Method;
use axum_test::{TestRequest, TestServer};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{create_spot_body, create_trip_body, wait_until};

/// Sends requests with one user's session token.
pub struct TestUser {
    pub(super) server: Rc<TestServer>,
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

impl TestUser {
    pub fn get(&self, path: &str) -> TestRequest {
        self.build_request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.build_request(Method::POST, path)
    }

    pub fn put(&self, path: &str, body: Value) -> TestRequest {
        self.build_request(Method::PUT, path).json(&body)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.build_request(Method::DELETE, path)
    }

    pub fn build_request(&self, method: Method, path: &str) -> TestRequest {
        self.server
            .method(method, path)
            .authorization_bearer(&self.token)
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).expect_success().await.json()
    }

    pub async fn create_trip(&self) -> Uuid {
        let trip_id = Uuid::new_v4();
        self.put(&format!("/trips/{trip_id}"), create_trip_body(json!({})))
            .expect_success()
            .await;
        trip_id
    }

    pub fn post_spot(&self, overrides: Value) -> TestRequest {
        self.post("/spots").json(&create_spot_body(overrides))
    }

    /// Returns the path of the new spot.
    pub async fn create_spot(&self, overrides: Value) -> String {
        let spot: Value = self.post_spot(overrides).expect_success().await.json();
        format!("/spots/{}", spot["id"].as_str().unwrap())
    }

    pub fn upvote_spot(&self, spot_path: &str) -> TestRequest {
        self.post(&format!("{spot_path}/vote"))
    }

    pub fn report_spot(&self, spot_path: &str) -> TestRequest {
        self.post(&format!("{spot_path}/report"))
            .json(&json!({ "reason": "closed" }))
    }

    /// Returns the path of the new export.
    pub async fn create_export(&self) -> String {
        let export: Value = self.post("/me/exports").expect_success().await.json();
        format!("/me/exports/{}", export["id"].as_str().unwrap())
    }

    pub async fn create_ready_export(&self) -> String {
        let path = self.create_export().await;
        assert_eq!(self.wait_for_export_status(&path).await, "ready");
        path
    }

    /// Returns the export's status once it is no longer pending.
    pub async fn wait_for_export_status(&self, export_path: &str) -> Value {
        let get_status = async || self.get_json(export_path).await["status"].take();
        wait_until(async || get_status().await != "pending").await;
        get_status().await
    }
}
