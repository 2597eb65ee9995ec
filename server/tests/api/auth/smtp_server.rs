//! A local SMTP server without TLS that records what it receives.

use std::sync::Arc;

use parking_lot::Mutex;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// How the server answers `RCPT TO`.
#[derive(Clone, Copy)]
pub enum RecipientPolicy {
    Accept,
    Reject,
    NeverAnswer,
}

pub struct FakeSmtpServer {
    pub url: String,
    transcript: Arc<Mutex<String>>,
}

impl FakeSmtpServer {
    pub async fn start(policy: RecipientPolicy) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Self { url: format!("smtp://{}", listener.local_addr().unwrap()), transcript: Arc::default() };
        let transcript = server.transcript.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, policy, transcript.clone()));
            }
        });
        server
    }

    /// Returns every line received, commands included.
    pub fn get_transcript(&self) -> String {
        self.transcript.lock().clone()
    }
}

async fn serve_connection(
    stream: TcpStream,
    policy: RecipientPolicy,
    transcript: Arc<Mutex<String>>,
) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut is_reading_message = false;
    writer.write_all(b"220 localhost ESMTP\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        transcript.lock().push_str(&format!("{line}\n"));
        if is_reading_message && line != "." {
            continue;
        }
        is_reading_message = line == "DATA";
        let reply = match (line.strip_prefix("RCPT TO:"), policy) {
            (Some(recipient), RecipientPolicy::Reject) => format!("550 {recipient} is unknown\r\n"),
            (Some(_), RecipientPolicy::NeverAnswer) => continue,
            _ if is_reading_message => "354 Send the message\r\n".to_owned(),
            _ => "250 OK\r\n".to_owned(),
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
