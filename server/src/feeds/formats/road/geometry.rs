//! A record's marker position and simplified line.

use geo::{Haversine, Length, LineString, Point, Simplify};
use serde::Deserialize;
use serde_json::value::RawValue;

use super::{RecordResult, SkipReason};
use crate::geometry::Coordinate;

/// About 55 m, which is small beside the route corridor's 2 km.
const SIMPLIFICATION_TOLERANCE_DEG: f64 = 0.0005;
/// Bounds the recursion depth and the quadratic worst case of the simplification.
const MAX_VERTEX_COUNT: usize = 1_000;
/// A longer line has a wrong vertex, such as a longitude without its sign, and would match unrelated routes.
const MAX_LINE_LENGTH_M: f64 = 1_000_000.0;

#[derive(Debug, Clone, PartialEq)]
pub struct Location {
    pub position: Coordinate,
    pub line: Vec<Coordinate>,
}

#[derive(Deserialize)]
pub struct GeoJsonGeometry<'a> {
    #[serde(rename = "type")]
    geometry_type: String,
    #[serde(borrow)]
    coordinates: &'a RawValue,
}

/// Longitude, latitude and an optional altitude.
type GeoJsonPosition = Vec<f64>;

impl GeoJsonGeometry<'_> {
    /// Joins the parts of a multi-part geometry into one line.
    pub fn read_location(&self) -> RecordResult<Location> {
        let positions = self.list_positions().ok_or_else(|| {
            SkipReason::Unreadable("coordinates are not arrays of numbers that fit the geometry type".to_owned())
        })?;
        let vertices: Vec<_> =
            positions.iter().filter_map(|position| create_coordinate(*position.get(1)?, *position.first()?)).collect();
        let position = *vertices.first().ok_or_else(|| SkipReason::missing("a WGS 84 position"))?;
        Ok(Location { position, line: simplify_line(&vertices) })
    }

    fn list_positions(&self) -> Option<Vec<GeoJsonPosition>> {
        type Line = Vec<GeoJsonPosition>;
        let json = self.coordinates.get();
        match self.geometry_type.as_str() {
            "Point" => Some(vec![serde_json::from_str(json).ok()?]),
            "MultiPoint" | "LineString" => serde_json::from_str(json).ok(),
            "MultiLineString" | "Polygon" => Some(serde_json::from_str::<Vec<Line>>(json).ok()?.concat()),
            "MultiPolygon" => Some(serde_json::from_str::<Vec<Vec<Line>>>(json).ok()?.concat().concat()),
            _ => None,
        }
    }
}

/// Returns `None` for degrees out of range, and for (0, 0), which feeds write for an unknown position.
pub fn create_coordinate(lat: f64, lng: f64) -> Option<Coordinate> {
    Coordinate::from_degrees(lat, lng).ok().filter(|_| (lat, lng) != (0.0, 0.0))
}

/// Returns no vertices if they all coincide, or if the line exceeds `MAX_LINE_LENGTH_M`.
pub fn simplify_line(vertices: &[Coordinate]) -> Vec<Coordinate> {
    let stride = vertices.len().div_ceil(MAX_VERTEX_COUNT).max(1);
    let mut points: Vec<Point> =
        vertices.iter().step_by(stride).chain(vertices.last()).map(|&vertex| vertex.into()).collect();
    points.dedup();
    if points.len() < 2 {
        return Vec::new();
    }
    let line = LineString::from(points).simplify(SIMPLIFICATION_TOLERANCE_DEG);
    if Haversine.length(&line) > MAX_LINE_LENGTH_M {
        return Vec::new();
    }
    line.points().map(Coordinate::from).collect()
}
