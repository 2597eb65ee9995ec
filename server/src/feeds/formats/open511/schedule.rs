//! An event's intervals, recurring schedules and exceptions.

use chrono::{NaiveDate, NaiveTime, Weekday};
use serde::Deserialize;

use super::{TimeZones, WholeNumber};
use crate::feeds::formats::road::time::{create_period, parse_time_of_day, read_bound, require_time_zone};
use crate::feeds::formats::road::{RecordResult, SkipReason, check_period_count};
use crate::incidents::schedule::{Period, Recurrence, Schedule, ScheduleTimeZone};

#[serde_with::apply(Vec => #[serde(default, with = "serde_with::As::<serde_with::DefaultOnNull>")])]
#[derive(Default, Deserialize)]
pub struct EventSchedule {
    intervals: Vec<String>,
    recurring_schedules: Vec<RecurringSchedule>,
    exceptions: Vec<String>,
}

#[derive(Deserialize)]
struct RecurringSchedule {
    start_date: NaiveDate,
    end_date: Option<NaiveDate>,
    daily_start_time: Option<String>,
    daily_end_time: Option<String>,
    /// 1 is Monday.
    days: Option<Vec<WholeNumber>>,
}

/// Replaces the recurring hours of `date` with `time_ranges`, which can be none.
struct Exception {
    date: NaiveDate,
    time_ranges: Vec<(NaiveTime, NaiveTime)>,
}

impl EventSchedule {
    /// Recurring schedules take precedence over intervals. An event with neither is always in effect.
    pub fn to_schedule(&self, time_zones: TimeZones) -> RecordResult<Schedule> {
        let periods = if !self.recurring_schedules.is_empty() {
            self.list_recurring_periods(require_time_zone(time_zones.time_zone.map(ScheduleTimeZone::Named))?)?
        } else if !self.intervals.is_empty() {
            let time_zone = time_zones.interval_time_zone.or(time_zones.time_zone).map(ScheduleTimeZone::Named);
            self.intervals.iter().map(|interval| parse_interval(interval, time_zone)).collect::<RecordResult<_>>()?
        } else {
            vec![Period::default()]
        };
        check_period_count(periods.len())?;
        Ok(Schedule { periods })
    }

    fn list_recurring_periods(&self, time_zone: ScheduleTimeZone) -> RecordResult<Vec<Period>> {
        check_period_count(self.recurring_schedules.len() * (1 + self.exceptions.len()))?;
        let exceptions: Option<Vec<_>> = self.exceptions.iter().map(|text| parse_exception(text)).collect();
        let exceptions = exceptions.ok_or_else(|| SkipReason::invalid("schedule.exceptions"))?;

        let mut recurrences = Vec::new();
        for schedule in &self.recurring_schedules {
            let recurrence = schedule.to_recurrence(time_zone, &exceptions);
            recurrences.push(recurrence.ok_or_else(|| SkipReason::invalid("schedule.recurring_schedules"))?);
        }
        recurrences.extend(exceptions.iter().flat_map(|exception| exception.list_recurrences(time_zone)));
        Ok(recurrences.into_iter().map(create_recurring_period).collect())
    }
}

impl RecurringSchedule {
    fn to_recurrence(&self, time_zone: ScheduleTimeZone, exceptions: &[Exception]) -> Option<Recurrence> {
        let weekdays = self.days.iter().flatten().map(|&WholeNumber(day)| convert_iso_weekday(day));
        Some(Recurrence {
            time_zone,
            start_time: self.daily_start_time.as_deref().map_or(Some(NaiveTime::MIN), parse_local_time)?,
            end_time: self.daily_end_time.as_deref().map_or(Some(NaiveTime::MIN), parse_local_time)?,
            first_date: Some(self.start_date),
            last_date: self.end_date,
            weekdays: weekdays.collect::<Option<_>>()?,
            excluded_dates: exceptions.iter().map(|exception| exception.date).collect(),
        })
    }
}

impl Exception {
    fn list_recurrences(&self, time_zone: ScheduleTimeZone) -> impl Iterator<Item = Recurrence> {
        self.time_ranges.iter().map(move |&(start_time, end_time)| Recurrence {
            time_zone,
            start_time,
            end_time,
            first_date: Some(self.date),
            last_date: Some(self.date),
            ..Recurrence::default()
        })
    }
}

fn create_recurring_period(recurrence: Recurrence) -> Period {
    let first_start = recurrence.first_date.map(|date| date.and_time(recurrence.start_time));
    let starts_at = first_start.and_then(|local_time| recurrence.time_zone.convert_to_utc(local_time));
    Period { starts_at, recurrence: Some(recurrence), ..Period::default() }
}

/// Parses `start/end`, whose end can be empty.
fn parse_interval(text: &str, time_zone: Option<ScheduleTimeZone>) -> RecordResult<Period> {
    let (start, end) = text.split_once('/').ok_or_else(|| SkipReason::invalid("schedule.intervals"))?;
    create_period(
        read_bound("interval start", Some(start), time_zone)?,
        read_bound("interval end", Some(end), time_zone)?,
    )
}

/// Parses `2027-01-15`, or `2027-01-15 09:00-11:00 14:00-16:00`.
fn parse_exception(text: &str) -> Option<Exception> {
    let mut parts = text.split_whitespace();
    let date = parts.next()?.parse().ok()?;
    let time_ranges = parts.map(|range| {
        let (start, end) = range.split_once('-')?;
        parse_local_time(start).zip(parse_local_time(end))
    });
    Some(Exception { date, time_ranges: time_ranges.collect::<Option<_>>()? })
}

fn convert_iso_weekday(day: u32) -> Option<Weekday> {
    Weekday::try_from(u8::try_from(day).ok()?.checked_sub(1)?).ok()
}

fn parse_local_time(text: &str) -> Option<NaiveTime> {
    Some(parse_time_of_day(text)?.time)
}
