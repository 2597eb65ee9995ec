use std::time::Duration;

use serde::{Deserialize, Serialize};

use super::queue;
use crate::state::SharedState;
use crate::{auth, feeds, incidents};

/// Stored in the queue as JSON, so a later release must still accept these names.
#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Job {
    RefreshFeed { feed_id: String },
    MarkExpiredReports,
    DeleteExpiredCredentials,
    DeleteRemovedFeeds,
    DeleteOldJobs,
}

impl Job {
    pub(super) fn list_all(state: &SharedState) -> Vec<Self> {
        let feed_jobs = state.feeds.iter().map(|feed| Self::RefreshFeed { feed_id: feed.config.id.clone() });
        feed_jobs
            .chain([
                Self::MarkExpiredReports,
                Self::DeleteExpiredCredentials,
                Self::DeleteRemovedFeeds,
                Self::DeleteOldJobs,
            ])
            .collect()
    }

    /// How often each instance evaluates `is_due`. The cluster queues the job at most once per period.
    pub(super) fn tick_period(&self) -> Duration {
        match self {
            Self::RefreshFeed { .. } => Duration::from_secs(5),
            Self::MarkExpiredReports => Duration::from_mins(1),
            Self::DeleteExpiredCredentials | Self::DeleteRemovedFeeds | Self::DeleteOldJobs => Duration::from_mins(10),
        }
    }

    pub(super) fn is_due(&self, state: &SharedState) -> bool {
        match self {
            Self::RefreshFeed { feed_id } => {
                state.feeds.find_feed(feed_id).is_some_and(|feed| feed.is_refresh_due(state.clock.now()))
            }
            _ => true,
        }
    }

    pub(super) async fn run(self, state: SharedState) -> anyhow::Result<()> {
        match self {
            Self::RefreshFeed { feed_id } => match state.feeds.find_feed(&feed_id) {
                Some(feed) => feeds::refresh_feed_if_due(&state, feed).await,
                // An instance with another `FEEDS_FILE` queued it, and will queue it again.
                None => Ok(()),
            },
            Self::MarkExpiredReports => incidents::mark_expired_reports(&state).await,
            Self::DeleteExpiredCredentials => auth::delete_expired_credentials(&state).await,
            Self::DeleteRemovedFeeds => feeds::delete_removed_feeds(&state).await,
            Self::DeleteOldJobs => queue::delete_old_jobs(&state.database).await,
        }
    }
}
