//! PostgreSQL `NOTIFY`, which keeps every instance's in-memory data current.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use futures::FutureExt;
use sea_orm::{ConnectionTrait, DbBackend, DbErr, Statement};
use sqlx::postgres::{PgListener, PgNotification, PgPoolOptions};
use tokio::time::{sleep, timeout};

use crate::database::{ACQUIRE_TIMEOUT, CONNECT_TIMEOUT};
use crate::state::SharedState;

const MAX_BATCH_SIZE: usize = 1000;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that is idle for this long is probed, because a dropped network route raises no error.
const IDLE_PROBE_INTERVAL: Duration = Duration::from_secs(20);

#[async_trait]
pub trait Subscriber: Send + Sync + 'static {
    const CHANNEL: &'static str;

    /// Rebuilds the in-memory data from its source. Runs at start-up and after every lost connection.
    async fn reload_all(&self, state: &SharedState) -> anyhow::Result<()>;

    /// Applies `payloads`, which are in commit order. An error leads to `reload_all`.
    async fn apply_payloads(&self, state: &SharedState, payloads: Vec<String>) -> anyhow::Result<()>;
}

/// Sends `payload` (under 8,000 bytes) to every instance, this one included, when `connection` commits.
pub async fn send_notification(connection: &impl ConnectionTrait, channel: &str, payload: &str) -> Result<(), DbErr> {
    let statement = Statement::from_sql_and_values(
        DbBackend::Postgres,
        "SELECT pg_notify($1, $2)",
        [channel.into(), payload.into()],
    );
    connection.execute_raw(statement).await?;
    Ok(())
}

/// Loads `subscriber`'s data, then keeps it current in the background until shutdown.
pub async fn start_subscriber(state: &SharedState, subscriber: impl Subscriber) -> anyhow::Result<()> {
    let listener = listen_and_reload(state, &subscriber).await?;
    state.spawn_until_shutdown(run_subscriber(state.clone(), subscriber, listener));
    Ok(())
}

async fn run_subscriber<S: Subscriber>(state: SharedState, subscriber: S, mut listener: PgListener) {
    loop {
        if let Err(error) = apply_next_batch(&state, &subscriber, &mut listener).await {
            tracing::warn!(channel = S::CHANNEL, %error, "listener interrupted; reconnecting");
            listener = reconnect_listener(&state, &subscriber).await;
            tracing::info!(channel = S::CHANNEL, "listener reconnected");
        }
    }
}

async fn reconnect_listener<S: Subscriber>(state: &SharedState, subscriber: &S) -> PgListener {
    loop {
        sleep(RECONNECT_DELAY).await;
        match listen_and_reload(state, subscriber).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(channel = S::CHANNEL, %error, "listener reconnection failed"),
        }
    }
}

/// Listens before it reloads, so a change committed during the reload is still delivered.
async fn listen_and_reload<S: Subscriber>(state: &SharedState, subscriber: &S) -> anyhow::Result<PgListener> {
    // A listener holds its connection permanently, so it gets its own pool.
    let options = state.database.get_postgres_connection_pool().connect_options();
    let pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(CONNECT_TIMEOUT)
        .connect_lazy_with(options.as_ref().clone());
    let mut listener = PgListener::connect_with(&pool).await?;
    listener.eager_reconnect(false);
    listener.listen(S::CHANNEL).await?;
    subscriber.reload_all(state).await?;
    Ok(listener)
}

async fn apply_next_batch(
    state: &SharedState,
    subscriber: &impl Subscriber,
    listener: &mut PgListener,
) -> anyhow::Result<()> {
    let Ok(received) = timeout(IDLE_PROBE_INTERVAL, listener.try_recv()).await else {
        timeout(ACQUIRE_TIMEOUT, sqlx::query("SELECT 1").execute(listener)).await.context("idle probe timed out")??;
        return Ok(());
    };
    let mut payloads = vec![read_payload(received?)?];
    while payloads.len() < MAX_BATCH_SIZE
        && let Some(received) = listener.try_recv().now_or_never()
    {
        payloads.push(read_payload(received?)?);
    }
    subscriber.apply_payloads(state, payloads).await
}

/// `PgListener::try_recv` yields `None` when the connection is lost.
fn read_payload(notification: Option<PgNotification>) -> anyhow::Result<String> {
    Ok(notification.context("connection lost")?.payload().to_owned())
}
