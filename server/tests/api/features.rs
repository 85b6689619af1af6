use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn features_lists_only_what_is_configured(pool: PgPool) {
    let app = TestApp::with_arguments(&pool, &[&TestObjectStore::new().get_argument()]);
    let expected = json!({ "googleSignIn": false, "passwordReset": false, "dataExport": true });
    app.server.get("/features").await.assert_json(&expected);
}

#[sqlx::test]
async fn route_of_a_disabled_feature_returns_404(pool: PgPool) {
    let user = create_user(&pool).await;
    let body = json!({
        "email": user.email, "code": "123456", "password": PASSWORD, "idToken": "a.b.c", "nonce": NONCE,
    });
    for path in [
        "/auth/google",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/me/exports",
    ] {
        assert_error(&user.post(path).json(&body).await, 404, "feature_disabled");
    }
}
