//! Sample forecasts and observations, and `/dev/weather`, which replaces them with uniform values.

mod climate;
mod runs;
mod snow_band;
mod uniform;

use std::sync::Arc;

use ambermile_server::extract::Json;
use ambermile_server::geometry::{BoundingBox, Coordinate};
use ambermile_server::state::SharedState;
use ambermile_server::weather::readings::classify_condition;
use ambermile_server::weather::stations::{Observation, StationIndex, StationReadings};
use ambermile_server::weather::{StepValues, WeatherData};
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::put;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use parking_lot::Mutex;

pub use self::runs::{RunLayout, WORLD, publish_forecast};
use self::uniform::UniformWeather;
use super::{CHICAGO, SAMPLE_ATTRIBUTION};
use crate::routes::DevState;

/// Rated Good, with no road condition.
pub const FAIR_WEATHER: StepValues = StepValues {
    temp_c: Some(15.0),
    humidity_percent: Some(55.0),
    visibility_m: Some(24_135.0),
    wind_ms: Some(3.0),
    gust_ms: Some(5.0),
    wind_deg: Some(315.0),
    cloud_cover_percent: Some(10.0),
    precipitation_rate_mm_h: Some(0.0),
    precipitation_type: None,
};

const STATION_SPACING_DEG: f64 = 0.03;
const OBSERVATION_AGE: TimeDelta = TimeDelta::minutes(4);

#[derive(Default)]
pub struct WeatherSamples {
    replacement: Mutex<Option<UniformWeather>>,
}

impl WeatherSamples {
    pub async fn publish_samples(&self, app: &SharedState) -> anyhow::Result<()> {
        self.publish_data(app);
        Ok(())
    }

    fn publish_data(&self, app: &SharedState) {
        // The lock is held until the data is stored, so that a periodic refresh cannot overwrite a newer replacement.
        let replacement = self.replacement.lock();
        let now = app.clock.now();
        let data = replacement.as_ref().map_or_else(|| create_sample_data(now), |uniform| uniform.create_data(now));
        app.weather.store(Arc::new(data));
    }
}

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new().route("/dev/weather", put(replace_weather).delete(restore_weather))
}

async fn replace_weather(State(state): State<Arc<DevState>>, Json(uniform): Json<UniformWeather>) -> StatusCode {
    set_replacement(&state, Some(uniform))
}

async fn restore_weather(State(state): State<Arc<DevState>>) -> StatusCode {
    set_replacement(&state, None)
}

fn set_replacement(state: &DevState, replacement: Option<UniformWeather>) -> StatusCode {
    *state.samples.weather.replacement.lock() = replacement;
    state.samples.weather.publish_data(&state.app);
    StatusCode::NO_CONTENT
}

/// Creates a coarse global run, and two nested runs and a lattice of stations around Chicago.
fn create_sample_data(now: DateTime<Utc>) -> WeatherData {
    let global_layout = RunLayout { step_hours: (0..=15).step_by(3).collect(), ..RunLayout::new(WORLD, 4.0, now) };
    let create_snow_band_run = |radius_m, spacing_deg| {
        let layout = RunLayout::new(BoundingBox::from_circle(CHICAGO, radius_m), spacing_deg, now);
        let layout = RunLayout { step_hours: vec![0, 1, 2, 3, 4, 7, 10, 13], ..layout };
        layout.create_run(|coordinate, valid_at| {
            snow_band::compute_values(coordinate, (valid_at - layout.base_time).num_hours())
        })
    };
    let stations = StationIndex::new(SAMPLE_ATTRIBUTION.to_owned(), create_observations(now));
    WeatherData::default()
        .with_forecast("sample-global", global_layout.create_run(climate::compute_values))
        .with_forecast("sample-regional", create_snow_band_run(300_000.0, 0.2))
        .with_forecast("sample-local", create_snow_band_run(25_000.0, 0.015))
        .with_stations("sample-stations", Arc::new(stations))
}

fn create_observations(now: DateTime<Utc>) -> Vec<Observation> {
    let offsets = || (-8..=8).map(|index| f64::from(index) * STATION_SPACING_DEG);
    let coordinates = offsets().flat_map(|lat_offset| {
        offsets().map(move |lng_offset| Coordinate { lat: CHICAGO.lat + lat_offset, lng: CHICAGO.lng + lng_offset })
    });
    let observations = coordinates.enumerate().map(|(index, coordinate)| {
        let values = snow_band::compute_values(coordinate, 0);
        let readings = StationReadings {
            temp_c: values.temp_c,
            humidity_percent: values.humidity_percent,
            visibility_m: values.visibility_m,
            is_visibility_at_limit: false,
            wind_ms: values.wind_ms,
            gust_ms: values.gust_ms,
            wind_deg: values.wind_deg,
            condition: classify_condition(&values),
            precipitation_type: values.precipitation_type,
        };
        let observed_at = now.trunc_subsecs(0) - OBSERVATION_AGE;
        Observation { station_id: format!("S{index:03}"), coordinate, observed_at, readings }
    });
    observations.collect()
}
