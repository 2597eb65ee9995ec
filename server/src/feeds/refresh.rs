//! Runs a feed's ingester and records the result in its row.

use std::sync::Arc;
use std::time::{Duration, Instant};

use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveEnum, IntoActiveModel};
use tokio_util::task::AbortOnDropHandle;

use super::ingest::{FeedUpdate, RefreshOutcome, get_ingester};
use super::{Feed, FeedError, FeedErrorCode, FeedResult, repository, rules};
use crate::entity::feed;
use crate::state::SharedState;

/// The limit for all the requests of one refresh together.
const REFRESH_TIMEOUT: Duration = Duration::from_mins(30);

/// Does nothing if another instance is refreshing the feed or has done so within its interval.
pub async fn refresh_feed_if_due(state: &SharedState, feed: &Arc<Feed>) -> anyhow::Result<()> {
    let Some(lock_connection) = repository::try_lock_feed(&state.database, &feed.config.id).await? else {
        return Ok(());
    };
    let status = repository::get_status(&state.database, &feed.config.id).await?;
    if rules::is_refresh_due(&status, state.clock.now()) {
        refresh_feed(state, feed).await?;
    }
    repository::unlock_feed(lock_connection).await
}

/// A failure of the feed itself is recorded in its row; only a database failure is returned.
pub async fn refresh_feed(state: &SharedState, feed: &Arc<Feed>) -> anyhow::Result<()> {
    let attempted_at = state.clock.now();
    let retry_time = rules::compute_retry_time(attempted_at, feed.config.interval());
    let mut attempt = read_status_for_config(state, feed).await?;
    attempt.attempted_at = Set(Some(attempted_at));
    attempt.next_attempt_at = Set(Some(retry_time));
    let status = repository::update_status(&state.database, attempt).await?;

    let started_at = Instant::now();
    let result = run_ingester(state.clone(), feed.clone(), status.content_version.clone()).await;
    record_telemetry(&feed.config.id, &result, started_at.elapsed());

    let now = state.clock.now();
    let mut changes = status.into_active_model();
    match result {
        Ok(outcome) => {
            changes.error_code = Set(None);
            changes.updated_at = Set(Some(now));
            changes.next_attempt_at = Set(Some(attempted_at + feed.config.interval()));
            if let RefreshOutcome::Updated(update) = outcome {
                changes.content_version = Set(update.content_version);
                changes.record_count = Set(Some(update.record_count.try_into()?));
                changes.skipped_count = Set(Some(update.skipped_count.try_into()?));
                changes.stale_at = Set(update.stale_at);
            }
        }
        Err(error) => {
            changes.error_code = Set(Some(error.code));
            changes.next_attempt_at = Set(Some(rules::apply_retry_after(retry_time, error.retry_after, now)));
        }
    }
    repository::publish_status(&state.database, changes).await
}

/// Clears `content_version` if other settings produced the stored data, so that it is parsed again.
async fn read_status_for_config(state: &SharedState, feed: &Feed) -> anyhow::Result<feed::ActiveModel> {
    let mut status = repository::get_status(&state.database, &feed.config.id).await?.into_active_model();
    let digest = feed.config.compute_digest();
    if *status.config_digest.as_ref() != digest {
        status.config_digest = Set(digest);
        status.content_version = Set(None);
    }
    Ok(status)
}

/// Runs the ingester in its own task, so that a panic becomes an error.
async fn run_ingester(
    state: SharedState,
    feed: Arc<Feed>,
    stored_version: Option<String>,
) -> FeedResult<RefreshOutcome> {
    let task = tokio::spawn(async move {
        get_ingester(feed.config.format).refresh_feed(&feed.create_context(&state), stored_version.as_deref()).await
    });
    tokio::time::timeout(REFRESH_TIMEOUT, AbortOnDropHandle::new(task))
        .await
        .map_err(|_| FeedError::new(FeedErrorCode::Timeout, format!("refresh exceeded {REFRESH_TIMEOUT:?}")))??
}

fn record_telemetry(feed_id: &str, result: &FeedResult<RefreshOutcome>, duration: Duration) {
    let outcome = match result {
        Ok(RefreshOutcome::Updated(FeedUpdate { record_count, skipped_count, .. })) => {
            tracing::info!(feed_id, record_count, skipped_count, ?duration, "feed updated");
            "updated".to_owned()
        }
        Ok(RefreshOutcome::Unchanged) => {
            tracing::debug!(feed_id, ?duration, "feed unchanged");
            "unchanged".to_owned()
        }
        Err(error) => {
            let error_code = error.code.to_value();
            tracing::warn!(feed_id, error_code, error = error.message, "feed refresh failed");
            error_code
        }
    };
    metrics::histogram!("feed_refresh_duration_seconds", "feed" => feed_id.to_owned(), "outcome" => outcome)
        .record(duration);
}
