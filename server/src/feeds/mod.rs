//! Downloads and parses the operator's feeds.
//!
//! One instance refreshes a feed (source to storage), and then every instance loads it (storage to memory).

mod check;
pub mod config;
mod error;
pub mod formats;
mod handlers;
pub mod ingest;
mod refresh;
mod registry;
mod removal;
mod repository;
mod rules;
pub mod schema;
pub mod source;
pub mod storage;
mod sync;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::check::{CheckFeedArguments, check_feed};
pub use self::config::{FeedConfig, FeedFormat, parse_feeds, read_feeds_file};
pub use self::error::{FeedError, FeedErrorCode, FeedResult};
pub use self::refresh::{refresh_feed, refresh_feed_if_due};
pub use self::registry::{Feed, FeedRegistry};
pub use self::removal::delete_removed_feeds;
pub use self::storage::{StoredObject, open_data_store};
pub use self::sync::{load_feed, start_feed_sync};
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::get_health))
}
