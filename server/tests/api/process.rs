//! Tests of the binary: settings, logging and shutdown.

use std::io::{Read, Write};
use std::net::TcpStream;

use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

fn read_response(mut stream: TcpStream) -> String {
    let mut response = String::new();
    stream.read_to_string(&mut response).unwrap();
    response
}

/// Sends the headers of a sign-up request and returns once the server waits for its body.
fn start_sign_up_request(address: &str, body: &str) -> TcpStream {
    let mut stream = TcpStream::connect(address).unwrap();
    write!(
        stream,
        "POST /auth/signup?q=private-query HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\n\
         Authorization: Bearer private-token\r\nExpect: 100-continue\r\n\
         Content-Type: application/json\r\nContent-Length: {}\r\n\r\n",
        body.len()
    )
    .unwrap();
    stream
        .read_exact(&mut [0; "HTTP/1.1 100 Continue\r\n\r\n".len()])
        .unwrap();
    stream
}

/// Returns the log of a request whose query, token and password each contain "private".
async fn capture_sign_up_log(pool: &PgPool) -> String {
    let server = ServerProcess::start(pool, &[]).await;
    let body = create_sign_up_body(json!({ "password": "private-password" })).to_string();
    let mut stream = start_sign_up_request(&server.address, &body);
    stream.write_all(body.as_bytes()).unwrap();
    read_response(stream);

    server.send_sigterm();
    let (_, log) = server.wait_for_exit();
    log
}

#[sqlx::test]
async fn missing_setting_stops_the_server_with_its_name(pool: PgPool) {
    let variable = "JWT_SECRET";
    assert_start_fails(build_server_command(&pool).env_remove(variable), variable);
}

#[sqlx::test]
async fn invalid_setting_stops_the_server_with_its_name(pool: PgPool) {
    for variable in [
        "JWT_SECRET",
        "BIND_ADDRESS",
        "DATABASE_URL",
        "TLS_KEY_PATH",
        "GOOGLE_ISSUER_URL",
        "SMTP_URL",
        "MAIL_FROM",
        "OBJECT_STORE_URL",
        "API_RATE_LIMIT_PER_MINUTE",
        "ALLOW_PLAIN_HTTP",
    ] {
        assert_start_fails(
            build_server_command(&pool).env(variable, "invalid"),
            variable,
        );
    }
}

#[sqlx::test]
async fn wildcard_origin_stops_the_server_with_the_name_of_its_setting(pool: PgPool) {
    let variable = "CORS_ALLOWED_ORIGINS";
    assert_start_fails(build_server_command(&pool).env(variable, "*"), variable);
}

#[sqlx::test]
async fn sigterm_lets_a_request_in_flight_complete(pool: PgPool) {
    let mut server = ServerProcess::start(&pool, &[]).await;
    let body = create_sign_up_body(json!({})).to_string();
    let mut stream = start_sign_up_request(&server.address, &body);

    server.send_sigterm();
    server.wait_for_log_line("shutting down");
    stream.write_all(body.as_bytes()).unwrap();

    assert!(read_response(stream).starts_with("HTTP/1.1 201"));
    let (exit_status, _) = server.wait_for_exit();
    assert!(exit_status.success());
}

#[sqlx::test]
async fn request_log_has_the_route(pool: PgPool) {
    let log = capture_sign_up_log(&pool).await;
    assert!(log.contains("/auth/signup"), "log: {log}");
}

#[sqlx::test]
async fn request_log_has_no_query_header_or_body_values(pool: PgPool) {
    let log = capture_sign_up_log(&pool).await;
    assert!(!log.contains("private"), "log: {log}");
}
