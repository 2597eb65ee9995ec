use geo::{Bearing, Destination, Haversine, Point};

use crate::geometry::{Coordinate, EARTH_RADIUS_M};

/// The great-circle arc from an origin to a destination.
pub struct GuideLine {
    pub length_m: f64,
    origin: Point,
    initial_bearing_deg: f64,
}

/// Where a coordinate lies relative to a `GuideLine`.
pub struct Projection {
    /// From the origin to the line's nearest point.
    pub along_line_m: f64,
    pub distance_from_line_m: f64,
    pub distance_from_origin_m: f64,
}

impl GuideLine {
    pub fn new(origin: Coordinate, destination: Coordinate) -> Self {
        Self {
            length_m: origin.measure_distance_m(destination),
            origin: origin.into(),
            initial_bearing_deg: Haversine.bearing(origin.into(), destination.into()),
        }
    }

    /// Returns evenly spaced points at most `max_spacing_m` apart, both ends included, each with its distance from
    /// the origin.
    pub fn sample_points(&self, max_spacing_m: f64) -> impl Iterator<Item = (f64, Coordinate)> {
        let interval_count = (self.length_m / max_spacing_m).ceil().max(1.0);
        (0..=interval_count as u32).map(move |index| {
            let distance_m = self.length_m * f64::from(index) / interval_count;
            (distance_m, Haversine.destination(self.origin, self.initial_bearing_deg, distance_m).into())
        })
    }

    pub fn project_coordinate(&self, coordinate: Coordinate) -> Projection {
        let distance_from_origin_m = coordinate.measure_distance_m(self.origin.into());
        let arc_rad = distance_from_origin_m / EARTH_RADIUS_M;
        let offset_rad = (Haversine.bearing(self.origin, coordinate.into()) - self.initial_bearing_deg).to_radians();
        // The legs of the spherical right triangle between the origin, `coordinate` and the whole great circle.
        let along_track_m = (arc_rad.sin() * offset_rad.cos()).atan2(arc_rad.cos()) * EARTH_RADIUS_M;
        let cross_track_m = (arc_rad.sin() * offset_rad.sin()).asin() * EARTH_RADIUS_M;

        let along_line_m = along_track_m.clamp(0.0, self.length_m);
        let distance_from_line_m = (along_track_m - along_line_m).hypot(cross_track_m);
        Projection { along_line_m, distance_from_line_m, distance_from_origin_m }
    }
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn generate_coordinate() -> impl Strategy<Value = Coordinate> {
        (-89.0..89.0, -180.0..180.0).prop_map(|(lat, lng)| Coordinate { lat, lng })
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn last_sample_is_destination(origin in generate_coordinate(), destination in generate_coordinate()) {
            let (_, last_sample) = GuideLine::new(origin, destination).sample_points(1e6).last().unwrap();

            prop_assert!(last_sample.measure_distance_m(destination) < 1.0);
        }

        #[test]
        fn samples_project_onto_themselves(origin in generate_coordinate(), destination in generate_coordinate()) {
            let line = GuideLine::new(origin, destination);

            for (distance_m, coordinate) in line.sample_points(1e6) {
                let projection = line.project_coordinate(coordinate);
                prop_assert!((projection.along_line_m - distance_m).hypot(projection.distance_from_line_m) < 1.0);
            }
        }
    }
}
