//! Builds the response of `GET /weather`.

use std::iter;

use chrono::{DateTime, Utc};
use itertools::Itertools;

use super::point::{PointWeather, WindowWeather};
use super::readings::{classify_condition, compute_feels_like_c};
use super::schema::{DrivingForecast, HourlyForecast, WeatherSnapshot};
use super::sun::SunPath;
use super::window::{DRIVING_WINDOW_S, HOUR_S, Window};
use super::{StepValues, WeatherData};
use crate::geocode::find_nearest_town;
use crate::geometry::Coordinate;

const MAX_HOUR_COUNT: i64 = 12;
/// GFS caps visibility just above this value, so from here on a model's visibility means "at least".
const MODEL_VISIBILITY_LIMIT_M: f32 = 24_000.0;
/// Slower wind has no meaningful direction.
const CALM_WIND_MS: f32 = 0.25;

/// Returns `None` when no forecast grid and no station covers `coordinate`.
pub fn build_snapshot(data: &WeatherData, coordinate: Coordinate, now: DateTime<Utc>) -> Option<WeatherSnapshot> {
    let point = data.locate(coordinate, now);
    let weather = point.evaluate_window(Window::new(now, DRIVING_WINDOW_S));
    let observation = point.station.map(|station| station.observation);
    let observed_at = observation.map(|observation| observation.observed_at.min(now));
    let updated_at = observed_at.or(weather.run.map(|run| run.run_at))?;

    let current = weather.first_sample;
    let station_readings = observation.map(|observation| observation.readings).unwrap_or_default();
    let sun_path = SunPath::new(coordinate, now);
    let current_hour = HourlyForecast {
        temp_c: current.temp_c,
        condition: station_readings.condition.or_else(|| classify_condition(&current)),
        ..build_hour(&point, &sun_path, now)
    };
    let (location_name, region_name) = find_nearest_town(coordinate).map(|town| (town.name, town.region)).unzip();
    let run_attributions = point.forecasts.iter().map(|forecast| forecast.run.attribution.as_str());
    let station_attribution = point.station.map(|station| station.attribution);
    Some(WeatherSnapshot {
        lat: coordinate.lat,
        lng: coordinate.lng,
        location_name,
        region_name: region_name.flatten(),
        attribution: join_attributions(run_attributions.chain(station_attribution)),
        fetched_at: now,
        updated_at,
        station_id: observation.map(|observation| observation.station_id.clone()),
        day_period: current_hour.day_period,
        temp_c: current.temp_c,
        feels_c: compute_feels_like_c(&current),
        visibility_m: current.visibility_m.map(|visibility_m| visibility_m as i32),
        is_visibility_at_limit: match station_readings.visibility_m {
            Some(_) => station_readings.is_visibility_at_limit,
            None => current.visibility_m.is_some_and(|visibility_m| visibility_m >= MODEL_VISIBILITY_LIMIT_M),
        },
        wind_ms: current.wind_ms,
        gust_ms: clamp_gust(current.gust_ms, current.wind_ms),
        wind_deg: round_wind_direction(&current),
        humidity: current.humidity_percent.map(|humidity| humidity.round().min(100.0) as i32),
        condition: current_hour.condition,
        precip_3h_mm: weather.summary.precipitation_mm.value,
        min_temp_3h_c: weather.summary.min_temp_c.value,
        hourly_forecast: iter::once(current_hour).chain(list_following_hours(&point, &sun_path)).collect(),
        driving_forecast: build_driving_forecast(&weather),
    })
}

pub fn join_attributions<'a>(attributions: impl IntoIterator<Item = &'a str>) -> String {
    attributions.into_iter().sorted_unstable().dedup().join(", ")
}

fn build_driving_forecast(weather: &WindowWeather<'_>) -> DrivingForecast {
    let summary = &weather.summary;
    DrivingForecast {
        rating: summary.rate_driving(),
        factors: summary.list_factors(),
        hazards: summary.list_hazards(),
        precipitation_type: summary.precipitation_type,
        max_gust_ms: clamp_gust(summary.max_gust_ms.value, summary.max_wind_ms.value),
        model_run_at: weather.run.map(|run| run.run_at),
    }
}

fn list_following_hours(point: &PointWeather<'_>, sun_path: &SunPath) -> impl Iterator<Item = HourlyForecast> {
    let is_covered = |starts_at: &DateTime<Utc>| {
        let hour = Window::new(*starts_at, HOUR_S);
        point.forecasts.iter().any(|forecast| forecast.measure_coverage_s(hour) == HOUR_S)
    };
    (1..MAX_HOUR_COUNT)
        .filter_map(|hour_offset| DateTime::from_timestamp((point.now_s / HOUR_S + hour_offset) * HOUR_S, 0))
        .filter(is_covered)
        .map(|starts_at| build_hour(point, sun_path, starts_at))
}

fn build_hour(point: &PointWeather<'_>, sun_path: &SunPath, starts_at: DateTime<Utc>) -> HourlyForecast {
    let weather = point.evaluate_window(Window::new(starts_at, HOUR_S));
    HourlyForecast {
        starts_at,
        day_period: sun_path.get_day_period(starts_at),
        temp_c: weather.first_sample.temp_c,
        condition: classify_condition(&weather.first_sample),
        rating: weather.summary.rate_driving(),
    }
}

/// GFS computes gusts separately, and they can be lower than its sustained wind.
fn clamp_gust(gust_ms: Option<f32>, wind_ms: Option<f32>) -> Option<f32> {
    gust_ms.map(|gust_ms| gust_ms.max(wind_ms.unwrap_or(gust_ms)))
}

fn round_wind_direction(values: &StepValues) -> Option<i32> {
    let wind_deg = values.wind_deg?.round() as i32 % 360;
    (values.wind_ms? >= CALM_WIND_MS).then_some(wind_deg)
}
