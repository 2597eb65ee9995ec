use async_trait::async_trait;
use chrono::{DateTime, Utc};

use super::{CheckOptions, FeedContext, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

pub struct AlertIngester;

#[async_trait]
impl Ingester for AlertIngester {
    async fn refresh_feed(&self, _feed: &FeedContext<'_>, _stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        Err(FeedError::new(FeedErrorCode::InternalError, "not implemented"))
    }

    async fn load_feed(&self, _feed: &FeedContext<'_>, _updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        Ok(LoadOutcome::Absent)
    }

    fn check_file(&self, _bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        Err(FeedError::new(FeedErrorCode::InternalError, "not implemented"))
    }
}
