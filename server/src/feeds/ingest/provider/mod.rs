//! Road agency feeds, whose records are stored in PostgreSQL as provider incidents.

mod open511_pages;
mod report;

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::task::spawn_blocking;

use self::report::create_report;
use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::feeds::formats::datex2::parse_datex2;
use crate::feeds::formats::open511::{TimeZones, parse_open511_page};
use crate::feeds::formats::road::RoadSnapshot;
use crate::feeds::formats::wzdx::parse_wzdx;
use crate::feeds::{FeedError, FeedResult};
use crate::incidents;
use crate::incidents::provider::{ProviderSnapshot, apply_provider_snapshot};

/// A publisher whose own timestamp is older than this has probably stopped updating the file.
const MAX_PUBLICATION_AGE: TimeDelta = TimeDelta::days(7);

pub enum ProviderIngester {
    Wzdx,
    Open511,
    Datex2,
}

struct Download {
    snapshot: RoadSnapshot,
    content_version: Option<String>,
}

#[async_trait]
impl Ingester for ProviderIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let now = feed.state.clock.now();
        let download = match self {
            Self::Wzdx => download_document(feed, stored_version, parse_wzdx).await?,
            Self::Open511 => open511_pages::download_pages(feed, stored_version).await?,
            Self::Datex2 => download_document(feed, stored_version, move |bytes| parse_datex2(bytes, now)).await?,
        };
        match download {
            Some(download) => Ok(RefreshOutcome::Updated(store_download(feed, download).await?)),
            None => Ok(RefreshOutcome::Unchanged),
        }
    }

    /// The incident index loads the records itself, and needs only their age.
    async fn load_feed(&self, feed: &FeedContext<'_>, updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        incidents::set_feed_updated_at(feed.state, &feed.config.id, Some(updated_at));
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, options: &CheckOptions) -> FeedResult<FileReport> {
        match self {
            Self::Wzdx => create_report(parse_wzdx(&bytes)?, options.at),
            Self::Open511 => check_open511_page(&bytes, options),
            Self::Datex2 => create_report(parse_datex2(&bytes, options.at)?, options.at),
        }
    }
}

/// Returns `None` if the document still has `stored_version`.
async fn download_document(
    feed: &FeedContext<'_>,
    stored_version: Option<&str>,
    parse_document: impl FnOnce(&[u8]) -> FeedResult<RoadSnapshot> + Send + 'static,
) -> FeedResult<Option<Download>> {
    let Some(document) = feed.source.fetch_if_modified(&feed.config.url.to_url(), stored_version).await? else {
        return Ok(None);
    };
    let snapshot = spawn_blocking(move || parse_document(&document.bytes)).await??;
    let content_version = document.content_version.filter(|_| !snapshot.is_time_dependent);
    Ok(Some(Download { snapshot, content_version }))
}

async fn store_download(feed: &FeedContext<'_>, download: Download) -> FeedResult<FeedUpdate> {
    let Download { snapshot, content_version } = download;
    snapshot.require_readable_record()?;
    let update = FeedUpdate {
        content_version,
        record_count: snapshot.records.len(),
        skipped_count: snapshot.skip_counts.total_count(),
        stale_at: snapshot.published_at.map(|published_at| published_at + MAX_PUBLICATION_AGE),
    };
    let provider_snapshot =
        ProviderSnapshot { feed_id: &feed.config.id, attribution: &feed.config.attribution, records: snapshot.records };
    apply_provider_snapshot(feed.state, provider_snapshot).await.map_err(FeedError::storage_failed)?;
    Ok(update)
}

fn check_open511_page(bytes: &[u8], options: &CheckOptions) -> FeedResult<FileReport> {
    let time_zones = TimeZones { time_zone: options.time_zone, interval_time_zone: options.interval_time_zone };
    let page = parse_open511_page(bytes, time_zones)?;
    let mut report = create_report(page.records.into_iter().collect(), options.at)?;
    if page.next_url.is_some() {
        report.lines.push("next_url names a further page, which only an http: or https: feed follows".to_owned());
    }
    Ok(report)
}
