//! The bundled US boundaries: the outline, which limits alerts and road conditions, and the counties.

pub mod geojson;

use std::collections::HashMap;
use std::sync::LazyLock;

use flate2::read::GzDecoder;
use geo::indexed::IntervalTreeMultiPolygon;
use geo::{Intersects, Line, LinesIter, MultiPolygon, Point, Rect};
use rstar::{AABB, RTree};
use serde::de::DeserializeOwned;

use self::geojson::Boundary;
use crate::geometry::{BoundingBox, Coordinate};

static OUTLINE: LazyLock<Boundary> = LazyLock::new(|| decode_json(include_bytes!("../../data/us-outline.json.gz")));
static OUTLINE_INTERIOR: LazyLock<IntervalTreeMultiPolygon<f64>> =
    LazyLock::new(|| IntervalTreeMultiPolygon::new(&OUTLINE.0));
static OUTLINE_EDGES: LazyLock<RTree<Line>> = LazyLock::new(|| RTree::bulk_load(OUTLINE.0.lines_iter().collect()));
static COUNTIES: LazyLock<HashMap<String, Boundary>> =
    LazyLock::new(|| decode_json(include_bytes!("../../data/counties.json.gz")));

/// Whether `coordinate` is in one of the 50 states or DC, coastal waters included.
pub fn is_in_us(coordinate: Coordinate) -> bool {
    OUTLINE_INTERIOR.intersects(&Point::from(coordinate))
}

pub fn intersects_us(bbox: BoundingBox) -> bool {
    // A box that no edge of the outline touches is wholly inside or wholly outside, like its corner.
    is_in_us(Coordinate { lat: bbox.south, lng: bbox.west }) || bbox.split_at_antimeridian().any(touches_outline_edge)
}

/// Returns the boundary of the county with the five-digit `fips_code`.
pub fn find_county(fips_code: &str) -> Option<&'static MultiPolygon> {
    COUNTIES.get(fips_code).map(|boundary| &boundary.0)
}

fn touches_outline_edge(bbox: BoundingBox) -> bool {
    let (south_west, north_east) = (Point::new(bbox.west, bbox.south), Point::new(bbox.east, bbox.north));
    OUTLINE_EDGES
        .locate_in_envelope_intersecting(AABB::from_corners(south_west, north_east))
        .any(|edge| edge.intersects(&Rect::new(south_west, north_east)))
}

fn decode_json<T: DeserializeOwned>(gzip_bytes: &[u8]) -> T {
    let text = std::io::read_to_string(GzDecoder::new(gzip_bytes)).expect("bundled boundaries are gzipped text");
    serde_json::from_str(&text).expect("bundled boundaries are valid GeoJSON")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn separates_cities_across_border_river() {
        let laredo = Coordinate { lat: 27.506, lng: -99.507 };
        let nuevo_laredo = Coordinate { lat: 27.494, lng: -99.507 };

        assert!(is_in_us(laredo));
        assert!(!is_in_us(nuevo_laredo));
    }

    #[test]
    fn includes_bridge_over_coastal_water() {
        let sunshine_skyway = Coordinate { lat: 27.62, lng: -82.655 };

        assert!(is_in_us(sunshine_skyway));
    }

    #[test]
    fn includes_hawaii() {
        assert!(is_in_us(Coordinate { lat: 19.64, lng: -155.99 }));
    }

    #[test]
    fn excludes_puerto_rico() {
        assert!(!is_in_us(Coordinate { lat: 18.42, lng: -66.06 }));
    }

    #[test]
    fn intersects_box_inside_outline() {
        assert!(intersects_us("-99,38,-98,39".parse().unwrap()));
    }

    #[test]
    fn intersects_box_that_encloses_hawaii() {
        assert!(intersects_us("-162,17,-153,24".parse().unwrap()));
    }

    #[test]
    fn intersects_box_across_antimeridian_at_aleutians() {
        assert!(intersects_us("178,48,-178,55".parse().unwrap()));
    }

    #[test]
    fn does_not_intersect_box_across_antimeridian_in_open_ocean() {
        assert!(!intersects_us("170,35,-170,45".parse().unwrap()));
    }

    #[test]
    fn does_not_intersect_box_around_toronto() {
        assert!(!intersects_us("-79.7,43.6,-79.2,43.9".parse().unwrap()));
    }
}
