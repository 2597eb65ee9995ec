//! Plausible weather anywhere: temperature by latitude, season and time of day, under drifting weather systems.

use std::f64::consts::TAU;

use ambermile_server::geometry::Coordinate;
use ambermile_server::weather::StepValues;
use chrono::{DateTime, Datelike, Utc};

const WARMEST_NORTHERN_ORDINAL: f64 = 200.0;
const WARMEST_SOLAR_HOUR: f64 = 15.0;
const DRIFT_DEG_PER_HOUR: f64 = 0.5;

pub fn compute_values(coordinate: Coordinate, valid_at: DateTime<Utc>) -> StepValues {
    let Coordinate { lat, lng } = coordinate;
    let epoch_hours = valid_at.timestamp() as f64 / 3600.0;
    let system_phase = ((lng - epoch_hours * DRIFT_DEG_PER_HOUR) * 9.0 + lat * 4.0).to_radians();
    // 0 at the centre of a high, 1 at the centre of a low.
    let storm_intensity = 0.5 + 0.5 * system_phase.sin() * (lat * 11.0).to_radians().cos();

    let season = (TAU * (f64::from(valid_at.ordinal()) - WARMEST_NORTHERN_ORDINAL) / 365.0).cos();
    let time_of_day = (TAU * (epoch_hours + lng / 15.0 - WARMEST_SOLAR_HOUR) / 24.0).cos();
    let temp_c = 27.0 - 0.0052 * lat * lat + 0.14 * lat * season + (4.0 - 3.0 * storm_intensity) * time_of_day;
    let precipitation_rate_mm_h = (storm_intensity - 0.85).max(0.0) * 20.0;
    let wind_ms = 2.0 + 9.0 * storm_intensity * storm_intensity;
    StepValues {
        temp_c: Some(temp_c as f32),
        humidity_percent: Some((45.0 + 50.0 * storm_intensity) as f32),
        visibility_m: Some((24_135.0 / (1.0 + 2.0 * precipitation_rate_mm_h)) as f32),
        wind_ms: Some(wind_ms as f32),
        gust_ms: Some((1.5 * wind_ms) as f32),
        wind_deg: Some((250.0 + 80.0 * system_phase.cos()) as f32),
        cloud_cover_percent: Some((180.0 * storm_intensity - 45.0).clamp(0.0, 100.0) as f32),
        precipitation_rate_mm_h: Some(precipitation_rate_mm_h as f32),
        precipitation_type: None,
    }
}
