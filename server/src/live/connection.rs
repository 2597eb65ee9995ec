//! Serves one WebSocket.

use std::time::Duration;

use anyhow::{Context, bail, ensure};
use axum::extract::ws::{Message, Utf8Bytes, WebSocket};
use bytes::Bytes;
use futures::SinkExt;
use tokio::sync::mpsc;
use tokio::time::timeout;
use uuid::Uuid;

use super::hub::{Delivery, HEARTBEAT_INTERVAL};
use super::schema::{LiveClientMessage, LiveServerMessage};
use crate::auth::{AuthenticatedUser, authenticate_token, is_session_active};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_UNANSWERED_PINGS: u32 = 2;
const MAX_MESSAGES_PER_HEARTBEAT: u32 = 250;

pub async fn serve_socket(state: &AppState, socket: WebSocket) {
    let (client_id, queue) = state.live.add_client(state.clock.now());
    let mut connection =
        Connection { state, socket, client_id, queue, user: None, unanswered_ping_count: 0, received_message_count: 0 };
    if let Some(Err(error)) = state.shutdown.child_token().run_until_cancelled(connection.exchange_messages()).await {
        tracing::debug!(%error, "live connection dropped");
    }
    state.live.remove_client(client_id);
    // The peer may be gone already, so the result is irrelevant.
    timeout(SEND_TIMEOUT, connection.socket.close()).await.ok();
}

/// The database futures are boxed, because an inline future enlarges the task of every idle connection.
struct Connection<'a> {
    state: &'a AppState,
    socket: WebSocket,
    client_id: Uuid,
    queue: mpsc::Receiver<Delivery>,
    user: Option<AuthenticatedUser>,
    unanswered_ping_count: u32,
    /// Since the last heartbeat.
    received_message_count: u32,
}

impl Connection<'_> {
    async fn exchange_messages(&mut self) -> anyhow::Result<()> {
        loop {
            tokio::select! {
                delivery = self.queue.recv() => self.send_delivery(delivery.context("delivery queue overflowed")?).await?,
                message = self.socket.recv() => match message.transpose()? {
                    None | Some(Message::Close(_)) => return Ok(()),
                    Some(message) => self.handle_message(message).await?,
                },
            }
        }
    }

    async fn handle_message(&mut self, message: Message) -> anyhow::Result<()> {
        self.unanswered_ping_count = 0;
        self.received_message_count += 1;
        if self.received_message_count > MAX_MESSAGES_PER_HEARTBEAT {
            let reason =
                format!("more than {MAX_MESSAGES_PER_HEARTBEAT} messages in {} s", HEARTBEAT_INTERVAL.num_seconds());
            let error = ApiError::new(ErrorCode::RateLimited, &reason);
            self.send_text(LiveServerMessage::Error { error }.to_text()).await?;
            bail!(reason);
        }
        let reply = match message {
            Message::Text(text) => self.execute_command(&text).await,
            Message::Binary(_) => Err(ApiError::new(ErrorCode::InvalidRequest, "expected a text frame")),
            _ => return Ok(()),
        };
        self.send_text(reply.unwrap_or_else(|error| LiveServerMessage::Error { error }).to_text()).await
    }

    async fn execute_command(&mut self, text: &str) -> ApiResult<LiveServerMessage> {
        let command =
            serde_json::from_str(text).map_err(|error| ApiError::new(ErrorCode::InvalidRequest, error.to_string()))?;
        match command {
            LiveClientMessage::Subscribe { bbox } => {
                self.state.live.update_subscription(self.client_id, |subscription| subscription.viewport = Some(bbox));
                Ok(LiveServerMessage::Subscribed)
            }
            LiveClientMessage::Authenticate { token } => {
                // Cleared first, so that a refused token does not leave the previous user selected.
                self.set_user(None);
                if let Some(token) = token {
                    let user = Box::pin(authenticate_token(self.state, &token)).await?;
                    self.set_user(Some(user));
                }
                Ok(LiveServerMessage::Authenticated)
            }
        }
    }

    fn set_user(&mut self, user: Option<AuthenticatedUser>) {
        let user_id = user.as_ref().map(|user| user.id);
        self.state.live.update_subscription(self.client_id, |subscription| subscription.user_id = user_id);
        self.user = user;
    }

    async fn send_delivery(&mut self, delivery: Delivery) -> anyhow::Result<()> {
        match delivery {
            Delivery::Text(text) => self.send_text(text).await,
            Delivery::PrivateText { user_id, text } => self.send_private_text(user_id, text).await,
            Delivery::Heartbeat => self.send_heartbeat().await,
        }
    }

    async fn send_private_text(&mut self, user_id: Uuid, text: Utf8Bytes) -> anyhow::Result<()> {
        let session_id = self.user.as_ref().filter(|user| user.id == user_id).map(|user| user.session_id);
        if let Some(session_id) = session_id
            && Box::pin(is_session_active(self.state, session_id)).await?
        {
            self.send_text(text).await?;
        }
        Ok(())
    }

    /// The ping tells the server that the client is alive. The text tells the client, whose API hides pings.
    async fn send_heartbeat(&mut self) -> anyhow::Result<()> {
        ensure!(self.unanswered_ping_count < MAX_UNANSWERED_PINGS, "{MAX_UNANSWERED_PINGS} pings were not answered");
        self.unanswered_ping_count += 1;
        self.received_message_count = 0;
        self.send_message(Message::Ping(Bytes::new())).await?;
        self.send_text(LiveServerMessage::Heartbeat.to_text()).await
    }

    async fn send_text(&mut self, text: Utf8Bytes) -> anyhow::Result<()> {
        self.send_message(Message::Text(text)).await
    }

    async fn send_message(&mut self, message: Message) -> anyhow::Result<()> {
        Ok(timeout(SEND_TIMEOUT, self.socket.send(message)).await.context("send timed out")??)
    }
}
