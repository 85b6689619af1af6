use daypack_server::router::build_openapi;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::*;

#[test]
fn committed_openapi_document_matches_the_routes() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let generated = serde_json::to_value(build_openapi()).unwrap();
    assert!(
        committed == generated,
        "openapi.json is stale; run `npm run generate:api`"
    );
}

#[sqlx::test]
async fn every_route_not_declared_public_returns_401_without_a_token(pool: PgPool) {
    let app = TestApp::new(&pool);
    let document = serde_json::to_value(build_openapi()).unwrap();
    let id = Uuid::new_v4().to_string();
    for (template, operations) in document["paths"].as_object().unwrap() {
        let path = template.replace("{tripId}", &id).replace("{id}", &id);
        for (method, operation) in operations.as_object().unwrap() {
            if operation.get("security").is_none() {
                let method = method.to_uppercase().parse().unwrap();
                assert_error(
                    &app.server.method(method, &path).await,
                    401,
                    "invalid_session",
                );
            }
        }
    }
}
