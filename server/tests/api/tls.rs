use openidconnect::reqwest::{Certificate, Client};
use sqlx::PgPool;
use tempfile::NamedTempFile;

use crate::support::*;

fn write_temporary_file(content: &str) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    file
}

/// Returns the server, and a client that trusts its self-signed certificate.
async fn start_tls_server(pool: &PgPool) -> (ServerProcess, Client) {
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let certificate_file = write_temporary_file(&identity.cert.pem());
    let key_file = write_temporary_file(&identity.signing_key.serialize_pem());
    let variables = [
        (
            "TLS_CERTIFICATE_PATH",
            certificate_file.path().to_str().unwrap(),
        ),
        ("TLS_KEY_PATH", key_file.path().to_str().unwrap()),
    ];
    let client = Client::builder()
        .no_proxy()
        .add_root_certificate(Certificate::from_der(identity.cert.der()).unwrap())
        .build()
        .unwrap();
    (ServerProcess::start(pool, &variables).await, client)
}

#[sqlx::test]
async fn server_completes_a_verified_tls_handshake(pool: PgPool) {
    let (server, client) = start_tls_server(&pool).await;
    let request = client.get(format!("https://{}/health", server.address));
    assert_eq!(request.send().await.unwrap().status(), 200);
}

#[sqlx::test]
async fn tls_server_does_not_answer_plain_http(pool: PgPool) {
    let (server, client) = start_tls_server(&pool).await;
    let request = client.get(format!("http://{}/health", server.address));
    assert!(request.send().await.is_err());
}

#[sqlx::test]
async fn public_address_without_tls_stops_the_server(pool: PgPool) {
    assert_start_fails(
        build_server_command(&pool).env("BIND_ADDRESS", "0.0.0.0:0"),
        "ALLOW_PLAIN_HTTP",
    );
}

#[test]
fn allow_plain_http_permits_a_public_address() {
    let config = parse_config(&["--bind-address=0.0.0.0:0", "--allow-plain-http=true"]);
    assert!(config.validate().is_ok());
}
