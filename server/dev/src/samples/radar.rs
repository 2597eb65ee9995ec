//! An hour of radar around Chicago: the sample weather's snow band and rain, drifting in from the north-west.

use std::f64::consts::FRAC_1_SQRT_2;
use std::sync::{Arc, LazyLock};

use ambermile_server::radar::rules::FRAME_INTERVAL;
use ambermile_server::radar::{Grid, Product, Scan};
use ambermile_server::state::SharedState;
use axum::Router;
use chrono::{DateTime, DurationRound, Utc};
use parking_lot::Mutex;
use rand::rngs::SmallRng;
use rand::{Rng, SeedableRng};

use super::{CHICAGO, SAMPLE_ATTRIBUTION};
use crate::routes::DevState;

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
const KM_PER_DEGREE: f64 = 111.2;
/// The wavelength in km and the amplitude in dBZ of each layer of texture.
const NOISE_OCTAVES: [(f64, f64); 3] = [(26.0, 8.0), (6.5, 8.0), (2.0, 5.0)];
const NOISE_LATTICE_SIZE: usize = 64;
const NOISE_SEED: u64 = 7;

const DRY_CELL: Cell = Cell { dbz: -99.0, flag: 0.0 };
const RAIN_FLAG: f32 = 1.0;
const SNOW_FLAG: f32 = 3.0;

/// The rows of the newest frame, extended to the south-east by the cells that earlier frames show.
static PATTERN: LazyLock<Vec<Vec<Cell>>> = LazyLock::new(|| {
    let lattice: Vec<f64> = SmallRng::seed_from_u64(NOISE_SEED).random_iter().take(NOISE_LATTICE_SIZE.pow(2)).collect();
    let margin = FRAME_COUNT * DRIFT_CELLS;
    let compute_row = |row| (0..GRID.column_count + margin).map(|column| compute_cell(&lattice, column, row)).collect();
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

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new()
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

fn compute_cell(lattice: &[f64], column: usize, row: usize) -> Cell {
    let lng = GRID.west_lng + column as f64 * GRID.cell_width_deg;
    let lat = GRID.north_lat - row as f64 * GRID.cell_height_deg;
    let east_km = (lng - CHICAGO.lng) * KM_PER_DEGREE * CHICAGO.lat.to_radians().cos();
    let north_km = (lat - CHICAGO.lat) * KM_PER_DEGREE;
    let (north_east_km, south_east_km) = ((east_km + north_km) * FRAC_1_SQRT_2, (east_km - north_km) * FRAC_1_SQRT_2);

    let snow_band_dbz = compute_echo_dbz(23.0, (north_east_km - 20.0) / 23.0, south_east_km / 200.0);
    let city_snow_dbz = compute_echo_dbz(30.0, (east_km + 4.0) / 8.0, (north_km - 3.5) / 6.0);
    let rain_area_dbz = compute_echo_dbz(38.0, (east_km - 55.0) / 55.0, (north_km + 150.0) / 42.0);
    let city_rain_dbz = compute_echo_dbz(33.0, (east_km - 2.5) / 4.5, (north_km + 6.0) / 3.0);
    let (snow_dbz, rain_dbz) = (snow_band_dbz.max(city_snow_dbz), rain_area_dbz.max(city_rain_dbz));

    let smooth_dbz = snow_dbz.max(rain_dbz);
    if smooth_dbz < -20.0 {
        return DRY_CELL;
    }
    let texture_dbz = NOISE_OCTAVES.iter().map(|(wavelength_km, amplitude_dbz)| {
        amplitude_dbz * sample_noise(lattice, north_east_km / wavelength_km, south_east_km / wavelength_km / 1.5)
    });
    let dbz = smooth_dbz + texture_dbz.sum::<f64>();
    Cell { dbz: dbz as f32, flag: if snow_dbz > rain_dbz { SNOW_FLAG } else { RAIN_FLAG } }
}

/// Returns `peak_dbz` at the origin, falling to 0 on the unit circle.
fn compute_echo_dbz(peak_dbz: f64, x: f64, y: f64) -> f64 {
    peak_dbz * (1.0 - x * x - y * y)
}

/// Returns value noise between -1 and 1.
fn sample_noise(lattice: &[f64], x: f64, y: f64) -> f64 {
    let wrap_index = |position: f64| position.floor().rem_euclid(NOISE_LATTICE_SIZE as f64) as usize;
    let get_corner = |x: f64, y: f64| lattice[wrap_index(y) * NOISE_LATTICE_SIZE + wrap_index(x)];
    let blend_values = |from: f64, to: f64, position: f64| from + (to - from) * (position - position.floor());
    let sample_row = |y: f64| blend_values(get_corner(x, y), get_corner(x + 1.0, y), x);
    2.0 * blend_values(sample_row(y), sample_row(y + 1.0), y) - 1.0
}
