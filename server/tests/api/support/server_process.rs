use std::io::{BufRead, BufReader, Read};
use std::process::{Child, ChildStdout, Command, ExitStatus, Stdio};

use axum::http::{StatusCode, header};
use openidconnect::reqwest::Client;
use serde_json::Value;
use sqlx::{ConnectOptions, PgPool};

use super::JWT_SECRET;

const SMALL_GAZETTEER: &str = include_str!("gazetteer.tsv");

pub async fn load_small_gazetteer(pool: &PgPool) {
    daypack_server::places::load_gazetteer(pool, SMALL_GAZETTEER.as_bytes())
        .await
        .unwrap();
}

pub fn build_server_command(pool: &PgPool) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_daypack-server"));
    command
        .env(
            "DATABASE_URL",
            pool.connect_options().to_url_lossy().as_str(),
        )
        .env("JWT_SECRET", JWT_SECRET)
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env_remove("RUST_LOG");
    command
}

/// Runs `command`, and asserts that it fails with an error that contains `expected_text`.
#[track_caller]
pub fn assert_start_fails(command: &mut Command, expected_text: &str) {
    let output = command.output().unwrap();
    let error_text = String::from_utf8_lossy(&output.stderr);
    assert!(!output.status.success());
    assert!(
        error_text.contains(expected_text),
        "stderr does not contain {expected_text}: {error_text}"
    );
}

/// The real binary, listening on a free loopback port. It is killed on drop.
pub struct ServerProcess {
    child: Child,
    log: BufReader<ChildStdout>,
    pub address: String,
}

impl ServerProcess {
    pub async fn start(pool: &PgPool, variables: &[(&str, &str)]) -> Self {
        load_small_gazetteer(pool).await;
        let mut command = build_server_command(pool);
        let mut child = command
            .envs(variables.iter().copied())
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let log = BufReader::new(child.stdout.take().unwrap());
        let mut process = Self {
            child,
            log,
            address: String::new(),
        };
        let line = process.wait_for_log_line("listening");
        process.address = line.trim().split_once("address=").unwrap().1.to_owned();
        process
    }

    pub async fn post_json(&self, path: &str, body: Value) -> StatusCode {
        let client = Client::builder().no_proxy().build().unwrap();
        let request = client
            .post(format!("http://{}{path}", self.address))
            .header(header::CONTENT_TYPE, "application/json")
            .body(body.to_string());
        request.send().await.unwrap().status()
    }

    pub fn wait_for_log_line(&mut self, pattern: &str) -> String {
        let mut lines = self.log.by_ref().lines().map(Result::unwrap);
        lines
            .find(|line| line.contains(pattern))
            .unwrap_or_else(|| panic!("the server exited without logging {pattern:?}"))
    }

    pub fn send_sigterm(&self) {
        let status = Command::new("kill")
            .arg(self.child.id().to_string())
            .status()
            .unwrap();
        assert!(status.success());
    }

    /// Returns the exit status and the rest of the log.
    pub fn wait_for_exit(mut self) -> (ExitStatus, String) {
        let mut log = String::new();
        self.log.read_to_string(&mut log).unwrap();
        (self.child.wait().unwrap(), log)
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().ok();
        self.child.wait().ok();
    }
}
