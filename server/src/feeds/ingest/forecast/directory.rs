//! Finds the best run among the files of a directory, whatever their names.

use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use tokio::task::spawn_blocking;

use super::download::{INDEX_SUFFIX, add_file_context, fetch_grib_bytes};
use super::{DownloadedRun, covers_driving_window};
use crate::feeds::formats::forecast::{FieldMessage, ModelRun, group_runs, parse_messages};
use crate::feeds::ingest::FeedContext;
use crate::feeds::source::DirectoryEntry;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

/// Messages that are valid further from now are dropped at once, so that an archive does not fill the memory.
const MAX_STEP_DISTANCE: TimeDelta = TimeDelta::hours(30);

/// Returns `None` if the directory's listing still has `stored_version`.
pub async fn fetch_best_run(
    feed: &FeedContext<'_>,
    stored_version: Option<&str>,
    now: DateTime<Utc>,
) -> FeedResult<Option<DownloadedRun>> {
    let entries = feed.source.list_directory(&feed.config.url.to_url()).await?;
    if entries.is_empty() {
        return Err(FeedError::new(FeedErrorCode::NotFound, "the directory is absent or empty"));
    }
    let content_version = compute_listing_digest(&entries);
    if stored_version == Some(&content_version) {
        return Ok(None);
    }

    let mut messages = Vec::new();
    let mut skipped_file_count = 0;
    // Copying tools write to a hidden name until a file is whole.
    for entry in entries.iter().filter(|entry| !entry.name.starts_with('.') && !entry.name.ends_with(INDEX_SUFFIX)) {
        let mut file_messages = read_file(feed, entry).await.map_err(|error| add_file_context(error, &entry.name))?;
        file_messages.retain(|message| (message.valid_at - now).abs() <= MAX_STEP_DISTANCE);
        skipped_file_count += usize::from(file_messages.is_empty());
        messages.append(&mut file_messages);
    }
    if messages.is_empty() {
        let message = format!("no file has a GRIB2 forecast within {} hours of {now:?}", MAX_STEP_DISTANCE.num_hours());
        return Err(FeedError::new(FeedErrorCode::NoReadableRecords, message));
    }
    Ok(select_best_run(group_runs(messages)?, now).map(|run| {
        let has_all_steps = covers_driving_window(&run.step_times, now);
        DownloadedRun { run, has_all_steps, content_version, skipped_file_count }
    }))
}

/// Returns no messages for a file that is not GRIB.
async fn read_file(feed: &FeedContext<'_>, entry: &DirectoryEntry) -> FeedResult<Vec<FieldMessage>> {
    match fetch_grib_bytes(feed.source, &entry.url).await {
        Ok(bytes) if bytes.starts_with(b"GRIB") => spawn_blocking(move || parse_messages(bytes)).await?,
        Err(error) if error.code != FeedErrorCode::Empty => Err(error),
        _ => Ok(Vec::new()),
    }
}

/// Prefers a run that covers the driving window, then one that has every input, then one that has begun.
fn select_best_run(mut runs: Vec<ModelRun>, now: DateTime<Utc>) -> Option<ModelRun> {
    runs.iter_mut().for_each(|run| run.retain_upcoming_steps(now));
    runs.into_iter().max_by_key(|run| {
        let has_begun = run.step_times[0] <= now;
        (covers_driving_window(&run.step_times, now), run.find_missing_input().is_none(), has_begun, run.run_at)
    })
}

fn compute_listing_digest(entries: &[DirectoryEntry]) -> String {
    let mut digest = Sha256::new();
    for entry in entries {
        digest.update(format!("{}/{}/{}/", entry.name, entry.size_bytes, entry.modified_at));
    }
    BASE64_STANDARD.encode(digest.finalize())
}
