use async_trait::async_trait;
use chrono::{DateTime, Utc};
use geo::CoordsIter;
use tokio::task::spawn_blocking;

use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::alerts::{AlertFeed, AlertMessage};
use crate::feeds::formats::alerts::parse_alerts;
use crate::feeds::{FeedFormat, FeedResult, StoredObject};

const OBJECT_NAME: &str = "alerts";

impl StoredObject for Vec<AlertMessage> {
    const FORMAT_VERSION: u16 = 1;
}

pub struct AlertIngester;

#[async_trait]
impl Ingester for AlertIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let Some(document) = feed.source.fetch_if_modified(&feed.config.url.to_url(), stored_version).await? else {
            return Ok(RefreshOutcome::Unchanged);
        };
        let (messages, skip_counts) = spawn_blocking(move || parse_alerts(&document.bytes)).await??;
        let update = FeedUpdate {
            content_version: document.content_version,
            record_count: messages.len(),
            skipped_count: skip_counts.total_count(),
            stale_at: None,
        };
        feed.storage.write_object(OBJECT_NAME, messages).await?;
        Ok(RefreshOutcome::Updated(update))
    }

    async fn load_feed(&self, feed: &FeedContext<'_>, updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        let Some(messages) = feed.storage.read_object(OBJECT_NAME).await? else {
            return Ok(LoadOutcome::Absent);
        };
        let alert_feed = AlertFeed { messages, updated_at, attribution: feed.config.attribution.clone() };
        let (state, feed_id) = (feed.state.clone(), feed.config.id.clone());
        let feed_count = state.feeds.iter().filter(|feed| feed.config.format == FeedFormat::NwsAlerts).count();
        spawn_blocking(move || state.alerts.replace_alert_feed(feed_id, alert_feed, feed_count)).await?;
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        let (messages, skip_counts) = parse_alerts(&bytes)?;
        Ok(FileReport {
            record_count: messages.len(),
            skip_counts,
            lines: messages.iter().map(describe_message).collect(),
        })
    }
}

fn describe_message(message: &AlertMessage) -> String {
    let AlertMessage { series_id, kind, event, severity, start, end, .. } = message;
    let area = match &message.polygon {
        Some(polygon) => format!("polygon of {} positions", polygon.coords_count()),
        None => format!("zones {}; counties {}", message.zone_codes.join(" "), message.county_codes.join(" ")),
    };
    format!("{series_id} {kind:?}: {event} ({severity:?}), {start:?} to {end:?}, {area}")
}
