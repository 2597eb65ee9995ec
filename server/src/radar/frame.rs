//! Combines scans into frames.

use std::sync::Arc;

use ambermile_radar::{Grid, Layer, Tile, render_tile};
use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;
use uuid::Uuid;

use super::{Product, Scan};

/// The most time between a reflectivity scan and the precipitation type that colours it.
const MAX_PRODUCT_OFFSET: TimeDelta = TimeDelta::minutes(5);
/// The most time between a frame and the scan that it shows of another domain.
const MAX_DOMAIN_OFFSET: TimeDelta = TimeDelta::minutes(10);

/// One step of a domain's loop. Its tiles also show the other domains at about that time.
pub struct Frame {
    /// Derived from the ids of the scans, so it is the same on every instance, and its tiles never change.
    pub id: Uuid,
    pub observed_at: DateTime<Utc>,
    pub domain: Grid,
    pub attribution: String,
    pairs: Vec<ScanPair>,
}

struct ScanPair {
    reflectivity: Arc<Scan>,
    precipitation_type: Option<Arc<Scan>>,
}

impl Frame {
    /// Creates the frame of `reflectivity`, which is one of `all_scans`.
    pub fn new(reflectivity: &Scan, attribution: &str, all_scans: &[Arc<Scan>]) -> Self {
        let observed_at = reflectivity.observed_at;
        let domains = list_domains(all_scans).into_iter();
        let pairs = domains.filter_map(|domain| find_pair(all_scans, domain, observed_at)).collect_vec();
        let scans = pairs.iter().flat_map(|pair| pair.precipitation_type.iter().chain([&pair.reflectivity]));
        let id = Uuid::new_v5(&Uuid::nil(), &scans.flat_map(|scan| scan.id.into_bytes()).collect_vec());
        Self { id, observed_at, domain: reflectivity.raster.grid(), attribution: attribution.to_owned(), pairs }
    }

    pub fn render_tile(&self, tile: Tile) -> Vec<u8> {
        let layers = self.pairs.iter().map(|pair| Layer {
            reflectivity: &pair.reflectivity.raster,
            precipitation_type: pair.precipitation_type.as_ref().map(|scan| &scan.raster),
        });
        render_tile(&layers.collect_vec(), tile)
    }
}

fn list_domains(scans: &[Arc<Scan>]) -> Vec<Grid> {
    let mut domains = Vec::new();
    for scan in scans {
        if !domains.contains(&scan.raster.grid()) {
            domains.push(scan.raster.grid());
        }
    }
    domains
}

fn find_pair(scans: &[Arc<Scan>], domain: Grid, time: DateTime<Utc>) -> Option<ScanPair> {
    let find_nearest_scan = |product: Product, time: DateTime<Utc>, max_offset: TimeDelta| {
        let get_offset = |scan: &&Arc<Scan>| (scan.observed_at - time).abs();
        let candidates = scans.iter().filter(|scan| scan.product == product && scan.raster.grid() == domain);
        candidates.min_by_key(get_offset).filter(|scan| get_offset(scan) <= max_offset).cloned()
    };
    let reflectivity = find_nearest_scan(Product::Reflectivity, time, MAX_DOMAIN_OFFSET)?;
    let precipitation_type =
        find_nearest_scan(Product::PrecipitationType, reflectivity.observed_at, MAX_PRODUCT_OFFSET);
    Some(ScanPair { reflectivity, precipitation_type })
}
