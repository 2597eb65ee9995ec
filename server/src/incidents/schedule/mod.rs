//! When a provider incident is in effect. A schedule is stored as JSON, so a new field needs a default.

#[cfg(test)]
mod tests;

use chrono::{DateTime, Datelike, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, TimeZone, Utc, Weekday};
use chrono_tz::{GapInfo, Tz};
use itertools::Itertools;
use sea_orm::FromJsonQueryResult;
use serde::{Deserialize, Serialize};

/// The days of a recurrence that `find_next_change` examines: yesterday, today and a full week.
const LOOKAHEAD_DAY_COUNT: usize = 9;

/// In effect whenever one of its periods is; never, without periods.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct Schedule {
    pub periods: Vec<Period>,
}

/// The interval `starts_at..ends_at`, restricted to `recurrence`, less `exceptions`. The default is always in effect.
#[derive(Debug, Clone, Default, PartialEq, Eq, Serialize, Deserialize)]
pub struct Period {
    pub starts_at: Option<DateTime<Utc>>,
    pub ends_at: Option<DateTime<Utc>>,
    pub recurrence: Option<Recurrence>,
    pub exceptions: Vec<Period>,
}

/// A daily range of local time. The date and weekday filters apply to the day on which an occurrence starts.
/// The default is the whole of every UTC day.
#[derive(Debug, Clone, Default, PartialEq, Eq, Serialize, Deserialize)]
pub struct Recurrence {
    pub time_zone: ScheduleTimeZone,
    pub start_time: NaiveTime,
    /// On the next day when it is not after `start_time`.
    pub end_time: NaiveTime,
    pub first_date: Option<NaiveDate>,
    /// Inclusive.
    pub last_date: Option<NaiveDate>,
    /// Empty means every day.
    pub weekdays: Vec<Weekday>,
    pub excluded_dates: Vec<NaiveDate>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ScheduleTimeZone {
    Named(Tz),
    /// Seconds east of UTC.
    FixedOffset(i32),
}

impl Schedule {
    pub fn from_interval(starts_at: Option<DateTime<Utc>>, ends_at: Option<DateTime<Utc>>) -> Self {
        Self { periods: vec![Period { starts_at, ends_at, ..Period::default() }] }
    }

    pub fn is_in_effect(&self, time: DateTime<Utc>) -> bool {
        self.periods.iter().any(|period| period.contains(time))
    }

    /// Returns the first time after `now` at which `is_in_effect` changes.
    /// A recurrence is examined for the next week of its period, and on its first, last and excluded dates.
    pub fn find_next_change(&self, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let is_in_effect_now = self.is_in_effect(now);
        let boundaries = self.periods.iter().flat_map(|period| period.list_boundaries(now));
        boundaries.filter(|&time| time > now).sorted().dedup().find(|&time| self.is_in_effect(time) != is_in_effect_now)
    }

    pub fn find_earliest_start(&self) -> Option<DateTime<Utc>> {
        self.periods.iter().filter_map(|period| period.starts_at).min()
    }
}

impl Period {
    fn contains(&self, time: DateTime<Utc>) -> bool {
        self.starts_at.is_none_or(|starts_at| starts_at <= time)
            && self.ends_at.is_none_or(|ends_at| time < ends_at)
            && self.recurrence.as_ref().is_none_or(|recurrence| recurrence.contains(time))
            && !self.exceptions.iter().any(|exception| exception.contains(time))
    }

    /// Returns the times at which `contains` can change.
    fn list_boundaries(&self, now: DateTime<Utc>) -> Vec<DateTime<Utc>> {
        let lookahead_start = self.starts_at.map_or(now, |starts_at| starts_at.max(now));
        let recurring = self.recurrence.iter().flat_map(|recurrence| recurrence.list_boundaries(lookahead_start));
        let excepted = self.exceptions.iter().flat_map(|exception| exception.list_boundaries(now));
        itertools::chain!(self.starts_at, self.ends_at, recurring, excepted).collect()
    }
}

impl Recurrence {
    fn contains(&self, time: DateTime<Utc>) -> bool {
        self.iterate_dates_from_previous_day(time)
            .take(2)
            .filter(|&date| self.occurs_on(date))
            .filter_map(|date| self.resolve_occurrence(date))
            .any(|[start, end]| (start..end).contains(&time))
    }

    fn list_boundaries(&self, lookahead_start: DateTime<Utc>) -> impl Iterator<Item = DateTime<Utc>> {
        let upcoming_dates = self.iterate_dates_from_previous_day(lookahead_start).take(LOOKAHEAD_DAY_COUNT);
        itertools::chain!(upcoming_dates, self.first_date, self.last_date, self.excluded_dates.iter().copied())
            .filter_map(|date| self.resolve_occurrence(date))
            .flatten()
    }

    /// Starts a day before the local date of `time`, because that day's occurrence can cross midnight.
    fn iterate_dates_from_previous_day(&self, time: DateTime<Utc>) -> impl Iterator<Item = NaiveDate> {
        (self.time_zone.convert_to_local(time).date() - TimeDelta::days(1)).iter_days()
    }

    fn occurs_on(&self, date: NaiveDate) -> bool {
        self.first_date.is_none_or(|first_date| first_date <= date)
            && self.last_date.is_none_or(|last_date| date <= last_date)
            && (self.weekdays.is_empty() || self.weekdays.contains(&date.weekday()))
            && !self.excluded_dates.contains(&date)
    }

    /// Returns the start and end of the occurrence on `date`; `None` beyond the range of `DateTime`.
    fn resolve_occurrence(&self, date: NaiveDate) -> Option<[DateTime<Utc>; 2]> {
        let end_date = if self.end_time > self.start_time { date } else { date.succ_opt()? };
        let start = self.time_zone.convert_to_utc(date.and_time(self.start_time))?;
        let end = self.time_zone.convert_to_utc(end_date.and_time(self.end_time))?;
        Some([start, end])
    }
}

impl ScheduleTimeZone {
    /// At a daylight saving change, a repeated time is its first instance and a skipped time is the end of the gap.
    pub fn convert_to_utc(self, local_time: NaiveDateTime) -> Option<DateTime<Utc>> {
        match self {
            Self::Named(zone) => {
                let time = zone.from_local_datetime(&local_time).earliest();
                Some(time.or_else(|| GapInfo::new(&local_time, &zone)?.end)?.to_utc())
            }
            Self::FixedOffset(offset_s) => local_time.and_utc().checked_sub_signed(TimeDelta::seconds(offset_s.into())),
        }
    }

    fn convert_to_local(self, time: DateTime<Utc>) -> NaiveDateTime {
        match self {
            Self::Named(zone) => time.with_timezone(&zone).naive_local(),
            Self::FixedOffset(offset_s) => time.naive_utc() + TimeDelta::seconds(offset_s.into()),
        }
    }
}

impl Default for ScheduleTimeZone {
    fn default() -> Self {
        Self::FixedOffset(0)
    }
}
