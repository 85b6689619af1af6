use std::io::{BufRead, BufReader, Write};
use std::net::TcpStream;
use std::time::{Duration, Instant};

use serde_json::json;
use sqlx::PgPool;
use tokio::sync::mpsc;

use crate::support::*;

const EVENT_TIMEOUT: Duration = Duration::from_secs(20);
/// After this time the server exits successfully even with an open connection.
const SERVER_SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(20);

struct EventStream(mpsc::UnboundedReceiver<String>);

impl EventStream {
    /// Connects and consumes the event that is sent on connect.
    async fn open(server: &ServerProcess, user: &TestUser) -> Self {
        let mut socket = TcpStream::connect(&server.address).unwrap();
        write!(
            socket,
            "GET /events HTTP/1.0\r\nAuthorization: Bearer {}\r\n\r\n",
            user.token
        )
        .unwrap();
        let (sender, receiver) = mpsc::unbounded_channel();
        std::thread::spawn(move || {
            let lines = BufReader::new(socket).lines().map_while(Result::ok);
            lines
                .filter(|line| line.starts_with("data:"))
                .try_for_each(|line| sender.send(line))
        });
        let mut stream = Self(receiver);
        stream.receive_event().await.unwrap();
        stream
    }

    /// Returns `None` when the stream has ended.
    async fn receive_event(&mut self) -> Option<String> {
        tokio::time::timeout(EVENT_TIMEOUT, self.0.recv())
            .await
            .unwrap()
    }
}

/// Returns once the process listens, so that its start-up notification reaches no stream.
async fn start_listening_server(pool: &PgPool, variables: &[(&str, &str)]) -> ServerProcess {
    let server = ServerProcess::start(pool, variables).await;
    let listeners = "pg_stat_activity WHERE datname = current_database() AND state = 'idle'
                     AND query LIKE 'LISTEN%user_changed%'";
    wait_until(async || count_rows(pool, listeners).await > 0).await;
    server
}

#[sqlx::test]
async fn write_through_another_process_sends_an_event(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let user = create_user(&pool).await;
    let mut stream = EventStream::open(&server, &user).await;

    user.create_trip().await;

    assert_eq!(
        stream.receive_event().await.as_deref(),
        Some("data: changed")
    );
}

#[sqlx::test]
async fn log_out_ends_the_stream(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let user = create_user(&pool).await;
    let mut stream = EventStream::open(&server, &user).await;

    user.post("/auth/logout").expect_success().await;

    assert_eq!(stream.receive_event().await, None);
}

#[sqlx::test]
async fn deleting_the_account_ends_the_stream(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let user = create_user(&pool).await;
    let mut stream = EventStream::open(&server, &user).await;

    user.delete("/me").expect_success().await;

    assert_eq!(stream.receive_event().await, None);
}

#[sqlx::test]
async fn password_reset_ends_the_stream(pool: PgPool) {
    let smtp_server = MockSmtpServer::start().await;
    // Either process can take the mail job, so both need the mail settings.
    let variables = [
        ("SMTP_URL", smtp_server.url.as_str()),
        ("MAIL_FROM", MAIL_FROM),
    ];
    let server = start_listening_server(&pool, &variables).await;
    let arguments = ["--smtp-url", &smtp_server.url, "--mail-from", MAIL_FROM];
    let app = TestApp::with_background_jobs(&pool, &arguments).await;
    let user = app.create_user().await;
    app.request_password_reset(&user.email).await;
    let code = smtp_server.receive_reset_code().await;
    let mut stream = EventStream::open(&server, &user).await;

    let body = json!({ "email": user.email, "code": code, "password": PASSWORD });
    app.server
        .post("/auth/password-reset/confirm")
        .json(&body)
        .expect_success()
        .await;

    assert_eq!(stream.receive_event().await, None);
}

#[sqlx::test]
async fn write_by_another_user_sends_no_event(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let mut stream = EventStream::open(&server, &create_user(&pool).await).await;
    let writer = create_user(&pool).await;
    let mut writer_stream = EventStream::open(&server, &writer).await;

    writer.create_trip().await;
    writer_stream.receive_event().await;
    server.send_sigterm();

    assert_eq!(stream.receive_event().await, None);
}

#[sqlx::test]
async fn open_stream_does_not_block_shutdown(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let _stream = EventStream::open(&server, &create_user(&pool).await).await;

    let signal_time = Instant::now();
    server.send_sigterm();

    let (exit_status, _) = server.wait_for_exit();
    assert!(exit_status.success());
    assert!(signal_time.elapsed() < SERVER_SHUTDOWN_TIMEOUT);
}

#[sqlx::test]
async fn listener_reconnect_sends_an_event(pool: PgPool) {
    let server = start_listening_server(&pool, &[]).await;
    let mut stream = EventStream::open(&server, &create_user(&pool).await).await;

    let query = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                 WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    execute_sql(&pool, query).await;

    assert!(stream.receive_event().await.is_some());
}
