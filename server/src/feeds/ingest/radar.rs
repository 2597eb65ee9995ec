//! Stores each retained radar file as one scan, and a manifest that lists them.

use std::collections::BTreeMap;
use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{CheckOptions, FeedContext, FeedUpdate, FileReport, Ingester, LoadOutcome, RefreshOutcome};
use crate::feeds::formats::SkipCounts;
use crate::feeds::formats::radar::{parse_file_name, parse_radar_file};
use crate::feeds::source::DirectoryEntry;
use crate::feeds::storage::StoredObject;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::radar::Scan;
use crate::radar::rules::{LOOP_DURATION, STALE_AGE, is_in_loop, select_loop_times};

const MANIFEST_NAME: &str = "manifest";
/// A file that is dated further ahead of the clock is ignored.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(1);

#[derive(Default, PartialEq, Serialize, Deserialize)]
struct Manifest {
    /// Maps the version of each retained file to its scan, or to `None` for a product that is not drawn.
    files: BTreeMap<String, Option<StoredScan>>,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
struct StoredScan {
    /// Also the name of the scan's object.
    id: Uuid,
    observed_at: DateTime<Utc>,
}

impl Manifest {
    fn list_scans(&self) -> impl Iterator<Item = &StoredScan> {
        self.files.values().flatten()
    }
}

impl StoredObject for Manifest {
    const FORMAT_VERSION: u16 = 1;
}

impl StoredObject for Scan {
    const FORMAT_VERSION: u16 = 1;
}

struct RetainedFile {
    entry: DirectoryEntry,
    is_newest_of_series: bool,
}

/// The result of a refresh, which is written only once every file has been read.
#[derive(Default)]
struct Download {
    manifest: Manifest,
    new_scans: Vec<Scan>,
}

pub struct RadarIngester;

#[async_trait]
impl Ingester for RadarIngester {
    async fn refresh_feed(&self, feed: &FeedContext<'_>, stored_version: Option<&str>) -> FeedResult<RefreshOutcome> {
        let files = select_retained_files(&list_recent_entries(feed).await?, feed.state.clock.now())?;
        let stored_manifest = match stored_version {
            Some(_) => feed.storage.read_object(MANIFEST_NAME).await?.unwrap_or_default(),
            None => Manifest::default(),
        };
        let download = download_new_files(feed, &files, &stored_manifest).await?;
        let Some(newest_time) = download.manifest.list_scans().map(|scan| scan.observed_at).max() else {
            let message = "no retained file holds MRMS reflectivity or PrecipFlag";
            return Err(FeedError::new(FeedErrorCode::NoReadableRecords, message));
        };
        if download.manifest == stored_manifest {
            return Ok(RefreshOutcome::Unchanged);
        }
        let record_count = download.manifest.list_scans().count();
        store_download(feed, download).await?;
        Ok(RefreshOutcome::Updated(FeedUpdate {
            content_version: Some(newest_time.to_rfc3339()),
            record_count,
            skipped_count: files.len() - record_count,
            stale_at: Some(newest_time + STALE_AGE),
        }))
    }

    async fn load_feed(&self, feed: &FeedContext<'_>, _updated_at: DateTime<Utc>) -> FeedResult<LoadOutcome> {
        let Some(manifest) = feed.storage.read_object::<Manifest>(MANIFEST_NAME).await? else {
            return Ok(LoadOutcome::Absent);
        };
        let mut scans = Vec::new();
        for stored_scan in manifest.list_scans() {
            let Some(scan) = load_scan(feed, stored_scan.id).await? else {
                return Ok(LoadOutcome::Absent);
            };
            scans.push(scan);
        }
        feed.state.radar.publish_scans(&feed.config.id, &feed.config.attribution, scans, feed.state.clock.now());
        Ok(LoadOutcome::Loaded)
    }

    fn check_file(&self, bytes: Vec<u8>, _options: &CheckOptions) -> FeedResult<FileReport> {
        let file = parse_radar_file(bytes)?;
        let grid = file.grid;
        let lines = vec![
            format!("product: {:?}", file.product),
            format!("observed at: {:?}", file.observed_at),
            format!("grid: {} x {} cells", grid.column_count, grid.row_count),
            format!("bbox: {:.4},{:.4},{:.4},{:.4}", grid.west_lng, grid.south_lat(), grid.east_lng(), grid.north_lat),
            format!("cells above 0: {}", file.values.iter().filter(|&&value| value > 0.0).count()),
            format!("stored size: {} bytes", file.to_scan().raster.size_bytes()),
        ];
        Ok(FileReport { record_count: 1, skip_counts: SkipCounts::default(), lines })
    }
}

/// Lists the feed's directory; around midnight, a dated feed has two.
async fn list_recent_entries(feed: &FeedContext<'_>) -> FeedResult<Vec<DirectoryEntry>> {
    let now = feed.state.clock.now();
    let directory_urls = [now - LOOP_DURATION, now].map(|time| feed.config.url.expand_date(time));
    let mut entries = Vec::new();
    for directory_url in directory_urls.iter().dedup() {
        entries.extend(feed.source.list_directory(directory_url).await?);
    }
    Ok(entries)
}

/// Selects the files of the loop by their names alone.
fn select_retained_files(entries: &[DirectoryEntry], now: DateTime<Utc>) -> FeedResult<Vec<RetainedFile>> {
    let named_entries = entries.iter().filter_map(|entry| Some((parse_file_name(&entry.name)?, entry)));
    let named_entries = named_entries.filter(|(name, _)| name.time <= now + MAX_CLOCK_SKEW).collect_vec();
    let Some(loop_end) = named_entries.iter().map(|(name, _)| name.time).max() else {
        let message =
            format!("directory has no file named SERIES_YYYYMMDD-HHMMSS.grib2[.gz] with a time up to {now:?}");
        return Err(FeedError::new(FeedErrorCode::NotFound, message));
    };

    let mut entries_by_series: BTreeMap<&str, BTreeMap<DateTime<Utc>, &DirectoryEntry>> = BTreeMap::new();
    for (name, entry) in named_entries {
        entries_by_series.entry(name.series).or_default().insert(name.time, entry);
    }
    let mut files = Vec::new();
    for entries_by_time in entries_by_series.values() {
        let times = select_loop_times(&entries_by_time.keys().copied().collect_vec());
        files.extend(times.iter().filter(|&&time| is_in_loop(time, loop_end)).map(|time| RetainedFile {
            entry: entries_by_time[time].clone(),
            is_newest_of_series: times.last() == Some(time),
        }));
    }
    Ok(files)
}

/// An unreadable file fails the refresh if it is the newest. An older one only leaves a gap in the loop.
async fn download_new_files(
    feed: &FeedContext<'_>,
    files: &[RetainedFile],
    stored_manifest: &Manifest,
) -> FeedResult<Download> {
    let mut download = Download::default();
    for RetainedFile { entry, is_newest_of_series } in files {
        let file_version = format!("{} {} {:?}", entry.name, entry.size_bytes, entry.modified_at);
        if let Some(&stored_scan) = stored_manifest.files.get(&file_version) {
            download.manifest.files.insert(file_version, stored_scan);
            continue;
        }
        match download_scan(feed, entry).await {
            Ok(scan) => {
                let stored_scan = StoredScan { id: scan.id, observed_at: scan.observed_at };
                download.manifest.files.insert(file_version, Some(stored_scan));
                download.new_scans.push(scan);
            }
            Err(error) if error.code == FeedErrorCode::NoReadableRecords => {
                download.manifest.files.insert(file_version, None);
            }
            Err(error) if *is_newest_of_series => {
                return Err(FeedError { message: format!("{}: {error}", entry.name), ..error });
            }
            Err(error) => tracing::warn!(feed_id = feed.config.id, file = entry.name, %error, "radar file skipped"),
        }
    }
    Ok(download)
}

async fn download_scan(feed: &FeedContext<'_>, entry: &DirectoryEntry) -> FeedResult<Scan> {
    let bytes = feed.source.fetch_document(&entry.url).await?;
    tokio::task::spawn_blocking(|| Ok(parse_radar_file(bytes)?.to_scan())).await?
}

/// Writes the manifest after the scans that it lists, and deletes the others last.
async fn store_download(feed: &FeedContext<'_>, download: Download) -> FeedResult<()> {
    for scan in download.new_scans {
        feed.storage.write_object(&scan.id.to_string(), scan).await?;
    }
    let scan_names = download.manifest.list_scans().map(|scan| scan.id.to_string()).collect_vec();
    feed.storage.write_object(MANIFEST_NAME, download.manifest).await?;
    feed.storage.retain_objects(|name| name == MANIFEST_NAME || scan_names.iter().any(|scan| scan == name)).await
}

async fn load_scan(feed: &FeedContext<'_>, scan_id: Uuid) -> FeedResult<Option<Arc<Scan>>> {
    match feed.state.radar.find_scan(scan_id) {
        Some(scan) => Ok(Some(scan)),
        None => Ok(feed.storage.read_object(&scan_id.to_string()).await?.map(Arc::new)),
    }
}
