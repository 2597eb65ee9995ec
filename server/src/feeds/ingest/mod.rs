//! Moves each format's data from its source into storage, and from storage into memory.

pub mod alerts;
pub mod forecast;
pub mod metar;
pub mod provider;
pub mod radar;
pub mod zones;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use super::formats::SkipCounts;
use super::source::Source;
use super::storage::FeedStorage;
use super::{FeedConfig, FeedFormat, FeedResult};
use crate::state::SharedState;

#[async_trait]
pub trait Ingester: Sync {
    /// Downloads, parses and stores the feed. One instance of the cluster runs it at a time.
    /// An error must leave the last good data in storage.
    ///
    /// `stored_version` is the `content_version` of the last update. It is `None` when everything must be downloaded.
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome>;

    /// Copies the stored data into this instance's memory. Every instance runs it at start-up and after each good
    /// refresh, an unchanged one included; `updated_at` is the time of that refresh.
    async fn load_feed(&self, feed: &FeedContext<'_>, updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome>;

    /// Parses one gunzipped file for `check-feed`.
    fn check_file(&self, bytes: Vec<u8>, options: &CheckOptions) -> FeedResult<FileReport>;
}

pub fn get_ingester(format: FeedFormat) -> &'static dyn Ingester {
    match format {
        FeedFormat::Wzdx => &provider::ProviderIngester::Wzdx,
        FeedFormat::Open511 => &provider::ProviderIngester::Open511,
        FeedFormat::Datex2 => &provider::ProviderIngester::Datex2,
        FeedFormat::ForecastGrib2 => &forecast::ForecastIngester,
        FeedFormat::MetarCsv => &metar::MetarIngester,
        FeedFormat::NwsAlerts => &alerts::AlertIngester,
        FeedFormat::NwsZones => &zones::ZoneIngester,
        FeedFormat::RadarGrib2 => &radar::RadarIngester,
    }
}

pub struct FeedContext<'a> {
    pub state: &'a SharedState,
    pub config: &'a FeedConfig,
    pub source: &'a Source,
    pub storage: FeedStorage,
}

pub enum RefreshOutcome {
    /// The source still holds what is stored.
    Unchanged,
    Updated(FeedUpdate),
}

pub struct FeedUpdate {
    /// Identifies the stored content to the next refresh, such as a validator or a model run.
    pub content_version: Option<String>,
    pub record_count: usize,
    pub skipped_count: usize,
    /// When `/health` reports this content as stale although downloads succeed.
    pub stale_at: Option<DateTime<Utc>>,
}

#[derive(Debug, PartialEq, Eq)]
pub enum LoadOutcome {
    Loaded,
    /// The object store lacks the data, so the next refresh downloads everything.
    Absent,
}

pub struct CheckOptions {
    /// The time at which schedules and ages are evaluated.
    pub at: DateTime<Utc>,
    pub time_zone: Option<Tz>,
    pub interval_time_zone: Option<Tz>,
}

pub struct FileReport {
    pub record_count: usize,
    pub skip_counts: SkipCounts,
    /// What the file yields, printed above the counts.
    pub lines: Vec<String>,
}
