use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn health_returns_200_when_database_is_available(pool: PgPool) {
    TestApp::new(&pool)
        .server
        .get("/health")
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn health_returns_503_when_database_is_unavailable(pool: PgPool) {
    let app = TestApp::new(&pool);
    pool.close().await;
    assert_error(
        &app.server.get("/health").await,
        503,
        "database_unavailable",
    );
}
