//! One model run in memory, and its values at one grid point.

use bytes::Bytes;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use rayon::prelude::*;
use uuid::Uuid;

use super::grid::Grid;
use super::record::{RECORD_BYTES, StepValues, decode_record, encode_record};
use super::rules::{FREEZING_POINT_C, discard_trace_amount};
use super::schema::PrecipitationType;
use super::window::{DRIVING_WINDOW_S, HOUR_S, Window, WindowSummary};
use crate::geometry::Coordinate;

/// A run this old no longer supports a Good rating.
pub const MAX_RUN_AGE_S: i64 = 18 * HOUR_S;
/// The time between two steps that are further apart is not covered.
pub const MAX_STEP_INTERVAL_S: i64 = 6 * HOUR_S;
/// How far from its valid time a step gives readings where there is no second step to interpolate with.
const MAX_EXTRAPOLATION_S: i64 = HOUR_S / 2;

pub struct ForecastRun {
    /// Identifies this set of steps; another download of the same run gets another id.
    pub id: Uuid,
    pub attribution: String,
    pub run_at: DateTime<Utc>,
    pub grid: Grid,
    /// In order of valid time, each with one record per point of `grid`.
    pub steps: Vec<ForecastStep>,
}

pub struct ForecastStep {
    valid_at_s: i64,
    records: Bytes,
}

impl ForecastStep {
    /// Packs the values that `get_values` returns for each point index of `grid`.
    pub fn from_fn(valid_at: DateTime<Utc>, grid: &Grid, get_values: impl Fn(usize) -> StepValues + Sync) -> Self {
        let indexes = (0..grid.count_points()).into_par_iter();
        let records: Vec<_> = indexes.map(|index| encode_record(&get_values(index))).collect();
        Self { valid_at_s: valid_at.timestamp(), records: records.into_flattened().into() }
    }

    /// Returns `None` unless `records` has one record per point of `grid`.
    pub fn from_records(valid_at: DateTime<Utc>, grid: &Grid, records: Bytes) -> Option<Self> {
        (records.len() == grid.count_points() * RECORD_BYTES)
            .then(|| Self { valid_at_s: valid_at.timestamp(), records })
    }

    pub fn into_records(self) -> Bytes {
        self.records
    }

    /// Inlining lets the compiler skip the fields that a caller does not use.
    #[inline(always)]
    pub fn read_values(&self, point_index: usize) -> StepValues {
        decode_record(&self.records.as_chunks().0[point_index])
    }
}

/// Returns how much of `window` lies between steps that are at most `MAX_STEP_INTERVAL_S` apart.
pub fn measure_coverage_s(step_times_s: impl Iterator<Item = i64>, window: Window) -> i64 {
    step_times_s
        .tuple_windows()
        .filter_map(|(start_s, end_s)| create_step_interval(start_s, end_s))
        .map(|interval| interval.measure_overlap_s(window))
        .sum()
}

fn create_step_interval(start_s: i64, end_s: i64) -> Option<Window> {
    (end_s - start_s <= MAX_STEP_INTERVAL_S).then_some(Window { start_s, end_s })
}

impl ForecastRun {
    pub fn find_point(&self, coordinate: Coordinate) -> Option<PointForecast<'_>> {
        Some(PointForecast { run: self, point_index: self.grid.find_nearest_index(coordinate)? })
    }

    /// Returns the steps inside `window`, and the nearest one on each side.
    fn select_steps(&self, window: Window) -> &[ForecastStep] {
        let start_index = self.steps.partition_point(|step| step.valid_at_s <= window.start_s).saturating_sub(1);
        let end_index = self.steps.partition_point(|step| step.valid_at_s < window.end_s) + 1;
        &self.steps[start_index..end_index.min(self.steps.len())]
    }
}

#[derive(Clone, Copy)]
pub struct PointForecast<'a> {
    pub run: &'a ForecastRun,
    point_index: usize,
}

impl PointForecast<'_> {
    pub fn measure_coverage_s(&self, window: Window) -> i64 {
        measure_coverage_s(self.run.select_steps(window).iter().map(|step| step.valid_at_s), window)
    }

    /// Interpolates between the steps around `time_s`. Every value is missing at a time that the run does not cover.
    pub fn interpolate_values(&self, time_s: i64) -> StepValues {
        let steps = self.run.select_steps(Window { start_s: time_s, end_s: time_s + 1 });
        if let [earlier, later] = steps
            && let Some(interval) = create_step_interval(earlier.valid_at_s, later.valid_at_s)
        {
            let fraction = (time_s - interval.start_s) as f32 / interval.get_duration_s() as f32;
            let [earlier, later] = [earlier, later].map(|step| step.read_values(self.point_index));
            return interpolate_steps(&earlier, &later, fraction);
        }
        let nearby_step = steps.iter().find(|step| (step.valid_at_s - time_s).abs() <= MAX_EXTRAPOLATION_S);
        nearby_step.map(|step| step.read_values(self.point_index)).unwrap_or_default()
    }

    /// Adds the precipitation in `window`, and every sample of it but the first, to `summary`.
    pub fn extend_summary(&self, summary: &mut WindowSummary, window: Window) {
        let steps = self.run.select_steps(window);
        for step in steps.iter().filter(|step| window.start_s < step.valid_at_s && step.valid_at_s < window.end_s) {
            summary.add_sample(&step.read_values(self.point_index));
        }
        summary.add_sample(&self.interpolate_values(window.end_s));
        self.add_precipitation(summary, steps, window);
    }

    fn add_precipitation(&self, summary: &mut WindowSummary, steps: &[ForecastStep], window: Window) {
        for (earlier, later) in steps.iter().tuple_windows() {
            let Some(interval) = create_step_interval(earlier.valid_at_s, later.valid_at_s) else { continue };
            let window_fraction = interval.measure_overlap_s(window) as f32 / window.get_duration_s() as f32;
            let later_values = later.read_values(self.point_index);
            let amount_mm = later_values.precipitation_rate_mm_h.map(|rate| scale_to_3_hours(rate) * window_fraction);
            summary.precipitation_mm.add_value(amount_mm, |total, amount| total + amount);
            if let Some(amount_mm) = amount_mm.filter(|&amount_mm| amount_mm > 0.0) {
                let types = list_interval_types(&earlier.read_values(self.point_index), &later_values);
                types.into_iter().for_each(|precipitation_type| summary.add_precipitation_type(precipitation_type));
                if types.contains(&PrecipitationType::Rain) {
                    summary.rain_mm += amount_mm;
                }
            }
        }
        summary.precipitation_mm.value = summary.precipitation_mm.value.map(discard_trace_amount);
        summary.rain_mm = discard_trace_amount(summary.rain_mm);
        if summary.precipitation_mm.value == Some(0.0) {
            summary.has_snow = false;
            summary.precipitation_type = None;
            // A dry part of the window is no evidence that the whole window is dry.
            summary.precipitation_mm.value = summary.precipitation_mm.is_complete.then_some(0.0);
        }
    }
}

pub fn scale_to_3_hours(rate_mm_h: f32) -> f32 {
    rate_mm_h * (DRIVING_WINDOW_S / HOUR_S) as f32
}

/// Returns the model's precipitation type, or the type that the temperature implies where the model gives none.
pub fn infer_precipitation_type(values: &StepValues) -> PrecipitationType {
    let is_freezing = values.temp_c.is_some_and(|temp_c| temp_c <= FREEZING_POINT_C);
    values.precipitation_type.unwrap_or(if is_freezing { PrecipitationType::Snow } else { PrecipitationType::Rain })
}

/// Returns the precipitation types at the start and the end of the interval between two steps.
fn list_interval_types(earlier: &StepValues, later: &StepValues) -> [PrecipitationType; 2] {
    let model_type = later.precipitation_type.or(earlier.precipitation_type);
    let end_type = model_type.unwrap_or_else(|| infer_precipitation_type(later));
    [earlier.precipitation_type.unwrap_or(end_type), end_type]
}

fn interpolate_steps(earlier: &StepValues, later: &StepValues, fraction: f32) -> StepValues {
    let interpolate = |start: Option<f32>, end: Option<f32>| {
        if fraction == 0.0 { start } else { start.zip(end).map(|(start, end)| start + (end - start) * fraction) }
    };
    let [start_type, end_type] = list_interval_types(earlier, later);
    let (nearest, nearest_type) = if fraction < 0.5 { (earlier, start_type) } else { (later, end_type) };
    StepValues {
        temp_c: interpolate(earlier.temp_c, later.temp_c),
        humidity_percent: interpolate(earlier.humidity_percent, later.humidity_percent),
        visibility_m: interpolate(earlier.visibility_m, later.visibility_m),
        wind_ms: interpolate(earlier.wind_ms, later.wind_ms),
        gust_ms: interpolate(earlier.gust_ms, later.gust_ms),
        wind_deg: nearest.wind_deg,
        // A model that publishes only the mean cloud cover since the previous step has none at hour 0.
        cloud_cover_percent: interpolate(earlier.cloud_cover_percent, later.cloud_cover_percent)
            .or(later.cloud_cover_percent),
        precipitation_rate_mm_h: later.precipitation_rate_mm_h,
        precipitation_type: Some(nearest_type),
    }
}
