use super::*;

fn parse_time(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

fn build_period(starts_at: &str, ends_at: &str) -> Period {
    Period { starts_at: Some(parse_time(starts_at)), ends_at: Some(parse_time(ends_at)), ..Period::default() }
}

fn build_chicago_recurrence(start_time: &str, end_time: &str) -> Recurrence {
    Recurrence {
        time_zone: ScheduleTimeZone::Named(chrono_tz::America::Chicago),
        start_time: start_time.parse().unwrap(),
        end_time: end_time.parse().unwrap(),
        ..Recurrence::default()
    }
}

fn build_schedule(recurrence: Recurrence) -> Schedule {
    Schedule { periods: vec![Period { recurrence: Some(recurrence), ..Period::default() }] }
}

#[track_caller]
fn assert_next_change(schedule: &Schedule, now: &str, expected: &str) {
    assert_eq!(schedule.find_next_change(parse_time(now)), Some(parse_time(expected)));
}

#[test]
fn interval_includes_its_start_and_excludes_its_end() {
    let schedule = Schedule { periods: vec![build_period("2027-01-08T10:00:00Z", "2027-01-08T12:00:00Z")] };

    assert!(schedule.is_in_effect(parse_time("2027-01-08T10:00:00Z")));
    assert!(!schedule.is_in_effect(parse_time("2027-01-08T12:00:00Z")));
}

#[test]
fn open_interval_has_no_next_change() {
    assert_eq!(Schedule::from_interval(None, None).find_next_change(DateTime::UNIX_EPOCH), None);
}

#[test]
fn adjacent_periods_end_with_the_last() {
    let periods = vec![
        build_period("2027-01-08T12:00:00Z", "2027-01-08T15:00:00Z"),
        build_period("2027-01-08T10:00:00Z", "2027-01-08T12:00:00Z"),
    ];

    assert_next_change(&Schedule { periods }, "2027-01-08T11:00:00Z", "2027-01-08T15:00:00Z");
}

#[test]
fn exception_interrupts_its_period() {
    let exceptions = vec![build_period("2027-01-08T12:00:00Z", "2027-01-08T13:00:00Z")];
    let schedule = Schedule { periods: vec![Period { exceptions, ..Period::default() }] };

    assert_next_change(&schedule, "2027-01-08T11:00:00Z", "2027-01-08T12:00:00Z");
    assert_next_change(&schedule, "2027-01-08T12:00:00Z", "2027-01-08T13:00:00Z");
}

#[test]
fn occurrence_across_midnight_belongs_to_its_start_day() {
    let schedule =
        build_schedule(Recurrence { weekdays: vec![Weekday::Fri], ..build_chicago_recurrence("22:00", "05:00") });
    let (friday_morning, saturday_morning) = ("2027-01-08T04:00:00-06:00", "2027-01-09T04:00:00-06:00");

    assert!(!schedule.is_in_effect(parse_time(friday_morning)));
    assert!(schedule.is_in_effect(parse_time(saturday_morning)));
}

#[test]
fn weekly_recurrence_resumes_next_week() {
    let schedule =
        build_schedule(Recurrence { weekdays: vec![Weekday::Fri], ..build_chicago_recurrence("09:00", "15:00") });

    assert_next_change(&schedule, "2027-01-08T15:00:00-06:00", "2027-01-15T09:00:00-06:00");
}

#[test]
fn recurring_period_of_next_month_starts_with_its_first_occurrence() {
    let recurrence = Some(build_chicago_recurrence("09:00", "15:00"));
    let period = Period { recurrence, ..build_period("2027-02-10T00:00:00-06:00", "2027-02-20T00:00:00-06:00") };

    assert_next_change(&Schedule { periods: vec![period] }, "2027-01-08T12:00:00Z", "2027-02-10T09:00:00-06:00");
}

#[test]
fn excluded_date_is_skipped() {
    let excluded_dates = vec!["2027-01-09".parse().unwrap()];
    let schedule = build_schedule(Recurrence { excluded_dates, ..build_chicago_recurrence("09:00", "15:00") });

    assert_next_change(&schedule, "2027-01-08T15:00:00-06:00", "2027-01-10T09:00:00-06:00");
}

#[test]
fn whole_day_recurrence_lasts_from_first_date_through_last_date() {
    let (first_date, last_date) = ("2027-02-01".parse().ok(), "2027-03-31".parse().ok());
    let schedule = build_schedule(Recurrence { first_date, last_date, ..Recurrence::default() });

    assert_next_change(&schedule, "2027-01-08T00:00:00Z", "2027-02-01T00:00:00Z");
    assert_next_change(&schedule, "2027-02-01T00:00:00Z", "2027-04-01T00:00:00Z");
}

#[test]
fn recurrence_keeps_local_time_across_daylight_saving() {
    let schedule = build_schedule(build_chicago_recurrence("09:00", "15:00"));

    assert_next_change(&schedule, "2027-03-13T15:00:00-06:00", "2027-03-14T09:00:00-05:00");
}

#[test]
fn start_in_daylight_saving_gap_moves_to_its_end() {
    let schedule = build_schedule(build_chicago_recurrence("02:30", "06:00"));

    assert_next_change(&schedule, "2027-03-14T00:00:00-06:00", "2027-03-14T03:00:00-05:00");
}

#[test]
fn fixed_offset_is_east_of_utc() {
    let time_zone = ScheduleTimeZone::FixedOffset(3600);
    let schedule = build_schedule(Recurrence { time_zone, weekdays: vec![Weekday::Sat], ..Recurrence::default() });

    assert_next_change(&schedule, "2027-01-08T12:00:00Z", "2027-01-09T00:00:00+01:00");
}
