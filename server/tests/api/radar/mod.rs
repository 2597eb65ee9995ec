mod frames;
mod ingest;
mod s3_server;
mod samples;
mod tiles;

use std::f64::consts::PI;
use std::io::Cursor;
use std::sync::Arc;

use ambermile_server::geometry::Coordinate;
use ambermile_server::radar::{Grid, Product, Scan};
use chrono::TimeDelta;

use crate::support::TestApp;

const TILE_SIZE: usize = 256;
const DRY_DBZ: f32 = -99.0;
const NO_COVERAGE_DBZ: f32 = -999.0;
const RAIN_FLAG: f32 = 1.0;
const SNOW_FLAG: f32 = 3.0;

const MAINLAND: Grid = Grid {
    column_count: 100,
    row_count: 100,
    west_lng: -88.0,
    north_lat: 42.0,
    cell_width_deg: 0.01,
    cell_height_deg: 0.01,
};
const ISLAND: Grid = Grid { column_count: 61, row_count: 61, west_lng: -158.0, north_lat: 21.5, ..MAINLAND };
const MAINLAND_POINT: Coordinate = get_cell_center(MAINLAND, 50, 50);
const ISLAND_POINT: Coordinate = get_cell_center(ISLAND, 30, 30);

#[derive(Debug, PartialEq)]
enum PixelKind {
    Transparent,
    Rain,
    Snow,
}

const fn get_cell_center(grid: Grid, column: usize, row: usize) -> Coordinate {
    Coordinate {
        lat: grid.north_lat - (row as f64 + 0.5) * grid.cell_height_deg,
        lng: grid.west_lng + (column as f64 + 0.5) * grid.cell_width_deg,
    }
}

/// Blue is the strongest channel of every snow colour, and of no rain colour.
fn classify_pixel([red, green, blue, alpha]: [u8; 4]) -> PixelKind {
    match alpha {
        0 => PixelKind::Transparent,
        _ if blue >= red.max(green) => PixelKind::Snow,
        _ => PixelKind::Rain,
    }
}

fn decode_rgba_pixels(png: &[u8]) -> Vec<[u8; 4]> {
    let mut decoder = png::Decoder::new(Cursor::new(png));
    decoder.set_transformations(png::Transformations::EXPAND);
    let mut pixels = vec![[0; 4]; TILE_SIZE * TILE_SIZE];
    decoder.read_info().unwrap().next_frame(pixels.as_flattened_mut()).unwrap();
    pixels
}

impl TestApp {
    /// Creates a scan with the value `get_value(column, row)` in each cell.
    fn create_scan(
        &self,
        product: Product,
        grid: Grid,
        age_minutes: i64,
        get_value: impl Fn(usize, usize) -> f32,
    ) -> Scan {
        let cells = (0..grid.cell_count()).map(|index| get_value(index % grid.column_count, index / grid.column_count));
        Scan::new(product, self.state.clock.now() - TimeDelta::minutes(age_minutes), grid, &cells.collect::<Vec<_>>())
    }

    fn create_rain_scan(&self, grid: Grid, age_minutes: i64) -> Scan {
        self.create_scan(Product::Reflectivity, grid, age_minutes, |_, _| 30.0)
    }

    fn publish_scans(&self, feed_id: &str, scans: impl IntoIterator<Item = Scan>) {
        let scans = scans.into_iter().map(Arc::new).collect();
        self.state.radar.publish_scans(feed_id, "Test radar", scans, self.state.clock.now());
    }

    async fn list_frame_field(&self, query: &str, field: &str) -> Vec<String> {
        let list = self.get(&format!("/radar/frames?{query}")).await.json();
        list["frames"].as_array().unwrap().iter().map(|frame| frame[field].as_str().unwrap().to_owned()).collect()
    }

    /// Returns each frame's time as `HH:MM`.
    async fn list_frame_times(&self, query: &str) -> Vec<String> {
        self.list_frame_field(query, "observedAt").await.iter().map(|time| time[11..16].to_owned()).collect()
    }

    async fn get_newest_frame_id(&self) -> String {
        self.list_frame_field("", "id").await.pop().unwrap()
    }

    /// Returns the RGBA colour at `coordinate` in the newest frame.
    async fn read_radar_pixel(&self, coordinate: Coordinate, zoom: u8) -> [u8; 4] {
        let world_size_px = (TILE_SIZE << zoom) as f64;
        let x_px = ((coordinate.lng + 180.0) / 360.0 * world_size_px) as usize;
        let y_px = ((1.0 - coordinate.lat.to_radians().tan().asinh() / PI) / 2.0 * world_size_px) as usize;
        let frame_id = self.get_newest_frame_id().await;
        let tile = self.get(&format!("/radar/tiles/{frame_id}/{zoom}/{}/{}", x_px / TILE_SIZE, y_px / TILE_SIZE)).await;
        decode_rgba_pixels(&tile.body)[y_px % TILE_SIZE * TILE_SIZE + x_px % TILE_SIZE]
    }

    /// Classifies the pixel at `coordinate` in the newest frame, at the zoom of a city.
    async fn read_pixel_kind(&self, coordinate: Coordinate) -> PixelKind {
        classify_pixel(self.read_radar_pixel(coordinate, 11).await)
    }
}
