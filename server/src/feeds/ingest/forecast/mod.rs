//! Forecast runs, from a directory or a URL template.

mod directory;
mod download;
mod stored_run;
mod template;

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use itertools::Itertools;

use self::stored_run::{RunManifest, read_manifest, read_run, write_run};
use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::feeds::formats::SkipCounts;
use crate::feeds::formats::forecast::{ModelRun, group_runs, parse_messages};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::weather::forecast::measure_coverage_s;
use crate::weather::window::{DRIVING_WINDOW_S, Window};

pub struct ForecastIngester;

struct DownloadedRun {
    run: ModelRun,
    /// False when the publisher has only some of the steps.
    has_all_steps: bool,
    content_version: String,
    skipped_file_count: usize,
}

impl DownloadedRun {
    fn check_completeness(&self) -> FeedResult<()> {
        let run_at = self.run.run_at;
        let message = match self.run.find_missing_input() {
            Some((quantity, valid_at)) => format!("run {run_at:?} has no {quantity:?} field for {valid_at:?}"),
            None if !self.has_all_steps => format!("run {run_at:?} lacks steps for the coming hours"),
            None => return Ok(()),
        };
        Err(FeedError::new(FeedErrorCode::Incomplete, message))
    }
}

#[async_trait]
impl Ingester for ForecastIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let now = feed.state.clock.now();
        let stored = read_manifest(&feed.storage).await?.filter(|_| stored_version.is_some());
        let download = if feed.config.url.is_directory() {
            directory::fetch_best_run(feed, stored_version, now).await?
        } else {
            template::fetch_newest_run(feed, stored.as_ref(), now).await?
        };
        let Some(download) = download else { return Ok(RefreshOutcome::Unchanged) };

        // An incomplete run is better than no forecast, but it never replaces a complete one that is still current.
        let is_complete = match download.check_completeness() {
            Err(error) if stored.is_some_and(|stored| stored.is_sufficient(now)) => return Err(error),
            result => result.is_ok(),
        };
        let manifest = RunManifest::new(&download.run, is_complete);
        let update = FeedUpdate {
            content_version: Some(download.content_version),
            record_count: manifest.step_times.len(),
            skipped_count: download.skipped_file_count,
            stale_at: Some(manifest.compute_stale_time()),
        };
        write_run(&feed.storage, manifest, download.run).await?;
        Ok(RefreshOutcome::Updated(update))
    }

    async fn load_feed(&self, feed: &FeedContext<'_>, _updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        let Some(manifest) = read_manifest(&feed.storage).await? else { return Ok(LoadOutcome::Absent) };
        let is_loaded =
            feed.state.weather.load().find_forecast(&feed.config.id).is_some_and(|run| run.id == manifest.id);
        if !is_loaded {
            let Some(run) = read_run(&feed.storage, &manifest, &feed.config.attribution).await?.map(Arc::new) else {
                return Ok(LoadOutcome::Absent);
            };
            feed.state.weather.rcu(|data| data.with_forecast(&feed.config.id, run.clone()));
        }
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        let runs = group_runs(parse_messages(bytes)?)?;
        let record_count = runs.iter().map(|run| run.step_times.len()).sum();
        let lines = runs.iter().map(describe_run).flatten_ok().try_collect()?;
        Ok(FileReport { record_count, skip_counts: SkipCounts::default(), lines })
    }
}

fn covers_driving_window(step_times: &[DateTime<Utc>], now: DateTime<Utc>) -> bool {
    measure_coverage_s(step_times.iter().map(DateTime::timestamp), Window::new(now, DRIVING_WINDOW_S))
        == DRIVING_WINDOW_S
}

/// Decodes every step, and describes it by its fields and the values at the centre of the grid.
fn describe_run(run: &ModelRun) -> FeedResult<Vec<String>> {
    let grid = run.grid;
    let center_index = grid.row_count / 2 * grid.column_count + grid.column_count / 2;
    let mut lines = vec![format!("run {:?}: {} x {} points", run.run_at, grid.column_count, grid.row_count)];
    for (step_index, &valid_at) in run.step_times.iter().enumerate() {
        let quantities = run.list_messages(valid_at).map(|message| message.quantity).sorted().dedup().collect_vec();
        let center_values = run.decode_step(step_index)?.read_values(center_index);
        lines.push(format!("  step {valid_at:?}: {quantities:?}; centre: {center_values:?}"));
    }
    if let Some((quantity, valid_at)) = run.find_missing_input() {
        lines.push(format!("  incomplete: no {quantity:?} field for {valid_at:?}"));
    }
    Ok(lines)
}
