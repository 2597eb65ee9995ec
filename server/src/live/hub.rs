//! The registry of open connections, each with a bounded queue.

use std::collections::HashMap;
use std::sync::Arc;

use axum::extract::ws::Utf8Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use tokio::sync::{OwnedSemaphorePermit, Semaphore, mpsc};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::geometry::BoundingBox;

pub const HEARTBEAT_INTERVAL: TimeDelta = TimeDelta::seconds(25);
/// A queue allocates only as it fills, and its texts are shared between clients.
const QUEUE_CAPACITY: usize = 512;

/// What the dispatcher asks a connection to send.
pub enum Delivery {
    Text(Utf8Bytes),
    /// Sent only while the connection holds an active session of `user_id`.
    PrivateText {
        user_id: Uuid,
        text: Utf8Bytes,
    },
    Heartbeat,
}

pub struct Subscription {
    pub viewport: Option<BoundingBox>,
    pub user_id: Option<Uuid>,
    pub next_heartbeat_at: DateTime<Utc>,
}

struct Client {
    subscription: Subscription,
    sender: mpsc::Sender<Delivery>,
}

pub struct LiveHub {
    clients_by_id: Mutex<HashMap<Uuid, Client>>,
    permits: Arc<Semaphore>,
    max_connections: usize,
}

impl LiveHub {
    pub fn new(max_connections: usize) -> Self {
        Self { clients_by_id: Mutex::default(), permits: Arc::new(Semaphore::new(max_connections)), max_connections }
    }

    pub fn count_connections(&self) -> usize {
        self.max_connections - self.permits.available_permits()
    }

    pub(super) fn acquire_connection_permit(&self) -> ApiResult<OwnedSemaphorePermit> {
        self.permits.clone().try_acquire_owned().map_err(|_| {
            let message = format!("the instance is at its limit of {} live connections", self.max_connections);
            ApiError::new(ErrorCode::ServiceUnavailable, message)
        })
    }

    /// Returns the new client's id and its queue.
    pub(super) fn add_client(&self, now: DateTime<Utc>) -> (Uuid, mpsc::Receiver<Delivery>) {
        let client_id = Uuid::new_v4();
        let (sender, receiver) = mpsc::channel(QUEUE_CAPACITY);
        let subscription = Subscription { viewport: None, user_id: None, next_heartbeat_at: now + HEARTBEAT_INTERVAL };
        self.clients_by_id.lock().insert(client_id, Client { subscription, sender });
        (client_id, receiver)
    }

    pub(super) fn remove_client(&self, client_id: Uuid) {
        self.clients_by_id.lock().remove(&client_id);
    }

    pub(super) fn update_subscription(&self, client_id: Uuid, update: impl FnOnce(&mut Subscription)) {
        if let Some(client) = self.clients_by_id.lock().get_mut(&client_id) {
            update(&mut client.subscription);
        }
    }

    /// Queues what `select_delivery` returns for each client. It never waits: a client with a full queue is removed,
    /// which closes its connection.
    pub(super) fn deliver_to_each(&self, mut select_delivery: impl FnMut(&mut Subscription) -> Option<Delivery>) {
        self.clients_by_id.lock().retain(|_, client| {
            select_delivery(&mut client.subscription).is_none_or(|delivery| client.sender.try_send(delivery).is_ok())
        });
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn drops_only_the_client_whose_queue_is_full() {
        let hub = LiveHub::new(2);
        let (_, slow_queue) = hub.add_client(DateTime::UNIX_EPOCH);
        let (_, mut fast_queue) = hub.add_client(DateTime::UNIX_EPOCH);

        for _ in 0..=QUEUE_CAPACITY {
            hub.deliver_to_each(|_| Some(Delivery::Heartbeat));
            assert!(fast_queue.try_recv().is_ok());
        }

        assert!(slow_queue.is_closed());
        assert!(!fast_queue.is_closed());
    }
}
