//! Station observations.

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use tokio::task::spawn_blocking;

use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::feeds::formats::metar::{ParsedObservations, parse_observations};
use crate::feeds::{FeedResult, StoredObject};
use crate::weather::stations::{MAX_OBSERVATION_AGE, Observation, StationIndex};

const OBJECT_NAME: &str = "observations";

impl StoredObject for Vec<Observation> {
    const FORMAT_VERSION: u16 = 1;
}

pub struct MetarIngester;

#[async_trait]
impl Ingester for MetarIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let Some(document) = feed.source.fetch_if_modified(&feed.config.url.to_url(), stored_version).await? else {
            return Ok(RefreshOutcome::Unchanged);
        };
        let ParsedObservations { observations, skip_counts } =
            spawn_blocking(move || parse_observations(&document.bytes)).await??;
        let update = FeedUpdate {
            content_version: document.content_version,
            record_count: observations.len(),
            skipped_count: skip_counts.total_count(),
            stale_at: observations.iter().map(|observation| observation.observed_at + MAX_OBSERVATION_AGE).max(),
        };
        feed.storage.write_object(OBJECT_NAME, observations).await?;
        Ok(RefreshOutcome::Updated(update))
    }

    async fn load_feed(&self, feed: &FeedContext<'_>, _updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        let Some(observations) = feed.storage.read_object(OBJECT_NAME).await? else {
            return Ok(LoadOutcome::Absent);
        };
        let attribution = feed.config.attribution.clone();
        let stations = Arc::new(spawn_blocking(move || StationIndex::new(attribution, observations)).await?);
        feed.state.weather.rcu(|data| data.with_stations(&feed.config.id, stations.clone()));
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        let ParsedObservations { observations, skip_counts } = parse_observations(&bytes)?;
        let lines = observations.iter().map(describe_observation).collect();
        Ok(FileReport { record_count: observations.len(), skip_counts, lines })
    }
}

fn describe_observation(observation: &Observation) -> String {
    let Observation { station_id, coordinate, observed_at, readings } = observation;
    format!("{station_id} {},{} {observed_at:?} {readings:?}", coordinate.lat, coordinate.lng)
}
