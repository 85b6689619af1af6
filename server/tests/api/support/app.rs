use std::net::SocketAddr;
use std::rc::Rc;

use axum::extract::connect_info::MockConnectInfo;
use axum_test::{TestRequest, TestResponse, TestServer};
use clap::Parser;
use daypack_server::{config::Config, database, jobs, router::build_router, state::AppState};
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::TestUser;
use super::bodies::*;

pub const JWT_SECRET: &str = "test-secret-of-at-least-32-bytes";

pub struct TestApp {
    pub server: Rc<TestServer>,
    pub state: AppState,
}

impl TestApp {
    pub fn new(pool: &PgPool) -> Self {
        Self::with_arguments(pool, &[])
    }

    pub fn with_arguments(pool: &PgPool, arguments: &[&str]) -> Self {
        let config = parse_config(arguments);
        let state = AppState::new(pool.clone(), &config).unwrap();
        let peer_address = SocketAddr::from(([127, 0, 0, 1], 0));
        let router = build_router(state.clone(), &config).layer(MockConnectInfo(peer_address));
        Self {
            server: Rc::new(TestServer::new(router)),
            state,
        }
    }

    /// Also creates the job queue's tables and starts the worker.
    pub async fn with_background_jobs(pool: &PgPool, arguments: &[&str]) -> Self {
        database::run_migrations(pool).await.unwrap();
        let app = Self::with_arguments(pool, arguments);
        tokio::spawn(jobs::run_background_jobs(app.state.clone()));
        app
    }

    pub fn log_in(&self, email: &str, password: &str) -> TestRequest {
        self.server
            .post("/auth/login")
            .json(&json!({ "email": email, "password": password }))
    }

    pub async fn reach_failed_login_limit(&self, email: &str) {
        send_concurrently((0..10).map(|_| self.log_in(email, "wrong"))).await;
    }

    pub fn request_password_reset(&self, email: &str) -> TestRequest {
        self.server
            .post("/auth/password-reset")
            .json(&json!({ "email": email }))
    }

    /// Returns the user and session of a successful `{token, user}` response.
    pub fn parse_user(&self, response: &TestResponse) -> TestUser {
        response.assert_status_success();
        let body: Value = response.json();
        TestUser {
            server: self.server.clone(),
            id: body["user"]["id"].as_str().unwrap().parse().unwrap(),
            email: body["user"]["email"].as_str().unwrap().to_owned(),
            token: body["token"].as_str().unwrap().to_owned(),
        }
    }

    pub async fn create_user(&self) -> TestUser {
        let email = format!("{}@example.com", Uuid::new_v4());
        let body = create_sign_up_body(json!({ "email": email }));
        self.parse_user(&self.server.post("/auth/signup").json(&body).await)
    }

    pub async fn create_users(&self, user_count: usize) -> Vec<TestUser> {
        join_all((0..user_count).map(|_| self.create_user())).await
    }

    /// The user has one record of each entity, a tombstone, a spot, a vote and a report.
    pub async fn create_user_with_data(&self) -> TestUser {
        let user = self.create_user().await;
        let trip_path = format!("/trips/{}", Uuid::new_v4());
        let trip = create_trip_body(json!({ "destinations": [create_destination_body("Pai", 0)] }));
        let get_new_path = |segment| format!("{trip_path}/{segment}/{}", Uuid::new_v4());
        let other_spot_path = self.create_user().await.create_spot(json!({})).await;
        for request in [
            user.put(&trip_path, trip),
            user.put(
                &get_new_path("days/items"),
                create_itinerary_item_body(json!({})),
            ),
            user.put(
                &get_new_path("packing"),
                create_packing_item_body(json!({})),
            ),
            user.put(&get_new_path("expenses"), create_expense_body(json!({}))),
            user.delete(&get_new_path("expenses"))
                .add_query_param("updatedAt", UPDATED_AT),
            user.post_spot(json!({})),
            user.upvote_spot(&other_spot_path),
            user.report_spot(&other_spot_path),
        ] {
            request.expect_success().await;
        }
        user
    }

    /// Reports the spot from three new accounts, and returns them.
    pub async fn hide_spot(&self, spot_path: &str) -> Vec<TestUser> {
        let reporters = self.create_users(3).await;
        for reporter in &reporters {
            reporter.report_spot(spot_path).expect_success().await;
        }
        reporters
    }
}

pub fn parse_config(arguments: &[&str]) -> Config {
    let required = [
        "daypack-server",
        "--database-url=unused",
        "--jwt-secret",
        JWT_SECRET,
    ];
    Config::parse_from(required.iter().chain(arguments))
}

pub async fn create_user(pool: &PgPool) -> TestUser {
    TestApp::new(pool).create_user().await
}

pub async fn send_concurrently(requests: impl Iterator<Item = TestRequest>) -> Vec<TestResponse> {
    join_all(requests.map(TestRequest::into_future)).await
}
