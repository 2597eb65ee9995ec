//! Downloads and parses the operator's feeds.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::get_health))
}

#[derive(Clone)]
pub struct FeedConfig {}

pub fn read_feeds_file(_path: &std::path::Path) -> anyhow::Result<Vec<FeedConfig>> {
    todo!()
}

pub fn parse_feeds(_toml: &str) -> anyhow::Result<Vec<FeedConfig>> {
    Ok(Vec::new())
}

pub fn open_data_store(_url: &url::Url) -> anyhow::Result<std::sync::Arc<dyn object_store::ObjectStore>> {
    todo!()
}

pub struct FeedRegistry {}

impl FeedRegistry {
    pub fn new(_feeds: Vec<FeedConfig>) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

/// Loads every feed's stored data and keeps it current.
pub async fn start_feed_sync(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}

#[derive(clap::Args)]
pub struct CheckFeedArguments {}

pub async fn check_feed(_arguments: CheckFeedArguments) -> anyhow::Result<()> {
    todo!()
}
