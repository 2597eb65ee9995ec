use proptest::prelude::*;
use serde_json::json;

use super::*;
use crate::feeds::formats::road::test_support::{corrupt_document, create_seeded_config, is_in_effect};
use crate::geometry::Coordinate;

fn build_feature() -> Value {
    json!({
        "id": "zone-1",
        "geometry": { "type": "LineString", "coordinates": [[-105.0, 39.0], [-105.1, 39.1]] },
        "properties": {
            "core_details": {
                "event_type": "work-zone",
                "description": "Bridge repair",
                "road_names": ["I-70"],
                "direction": "westbound",
            },
            "start_date": "2027-01-08T08:00:00Z",
            "end_date": "2027-01-08T17:00:00Z",
            "event_status": "pending",
            "vehicle_impact": "some-lanes-closed",
        },
    })
}

fn edit_feature(pointer: &str, value: Value) -> Value {
    let mut feature = build_feature();
    *feature.pointer_mut(pointer).unwrap() = value;
    feature
}

fn build_document(features: &[Value]) -> String {
    json!({ "features": features }).to_string()
}

fn parse_features(features: &[Value]) -> RoadSnapshot {
    parse_wzdx(build_document(features).as_bytes()).unwrap()
}

fn parse_edited_feature(pointer: &str, value: Value) -> RoadSnapshot {
    parse_features(&[edit_feature(pointer, value)])
}

#[test]
fn reads_a_version_4_work_zone() {
    let expected = ProviderRecord {
        provider_ref: "zone-1".to_owned(),
        incident_type: IncidentType::Construction,
        position: Coordinate { lat: 39.0, lng: -105.0 },
        line: vec![Coordinate { lat: 39.0, lng: -105.0 }, Coordinate { lat: 39.1, lng: -105.1 }],
        description: Some("Bridge repair".to_owned()),
        schedule: Schedule::from_interval("2027-01-08T08:00:00Z".parse().ok(), "2027-01-08T17:00:00Z".parse().ok()),
    };

    assert_eq!(parse_features(&[build_feature()]).records, [expected]);
}

#[test]
fn line_over_1000_km_is_reduced_to_its_marker() {
    let coordinates = json!([[-105.0, 39.0], [105.1, 39.1]]);

    let record = parse_edited_feature("/geometry/coordinates", coordinates).into_only_record();

    assert_eq!((record.position, record.line), (Coordinate { lat: 39.0, lng: -105.0 }, vec![]));
}

#[test]
fn reads_the_flat_properties_of_version_3() {
    let mut feature = edit_feature("/id", Value::Null);
    feature["properties"] = json!({ "road_event_id": 17, "event_type": "work-zone", "road_name": "US 6" });

    let record = parse_features(&[feature]).into_only_record();

    assert_eq!((record.provider_ref.as_str(), record.description.as_deref()), ("17", Some("Road work on US 6")));
}

#[test]
fn all_lanes_closed_is_a_closure() {
    let record = parse_edited_feature("/properties/vehicle_impact", json!("all-lanes-closed")).into_only_record();

    assert_eq!(record.incident_type, IncidentType::Closure);
}

#[test]
fn unknown_event_type_is_other() {
    let record = parse_edited_feature("/properties/core_details/event_type", json!("restriction")).into_only_record();

    assert_eq!(record.incident_type, IncidentType::Other);
}

#[test]
fn blank_description_is_generated_from_the_road() {
    let record = parse_edited_feature("/properties/core_details/description", json!(" ")).into_only_record();

    assert_eq!(record.description.unwrap(), "Road work on I-70 westbound");
}

#[test]
fn missing_end_lasts_until_further_notice() {
    let record = parse_edited_feature("/properties/end_date", Value::Null).into_only_record();

    assert!(is_in_effect(&record, "2040-01-01T00:00:00Z"));
}

#[test]
fn single_position_with_altitude_has_no_line() {
    let geometry = json!({ "type": "MultiPoint", "coordinates": [[-105.0, 39.0, 1609.0]] });

    let record = parse_edited_feature("/geometry", geometry).into_only_record();

    assert_eq!((record.position, record.line), (Coordinate { lat: 39.0, lng: -105.0 }, Vec::new()));
}

#[test]
fn long_straight_line_is_simplified_to_its_ends() {
    let positions: Vec<_> = (0..=5_000).map(|index| [-105.0, 39.0 + f64::from(index) / 10_000.0]).collect();

    let record = parse_edited_feature("/geometry/coordinates", json!(positions)).into_only_record();

    assert_eq!(record.line, [Coordinate { lat: 39.0, lng: -105.0 }, Coordinate { lat: 39.5, lng: -105.0 }]);
}

#[test]
fn names_the_reason_for_each_skipped_record() {
    let cases = [
        ("/properties/core_details/event_type", json!("detour"), "event_type is detour"),
        ("/properties/event_status", json!("cancelled"), "event_status is cancelled or completed"),
        ("/properties/end_date", json!("2027-01-07T00:00:00Z"), "the end precedes the start"),
        ("/properties/core_details/description", json!(5), "properties.core_details.description is invalid"),
        ("/geometry", Value::Null, "geometry is missing"),
        ("/geometry/coordinates", json!([[0, 0]]), "a WGS 84 position is missing"),
        ("/geometry/coordinates", json!([[39.0, -105.0]]), "a WGS 84 position is missing"),
        ("/id", json!("a\0b"), "id is invalid"),
    ];

    for (pointer, value, expected) in cases {
        assert_eq!(parse_edited_feature(pointer, value).list_skip_reasons(), [expected]);
    }
}

#[test]
fn bad_record_does_not_fail_the_file() {
    let snapshot = parse_features(&[json!("not a feature"), build_feature()]);

    assert!(snapshot.require_readable_record().is_ok());
    assert_eq!(snapshot.records.len(), 1);
}

#[test]
fn file_of_completed_work_is_a_valid_empty_snapshot() {
    let snapshot = parse_edited_feature("/properties/event_status", json!("completed"));

    assert!(snapshot.require_readable_record().is_ok());
}

#[test]
fn exact_duplicate_is_skipped() {
    assert_eq!(parse_features(&[build_feature(), build_feature()]).records.len(), 1);
}

#[test]
fn differing_record_with_a_repeated_id_is_kept() {
    let snapshot = parse_features(&[build_feature(), edit_feature("/properties/end_date", Value::Null)]);

    assert_eq!(Vec::from_iter(snapshot.records.iter().map(|record| &record.provider_ref)), ["zone-1", "zone-1#2"]);
}

#[test]
fn brackets_in_text_are_not_nesting() {
    let text = format!("\"{}", "[".repeat(100));

    let record = parse_edited_feature("/properties/core_details/description", json!(text)).into_only_record();

    assert_eq!(record.description, Some(text));
}

#[test]
fn every_truncation_is_refused() {
    let document = build_document(&[build_feature()]);

    assert!((0..document.len()).all(|length| parse_wzdx(&document.as_bytes()[..length]).is_err()));
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn corrupt_document_is_refused_or_storable(bytes in corrupt_document(build_document(&[build_feature()]))) {
        if let Ok(snapshot) = parse_wzdx(&bytes) {
            snapshot.assert_storable();
        }
    }

    #[test]
    fn any_description_is_storable(text in "(?s)(.|<br/>|&#0;|\\x00){0,20}") {
        parse_edited_feature("/properties/core_details/description", json!(text)).assert_storable();
    }
}
