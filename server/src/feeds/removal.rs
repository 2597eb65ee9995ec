use chrono::TimeDelta;

use super::repository;
use super::storage::FeedStorage;
use crate::incidents::provider::{ProviderSnapshot, apply_provider_snapshot};
use crate::state::SharedState;

/// Protects a feed that only some instances have during a rolling deployment, or that was removed by mistake.
const REMOVAL_DELAY: TimeDelta = TimeDelta::days(7);

/// Deletes the data of each feed that is not configured here and that no instance has refreshed for `REMOVAL_DELAY`.
pub async fn delete_removed_feeds(state: &SharedState) -> anyhow::Result<()> {
    let idle_feeds = repository::list_idle_feeds(&state.database, state.clock.now() - REMOVAL_DELAY).await?;
    for feed in idle_feeds.iter().filter(|feed| state.feeds.find_feed(&feed.id).is_none()) {
        apply_provider_snapshot(state, ProviderSnapshot { feed_id: &feed.id, attribution: "", records: Vec::new() })
            .await?;
        FeedStorage::new(state.data_store.clone(), &feed.id).retain_objects(|_| false).await?;
        repository::delete_status(&state.database, &feed.id).await?;
    }
    Ok(())
}
