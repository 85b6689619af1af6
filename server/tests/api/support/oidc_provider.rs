use std::sync::atomic::{AtomicBool, AtomicUsize, Ordering};
use std::sync::{Arc, LazyLock};

use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::get;
use axum::{Json, Router};
use chrono::Utc;
use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rsa::pkcs1::EncodeRsaPrivateKey;
use serde_json::{Value, json};
use tokio::net::TcpListener;

use super::merge_fields;

pub const NONCE: &str = "test-nonce";

/// The keys are short, because generating one is slow in a debug build.
static SIGNING_KEYS: LazyLock<[EncodingKey; 2]> = LazyLock::new(|| {
    std::array::from_fn(|_| {
        let key = rsa::PrivateKey::new(&mut rand::rng(), 1024).unwrap();
        EncodingKey::from_rsa_der(key.to_pkcs1_der().unwrap().as_bytes())
    })
});

/// Serves OpenID Connect discovery and one public key on a free loopback port.
pub struct MockOidcProvider {
    pub issuer_url: String,
    is_available: AtomicBool,
    key_index: AtomicUsize,
    key_request_count: AtomicUsize,
}

impl MockOidcProvider {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let provider = Arc::new(Self {
            issuer_url: format!("http://{}", listener.local_addr().unwrap()),
            is_available: AtomicBool::new(true),
            key_index: AtomicUsize::new(0),
            key_request_count: AtomicUsize::new(0),
        });
        let router = Router::new()
            .route("/.well-known/openid-configuration", get(get_metadata))
            .route("/keys", get(get_keys))
            .with_state(provider.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        provider
    }

    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    pub fn rotate_key(&self) {
        self.key_index.store(1, Ordering::SeqCst);
    }

    pub fn get_key_request_count(&self) -> usize {
        self.key_request_count.load(Ordering::SeqCst)
    }

    /// Returns a valid ID token. Fields of `overrides` replace its claims.
    pub fn create_id_token(&self, overrides: Value) -> String {
        let key_index = self.key_index.load(Ordering::SeqCst);
        self.sign_claims(overrides, &key_index.to_string(), &SIGNING_KEYS[key_index])
    }

    /// Returns a token that names `key_id` and is signed with an unpublished key.
    pub fn forge_id_token(&self, key_id: &str) -> String {
        self.sign_claims(json!({}), key_id, &SIGNING_KEYS[1])
    }

    fn sign_claims(&self, overrides: Value, key_id: &str, key: &EncodingKey) -> String {
        let now = Utc::now().timestamp();
        let defaults = json!({
            "iss": self.issuer_url, "aud": "ios-client", "sub": "subject-1", "nonce": NONCE,
            "iat": now, "exp": now + 3600,
            "email": "google@example.com", "email_verified": true, "name": "Google Traveller",
        });
        let mut header = Header::new(Algorithm::RS256);
        header.kid = Some(key_id.to_owned());
        jsonwebtoken::encode(&header, &merge_fields(defaults, overrides), key).unwrap()
    }
}

async fn get_metadata(
    State(provider): State<Arc<MockOidcProvider>>,
) -> Result<Json<Value>, StatusCode> {
    if !provider.is_available.load(Ordering::SeqCst) {
        return Err(StatusCode::SERVICE_UNAVAILABLE);
    }
    let issuer_url = &provider.issuer_url;
    Ok(Json(json!({
        "issuer": issuer_url,
        "authorization_endpoint": format!("{issuer_url}/authorize"),
        "jwks_uri": format!("{issuer_url}/keys"),
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["RS256"],
    })))
}

async fn get_keys(State(provider): State<Arc<MockOidcProvider>>) -> Json<Value> {
    provider.key_request_count.fetch_add(1, Ordering::SeqCst);
    let key_index = provider.key_index.load(Ordering::SeqCst);
    let mut key = Jwk::from_encoding_key(&SIGNING_KEYS[key_index], Algorithm::RS256).unwrap();
    key.common.key_id = Some(key_index.to_string());
    Json(json!({ "keys": [key] }))
}
