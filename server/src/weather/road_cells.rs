//! Builds the response of `GET /roadConditions`. A cell is a Web Mercator tile, so it does not move with the viewport.

use std::collections::BTreeSet;
use std::f64::consts::TAU;
use std::iter;
use std::ops::Range;

use chrono::{DateTime, Utc};
use itertools::{Itertools, iproduct};

use super::WeatherData;
use super::point::PointWeather;
use super::schema::{RoadCell, RoadCellList};
use super::snapshot::join_attributions;
use super::window::{DRIVING_WINDOW_S, Window};
use crate::coverage::intersects_us;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::geometry::{BoundingBox, Coordinate, EARTH_RADIUS_M};

const MIN_ZOOM: f64 = 8.0;
const MAX_ZOOM: f64 = 24.0;
/// A phone's viewport has the area of about 20 tiles of the next zoom level. Above this area, larger tiles are used.
const MAX_VIEWPORT_AREA_TILES: f64 = 64.0;
const MIN_TILE_LEVEL: u32 = 7;
/// At `MIN_ZOOM` these are 0.23° apart, so they reach every point of a 0.25° grid.
const LATTICE_FRACTIONS: [f64; 3] = [1.0 / 6.0, 0.5, 5.0 / 6.0];

/// The tiles of one zoom level.
#[derive(Clone, Copy)]
pub struct TileGrid {
    level: u32,
}

impl TileGrid {
    pub fn from_viewport(viewport: BoundingBox, zoom: f64) -> ApiResult<Self> {
        if !(MIN_ZOOM..=MAX_ZOOM).contains(&zoom) {
            let message = format!("zoom must be between {MIN_ZOOM} and {MAX_ZOOM}");
            return Err(ApiError::new(ErrorCode::InvalidRequest, message));
        }
        let mut grids = (MIN_TILE_LEVEL..=zoom as u32 + 1).rev().map(|level| Self { level });
        grids.find(|grid| grid.measure_area_tiles(viewport) <= MAX_VIEWPORT_AREA_TILES).ok_or_else(|| {
            let message = format!("bbox exceeds {MAX_VIEWPORT_AREA_TILES} tiles of zoom {MIN_TILE_LEVEL}");
            ApiError::new(ErrorCode::InvalidRequest, message)
        })
    }

    fn count_tiles_per_axis(self) -> f64 {
        f64::from(1_u32 << self.level)
    }

    /// Returns the fractional columns and rows of `bbox`, which must not cross longitude 180.
    fn project_bbox(self, bbox: BoundingBox) -> [Range<f64>; 2] {
        let size = self.count_tiles_per_axis();
        let project_lng = |lng: f64| (lng / 360.0 + 0.5) * size;
        let project_lat = |lat: f64| (0.5 - lat.to_radians().tan().asinh() / TAU).clamp(0.0, 1.0) * size;
        [project_lng(bbox.west)..project_lng(bbox.east), project_lat(bbox.north)..project_lat(bbox.south)]
    }

    /// A side counts as at least one tile, so that a long and thin viewport is limited too.
    fn measure_area_tiles(self, viewport: BoundingBox) -> f64 {
        let parts = viewport.split_at_antimeridian().map(|part| self.project_bbox(part));
        parts.map(|[columns, rows]| (columns.end - columns.start).max(1.0) * (rows.end - rows.start).max(1.0)).sum()
    }

    /// Lists the column and row of each tile that `viewport` overlaps.
    fn list_tiles(self, viewport: BoundingBox) -> impl Iterator<Item = (u32, u32)> {
        viewport.split_at_antimeridian().flat_map(move |part| {
            let [columns, rows] = self.project_bbox(part).map(|range| range.start as u32..range.end.ceil() as u32);
            iproduct!(columns, rows)
        })
    }

    fn get_tile_bbox(self, column: u32, row: u32) -> BoundingBox {
        let size = self.count_tiles_per_axis();
        let get_lng = |column: u32| (f64::from(column) / size - 0.5) * 360.0;
        let get_lat = |row: u32| ((0.5 - f64::from(row) / size) * TAU).sinh().atan().to_degrees();
        BoundingBox { west: get_lng(column), south: get_lat(row + 1), east: get_lng(column + 1), north: get_lat(row) }
    }
}

pub fn build_cell_list(data: &WeatherData, grid: TileGrid, viewport: BoundingBox, now: DateTime<Utc>) -> RoadCellList {
    let window = Window::new(now, DRIVING_WINDOW_S);
    let mut cells = Vec::new();
    let mut attributions = BTreeSet::new();
    let mut run_times = BTreeSet::new();
    for (column, row) in grid.list_tiles(viewport) {
        let bbox = grid.get_tile_bbox(column, row);
        if !intersects_us(bbox) {
            continue;
        }
        let mut conditions = Vec::new();
        let mut has_forecast = true;
        for point in sample_cell(data, bbox, now) {
            let weather = point.evaluate_window(window);
            conditions.extend(weather.summary.list_road_conditions());
            has_forecast &= weather.summary.has_all_road_inputs();
            attributions.extend(point.station.map(|station| station.attribution));
            attributions.extend(weather.run.map(|run| run.attribution.as_str()));
            run_times.extend(weather.run.map(|run| run.run_at));
        }
        let center = interpolate_coordinate(bbox, 0.5, 0.5);
        cells.push(RoadCell {
            cell_id: format!("{}/{column}/{row}", grid.level),
            lat: center.lat,
            lng: center.lng,
            bbox: [bbox.west, bbox.south, bbox.east, bbox.north],
            conditions: conditions.into_iter().sorted_unstable().dedup().collect(),
            has_forecast,
        });
    }
    RoadCellList { cells, attribution: join_attributions(attributions), updated_at: run_times.first().copied() }
}

/// Samples the centre of a cell with its nearest station. A cell that is larger than the finest grid's spacing is also
/// sampled at the other 8 points of a 3 x 3 lattice.
fn sample_cell(data: &WeatherData, bbox: BoundingBox, now: DateTime<Utc>) -> impl Iterator<Item = PointWeather<'_>> {
    let center = data.locate(interpolate_coordinate(bbox, 0.5, 0.5), now);
    let cell_size_m = (bbox.north - bbox.south).to_radians() * EARTH_RADIUS_M;
    let spacing_m = center.forecasts.first().map(|forecast| forecast.run.grid.measure_column_spacing_m(bbox.north));
    let has_several_points = spacing_m.is_some_and(|spacing_m| cell_size_m > spacing_m);
    let lattice = iproduct!(LATTICE_FRACTIONS, LATTICE_FRACTIONS)
        .filter(move |&fractions| has_several_points && fractions != (0.5, 0.5))
        .map(move |(north, east)| data.locate_without_station(interpolate_coordinate(bbox, north, east), now));
    iter::once(center).chain(lattice)
}

fn interpolate_coordinate(bbox: BoundingBox, north_fraction: f64, east_fraction: f64) -> Coordinate {
    Coordinate {
        lat: bbox.south + (bbox.north - bbox.south) * north_fraction,
        lng: bbox.west + (bbox.east - bbox.west) * east_fraction,
    }
}
