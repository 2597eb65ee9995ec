//! Assembles messages into model runs, and decodes a run's steps.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use rayon::prelude::*;

use super::step_reader::{DecodedFields, Statistic, StepReader};
use super::{FieldMessage, Quantity};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::weather::forecast::ForecastStep;
use crate::weather::grid::{Grid, Projection};

pub const MAX_STEP_COUNT: usize = 24;
/// A regional model has a larger grid and a new run every hour.
const MAX_REGIONAL_STEP_COUNT: usize = 10;
/// With precipitation, the inputs of the rating and road-condition rules.
const REQUIRED_QUANTITIES: [Quantity; 5] =
    [Quantity::Temperature, Quantity::Humidity, Quantity::Visibility, Quantity::WindU, Quantity::WindV];

/// Returns how many steps of a run are kept.
pub fn get_max_step_count(grid: &Grid) -> usize {
    match grid.projection {
        Projection::Geographic => MAX_STEP_COUNT,
        Projection::Lambert(_) => MAX_REGIONAL_STEP_COUNT,
    }
}

pub struct ModelRun {
    pub run_at: DateTime<Utc>,
    pub grid: Grid,
    /// The valid time of each step, in order. Never empty.
    pub step_times: Vec<DateTime<Utc>>,
    messages: Vec<FieldMessage>,
}

/// Returns one or more runs, oldest first.
pub fn group_runs(messages: Vec<FieldMessage>) -> FeedResult<Vec<ModelRun>> {
    let Some(grid) = messages.first().map(|message| message.grid) else {
        return Err(FeedError::new(FeedErrorCode::NoReadableRecords, "no GRIB2 message holds a surface weather field"));
    };
    if messages.iter().any(|message| message.grid != grid) {
        return Err(FeedError::malformed("messages are on different grids; each model needs its own feed"));
    }
    let runs =
        messages.into_iter().into_group_map_by(|message| message.run_at).into_iter().map(|(run_at, messages)| {
            let step_times = messages.iter().map(|message| message.valid_at).sorted().dedup().collect();
            ModelRun { run_at, grid, step_times, messages }
        });
    Ok(runs.sorted_by_key(|run| run.run_at).collect())
}

/// The precipitation between two steps: `total`, less `earlier_total` if it began before the first of them.
struct Accumulation<'a> {
    total: &'a FieldMessage,
    earlier_total: Option<&'a FieldMessage>,
    duration_h: f32,
}

impl Accumulation<'_> {
    fn decode_rates_mm_h(&self) -> FeedResult<Vec<f32>> {
        let mut amounts_mm = self.total.decode_values()?;
        if let Some(earlier_total) = self.earlier_total {
            amounts_mm.iter_mut().zip(earlier_total.decode_values()?).for_each(|(amount, earlier)| *amount -= earlier);
        }
        // Each total is rounded separately, so a difference can be negative. `clamp` keeps a masked point's NaN.
        Ok(amounts_mm.into_iter().map(|amount_mm| amount_mm.clamp(0.0, f32::MAX) / self.duration_h).collect())
    }
}

impl ModelRun {
    /// Keeps the last step at or before `now` and those after it, up to the model's maximum step count.
    pub fn retain_upcoming_steps(&mut self, now: DateTime<Utc>) {
        let past_step_count = self.step_times.partition_point(|&valid_at| valid_at <= now).saturating_sub(1);
        self.step_times.drain(..past_step_count);
        self.step_times.truncate(get_max_step_count(&self.grid));
    }

    /// Returns the first input of the rules that a step lacks, with that step's valid time.
    pub fn find_missing_input(&self) -> Option<(Quantity, DateTime<Utc>)> {
        self.step_times.iter().enumerate().find_map(|(step_index, &valid_at)| {
            let is_missing =
                |quantity: &Quantity| self.list_messages(valid_at).all(|other| other.quantity != *quantity);
            let lacks_precipitation = step_index > 0 && self.find_accumulation(step_index).is_none();
            let quantity = REQUIRED_QUANTITIES.into_iter().find(is_missing);
            Some((quantity.or(lacks_precipitation.then_some(Quantity::Precipitation))?, valid_at))
        })
    }

    pub fn list_messages(&self, valid_at: DateTime<Utc>) -> impl Iterator<Item = &FieldMessage> {
        self.messages.iter().filter(move |message| message.valid_at == valid_at)
    }

    pub fn decode_step(&self, step_index: usize) -> FeedResult<ForecastStep> {
        let valid_at = self.step_times[step_index];
        let (fields, rates_mm_h) = rayon::join(
            || self.decode_fields(valid_at),
            || self.find_accumulation(step_index).map(|accumulation| accumulation.decode_rates_mm_h()).transpose(),
        );
        let (fields, rates_mm_h) = (fields?, rates_mm_h?.unwrap_or_default());
        let reader = StepReader::new(&fields, &rates_mm_h);
        Ok(ForecastStep::from_fn(valid_at, &self.grid, |point_index| reader.read_point(point_index)))
    }

    fn decode_fields(&self, valid_at: DateTime<Utc>) -> FeedResult<DecodedFields> {
        let messages = self.list_messages(valid_at).filter(|message| message.quantity != Quantity::Precipitation);
        let decode_field = |message: &FieldMessage| {
            let statistic = if message.starts_at.is_some() { Statistic::Average } else { Statistic::Instant };
            Ok(((message.quantity, statistic), message.decode_values()?))
        };
        messages.collect_vec().into_par_iter().map(decode_field).collect()
    }

    /// Prefers the accumulation that began last: GFS restarts one every 6 hours, and its run total is less exact.
    fn find_accumulation(&self, step_index: usize) -> Option<Accumulation<'_>> {
        let (previous_at, valid_at) = (self.step_times[step_index.checked_sub(1)?], self.step_times[step_index]);
        let duration_h = (valid_at - previous_at).as_seconds_f32() / 3600.0;
        let list_totals = |time| self.list_messages(time).filter(|message| message.quantity == Quantity::Precipitation);
        let accumulations = list_totals(valid_at).filter_map(|total| {
            let earlier_total = list_totals(previous_at).find(|earlier| earlier.starts_at == total.starts_at);
            let is_usable = earlier_total.is_some() || total.starts_at == Some(previous_at);
            is_usable.then_some(Accumulation { total, earlier_total, duration_h })
        });
        accumulations.max_by_key(|accumulation| accumulation.total.starts_at)
    }
}
