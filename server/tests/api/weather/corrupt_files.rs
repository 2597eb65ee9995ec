//! A forecast file with one wrong byte gives an error or a run of the right size, and never a panic.

use ambermile_server::feeds::formats::forecast::{group_runs, parse_messages};
use ambermile_server::weather::forecast::ForecastStep;
use proptest::prelude::*;
use proptest::sample::Index;
use proptest::test_runner::RngSeed;

use super::CHICAGO;
use super::fake_model::FakeModel;
use crate::support::grib::{create_lambert_grid, create_lat_lon_grid};

proptest! {
    #![proptest_config(ProptestConfig { cases: 2000, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn corrupt_byte_never_gives_index_outside_step(is_lambert: bool, offset: Index, byte: u8) {
        let (lat, lng) = (CHICAGO.lat, CHICAGO.lng);
        let grid = if is_lambert { create_lambert_grid(lat, lng, 2, 2) } else { create_lat_lon_grid(lat, lng, 1.0, 2, 2) };
        let mut bytes = FakeModel { grid, ..FakeModel::new_gfs(6) }.create_step_file(1).bytes;
        *offset.get_mut(&mut bytes) = byte;

        for run in parse_messages(bytes).and_then(group_runs).unwrap_or_default() {
            let Ok(step) = run.decode_step(0) else { continue };
            prop_assert!(ForecastStep::from_records(run.run_at, &run.grid, step.into_records()).is_some());
            prop_assert!(run.grid.find_nearest_index(CHICAGO) < Some(run.grid.count_points()));
        }
    }
}
