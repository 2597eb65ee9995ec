use super::*;
use crate::feeds::formats::road::test_support::is_in_effect;
use crate::incidents::schema::IncidentType;

const AFTER_END: &str = "2027-03-01T12:00:00Z";
const TODAY: &str =
    "<startOfPeriod>2027-01-08T00:00:00Z</startOfPeriod><endOfPeriod>2027-01-09T00:00:00Z</endOfPeriod>";

/// Returns a validity for January 2027, restricted by `periods`.
fn build_validity(periods: &str) -> String {
    format!(
        "<validityStatus>definedByValidityTimeSpec</validityStatus>
        <validityTimeSpecification>
            <overallStartTime>2027-01-01T00:00:00Z</overallStartTime>
            <overallEndTime>2027-02-01T00:00:00Z</overallEndTime>{periods}
        </validityTimeSpecification>"
    )
}

pub fn build_nights() -> String {
    build_validity(
        "<validPeriod><recurringTimePeriodOfDay>
            <startTimeOfPeriod>21:00:00+01:00</startTimeOfPeriod><endTimeOfPeriod>05:00:00+01:00</endTimeOfPeriod>
        </recurringTimePeriodOfDay></validPeriod>",
    )
}

fn parse_validity(validity: &str) -> ProviderRecord {
    parse_record(Record { validity, ..ROADWORKS })
}

#[test]
fn overall_times_bound_a_record() {
    let record = parse_validity(&build_validity(""));

    assert!(is_in_effect(&record, NOW));
    assert!(!is_in_effect(&record, AFTER_END));
}

#[test]
fn active_status_overrides_the_times() {
    let validity = build_validity("").replace("definedByValidityTimeSpec", "active");

    assert!(is_in_effect(&parse_validity(&validity), AFTER_END));
}

#[test]
fn overrunning_record_continues_past_its_end() {
    assert!(is_in_effect(&parse_validity(&(build_validity("") + "<overrunning>true</overrunning>")), AFTER_END));
}

#[test]
fn suspended_situation_is_skipped() {
    let snapshot = parse_situation(&[Record { validity: "<validityStatus>suspended</validityStatus>", ..ROADWORKS }]);

    assert_eq!(snapshot.list_skip_reasons(), ["situation is ended, suspended or only planned"]);
}

#[test]
fn only_a_true_end_flag_ends_an_active_record() {
    for (flag, expected_count) in [("true", 0), ("false", 1)] {
        let content = format!("<management><lifeCycleManagement><end>{flag}</end></lifeCycleManagement></management>");

        assert_eq!(parse_situation(&[Record { content: &content, ..ROADWORKS }]).records.len(), expected_count);
    }
}

#[test]
fn valid_period_restricts_the_overall_times() {
    let record = parse_validity(&build_validity(&format!("<validPeriod>{TODAY}</validPeriod>")));

    assert!(is_in_effect(&record, NOW));
    assert!(!is_in_effect(&record, "2027-01-09T12:00:00Z"));
}

#[test]
fn exception_period_is_subtracted() {
    let record = parse_validity(&build_validity(&format!("<exceptionPeriod>{TODAY}</exceptionPeriod>")));

    assert!(!is_in_effect(&record, NOW));
    assert!(is_in_effect(&record, "2027-01-09T12:00:00Z"));
}

#[test]
fn periods_with_only_a_name_change_nothing() {
    let periods = "<validPeriod><periodName/></validPeriod><exceptionPeriod><periodName/></exceptionPeriod>";

    assert_eq!(parse_validity(&build_validity(periods)), parse_validity(&build_validity("")));
}

#[test]
fn daily_hours_use_their_utc_offset() {
    let record = parse_validity(&build_nights());

    assert!(is_in_effect(&record, "2027-01-08T20:00:00Z"));
    assert!(!is_in_effect(&record, "2027-01-09T04:00:00Z"));
}

#[test]
fn daily_hours_stop_at_the_overall_end() {
    assert!(!is_in_effect(&parse_validity(&build_nights()), "2027-02-01T23:00:00Z"));
}

#[test]
fn applicable_days_restrict_a_period() {
    let days = "<recurringDayWeekMonthPeriod><applicableDay>saturday</applicableDay></recurringDayWeekMonthPeriod>";

    let record = parse_validity(&build_validity(&format!("<validPeriod>{days}</validPeriod>")));

    assert!(!is_in_effect(&record, NOW));
    assert!(is_in_effect(&record, "2027-01-09T12:00:00Z"));
}

#[test]
fn roadworks_with_a_night_closure_are_a_closure_only_at_night() {
    let document = build_document(&[ROADWORKS, Record { validity: &build_nights(), ..CLOSURE }]);
    let read_type =
        |time: &str| parse_datex2(document.as_bytes(), time.parse().unwrap()).unwrap().records[0].incident_type;

    assert_eq!(read_type(NOW), IncidentType::Construction);
    assert_eq!(read_type("2027-01-08T23:00:00Z"), IncidentType::Closure);
}

#[test]
fn snapshot_is_time_dependent_only_when_schedules_in_a_situation_differ() {
    assert!(parse_situation(&[ROADWORKS, Record { validity: &build_nights(), ..CLOSURE }]).is_time_dependent);
    assert!(!parse_situation(&[ROADWORKS, CLOSURE]).is_time_dependent);
}
