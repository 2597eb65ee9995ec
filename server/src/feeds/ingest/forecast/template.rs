//! Finds the newest complete run behind a URL template.

use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use futures::{StreamExt, TryStreamExt, stream};
use itertools::Itertools;
use tokio::task::spawn_blocking;

use super::download::{MAX_CONCURRENT_REQUESTS, add_file_context, fetch_grib_bytes};
use super::stored_run::RunManifest;
use super::{DownloadedRun, covers_driving_window};
use crate::feeds::formats::forecast::{FieldMessage, MAX_STEP_COUNT, get_max_step_count, group_runs, parse_messages};
use crate::feeds::ingest::FeedContext;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::weather::forecast::MAX_RUN_AGE_S;
use crate::weather::window::HOUR_S;

/// The intervals at which models publish steps.
const STEP_INTERVALS_H: [u32; 3] = [1, 3, 6];

/// The part of a run that the publisher has.
struct PublishedRun {
    run_at: DateTime<Utc>,
    step_hours: Vec<u32>,
    has_all_steps: bool,
    first_step_messages: Vec<FieldMessage>,
}

/// Returns `None` if the publisher has nothing better than `stored`. A run that covers only the driving window is
/// returned when neither the publisher nor the store has a complete one.
pub async fn fetch_newest_run(
    feed: &FeedContext<'_>,
    stored: Option<&RunManifest>,
    now: DateTime<Utc>,
) -> FeedResult<Option<DownloadedRun>> {
    let mut partial_run = None;
    for run_at in list_candidate_run_times(stored, now) {
        match inspect_run(feed, run_at, stored, now).await? {
            Some(run) if run.has_all_steps => return download_run(feed, run).await.map(Some),
            run => partial_run = partial_run.or(run),
        }
    }
    match (partial_run, stored) {
        (_, Some(stored)) if stored.is_sufficient(now) => Ok(None),
        (Some(run), _) => download_run(feed, run).await.map(Some),
        (None, Some(_)) => Ok(None),
        (None, None) => {
            let message = format!("no run of the last {} hours has steps for the next 3", MAX_RUN_AGE_S / HOUR_S);
            Err(FeedError::new(FeedErrorCode::NotFound, message))
        }
    }
}

/// Lists the clock hours, newest first, at which a current run that improves on `stored` can have started.
fn list_candidate_run_times(stored: Option<&RunManifest>, now: DateTime<Utc>) -> Vec<DateTime<Utc>> {
    let current_hour = now.duration_trunc(TimeDelta::hours(1)).unwrap_or(now);
    let is_candidate = |run_at: &DateTime<Utc>| {
        stored.is_none_or(|stored| *run_at > stored.run_at || (*run_at == stored.run_at && !stored.is_sufficient(now)))
    };
    (0..MAX_RUN_AGE_S / HOUR_S).map(|age_h| current_hour - TimeDelta::hours(age_h)).filter(is_candidate).collect()
}

/// Returns `None` unless the run covers the driving window and has steps that `stored` lacks.
async fn inspect_run(
    feed: &FeedContext<'_>,
    run_at: DateTime<Utc>,
    stored: Option<&RunManifest>,
    now: DateTime<Utc>,
) -> FeedResult<Option<PublishedRun>> {
    let mut step_hours = list_step_hours(feed, run_at, (now - run_at).num_hours() as u32).await?;
    let step_times = step_hours.iter().map(|&hour| run_at + TimeDelta::hours(hour.into())).collect_vec();
    let is_stored =
        stored.is_some_and(|stored| stored.run_at == run_at && stored.step_times.last() >= step_times.last());
    if is_stored || !covers_driving_window(&step_times, now) {
        return Ok(None);
    }
    let first_step_messages = fetch_step(feed, run_at, step_hours[0]).await?;
    let Some(max_step_count) = first_step_messages.first().map(|message| get_max_step_count(&message.grid)) else {
        return Ok(None);
    };
    let interval_h = (step_hours[1] - step_hours[0]) as usize;
    let expected_step_count = max_step_count.div_ceil(interval_h);
    let has_all_steps = step_hours.len() >= expected_step_count;
    step_hours.truncate(max_step_count);
    Ok(Some(PublishedRun { run_at, step_hours, has_all_steps, first_step_messages }))
}

/// Lists the published steps from the last one at or before `current_hour` up to the first that is missing.
async fn list_step_hours(feed: &FeedContext<'_>, run_at: DateTime<Utc>, current_hour: u32) -> FeedResult<Vec<u32>> {
    let possible_first_hours = STEP_INTERVALS_H.map(|interval_h| current_hour - current_hour % interval_h);
    let first_hours = filter_published_hours(feed, run_at, possible_first_hours.into_iter().dedup().collect()).await?;
    let Some(&first_hour) = first_hours.first() else { return Ok(Vec::new()) };
    let later_hours = (current_hour + 1..first_hour + MAX_STEP_COUNT as u32).collect();
    let mut hours = [vec![first_hour], filter_published_hours(feed, run_at, later_hours).await?].concat();

    let gaps_h = hours.iter().tuple_windows().map(|(earlier, later)| later - earlier).collect_vec();
    let interval_h = gaps_h.iter().min();
    hours.truncate(1 + gaps_h.iter().take_while(|&gap_h| Some(gap_h) == interval_h).count());
    Ok(hours)
}

async fn filter_published_hours(
    feed: &FeedContext<'_>,
    run_at: DateTime<Utc>,
    hours: Vec<u32>,
) -> FeedResult<Vec<u32>> {
    let probes = stream::iter(hours).map(|hour| async move {
        let is_published = feed.source.has_document(&feed.config.url.expand_step(run_at, hour)).await?;
        FeedResult::Ok(is_published.then_some(hour))
    });
    let hours: Vec<Option<u32>> = probes.buffered(MAX_CONCURRENT_REQUESTS).try_collect().await?;
    Ok(hours.into_iter().flatten().collect())
}

async fn download_run(feed: &FeedContext<'_>, published: PublishedRun) -> FeedResult<DownloadedRun> {
    let PublishedRun { run_at, step_hours, has_all_steps, first_step_messages: mut messages } = published;
    for &hour in &step_hours[1..] {
        messages.extend(fetch_step(feed, run_at, hour).await?);
    }
    let run = group_runs(messages)?.swap_remove(0);
    let has_all_steps = has_all_steps && run.step_times.len() == step_hours.len();
    Ok(DownloadedRun { run, has_all_steps, content_version: run_at.to_rfc3339(), skipped_file_count: 0 })
}

/// Drops messages of another run or step: without `{date}`, a URL holds the previous day's run until it is replaced.
async fn fetch_step(feed: &FeedContext<'_>, run_at: DateTime<Utc>, hour: u32) -> FeedResult<Vec<FieldMessage>> {
    let add_context = |error| add_file_context(error, &format!("step {hour} of run {run_at:?}"));
    let bytes = fetch_grib_bytes(feed.source, &feed.config.url.expand_step(run_at, hour)).await.map_err(add_context)?;
    let mut messages = spawn_blocking(move || parse_messages(bytes)).await?.map_err(add_context)?;
    messages.retain(|message| message.run_at == run_at && message.valid_at == run_at + TimeDelta::hours(hour.into()));
    Ok(messages)
}
