//! ISO 8601 times as agencies write them: the seconds and the UTC offset are optional.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, FixedOffset, NaiveDate, NaiveTime, Timelike, Utc};

use super::{RecordResult, SkipReason};
use crate::incidents::schedule::{Period, ScheduleTimeZone};

/// Feeds write years such as 0001 and 9999 for an unknown start or end.
const PLAUSIBLE_YEARS: RangeInclusive<i32> = 1971..=2999;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct TimeOfDay {
    pub time: NaiveTime,
    pub time_zone: Option<ScheduleTimeZone>,
    /// Set for `24:00`, whose `time` is midnight.
    is_next_day: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct Timestamp {
    date: NaiveDate,
    pub time_of_day: TimeOfDay,
}

pub fn parse_time_of_day(text: &str) -> Option<TimeOfDay> {
    let text = text.trim();
    let (clock, offset) = text.split_at(text.find(['Z', 'z', '+', '-']).unwrap_or(text.len()));
    let time_zone = match offset {
        "" => None,
        "Z" | "z" => Some(ScheduleTimeZone::FixedOffset(0)),
        _ => Some(ScheduleTimeZone::FixedOffset(offset.parse::<FixedOffset>().ok()?.local_minus_utc())),
    };
    let is_next_day = matches!(clock, "24:00" | "24:00:00");
    let time = if is_next_day { NaiveTime::MIN } else { remove_leap_second(clock.parse().ok()?)? };
    Some(TimeOfDay { time, time_zone, is_next_day })
}

/// Reads second 60 as 59. chrono would write it back as 60, which fails the app's validation of a whole response.
fn remove_leap_second(time: NaiveTime) -> Option<NaiveTime> {
    time.with_nanosecond(time.nanosecond() % 1_000_000_000)
}

pub fn parse_timestamp(text: &str) -> Option<Timestamp> {
    let (date, time_of_day) = text.trim().split_once(['T', 't', ' '])?;
    let (date, time_of_day) = (date.parse::<NaiveDate>().ok()?, parse_time_of_day(time_of_day)?);
    Some(Timestamp { date: if time_of_day.is_next_day { date.succ_opt()? } else { date }, time_of_day })
}

/// Reads the start or end in `field`; `None` is an open bound. `local_zone` applies to a time without an offset.
pub fn read_bound(
    field: &str,
    text: Option<&str>,
    local_zone: Option<ScheduleTimeZone>,
) -> RecordResult<Option<DateTime<Utc>>> {
    let Some(text) = text.filter(|text| !text.trim().is_empty()) else {
        return Ok(None);
    };
    let Timestamp { date, time_of_day } = parse_timestamp(text)
        .ok_or_else(|| SkipReason::Unreadable(format!("{field} is not an ISO 8601 date and time")))?;
    if !PLAUSIBLE_YEARS.contains(&date.year()) {
        return Ok(None);
    }
    let time_zone = require_time_zone(time_of_day.time_zone.or(local_zone))?;
    Ok(time_zone.convert_to_utc(date.and_time(time_of_day.time)))
}

pub fn require_time_zone(time_zone: Option<ScheduleTimeZone>) -> RecordResult<ScheduleTimeZone> {
    time_zone.ok_or_else(|| SkipReason::Unreadable("a local time needs the feed's time_zone".to_owned()))
}

pub fn create_period(starts_at: Option<DateTime<Utc>>, ends_at: Option<DateTime<Utc>>) -> RecordResult<Period> {
    if starts_at.zip(ends_at).is_some_and(|(starts_at, ends_at)| ends_at < starts_at) {
        return Err(SkipReason::Unreadable("the end precedes the start".to_owned()));
    }
    Ok(Period { starts_at, ends_at, ..Period::default() })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_time(text: &str) -> RecordResult<Option<DateTime<Utc>>> {
        read_bound("end", Some(text), None)
    }

    #[test]
    fn reads_each_spelling_of_one_instant() {
        let expected = "2027-01-09T00:00:00Z".parse().ok();
        let spellings = [
            "2027-01-09T00:00Z",
            "2027-01-09T00:00:00.000000000Z",
            "2027-01-08T17:00:00-07:00",
            "2027-01-09T01:00+0100",
            " 2027-01-09 00:00:00+00:00 ",
            "2027-01-08T24:00:00Z",
        ];

        for text in spellings {
            assert_eq!(read_time(text), Ok(expected), "{text}");
        }
    }

    #[test]
    fn second_60_is_read_as_59() {
        assert_eq!(read_time("2027-01-09T10:29:60Z"), Ok("2027-01-09T10:29:59Z".parse().ok()));
    }

    #[test]
    fn placeholder_year_is_an_open_bound() {
        assert_eq!(read_time("9999-12-31T23:59:59-07:00"), Ok(None));
    }

    #[test]
    fn local_time_without_a_zone_is_unreadable() {
        assert_eq!(read_time("2027-01-09T00:00").unwrap_err(), require_time_zone(None).unwrap_err());
    }

    #[test]
    fn date_with_slashes_is_unreadable() {
        let expected = SkipReason::Unreadable("end is not an ISO 8601 date and time".to_owned());

        assert_eq!(read_time("01/02/2027 10:00"), Err(expected));
    }
}
