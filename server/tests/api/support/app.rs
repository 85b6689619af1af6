use std::rc::Rc;

use axum::http::Method;
use axum_test::{TestRequest, TestResponse, TestServer};
use clap::Parser;
use daypack_server::{config::Config, router::build_router, state::AppState};
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{create_sign_up_body, create_spot_body, create_trip_body};

pub const JWT_SECRET: &str = "test-secret-of-at-least-32-bytes";

pub struct TestApp {
    pub server: Rc<TestServer>,
}

impl TestApp {
    pub fn new(pool: &PgPool) -> Self {
        Self::with_arguments(pool, &[])
    }

    pub fn with_arguments(pool: &PgPool, arguments: &[&str]) -> Self {
        let required = [
            "daypack-server",
            "--database-url=unused",
            "--jwt-secret",
            JWT_SECRET,
        ];
        let config = Config::parse_from(required.iter().chain(arguments));
        let state = AppState::new(pool.clone(), &config).unwrap();
        Self {
            server: Rc::new(TestServer::new(build_router(state, &config))),
        }
    }

    /// Reports the spot from three new accounts, and returns them.
    pub async fn hide_spot(&self, spot_path: &str) -> Vec<TestUser> {
        let reporters = self.create_users(3).await;
        for reporter in &reporters {
            reporter.report_spot(spot_path).expect_success().await;
        }
        reporters
    }

    pub async fn create_users(&self, user_count: usize) -> Vec<TestUser> {
        join_all((0..user_count).map(|_| self.create_user())).await
    }

    pub async fn create_user(&self) -> TestUser {
        let email = format!("{}@example.com", Uuid::new_v4());
        let request = self
            .server
            .post("/auth/signup")
            .json(&create_sign_up_body(json!({ "email": email })));
        let body: Value = request.expect_success().await.json();
        TestUser {
            server: self.server.clone(),
            id: body["user"]["id"].as_str().unwrap().parse().unwrap(),
            token: body["token"].as_str().unwrap().to_owned(),
            email,
        }
    }
}

/// Sends requests with one user's session token.
pub struct TestUser {
    server: Rc<TestServer>,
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
}

pub async fn create_user(pool: &PgPool) -> TestUser {
    TestApp::new(pool).create_user().await
}

pub async fn send_concurrently(requests: impl Iterator<Item = TestRequest>) -> Vec<TestResponse> {
    join_all(requests.map(TestRequest::into_future)).await
}
