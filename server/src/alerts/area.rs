//! Where an alert applies, and the outline that the app draws for it.

use std::collections::BTreeMap;

use geo::{Area, BooleanOps, CoordsIter, LineString, MultiPolygon, Polygon, Simplify, unary_union};
use serde::{Deserialize, Serialize};

use super::message::AlertMessage;
use super::schema::AlertArea;
use crate::coverage;

/// About 8 KB of JSON.
const MAX_POSITION_COUNT: usize = 500;
const INITIAL_TOLERANCE_DEG: f64 = 0.002;
const TOLERANCE_GROWTH_FACTOR: f64 = 1.5;
/// About 5 km². A smaller hole is a gap between the rounded boundaries of adjacent zones.
const MIN_HOLE_AREA_DEG2: f64 = 0.0005;

/// One feed's zone boundaries, by UGC code.
#[derive(Debug, Serialize, Deserialize)]
pub struct ZoneBoundaries(pub BTreeMap<String, MultiPolygon>);

/// Returns the polygon of `message`, else its zones, else its counties.
pub(super) fn resolve_shapes<'a>(
    message: &'a AlertMessage,
    zone_feeds: &[&'a ZoneBoundaries],
) -> Vec<&'a MultiPolygon> {
    if let Some(polygon) = &message.polygon {
        return vec![polygon];
    }
    let find_zone = |code: &String| zone_feeds.iter().find_map(|zones| zones.0.get(code));
    let mut shapes: Vec<&MultiPolygon> = message.zone_codes.iter().filter_map(find_zone).collect();
    // One unknown zone is enough to add the counties: otherwise the drivers in that zone would see no alert.
    if shapes.is_empty() || shapes.len() < message.zone_codes.len() {
        for code in &message.county_codes {
            shapes.extend(coverage::find_county(code));
        }
    }
    shapes
}

/// Merges `shapes` into one outline of at most `MAX_POSITION_COUNT` positions.
pub(super) fn build_alert_area(shapes: &[&MultiPolygon]) -> Option<AlertArea> {
    // Published shapes often cross themselves. A union with nothing repairs and orients them, as `unary_union` needs.
    let repaired_shapes: Vec<MultiPolygon> = shapes.iter().map(|shape| shape.union(&MultiPolygon::empty())).collect();
    let merged_shape = unary_union(&repaired_shapes);

    let mut outline = remove_small_rings(&merged_shape, 0.0);
    let mut tolerance_deg = INITIAL_TOLERANCE_DEG;
    while outline.coords_count() > MAX_POSITION_COUNT {
        outline = remove_small_rings(&merged_shape, 4.0 * tolerance_deg.powi(2)).simplify(tolerance_deg);
        tolerance_deg *= TOLERANCE_GROWTH_FACTOR;
    }

    let coordinates: Vec<_> = outline.iter().map(|polygon| polygon.rings().map(round_ring).collect()).collect();
    (!coordinates.is_empty()).then_some(AlertArea::MultiPolygon { coordinates })
}

/// Removes the islands and holes under `min_area_deg2`, which simplification alone would keep as triangles.
fn remove_small_rings(shape: &MultiPolygon, min_area_deg2: f64) -> MultiPolygon {
    let measure_area = |ring: &LineString| Polygon::new(ring.clone(), Vec::new()).unsigned_area();
    let min_hole_area_deg2 = min_area_deg2.max(MIN_HOLE_AREA_DEG2);
    let remove_small_holes = |polygon: &Polygon| {
        let holes =
            polygon.interiors().iter().filter(|hole| measure_area(hole) >= min_hole_area_deg2).cloned().collect();
        Polygon::new(polygon.exterior().clone(), holes)
    };
    shape.iter().filter(|polygon| measure_area(polygon.exterior()) >= min_area_deg2).map(remove_small_holes).collect()
}

fn round_ring(ring: &LineString) -> Vec<[f64; 2]> {
    ring.coords().map(|position| [position.x, position.y].map(|degrees| (degrees * 1e4).round() / 1e4)).collect()
}
