//! Keeps this instance's copy of each feed's data and status current.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use futures::future::try_join_all;
use sea_orm::ActiveValue::{Set, Unchanged};

use super::ingest::{LoadOutcome, get_ingester};
use super::{Feed, FeedErrorCode, repository};
use crate::entity::feed;
use crate::incidents;
use crate::notifications::{Subscriber, start_subscriber};
use crate::state::SharedState;

const LOAD_RETRY_DELAY: Duration = Duration::from_secs(2);

/// Loads every feed's stored data and keeps it current.
pub async fn start_feed_sync(state: &SharedState) -> anyhow::Result<()> {
    if state.feeds.iter().next().is_none() {
        return Ok(());
    }
    start_subscriber(state, FeedSubscriber).await?;
    try_join_all(state.feeds.iter().map(|feed| start_loader(state, feed))).await?;
    Ok(())
}

/// Copies the feed's stored data and its row into memory.
pub async fn load_feed(state: &SharedState, feed: &Feed) -> anyhow::Result<LoadOutcome> {
    let _load_guard = feed.load_lock.lock().await;
    let feed_id = &feed.config.id;
    let mut status = repository::get_status(&state.database, feed_id).await?;
    let result = match status.updated_at {
        Some(updated_at) => get_ingester(feed.config.format).load_feed(&feed.create_context(state), updated_at).await,
        None => Ok(LoadOutcome::Loaded),
    };
    if !matches!(result, Ok(LoadOutcome::Loaded)) {
        status.error_code.get_or_insert(FeedErrorCode::StorageFailed);
    }
    let updated_at_s = status.updated_at.map_or(0, |updated_at| updated_at.timestamp());
    metrics::gauge!("feed_updated_timestamp_seconds", "feed" => feed_id.clone()).set(updated_at_s as f64);
    *feed.status.write() = status;

    let outcome = result.with_context(|| format!("cannot load feed {feed_id:?} from DATA_STORE_URL"))?;
    if outcome == LoadOutcome::Absent {
        tracing::info!(feed_id, "stored data is absent; the next refresh downloads all of it");
        let changes =
            feed::ActiveModel { id: Unchanged(feed_id.clone()), content_version: Set(None), ..Default::default() };
        repository::update_status(&state.database, changes).await?;
    }
    Ok(outcome)
}

/// Each feed has its own loader, so that loading a large forecast delays no alert.
async fn start_loader(state: &SharedState, feed: &Arc<Feed>) -> anyhow::Result<()> {
    repository::register_feed(&state.database, &feed.config).await?;
    if feed.config.format.is_provider() {
        incidents::set_feed_updated_at(state, &feed.config.id, None);
    }
    // Consumes the subscriber's start-up request.
    feed.load_request.notified().await;
    if load_feed(state, feed).await? == LoadOutcome::Absent {
        let status = repository::reset_status(&state.database, &feed.config).await?;
        *feed.status.write() = status;
    }
    state.spawn_until_shutdown(run_loader(state.clone(), feed.clone()));
    Ok(())
}

async fn run_loader(state: SharedState, feed: Arc<Feed>) {
    loop {
        feed.load_request.notified().await;
        while let Err(error) = load_feed(&state, &feed).await {
            tracing::warn!(feed_id = feed.config.id, error = format!("{error:#}"), "feed load failed; retrying");
            tokio::time::sleep(LOAD_RETRY_DELAY).await;
        }
    }
}

struct FeedSubscriber;

#[async_trait]
impl Subscriber for FeedSubscriber {
    const CHANNEL: &'static str = repository::FEED_CHANNEL;

    async fn reload_all(&self, state: &SharedState) -> anyhow::Result<()> {
        for feed in state.feeds.iter() {
            feed.load_request.notify_one();
        }
        Ok(())
    }

    async fn apply_payloads(&self, state: &SharedState, feed_ids: Vec<String>) -> anyhow::Result<()> {
        for feed in feed_ids.iter().filter_map(|feed_id| state.feeds.find_feed(feed_id)) {
            feed.load_request.notify_one();
        }
        Ok(())
    }
}
