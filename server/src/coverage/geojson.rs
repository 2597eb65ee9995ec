use geo::{Coord, LineString, MultiPolygon, Point, Polygon};
use itertools::Itertools;
use serde::Deserialize;

use crate::geometry::Coordinate;

/// The polygons of a GeoJSON Polygon, MultiPolygon or GeometryCollection of those. It has at least one.
#[derive(Deserialize)]
#[serde(try_from = "Geometry")]
pub struct Boundary(pub MultiPolygon);

#[derive(Deserialize)]
#[serde(tag = "type")]
enum Geometry {
    Polygon {
        coordinates: Vec<Vec<Position>>,
    },
    MultiPolygon {
        coordinates: Vec<Vec<Vec<Position>>>,
    },
    #[serde(rename = "GeometryCollection")]
    Collection {
        geometries: Vec<Geometry>,
    },
}

#[derive(Deserialize)]
#[serde(try_from = "Vec<f64>")]
struct Position(Coord);

impl TryFrom<Vec<f64>> for Position {
    type Error = anyhow::Error;

    fn try_from(numbers: Vec<f64>) -> anyhow::Result<Self> {
        let [lng, lat, ..] = numbers[..] else {
            anyhow::bail!("position needs a longitude and a latitude");
        };
        Ok(Self(Point::from(Coordinate::from_degrees(lat, lng)?).into()))
    }
}

impl TryFrom<Geometry> for Boundary {
    type Error = anyhow::Error;

    fn try_from(geometry: Geometry) -> anyhow::Result<Self> {
        let polygons = collect_polygons(geometry);
        anyhow::ensure!(!polygons.is_empty(), "geometry has no ring of 3 or more positions");
        Ok(Self(MultiPolygon::new(polygons)))
    }
}

fn collect_polygons(geometry: Geometry) -> Vec<Polygon> {
    match geometry {
        Geometry::Polygon { coordinates } => build_polygon(coordinates).into_iter().collect(),
        Geometry::MultiPolygon { coordinates } => coordinates.into_iter().filter_map(build_polygon).collect(),
        Geometry::Collection { geometries } => geometries.into_iter().flat_map(collect_polygons).collect(),
    }
}

fn build_polygon(rings: Vec<Vec<Position>>) -> Option<Polygon> {
    let mut rings = rings.into_iter().map(build_ring);
    let exterior = rings.next().filter(|exterior| exterior.coords().count() >= 3)?;
    Some(Polygon::new(exterior, rings.collect()))
}

fn build_ring(positions: Vec<Position>) -> LineString {
    positions.into_iter().map(|position| position.0).dedup().collect()
}
