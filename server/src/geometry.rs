//! Coordinates, bounding boxes and haversine distances, all valid across longitude 180.

use std::str::FromStr;

use geo::{Distance, Haversine};
use serde::{Deserialize, Serialize};
use utoipa::IntoParams;

/// The mean radius that `geo::Haversine` uses.
pub const EARTH_RADIUS_M: f64 = 6_371_008.8;

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Coordinate {
    pub lat: f64,
    pub lng: f64,
}

impl Coordinate {
    pub fn new(lat: Latitude, lng: Longitude) -> Self {
        Self { lat: lat.0, lng: lng.0 }
    }

    /// Validates untrusted degrees, such as a feed record's.
    pub fn from_degrees(lat: f64, lng: f64) -> Result<Self, GeometryError> {
        Ok(Self::new(lat.try_into()?, lng.try_into()?))
    }

    pub fn measure_distance_m(self, other: Self) -> f64 {
        Haversine.distance(geo::Point::from(self), geo::Point::from(other))
    }
}

impl From<Coordinate> for geo::Point {
    fn from(coordinate: Coordinate) -> Self {
        Self::new(coordinate.lng, coordinate.lat)
    }
}

impl From<geo::Point> for Coordinate {
    fn from(point: geo::Point) -> Self {
        Self { lat: point.y(), lng: point.x() }
    }
}

/// The messages omit the rejected value, because it can be a user's position.
#[derive(Debug, PartialEq, Eq, thiserror::Error)]
pub enum GeometryError {
    #[error("latitude must be between -90 and 90")]
    LatitudeOutOfRange,
    #[error("longitude must be between -180 and 180")]
    LongitudeOutOfRange,
    #[error("expected 4 comma-separated numbers: west,south,east,north")]
    MalformedBoundingBox,
    #[error("south must not exceed north")]
    InvertedLatitudes,
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(try_from = "f64")]
pub struct Latitude(f64);

impl TryFrom<f64> for Latitude {
    type Error = GeometryError;

    fn try_from(degrees: f64) -> Result<Self, GeometryError> {
        (-90.0..=90.0).contains(&degrees).then_some(Self(degrees)).ok_or(GeometryError::LatitudeOutOfRange)
    }
}

#[derive(Debug, Clone, Copy, Deserialize)]
#[serde(try_from = "f64")]
pub struct Longitude(f64);

impl TryFrom<f64> for Longitude {
    type Error = GeometryError;

    fn try_from(degrees: f64) -> Result<Self, GeometryError> {
        (-180.0..=180.0).contains(&degrees).then_some(Self(degrees)).ok_or(GeometryError::LongitudeOutOfRange)
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CoordinateQuery {
    #[param(value_type = f64, minimum = -90, maximum = 90)]
    pub lat: Latitude,
    #[param(value_type = f64, minimum = -180, maximum = 180)]
    pub lng: Longitude,
}

impl From<CoordinateQuery> for Coordinate {
    fn from(query: CoordinateQuery) -> Self {
        Self::new(query.lat, query.lng)
    }
}

/// Wraps `lng` into `-180..180`.
pub fn wrap_longitude(lng: f64) -> f64 {
    (lng + 180.0).rem_euclid(360.0) - 180.0
}

/// A box in degrees, written `west,south,east,north`. `west > east` crosses longitude 180.
#[derive(Debug, Clone, Copy, PartialEq, serde_with::DeserializeFromStr)]
pub struct BoundingBox {
    pub west: f64,
    pub south: f64,
    pub east: f64,
    pub north: f64,
}

impl BoundingBox {
    /// Returns the smallest box that contains every point within `radius_m` of `center`.
    pub fn from_circle(center: Coordinate, radius_m: f64) -> Self {
        let radius_rad = radius_m / EARTH_RADIUS_M;
        let south = center.lat - radius_rad.to_degrees();
        let north = center.lat + radius_rad.to_degrees();
        let contains_pole = south <= -90.0 || north >= 90.0;
        if contains_pole {
            return Self { west: -180.0, south: south.max(-90.0), east: 180.0, north: north.min(90.0) };
        }
        let half_width = (radius_rad.sin() / center.lat.to_radians().cos()).asin().to_degrees();
        let west = wrap_longitude(center.lng - half_width);
        let east = wrap_longitude(center.lng + half_width);
        Self { west, south, east, north }
    }

    pub fn crosses_antimeridian(self) -> bool {
        self.west > self.east
    }

    pub fn contains(self, coordinate: Coordinate) -> bool {
        self.split_at_antimeridian().any(|part| {
            (part.south..=part.north).contains(&coordinate.lat) && (part.west..=part.east).contains(&coordinate.lng)
        })
    }

    /// Returns one or two boxes that cover the same area, each with `west <= east`.
    pub fn split_at_antimeridian(self) -> impl Iterator<Item = Self> {
        let parts = if self.crosses_antimeridian() {
            [Some(Self { east: 180.0, ..self }), Some(Self { west: -180.0, ..self })]
        } else {
            [Some(self), None]
        };
        parts.into_iter().flatten()
    }

    /// Returns the envelopes that query an R-tree of `[lng, lat]` points for this box.
    pub fn to_envelopes(self) -> impl Iterator<Item = rstar::AABB<[f64; 2]>> {
        self.split_at_antimeridian()
            .map(|part| rstar::AABB::from_corners([part.west, part.south], [part.east, part.north]))
    }
}

impl FromStr for BoundingBox {
    type Err = GeometryError;

    fn from_str(text: &str) -> Result<Self, GeometryError> {
        let numbers: Result<Vec<f64>, _> = text.split(',').map(|number| number.trim().parse()).collect();
        let Ok(&[west, south, east, north]) = numbers.as_deref() else {
            return Err(GeometryError::MalformedBoundingBox);
        };
        Coordinate::from_degrees(south, west)?;
        Coordinate::from_degrees(north, east)?;
        if south > north {
            return Err(GeometryError::InvertedLatitudes);
        }
        Ok(Self { west, south, east, north })
    }
}

#[cfg(test)]
mod tests {
    use geo::Destination;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn measures_distance_across_antimeridian() {
        let distance_m = Coordinate { lat: 0.0, lng: 179.5 }.measure_distance_m(Coordinate { lat: 0.0, lng: -179.5 });

        assert_eq!(distance_m.round(), 111_195.0);
    }

    #[test]
    fn parses_bounding_box_with_spaces() {
        assert_eq!("-88, 41, -87, 42".parse(), Ok(BoundingBox { west: -88.0, south: 41.0, east: -87.0, north: 42.0 }));
    }

    #[test]
    fn rejects_bounding_box_with_three_numbers() {
        assert_eq!("1,2,3".parse::<BoundingBox>(), Err(GeometryError::MalformedBoundingBox));
    }

    #[test]
    fn rejects_bounding_box_with_nan() {
        assert_eq!("NaN,2,3,4".parse::<BoundingBox>(), Err(GeometryError::LongitudeOutOfRange));
    }

    #[test]
    fn rejects_bounding_box_with_south_above_north() {
        assert_eq!("1,5,3,4".parse::<BoundingBox>(), Err(GeometryError::InvertedLatitudes));
    }

    #[test]
    fn box_across_antimeridian_excludes_prime_meridian() {
        let bbox: BoundingBox = "170,-10,-170,10".parse().unwrap();

        assert!(bbox.contains(Coordinate { lat: 0.0, lng: -175.0 }));
        assert!(!bbox.contains(Coordinate { lat: 0.0, lng: 0.0 }));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn circle_box_contains_every_point_within_radius(
            lat in -89.9..89.9, lng in -180.0..180.0, bearing in 0.0..360.0, radius_m in 1.0..2_000_000.0,
        ) {
            let center = Coordinate { lat, lng };
            let point = Haversine.destination(geo::Point::from(center), bearing, radius_m * 0.999);

            prop_assert!(BoundingBox::from_circle(center, radius_m).contains(point.into()));
        }
    }
}
