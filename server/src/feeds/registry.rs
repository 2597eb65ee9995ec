use std::sync::Arc;

use anyhow::Context;
use chrono::{DateTime, Utc};
use parking_lot::RwLock;
use tokio::sync::{Mutex, Notify};

use super::ingest::FeedContext;
use super::source::Source;
use super::storage::FeedStorage;
use super::{FeedConfig, rules};
use crate::config::Environment;
use crate::entity::feed;
use crate::state::SharedState;

/// The configured feeds, in the order of their file.
pub struct FeedRegistry {
    feeds: Vec<Arc<Feed>>,
}

pub struct Feed {
    pub config: FeedConfig,
    source: Source,
    /// The feed's row as of this instance's latest load.
    pub(super) status: RwLock<feed::Model>,
    pub(super) load_request: Notify,
    pub(super) load_lock: Mutex<()>,
}

impl FeedRegistry {
    pub fn new(configs: Vec<FeedConfig>) -> anyhow::Result<Self> {
        let feeds = configs.into_iter().map(|config| Feed::new(config).map(Arc::new));
        Ok(Self { feeds: feeds.collect::<anyhow::Result<_>>()? })
    }

    pub fn iter(&self) -> impl Iterator<Item = &Arc<Feed>> {
        self.feeds.iter()
    }

    pub fn find_feed(&self, feed_id: &str) -> Option<&Arc<Feed>> {
        self.iter().find(|feed| feed.config.id == feed_id)
    }
}

impl Feed {
    fn new(config: FeedConfig) -> anyhow::Result<Self> {
        let source = Source::new(&config, &Environment::PROCESS).with_context(|| format!("feed {:?}", config.id))?;
        Ok(Self { config, source, status: RwLock::default(), load_request: Notify::new(), load_lock: Mutex::new(()) })
    }

    /// Answers from memory, so another instance may have started the refresh already.
    pub fn is_refresh_due(&self, now: DateTime<Utc>) -> bool {
        rules::is_refresh_due(&self.status.read(), now)
    }

    pub(super) fn create_context<'a>(&'a self, state: &'a SharedState) -> FeedContext<'a> {
        let storage = FeedStorage::new(state.data_store.clone(), &self.config.id);
        FeedContext { state, config: &self.config, source: &self.source, storage }
    }
}
