//! When a situation record is in effect.

use chrono::{DateTime, Utc, Weekday};
use itertools::{Itertools, chain};
use roxmltree::Node;

use super::xml::NodeExt;
use crate::feeds::formats::road::time::{TimeOfDay, create_period, parse_time_of_day, parse_timestamp, read_bound};
use crate::feeds::formats::road::{RecordResult, SkipReason, check_period_count};
use crate::incidents::schedule::{Period, Recurrence, Schedule, ScheduleTimeZone};

/// The schedule has no periods if the record is ended, cancelled, suspended or only planned.
pub fn read_schedule(record: Node, now: DateTime<Utc>) -> RecordResult<Schedule> {
    let validity = record.find_child("validity").ok_or_else(|| SkipReason::missing("validity"))?;
    let status = validity.read_child_text("validityStatus");
    let is_ended = record
        .list_descendants("lifeCycleManagement")
        .any(|life_cycle| life_cycle.read_flag("end") || life_cycle.read_flag("cancel"));
    if is_ended || matches!(status, Some("suspended" | "planned")) {
        return Ok(Schedule { periods: Vec::new() });
    }

    let specification = validity.find_child("validityTimeSpecification").unwrap_or(validity);
    let time_zone = read_default_time_zone(specification);
    let starts_at = read_time(specification, "overallStartTime", time_zone)?;
    if status == Some("active") {
        // This status overrides the times. A past start is kept, because it gives the incident its age.
        return Ok(Schedule::from_interval(starts_at.filter(|starts_at| *starts_at <= now), None));
    }
    let ends_at = read_time(specification, "overallEndTime", time_zone)?.filter(|_| !validity.read_flag("overrunning"));
    restrict_period(create_period(starts_at, ends_at)?, specification, time_zone)
}

/// Intersects `overall_period` with each `validPeriod`, and subtracts every `exceptionPeriod`.
fn restrict_period(overall_period: Period, specification: Node, time_zone: ScheduleTimeZone) -> RecordResult<Schedule> {
    let exceptions = read_periods(specification, "exceptionPeriod", time_zone)?;
    // A period with only a name matches every time, which as an exception would hide the record.
    let exceptions: Vec<_> = exceptions.into_iter().filter(|exception| *exception != Period::default()).collect();
    let mut periods = read_periods(specification, "validPeriod", time_zone)?;
    if periods.is_empty() {
        periods.push(Period::default());
    }
    check_period_count(periods.len() * (1 + exceptions.len()))?;
    for period in &mut periods {
        period.starts_at = chain(period.starts_at, overall_period.starts_at).max();
        period.ends_at = chain(period.ends_at, overall_period.ends_at).min();
        period.exceptions = exceptions.clone();
    }
    Ok(Schedule { periods })
}

/// An element with several daily time ranges yields one period for each.
fn read_periods(specification: Node, name: &'static str, time_zone: ScheduleTimeZone) -> RecordResult<Vec<Period>> {
    let mut periods = Vec::new();
    for element in specification.list_children(name) {
        let starts_at = read_time(element, "startOfPeriod", time_zone)?;
        let ends_at = read_time(element, "endOfPeriod", time_zone)?;
        let create_period = |recurrence| Period { starts_at, ends_at, recurrence, exceptions: Vec::new() };
        let recurrences = read_recurrences(element, time_zone)?;
        if recurrences.is_empty() {
            periods.push(create_period(None));
        }
        periods.extend(recurrences.into_iter().map(Some).map(create_period));
    }
    Ok(periods)
}

fn read_recurrences(period: Node, time_zone: ScheduleTimeZone) -> RecordResult<Vec<Recurrence>> {
    let day_names = period.list_descendants("applicableDay").filter_map(NodeExt::read_text).unique();
    let weekdays: Vec<Weekday> =
        day_names.map(str::parse).try_collect().map_err(|_| SkipReason::invalid("applicableDay"))?;
    let whole_days = Recurrence { time_zone, weekdays, ..Recurrence::default() };

    let mut recurrences = Vec::new();
    for time_range in period.list_children("recurringTimePeriodOfDay") {
        let start = read_time_of_day(time_range, "startTimeOfPeriod")?;
        let end = read_time_of_day(time_range, "endTimeOfPeriod")?;
        let time_zone = start.time_zone.unwrap_or(time_zone);
        recurrences.push(Recurrence { time_zone, start_time: start.time, end_time: end.time, ..whole_days.clone() });
    }
    if recurrences.is_empty() && !whole_days.weekdays.is_empty() {
        recurrences.push(whole_days);
    }
    Ok(recurrences)
}

/// A time without an offset takes that of `overallStartTime`, or else UTC.
fn read_default_time_zone(specification: Node) -> ScheduleTimeZone {
    let start = specification.read_child_text("overallStartTime").and_then(parse_timestamp);
    start.and_then(|start| start.time_of_day.time_zone).unwrap_or_default()
}

fn read_time(parent: Node, name: &'static str, time_zone: ScheduleTimeZone) -> RecordResult<Option<DateTime<Utc>>> {
    read_bound(name, parent.read_child_text(name), Some(time_zone))
}

fn read_time_of_day(parent: Node, name: &'static str) -> RecordResult<TimeOfDay> {
    parent.read_child_text(name).and_then(parse_time_of_day).ok_or_else(|| SkipReason::invalid(name))
}
