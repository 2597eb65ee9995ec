//! Which observation times make up the radar loop.

use chrono::{DateTime, TimeDelta, Utc};
use itertools::Itertools;

pub const LOOP_DURATION: TimeDelta = TimeDelta::hours(1);
pub const FRAME_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// The age at which the newest frame is stale.
pub const STALE_AGE: TimeDelta = TimeDelta::minutes(20);

/// Returns the first of the ascending `times` in each `FRAME_INTERVAL` of the clock, and the newest, all within
/// `LOOP_DURATION` of the newest. A later time never changes the choice for an earlier interval, so the loop
/// advances by downloading only new files.
pub fn select_loop_times(times: &[DateTime<Utc>]) -> Vec<DateTime<Utc>> {
    let Some(&newest_time) = times.last() else {
        return Vec::new();
    };
    let get_interval_index = |time: &DateTime<Utc>| time.timestamp().div_euclid(FRAME_INTERVAL.num_seconds());
    let first_times = times.iter().copied().unique_by(get_interval_index);
    first_times.chain([newest_time]).dedup().filter(|&time| is_in_loop(time, newest_time)).collect()
}

pub fn is_in_loop(time: DateTime<Utc>, loop_end: DateTime<Utc>) -> bool {
    loop_end - time <= LOOP_DURATION
}

#[cfg(test)]
mod tests {
    use super::*;

    fn select_minutes(minutes: impl IntoIterator<Item = i64>) -> Vec<i64> {
        let times = minutes.into_iter().map(|minute| DateTime::UNIX_EPOCH + TimeDelta::minutes(minute)).collect_vec();
        select_loop_times(&times).iter().map(|time| time.timestamp() / 60).collect()
    }

    #[test]
    fn selects_the_last_hour_in_10_minute_steps() {
        assert_eq!(select_minutes((0..=90).step_by(2)), [30, 40, 50, 60, 70, 80, 90]);
    }

    #[test]
    fn adds_the_newest_time_between_steps() {
        assert_eq!(select_minutes((0..=94).step_by(2)), [40, 50, 60, 70, 80, 90, 94]);
    }

    #[test]
    fn replaces_a_missing_time_with_the_next() {
        assert_eq!(select_minutes([0, 2, 8, 12, 14, 20]), [0, 12, 20]);
    }
}
