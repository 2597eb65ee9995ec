//! Builds forecast runs from functions of position and time.

use std::sync::Arc;

use ambermile_server::geometry::{BoundingBox, Coordinate, wrap_longitude};
use ambermile_server::state::SharedState;
use ambermile_server::weather::StepValues;
use ambermile_server::weather::forecast::{ForecastRun, ForecastStep};
use ambermile_server::weather::grid::{Grid, Projection};
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use uuid::Uuid;

use crate::samples::SAMPLE_ATTRIBUTION;

pub const WORLD: BoundingBox = BoundingBox { west: -180.0, south: -90.0, east: 180.0, north: 90.0 };

pub struct RunLayout {
    pub bbox: BoundingBox,
    pub spacing_deg: f64,
    pub run_at: DateTime<Utc>,
    pub base_time: DateTime<Utc>,
    /// The valid time of each step, in hours after `base_time`.
    pub step_hours: Vec<i64>,
}

impl RunLayout {
    /// Describes a run from the clock hour of `now`, with hourly steps for 24 hours.
    pub fn new(bbox: BoundingBox, spacing_deg: f64, now: DateTime<Utc>) -> Self {
        let base_time = now.duration_trunc(TimeDelta::hours(1)).unwrap_or(now);
        Self { bbox, spacing_deg, run_at: base_time, base_time, step_hours: (0..=24).collect() }
    }

    /// `get_values` receives each grid point and valid time. Its precipitation is that of the interval that ends then.
    pub fn create_run(&self, get_values: impl Fn(Coordinate, DateTime<Utc>) -> StepValues + Sync) -> Arc<ForecastRun> {
        let Self { bbox, spacing_deg, run_at, .. } = *self;
        let width_deg: f64 = bbox.split_at_antimeridian().map(|part| part.east - part.west).sum();
        let grid = Grid {
            column_count: (width_deg / spacing_deg).ceil() as usize + 1,
            row_count: ((bbox.north - bbox.south) / spacing_deg).ceil() as usize + 1,
            projection: Projection::Geographic,
            origin: [bbox.west, bbox.south],
            spacing: [spacing_deg, spacing_deg],
        };
        let get_coordinate = |index: usize| Coordinate {
            lat: bbox.south + (index / grid.column_count) as f64 * spacing_deg,
            lng: wrap_longitude(bbox.west + (index % grid.column_count) as f64 * spacing_deg),
        };
        let steps = self.step_hours.iter().map(|&hour| {
            let valid_at = self.base_time + TimeDelta::hours(hour);
            ForecastStep::from_fn(valid_at, &grid, |index| get_values(get_coordinate(index), valid_at))
        });
        Arc::new(ForecastRun {
            id: Uuid::new_v4(),
            attribution: SAMPLE_ATTRIBUTION.to_owned(),
            run_at,
            grid,
            steps: steps.collect(),
        })
    }
}

/// Publishes a current run on a 0.1° grid over `bbox`, in place of the one that an earlier call published.
pub fn publish_forecast(
    app: &SharedState,
    bbox: BoundingBox,
    get_values: impl Fn(Coordinate, DateTime<Utc>) -> StepValues + Sync,
) {
    let run = RunLayout::new(bbox, 0.1, app.clock.now()).create_run(get_values);
    app.weather.rcu(|data| data.with_forecast("sample", run.clone()));
}
