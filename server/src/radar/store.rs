//! This instance's radar frames and its cache of rendered tiles.

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use ambermile_radar::{Grid, Tile};
use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use moka::sync::Cache;
use parking_lot::RwLock;
use rstar::Envelope;
use uuid::Uuid;

use super::frame::Frame;
use super::rules::is_in_loop;
use super::{Product, Scan};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::geometry::{BoundingBox, wrap_longitude};

/// How long the tiles of a replaced frame are still served, for clients that hold the previous list.
const REPLACED_FRAME_LIFETIME: TimeDelta = TimeDelta::minutes(5);
const TILE_CACHE_BYTES: u64 = 32 * 1024 * 1024;
/// An estimate of the cache's own memory per tile.
const TILE_OVERHEAD_BYTES: u32 = 256;

pub struct RadarStore {
    catalog: RwLock<Catalog>,
    tile_cache: Cache<(Uuid, Tile), Bytes>,
}

#[derive(Default)]
struct Catalog {
    feeds: BTreeMap<String, FeedScans>,
    /// The frames of every domain, oldest first.
    frames: Vec<Arc<Frame>>,
    /// The frames of recent lists by id, each with the time at which its list was replaced.
    previous_frames: HashMap<Uuid, (Arc<Frame>, DateTime<Utc>)>,
}

struct FeedScans {
    attribution: String,
    scans: Vec<Arc<Scan>>,
}

impl Default for RadarStore {
    fn default() -> Self {
        let tile_cache = Cache::builder()
            .max_capacity(TILE_CACHE_BYTES)
            .weigher(|_, png: &Bytes| png.len() as u32 + TILE_OVERHEAD_BYTES)
            // The default policy favours often-read tiles, which are those of frames that have left the loop.
            .eviction_policy(moka::policy::EvictionPolicy::lru())
            .build();
        Self { catalog: RwLock::default(), tile_cache }
    }
}

impl RadarStore {
    /// Replaces the scans of the feed `feed_id`.
    pub fn publish_scans(&self, feed_id: &str, attribution: &str, scans: Vec<Arc<Scan>>, now: DateTime<Utc>) {
        let catalog = &mut *self.catalog.write();
        catalog.feeds.insert(feed_id.to_owned(), FeedScans { attribution: attribution.to_owned(), scans });
        let replaced_frames = std::mem::replace(&mut catalog.frames, build_frames(&catalog.feeds));
        catalog.previous_frames.retain(|_, (_, replaced_at)| now - *replaced_at < REPLACED_FRAME_LIFETIME);
        catalog.previous_frames.extend(replaced_frames.into_iter().map(|frame| (frame.id, (frame, now))));
    }

    pub fn find_scan(&self, scan_id: Uuid) -> Option<Arc<Scan>> {
        self.catalog.read().feeds.values().flat_map(|feed| &feed.scans).find(|scan| scan.id == scan_id).cloned()
    }

    /// Returns the last hour of one domain that intersects `bbox`, and its newest frame whatever its age.
    /// The domain is the largest with a frame in that hour, or else the largest.
    pub(super) fn list_frames(&self, bbox: Option<BoundingBox>, now: DateTime<Utc>) -> Vec<Arc<Frame>> {
        let frames = &self.catalog.read().frames;
        let Some(newest_frame) = frames
            .iter()
            .filter(|frame| bbox.is_none_or(|bbox| intersects_domain(bbox, frame.domain)))
            .max_by_key(|frame| (is_in_loop(frame.observed_at, now), frame.domain.cell_count(), frame.observed_at))
        else {
            return Vec::new();
        };
        let recent_frames =
            frames.iter().filter(|frame| frame.domain == newest_frame.domain && is_in_loop(frame.observed_at, now));
        recent_frames.chain([newest_frame]).unique_by(|frame| frame.id).cloned().collect()
    }

    /// Returns the PNG of `tile`.
    pub(super) async fn get_tile(&self, frame_id: &str, tile: Tile) -> ApiResult<Bytes> {
        let frame = frame_id.parse().ok().and_then(|frame_id| self.find_frame(frame_id));
        let frame = frame.ok_or_else(|| ApiError::new(ErrorCode::NotFound, "frameId names no retained frame"))?;
        let cache_key = (frame.id, tile);
        if let Some(png) = self.tile_cache.get(&cache_key) {
            return Ok(png);
        }
        let png = Bytes::from(tokio::task::spawn_blocking(move || frame.render_tile(tile).into_boxed_slice()).await?);
        self.tile_cache.insert(cache_key, png.clone());
        Ok(png)
    }

    fn find_frame(&self, frame_id: Uuid) -> Option<Arc<Frame>> {
        let catalog = self.catalog.read();
        let current_frame = catalog.frames.iter().find(|frame| frame.id == frame_id);
        current_frame.or_else(|| catalog.previous_frames.get(&frame_id).map(|(frame, _)| frame)).cloned()
    }
}

fn build_frames(feeds: &BTreeMap<String, FeedScans>) -> Vec<Arc<Frame>> {
    let all_scans = feeds.values().flat_map(|feed| &feed.scans).cloned().collect_vec();
    let mut frames = Vec::new();
    for feed in feeds.values() {
        let reflectivity_scans = feed.scans.iter().filter(|scan| scan.product == Product::Reflectivity);
        frames.extend(reflectivity_scans.map(|scan| Arc::new(Frame::new(scan, &feed.attribution, &all_scans))));
    }
    frames.sort_by_key(|frame| frame.observed_at);
    frames
}

fn intersects_domain(bbox: BoundingBox, domain: Grid) -> bool {
    let bounds = BoundingBox {
        west: wrap_longitude(domain.west_lng),
        south: domain.south_lat(),
        east: wrap_longitude(domain.east_lng()),
        north: domain.north_lat,
    };
    bbox.to_envelopes().any(|envelope| bounds.to_envelopes().any(|other| envelope.intersects(&other)))
}
