use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};

use parking_lot::Mutex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use super::wait_until;

pub const MAIL_FROM: &str = "Daypack <no-reply@example.com>";

/// An SMTP server on a free loopback port, which records the messages that it receives.
pub struct MockSmtpServer {
    pub url: String,
    is_available: AtomicBool,
    messages: Mutex<Vec<String>>,
}

impl MockSmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            is_available: AtomicBool::new(true),
            messages: Mutex::default(),
        });
        let task_server = server.clone();
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                task_server.serve_connection(socket).await.ok();
            }
        });
        server
    }

    /// While unavailable, the server greets each connection with a temporary error.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    pub fn count_messages(&self) -> usize {
        self.messages.lock().len()
    }

    /// Waits for the next message, and returns its headers and body.
    pub async fn receive_message(&self) -> String {
        wait_until(async || !self.messages.lock().is_empty()).await;
        self.messages.lock().remove(0)
    }

    pub async fn receive_reset_code(&self) -> String {
        self.receive_message()
            .await
            .split_once("code is ")
            .unwrap()
            .1[..6]
            .to_owned()
    }

    async fn serve_connection(&self, mut socket: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = socket.split();
        if !self.is_available.load(Ordering::SeqCst) {
            return writer.write_all(b"421 Unavailable\r\n").await;
        }
        writer.write_all(b"220 Ready\r\n").await?;
        let mut lines = BufReader::new(reader).lines();
        while let Some(command) = lines.next_line().await? {
            if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message_lines = Vec::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    message_lines.push(line);
                }
                self.messages.lock().push(message_lines.join("\n"));
            }
            writer.write_all(b"250 OK\r\n").await?;
        }
        Ok(())
    }
}
