//! Converts GRIB2 grid templates 3.0 and 3.30.

use grib_reader::{GridDefinition, LambertConformalGrid, ProjectedGridCore};

use crate::feeds::formats::grib::convert_microdegrees;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::geometry::{Coordinate, wrap_longitude};
use crate::weather::grid::{Grid, LambertProjection, Projection};

/// HRRR has 1.9 million points.
const MAX_POINT_COUNT: usize = 2_000_000;
const SCAN_NORTH_TO_SOUTH: u8 = 0;
const SCAN_SOUTH_TO_NORTH: u8 = 64;
const GRID_RELATIVE_WIND_FLAG: u8 = 0x08;

pub fn convert_grid(definition: &GridDefinition) -> FeedResult<Grid> {
    let (projection, origin, [column_spacing, row_spacing]) = match definition {
        GridDefinition::LatLon(grid) => {
            let origin = [grid.lon_first, grid.lat_first].map(convert_microdegrees);
            (Projection::Geographic, origin, [grid.di, grid.dj].map(convert_microdegrees))
        }
        GridDefinition::LambertConformal(grid) => {
            let lambert = convert_lambert_projection(grid)?;
            let origin = lambert.project_coordinate(convert_coordinate(grid.core.lat_first, grid.core.lon_first));
            let spacing_m = [grid.core.dx, grid.core.dy].map(|spacing_mm| f64::from(spacing_mm) / 1000.0);
            (Projection::Lambert(lambert), origin, spacing_m)
        }
        _ => {
            let number = definition.template_number();
            return Err(FeedError::malformed(format!("grid template 3.{number} is unsupported; expected 3.0 or 3.30")));
        }
    };
    let spacing = match definition.scanning_mode() {
        Some(SCAN_NORTH_TO_SOUTH) => [column_spacing, -row_spacing],
        Some(SCAN_SOUTH_TO_NORTH) => [column_spacing, row_spacing],
        _ => return Err(FeedError::malformed("scanning mode is unsupported; expected 0 or 64")),
    };
    let (column_count, row_count) = definition.shape();
    let grid = Grid { column_count, row_count, projection, origin, spacing };
    if grid.count_points() == 0 || spacing.contains(&0.0) {
        return Err(FeedError::malformed("grid has no points or no spacing"));
    }
    if grid.count_points() > MAX_POINT_COUNT {
        let message = format!("grid of {column_count} x {row_count} points exceeds {MAX_POINT_COUNT} points");
        return Err(FeedError::new(FeedErrorCode::TooLarge, message));
    }
    Ok(grid)
}

fn convert_lambert_projection(grid: &LambertConformalGrid) -> FeedResult<LambertProjection> {
    if grid.latin1 != grid.latin2 {
        return Err(FeedError::malformed("a Lambert grid with two standard parallels is unsupported"));
    }
    let has_grid_relative_wind = grid.core.resolution_and_component_flags & GRID_RELATIVE_WIND_FLAG != 0;
    let tangent_point = convert_coordinate(grid.latin1, grid.lon_v);
    Ok(LambertProjection::new(tangent_point, read_earth_radius_m(&grid.core)?, has_grid_relative_wind))
}

/// Follows GRIB2 code table 3.2.
fn read_earth_radius_m(grid: &ProjectedGridCore) -> FeedResult<f64> {
    match grid.shape_of_earth {
        0 => Ok(6_367_470.0),
        1 => Ok(f64::from(grid.scaled_value_radius) / 10_f64.powi(grid.scale_factor_radius.into())),
        6 => Ok(6_371_229.0),
        shape => Err(FeedError::malformed(format!("earth shape {shape} is unsupported; expected 0, 1 or 6"))),
    }
}

fn convert_coordinate(lat_microdegrees: i32, lng_microdegrees: i32) -> Coordinate {
    Coordinate {
        lat: convert_microdegrees(lat_microdegrees),
        lng: wrap_longitude(convert_microdegrees(lng_microdegrees)),
    }
}
