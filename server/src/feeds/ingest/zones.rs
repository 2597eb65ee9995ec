use async_trait::async_trait;
use chrono::{DateTime, Utc};
use geo::CoordsIter;
use tokio::task::spawn_blocking;

use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::alerts::ZoneBoundaries;
use crate::feeds::formats::zones::parse_zones;
use crate::feeds::{FeedResult, StoredObject};

const OBJECT_NAME: &str = "zones";

impl StoredObject for ZoneBoundaries {
    const FORMAT_VERSION: u16 = 1;
}

pub struct ZoneIngester;

#[async_trait]
impl Ingester for ZoneIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let Some(document) = feed.source.fetch_if_modified(&feed.config.url.to_url(), stored_version).await? else {
            return Ok(RefreshOutcome::Unchanged);
        };
        let (zones, skip_counts) = spawn_blocking(move || parse_zones(&document.bytes)).await??;
        let update = FeedUpdate {
            content_version: document.content_version,
            record_count: zones.0.len(),
            skipped_count: skip_counts.total_count(),
            stale_at: None,
        };
        feed.storage.write_object(OBJECT_NAME, zones).await?;
        Ok(RefreshOutcome::Updated(update))
    }

    async fn load_feed(&self, feed: &FeedContext<'_>, _updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        let Some(zones) = feed.storage.read_object(OBJECT_NAME).await? else {
            return Ok(LoadOutcome::Absent);
        };
        let (state, feed_id) = (feed.state.clone(), feed.config.id.clone());
        spawn_blocking(move || state.alerts.replace_zone_feed(feed_id, zones)).await?;
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        let (ZoneBoundaries(zones), skip_counts) = parse_zones(&bytes)?;
        let lines = zones.iter().map(|(code, shape)| format!("{code}: {} positions", shape.coords_count())).collect();
        Ok(FileReport { record_count: zones.len(), skip_counts, lines })
    }
}
