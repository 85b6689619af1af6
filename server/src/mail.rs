use std::time::Duration;

use anyhow::Context;
use lettre::message::{Mailbox, header::ContentType};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use crate::config::Config;

/// Covers the whole SMTP exchange, so that an unresponsive server cannot block a job.
const SEND_TIMEOUT: Duration = Duration::from_secs(20);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn from_config(config: &Config) -> anyhow::Result<Option<Self>> {
        let (Some(smtp_url), Some(sender)) = (&config.smtp_url, &config.mail_from) else {
            return Ok(None);
        };
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Some(Self {
            transport,
            sender: sender.clone(),
        }))
    }

    pub async fn send_text(
        &self,
        recipient: &str,
        subject: &str,
        text: String,
    ) -> anyhow::Result<()> {
        let message = Message::builder()
            .message_id(None)
            .from(self.sender.clone())
            .to(Mailbox::new(None, recipient.parse()?))
            .subject(subject)
            .header(ContentType::TEXT_PLAIN)
            .body(text)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the server at SMTP_URL timed out")??;
        Ok(())
    }
}
