//! Delivers sign-in codes over SMTP.

use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use lettre::message::{Mailbox, MultiPart};
use lettre::transport::smtp;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;
use uuid::Uuid;

use super::login_code::CODE_LIFETIME;
use crate::loopback::has_loopback_host;

/// Covers the whole exchange; the transport's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

#[async_trait]
pub trait Mailer: Send + Sync {
    /// The returned error is logged, so it holds neither `recipient` nor `code`.
    async fn send_login_code(&self, recipient: &Address, code: &str) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &Url, sender: Mailbox) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url.as_str())
            .map_err(|error| anyhow!("SMTP_URL is invalid: {error}"))?;
        ensure!(
            is_tls_required(smtp_url) || has_loopback_host(smtp_url),
            "SMTP_URL must use TLS unless its host is loopback: use smtps://, or smtp:// with ?tls=required"
        );
        Ok(Self { transport: builder.build(), sender })
    }

    fn build_message(&self, recipient: &Address, code: &str) -> Result<Message, lettre::error::Error> {
        let lifetime_minutes = CODE_LIFETIME.num_minutes();
        let text = format!(include_str!("login_code_email.txt"), code = code, lifetime_minutes = lifetime_minutes);
        let html = format!(include_str!("login_code_email.html"), code = code, lifetime_minutes = lifetime_minutes);
        Message::builder()
            .from(self.sender.clone())
            .to(recipient.clone().into())
            .subject(format!("{code} is your Ambermile code"))
            .message_id(Some(format!("<{}@{}>", Uuid::new_v4(), self.sender.email.domain())))
            .multipart(MultiPart::alternative_plain_html(text, html))
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_login_code(&self, recipient: &Address, code: &str) -> anyhow::Result<()> {
        let message = self.build_message(recipient, code)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("SMTP exchange exceeded the timeout of {SEND_TIMEOUT:?}"))?
            .map_err(redact_smtp_error)?;
        Ok(())
    }
}

/// Keeps only the status of a refusal, because its text commonly quotes the recipient.
fn redact_smtp_error(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("SMTP server answered with status {status}"),
        None if error.is_response() => anyhow!("SMTP server sent an incomplete or malformed response"),
        None => error.into(),
    }
}

fn is_tls_required(smtp_url: &Url) -> bool {
    smtp_url.scheme() == "smtps" || smtp_url.query() == Some("tls=required")
}
