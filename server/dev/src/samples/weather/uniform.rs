//! The body of `PUT /dev/weather`.

use ambermile_server::weather::schema::PrecipitationType;
use ambermile_server::weather::{StepValues, WeatherData};
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use serde::Deserialize;

use super::{FAIR_WEATHER, RunLayout, WORLD};

/// The same forecast for every point and hour. An omitted reading is that of `FAIR_WEATHER`; null is a missing one.
#[derive(Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
pub struct UniformWeather {
    temp_c: Option<f32>,
    humidity: Option<f32>,
    visibility_m: Option<f32>,
    wind_ms: Option<f32>,
    gust_ms: Option<f32>,
    wind_deg: Option<f32>,
    cloud_cover: Option<f32>,
    precip_3h_mm: Option<f32>,
    precipitation_type: PrecipitationType,
    run_age_hours: u16,
    /// False removes all weather data, as on a server without feeds.
    is_available: bool,
}

impl Default for UniformWeather {
    fn default() -> Self {
        Self {
            temp_c: FAIR_WEATHER.temp_c,
            humidity: FAIR_WEATHER.humidity_percent,
            visibility_m: FAIR_WEATHER.visibility_m,
            wind_ms: FAIR_WEATHER.wind_ms,
            gust_ms: FAIR_WEATHER.gust_ms,
            wind_deg: FAIR_WEATHER.wind_deg,
            cloud_cover: FAIR_WEATHER.cloud_cover_percent,
            precip_3h_mm: Some(0.0),
            precipitation_type: PrecipitationType::Rain,
            run_age_hours: 0,
            is_available: true,
        }
    }
}

impl UniformWeather {
    pub fn create_data(&self, now: DateTime<Utc>) -> WeatherData {
        if !self.is_available {
            return WeatherData::default();
        }
        let values = StepValues {
            temp_c: self.temp_c,
            humidity_percent: self.humidity,
            visibility_m: self.visibility_m,
            wind_ms: self.wind_ms,
            gust_ms: self.gust_ms,
            wind_deg: self.wind_deg,
            cloud_cover_percent: self.cloud_cover,
            precipitation_rate_mm_h: self.precip_3h_mm.map(|total_mm| total_mm / 3.0),
            precipitation_type: Some(self.precipitation_type),
        };
        let run_at = now.trunc_subsecs(0) - TimeDelta::hours(self.run_age_hours.into());
        let layout = RunLayout { run_at, ..RunLayout::new(WORLD, 90.0, now) };
        WeatherData::default().with_forecast("sample-uniform", layout.create_run(|_, _| values))
    }
}
