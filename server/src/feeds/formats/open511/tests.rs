use proptest::prelude::*;
use serde_json::json;

use super::*;
use crate::feeds::formats::road::RoadSnapshot;
use crate::feeds::formats::road::test_support::{corrupt_document, create_seeded_config, is_in_effect};
use crate::geometry::Coordinate;

/// UTC-5 in January, UTC-4 in July.
const TORONTO: TimeZones = TimeZones { time_zone: Some(Tz::America__Toronto), interval_time_zone: None };

fn build_document(fields: Value) -> String {
    let mut event = json!({
        "id": "city/1",
        "event_type": "INCIDENT",
        "geography": { "type": "Point", "coordinates": [-79.4, 43.7] },
    });
    event.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    json!({ "events": [event] }).to_string()
}

fn parse_snapshot(fields: Value, time_zones: TimeZones) -> RoadSnapshot {
    parse_open511_page(build_document(fields).as_bytes(), time_zones).unwrap().records.into_iter().collect()
}

fn parse_event(fields: Value) -> ProviderRecord {
    parse_snapshot(fields, TORONTO).into_only_record()
}

/// Mondays and Fridays, 22:00 to 05:00. 2027-01-08 is a Friday.
fn build_night_work(exceptions: &[&str]) -> Value {
    let recurring_schedule = json!({
        "start_date": "2027-01-04",
        "end_date": "2027-07-09",
        "daily_start_time": "22:00",
        "daily_end_time": "05:00",
        "days": [1, 5],
    });
    json!({ "schedule": { "recurring_schedules": [recurring_schedule], "exceptions": exceptions } })
}

fn read_start(fields: Value, time_zones: TimeZones) -> String {
    parse_snapshot(fields, time_zones).into_only_record().schedule.periods[0].starts_at.unwrap().to_string()
}

#[test]
fn maps_each_event_to_its_incident_type() {
    let cases = [
        (json!({ "event_subtypes": ["ACCIDENT"], "roads": [{ "state": "CLOSED" }] }), IncidentType::Accident),
        (json!({ "event_subtypes": ["Traffic Collision"] }), IncidentType::Accident),
        (json!({ "event_type": "CONSTRUCTION", "roads": [{}, { "state": "CLOSED" }] }), IncidentType::Closure),
        (json!({ "event_subtypes": ["Disabled vehicle"] }), IncidentType::StalledVehicle),
        (json!({ "event_subtypes": ["SURFACE_WATER_HAZARD"] }), IncidentType::Ponding),
        (json!({ "event_subtypes": ["SPILL"] }), IncidentType::Debris),
        (json!({ "event_type": "CONSTRUCTION" }), IncidentType::Construction),
        (json!({ "event_type": "SPECIAL_EVENT" }), IncidentType::Event),
        (json!({ "roads": [{ "state": "SOME_LANES_CLOSED" }] }), IncidentType::Other),
    ];

    for (fields, expected) in cases {
        assert_eq!(parse_event(fields.clone()).incident_type, expected, "{fields}");
    }
}

#[test]
fn description_is_preferred_to_headline() {
    let record = parse_event(json!({ "headline": "INCIDENT", "description": "Bridge closed" }));

    assert_eq!(record.description.unwrap(), "Bridge closed");
}

#[test]
fn headline_replaces_an_empty_description() {
    let record = parse_event(json!({ "headline": "Bridge closed", "description": "" }));

    assert_eq!(record.description.unwrap(), "Bridge closed");
}

#[test]
fn null_fields_read_as_absent() {
    let fields = json!({ "roads": null, "event_subtypes": null, "timezone": null, "schedule": { "intervals": null } });

    assert_eq!(parse_event(fields), parse_event(json!({})));
}

#[test]
fn offset_can_be_a_number_or_text() {
    for offset in ["50", "50.0", "\"50\""] {
        let document = format!(r#"{{"events": [], "pagination": {{"offset": {offset}}}}}"#);

        assert_eq!(parse_open511_page(document.as_bytes(), TORONTO).unwrap().offset, Some(50));
    }
}

#[test]
fn polygon_is_marked_at_its_first_position() {
    let ring = [[-79.0, 43.0], [-79.1, 43.0], [-79.1, 43.1], [-79.0, 43.0]];

    let record = parse_event(json!({ "geography": { "type": "Polygon", "coordinates": [ring] } }));

    assert_eq!(record.position, Coordinate { lat: 43.0, lng: -79.0 });
}

#[test]
fn archived_event_is_skipped() {
    assert_eq!(parse_snapshot(json!({ "status": "ARCHIVED" }), TORONTO).list_skip_reasons(), ["status is ARCHIVED"]);
}

#[test]
fn interval_is_in_the_feed_time_zone() {
    let fields = json!({ "schedule": { "intervals": ["2027-01-08T09:00/"] } });

    assert_eq!(read_start(fields, TORONTO), "2027-01-08 14:00:00 UTC");
}

#[test]
fn event_time_zone_overrides_the_feed_time_zone() {
    let fields = json!({ "timezone": "America/Chicago", "schedule": { "intervals": ["2027-01-08T09:00/"] } });

    assert_eq!(read_start(fields, TORONTO), "2027-01-08 15:00:00 UTC");
}

#[test]
fn interval_time_zone_applies_to_intervals_only() {
    let time_zones = TimeZones { interval_time_zone: Some(Tz::UTC), ..TORONTO };
    let interval = json!({ "schedule": { "intervals": ["2027-01-04T22:00/"] } });

    assert_eq!(read_start(interval, time_zones), "2027-01-04 22:00:00 UTC");
    assert_eq!(read_start(build_night_work(&[]), time_zones), "2027-01-05 03:00:00 UTC");
}

#[test]
fn local_time_without_a_time_zone_is_skipped() {
    let snapshot = parse_snapshot(build_night_work(&[]), TimeZones::default());

    assert_eq!(snapshot.list_skip_reasons(), ["a local time needs the feed's time_zone"]);
}

#[test]
fn event_is_not_in_effect_between_its_intervals() {
    let record = parse_event(
        json!({ "schedule": { "intervals": ["2027-01-08T09:00Z/2027-01-08T10:00Z", "2027-01-09T09:00Z/"] } }),
    );

    assert!(!is_in_effect(&record, "2027-01-08T12:00:00Z"));
    assert!(is_in_effect(&record, "2027-01-09T12:00:00Z"));
}

#[test]
fn recurring_hours_cross_midnight() {
    let record = parse_event(build_night_work(&[]));

    assert!(is_in_effect(&record, "2027-01-09T04:59:00-05:00"));
    assert!(!is_in_effect(&record, "2027-01-09T05:00:00-05:00"));
}

#[test]
fn recurring_hours_skip_unlisted_days() {
    assert!(!is_in_effect(&parse_event(build_night_work(&[])), "2027-01-09T23:00:00-05:00"));
}

#[test]
fn recurring_hours_follow_daylight_saving_time() {
    assert!(is_in_effect(&parse_event(build_night_work(&[])), "2027-07-05T22:00:00-04:00"));
}

#[test]
fn end_date_is_the_last_day_of_recurring_hours() {
    let record = parse_event(build_night_work(&[]));

    assert!(is_in_effect(&record, "2027-07-09T23:00:00-04:00"));
    assert!(!is_in_effect(&record, "2027-07-12T23:00:00-04:00"));
}

#[test]
fn recurring_schedule_takes_precedence_over_intervals() {
    let mut fields = build_night_work(&[]);
    fields["schedule"]["intervals"] = json!(["2027-01-01T00:00/"]);

    assert!(!is_in_effect(&parse_event(fields), "2027-01-08T12:00:00-05:00"));
}

#[test]
fn exception_without_hours_removes_the_day() {
    assert!(!is_in_effect(&parse_event(build_night_work(&["2027-01-08"])), "2027-01-08T23:00:00-05:00"));
}

#[test]
fn exception_with_hours_replaces_those_of_the_day() {
    let record = parse_event(build_night_work(&["2027-01-08 09:00-11:00 14:00-16:00"]));

    assert!(is_in_effect(&record, "2027-01-08T15:00:00-05:00"));
    assert!(!is_in_effect(&record, "2027-01-08T23:00:00-05:00"));
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn corrupt_document_is_refused_or_storable(
        bytes in corrupt_document(build_document(build_night_work(&["2027-01-08 09:00-11:00"]))),
    ) {
        if let Ok(page) = parse_open511_page(&bytes, TORONTO) {
            RoadSnapshot::from_iter(page.records).assert_storable();
        }
    }
}
