//! An hour of radar around Chicago: the sample weather's snow band and rain, drifting in from the north-west.

use std::f64::consts::FRAC_1_SQRT_2;
use std::sync::{Arc, LazyLock};

use ambermile_server::geometry::Coordinate;
use ambermile_server::radar::rules::FRAME_INTERVAL;
use ambermile_server::radar::{Grid, Product, Scan};
use ambermile_server::state::SharedState;
use chrono::{DateTime, DurationRound, Utc};
use parking_lot::Mutex;

use super::{SAMPLE_ATTRIBUTION, measure_offset_km};

const GRID: Grid = Grid {
    column_count: 480,
    row_count: 380,
    west_lng: -90.1,
    north_lat: 43.7,
    cell_width_deg: 0.01,
    cell_height_deg: 0.01,
};
const FRAME_COUNT: usize = 6;
/// How far the pattern moves from one frame to the next, both east and south.
const DRIFT_CELLS: usize = 2;
/// The wavelength in km and the amplitude in dBZ of each layer of texture.
const NOISE_OCTAVES: [(f64, f64); 4] = [(34.0, 11.0), (11.0, 7.0), (3.6, 6.0), (1.3, 4.5)];
/// Weaker cells stay dry, which saves computing their texture.
const MIN_TEXTURED_DBZ: f64 = -25.0;

const DRY_CELL: Cell = Cell { dbz: -99.0, flag: 0.0 };
const RAIN_FLAG: f32 = 1.0;
const SNOW_FLAG: f32 = 3.0;

/// The rows of the newest frame, extended to the south-east by the cells that earlier frames show.
static PATTERN: LazyLock<Vec<Vec<Cell>>> = LazyLock::new(|| {
    let margin = FRAME_COUNT * DRIFT_CELLS;
    let compute_row = |row| (0..GRID.column_count + margin).map(|column| compute_cell(column, row)).collect();
    (0..GRID.row_count + margin).map(compute_row).collect()
});

struct Cell {
    dbz: f32,
    flag: f32,
}

#[derive(Default)]
pub struct RadarSamples {
    newest_frame_time: Mutex<Option<DateTime<Utc>>>,
}

impl RadarSamples {
    pub async fn publish_samples(&self, app: &SharedState) -> anyhow::Result<()> {
        let newest_frame_time = app.clock.now().duration_trunc(FRAME_INTERVAL)?;
        if self.newest_frame_time.lock().replace(newest_frame_time) == Some(newest_frame_time) {
            return Ok(());
        }
        let create_loop = move || (0..FRAME_COUNT).flat_map(|age| create_scans(newest_frame_time, age)).collect();
        let scans = tokio::task::spawn_blocking(create_loop).await?;
        app.radar.publish_scans("sample-radar", SAMPLE_ATTRIBUTION, scans, app.clock.now());
        Ok(())
    }
}

fn create_scans(newest_frame_time: DateTime<Utc>, age_frames: usize) -> [Arc<Scan>; 2] {
    let observed_at = newest_frame_time - FRAME_INTERVAL * age_frames as i32;
    let offset = age_frames * DRIFT_CELLS;
    let cells = PATTERN[offset..][..GRID.row_count].iter().flat_map(|row| &row[offset..][..GRID.column_count]);
    let (values_dbz, flags): (Vec<f32>, Vec<f32>) = cells.map(|cell| (cell.dbz, cell.flag)).unzip();
    [
        Arc::new(Scan::new(Product::Reflectivity, observed_at, GRID, &values_dbz)),
        Arc::new(Scan::new(Product::PrecipitationType, observed_at, GRID, &flags)),
    ]
}

fn compute_cell(column: usize, row: usize) -> Cell {
    let lng = GRID.west_lng + column as f64 * GRID.cell_width_deg;
    let lat = GRID.north_lat - row as f64 * GRID.cell_height_deg;
    let (east_km, north_km) = measure_offset_km(Coordinate { lat, lng });
    let (north_east_km, south_east_km) = ((east_km + north_km) * FRAC_1_SQRT_2, (east_km - north_km) * FRAC_1_SQRT_2);

    let snow_band_dbz = compute_echo_dbz(22.0, (north_east_km - 30.0) / 24.0, south_east_km / 180.0);
    let city_snow_dbz = compute_echo_dbz(29.0, (north_east_km - 1.5) / 5.0, (south_east_km + 9.0) / 11.0);
    let rain_area_dbz = compute_echo_dbz(32.0, (east_km - 45.0) / 75.0, (north_km + 140.0) / 45.0);
    let city_rain_dbz = compute_echo_dbz(25.0, (north_east_km + 3.5) / 4.0, (south_east_km - 10.0) / 6.0);
    let (snow_dbz, rain_dbz) = (snow_band_dbz.max(city_snow_dbz), rain_area_dbz.max(city_rain_dbz));

    let smooth_dbz = snow_dbz.max(rain_dbz);
    if smooth_dbz < MIN_TEXTURED_DBZ {
        return DRY_CELL;
    }
    let texture_dbz = NOISE_OCTAVES.iter().map(|(wavelength_km, amplitude_dbz)| {
        amplitude_dbz * sample_noise(north_east_km / wavelength_km, south_east_km / wavelength_km)
    });
    let dbz = smooth_dbz + texture_dbz.sum::<f64>();
    Cell { dbz: dbz as f32, flag: if rain_dbz < MIN_TEXTURED_DBZ { SNOW_FLAG } else { RAIN_FLAG } }
}

/// Returns `peak_dbz` at the origin, falling to 0 on the unit circle.
fn compute_echo_dbz(peak_dbz: f64, x: f64, y: f64) -> f64 {
    peak_dbz * (1.0 - x * x - y * y)
}

/// Returns value noise between -1 and 1, which is 0 at the origin.
fn sample_noise(x: f64, y: f64) -> f64 {
    let hash_corner = |x: f64, y: f64| (1000.0 * (17.0 * x.floor() + 59.0 * y.floor()).sin()).sin();
    let blend_values = |from: f64, to: f64, position: f64| from + (to - from) * (position - position.floor());
    let sample_row = |y: f64| blend_values(hash_corner(x, y), hash_corner(x + 1.0, y), x);
    blend_values(sample_row(y), sample_row(y + 1.0), y)
}
