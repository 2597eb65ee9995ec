//! A period of time, and the extremes and totals of the weather in it.

use chrono::{DateTime, Utc};

use super::StepValues;
use super::schema::PrecipitationType;

pub const HOUR_S: i64 = 3600;
/// The period of the driving forecast and of road conditions.
pub const DRIVING_WINDOW_S: i64 = 3 * HOUR_S;

/// A period in Unix seconds.
#[derive(Debug, Clone, Copy)]
pub struct Window {
    pub start_s: i64,
    pub end_s: i64,
}

impl Window {
    pub fn new(starts_at: DateTime<Utc>, duration_s: i64) -> Self {
        let start_s = starts_at.timestamp();
        Self { start_s, end_s: start_s + duration_s }
    }

    pub fn get_duration_s(self) -> i64 {
        self.end_s - self.start_s
    }

    pub fn measure_overlap_s(self, other: Self) -> i64 {
        (self.end_s.min(other.end_s) - self.start_s.max(other.start_s)).max(0)
    }
}

/// The extreme or total of one quantity over a window.
#[derive(Debug, Clone, Copy)]
pub struct Aggregate {
    /// Of the values that are present.
    pub value: Option<f32>,
    /// True when a current model run gave a value for every part of the window.
    pub is_complete: bool,
}

impl Aggregate {
    pub fn add_value(&mut self, value: Option<f32>, combine: impl Fn(f32, f32) -> f32) {
        match value {
            Some(value) => self.value = Some(self.value.map_or(value, |current| combine(current, value))),
            None => self.is_complete = false,
        }
    }
}

/// The input of the rating and road-condition rules.
#[derive(Debug, Clone, Copy)]
pub struct WindowSummary {
    pub min_temp_c: Aggregate,
    pub min_visibility_m: Aggregate,
    pub max_wind_ms: Aggregate,
    pub max_gust_ms: Aggregate,
    pub max_humidity_percent: Aggregate,
    /// Scaled to 3 hours.
    pub precipitation_mm: Aggregate,
    /// The part of `precipitation_mm` that falls as rain.
    pub rain_mm: f32,
    pub has_snow: bool,
    /// The most serious type; `None` when there is no precipitation.
    pub precipitation_type: Option<PrecipitationType>,
}

impl WindowSummary {
    /// Creates a summary without values. `has_current_forecast` is false when no aggregate can become complete.
    pub fn new(has_current_forecast: bool) -> Self {
        let empty = Aggregate { value: None, is_complete: has_current_forecast };
        Self {
            min_temp_c: empty,
            min_visibility_m: empty,
            max_wind_ms: empty,
            max_gust_ms: empty,
            max_humidity_percent: empty,
            precipitation_mm: empty,
            rain_mm: 0.0,
            has_snow: false,
            precipitation_type: None,
        }
    }

    /// Adds the instantaneous values of `sample`.
    pub fn add_sample(&mut self, sample: &StepValues) {
        self.min_temp_c.add_value(sample.temp_c, f32::min);
        self.min_visibility_m.add_value(sample.visibility_m, f32::min);
        self.max_wind_ms.add_value(sample.wind_ms, f32::max);
        self.max_gust_ms.add_value(sample.gust_ms, f32::max);
        self.max_humidity_percent.add_value(sample.humidity_percent, f32::max);
    }

    pub fn add_precipitation_type(&mut self, precipitation_type: PrecipitationType) {
        self.has_snow |= precipitation_type == PrecipitationType::Snow;
        self.precipitation_type = self.precipitation_type.max(Some(precipitation_type));
    }
}
