//! The geometry of a forecast grid: from a coordinate to the index of the nearest point.

use std::f64::consts::FRAC_PI_4;

use serde::{Deserialize, Serialize};

use crate::geometry::{Coordinate, EARTH_RADIUS_M, wrap_longitude};

/// Points are stored row by row, west to east.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Grid {
    pub column_count: usize,
    pub row_count: usize,
    pub projection: Projection,
    /// The projected position of the first point.
    pub origin: [f64; 2],
    /// The projected distance between columns and between rows. The latter is negative when rows run north to south.
    pub spacing: [f64; 2],
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub enum Projection {
    /// Positions are longitude and latitude in degrees.
    Geographic,
    /// Positions are in metres.
    Lambert(LambertProjection),
}

/// A Lambert conformal projection of a sphere on a tangent cone.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct LambertProjection {
    central_lng: f64,
    cone_constant: f64,
    /// The projected distance from the cone's apex to the equator.
    equator_radius_m: f64,
    has_grid_relative_wind: bool,
}

impl LambertProjection {
    pub fn new(tangent_point: Coordinate, earth_radius_m: f64, has_grid_relative_wind: bool) -> Self {
        let (cone_constant, cos_lat) = tangent_point.lat.to_radians().sin_cos();
        let tangent_radius_m = earth_radius_m * cos_lat / cone_constant;
        let equator_radius_m = tangent_radius_m * compute_conformal_factor(tangent_point.lat).powf(cone_constant);
        Self { central_lng: tangent_point.lng, cone_constant, equator_radius_m, has_grid_relative_wind }
    }

    pub fn project_coordinate(&self, coordinate: Coordinate) -> [f64; 2] {
        let radius_m = self.equator_radius_m / compute_conformal_factor(coordinate.lat).powf(self.cone_constant);
        let (sin_angle, cos_angle) = self.compute_convergence_deg(coordinate.lng).to_radians().sin_cos();
        [radius_m * sin_angle, -radius_m * cos_angle]
    }

    /// Returns the clockwise angle from true north to the grid's y axis.
    fn compute_convergence_deg(&self, lng: f64) -> f64 {
        self.cone_constant * wrap_longitude(lng - self.central_lng)
    }
}

fn compute_conformal_factor(lat: f64) -> f64 {
    (FRAC_PI_4 + lat.to_radians() / 2.0).tan()
}

impl Grid {
    pub fn count_points(&self) -> usize {
        self.column_count * self.row_count
    }

    /// Returns the distance between columns at latitude `lat`.
    pub fn measure_column_spacing_m(&self, lat: f64) -> f64 {
        match self.projection {
            Projection::Geographic => self.spacing[0].to_radians() * EARTH_RADIUS_M * lat.to_radians().cos(),
            Projection::Lambert(_) => self.spacing[0],
        }
    }

    /// Returns `None` when `coordinate` is more than half a spacing outside the grid.
    pub fn find_nearest_index(&self, coordinate: Coordinate) -> Option<usize> {
        let [column_spacing, row_spacing] = self.spacing;
        let west_edge = self.origin[0] - column_spacing / 2.0;
        let first_row_edge = self.origin[1] - row_spacing / 2.0;
        let (x_offset, y) = match self.projection {
            Projection::Geographic => ((coordinate.lng - west_edge).rem_euclid(360.0), coordinate.lat),
            Projection::Lambert(lambert) => {
                let [x, y] = lambert.project_coordinate(coordinate);
                (x - west_edge, y)
            }
        };
        let column = x_offset / column_spacing;
        let row = (y - first_row_edge) / row_spacing;
        let is_inside =
            (0.0..self.column_count as f64).contains(&column) && (0.0..self.row_count as f64).contains(&row);
        is_inside.then(|| row as usize * self.column_count + column as usize)
    }

    /// Converts a stored wind direction at longitude `lng` to degrees from true north.
    pub fn rotate_to_true_north(&self, wind_deg: f32, lng: f64) -> f32 {
        match self.projection {
            Projection::Lambert(lambert) if lambert.has_grid_relative_wind => {
                (wind_deg + lambert.compute_convergence_deg(lng) as f32).rem_euclid(360.0)
            }
            _ => wind_deg,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const GLOBAL_GRID: Grid = Grid {
        column_count: 360,
        row_count: 181,
        projection: Projection::Geographic,
        origin: [0.0, 90.0],
        spacing: [1.0, -1.0],
    };
    const REGIONAL_GRID: Grid =
        Grid { column_count: 21, row_count: 11, origin: [350.0, 40.0], spacing: [1.0, 1.0], ..GLOBAL_GRID };
    const SEATTLE: Coordinate = Coordinate { lat: 47.6062, lng: -122.3321 };

    fn create_hrrr_grid() -> Grid {
        let lambert = LambertProjection::new(Coordinate { lat: 38.5, lng: -97.5 }, 6_371_229.0, true);
        let origin = lambert.project_coordinate(Coordinate { lat: 21.138123, lng: -122.719528 });
        let projection = Projection::Lambert(lambert);
        Grid { column_count: 1799, row_count: 1059, projection, origin, spacing: [3000.0, 3000.0] }
    }

    #[test]
    fn wraps_to_first_column_west_of_prime_meridian() {
        assert_eq!(GLOBAL_GRID.find_nearest_index(Coordinate { lat: 51.4, lng: -0.1 }), Some(39 * 360));
    }

    #[test]
    fn finds_same_column_on_both_sides_of_antimeridian() {
        assert_eq!(GLOBAL_GRID.find_nearest_index(Coordinate { lat: 90.0, lng: 179.9 }), Some(180));
        assert_eq!(GLOBAL_GRID.find_nearest_index(Coordinate { lat: 90.0, lng: -180.0 }), Some(180));
    }

    #[test]
    fn finds_index_in_south_to_north_grid_across_prime_meridian() {
        assert_eq!(REGIONAL_GRID.find_nearest_index(Coordinate { lat: 42.4, lng: 2.6 }), Some(2 * 21 + 13));
    }

    #[test]
    fn finds_no_index_outside_regional_grid() {
        for (lat, lng) in [(39.4, 0.0), (50.6, 0.0), (45.0, -10.6), (45.0, 10.6)] {
            assert_eq!(REGIONAL_GRID.find_nearest_index(Coordinate { lat, lng }), None);
        }
    }

    #[test]
    fn finds_index_in_lambert_grid() {
        assert_eq!(create_hrrr_grid().find_nearest_index(SEATTLE), Some(952 * 1799 + 278));
    }

    #[test]
    fn finds_no_index_outside_lambert_grid() {
        for (lat, lng) in [(21.3, -157.9), (61.2, -149.9), (90.0, 0.0), (-90.0, -97.5)] {
            assert_eq!(create_hrrr_grid().find_nearest_index(Coordinate { lat, lng }), None);
        }
    }

    #[test]
    fn rotates_lambert_wind_to_true_north() {
        assert_eq!(create_hrrr_grid().rotate_to_true_north(10.0, SEATTLE.lng).round(), 355.0);
    }
}
