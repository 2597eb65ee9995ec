use std::time::Duration;

use futures::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::TestApp;

pub const CHICAGO_BBOX: &str = "-88,41,-87,42";
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(90);

#[derive(Debug)]
pub struct LiveClient {
    socket: WebSocketStream<MaybeTlsStream<TcpStream>>,
}

impl LiveClient {
    pub async fn connect(base_url: &str) -> Result<Self, Error> {
        let (socket, _) = connect_async(format!("{}/live", base_url.replacen("http", "ws", 1))).await?;
        Ok(Self { socket })
    }

    pub async fn connect_to_viewport(app: &TestApp, bbox: &str) -> Self {
        let mut client = Self::connect(&app.base_url).await.unwrap();
        client.subscribe_to_viewport(bbox).await;
        client
    }

    pub async fn subscribe_to_viewport(&mut self, bbox: &str) {
        assert_eq!(self.send_command(json!({ "type": "subscribe", "bbox": bbox })).await["type"], "subscribed");
    }

    /// Returns the server's reply.
    pub async fn send_command(&mut self, command: Value) -> Value {
        self.send_message(command).await;
        self.receive_event().await
    }

    pub async fn send_message(&mut self, message: Value) {
        self.socket.send(Message::text(message.to_string())).await.unwrap();
    }

    /// Returns the next message that is not a heartbeat.
    pub async fn receive_event(&mut self) -> Value {
        loop {
            let message = self.receive_message().await.expect("the connection is closed");
            if message["type"] != "heartbeat" {
                return message;
            }
        }
    }

    /// Returns `None` when the connection is closed.
    pub async fn receive_message(&mut self) -> Option<Value> {
        loop {
            let frame = tokio::time::timeout(RECEIVE_TIMEOUT, self.socket.next()).await.expect("no frame arrived");
            if let Message::Text(text) = frame?.ok()? {
                return Some(serde_json::from_str(&text).unwrap());
            }
        }
    }
}
