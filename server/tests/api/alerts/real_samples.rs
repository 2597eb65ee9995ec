use ambermile_server::alerts::{AlertMessage, MessageKind};
use ambermile_server::coverage::is_in_us;
use ambermile_server::feeds::formats::alerts::parse_alerts;
use ambermile_server::feeds::formats::zones::parse_zones;
use ambermile_server::geometry::Coordinate;
use chrono::{DateTime, Utc};
use flate2::read::GzDecoder;
use geo::{CoordsIter, Intersects, Point};
use itertools::Itertools;
use serde::Deserialize;
use serde_json::{Value, json};

use super::fixtures::AlertFixture;
use crate::support::{TestApp, get_sample_path};

const NATIONAL_ALERTS: &str = "alerts/active.20261013T0000Z.geojson";
const LAND_ZONES: &str = "boundaries/zones_main.geojson.gz";
const MARINE_ZONES: &str = "boundaries/zones_marine.geojson.gz";

fn read_sample(file_name: &str) -> Vec<u8> {
    std::fs::read(get_sample_path("weather").join(file_name)).unwrap()
}

fn read_expected(file_name: &str) -> Value {
    serde_json::from_slice::<Value>(&read_sample("expected.json")).unwrap()["files"][file_name].take()
}

fn parse_sample(file_name: &str) -> Vec<AlertMessage> {
    parse_alerts(&read_sample(file_name)).unwrap().0
}

fn assert_message_matches(message: &AlertMessage, expected: &Value) {
    let read_time = |field: &str| Option::<DateTime<Utc>>::deserialize(&expected[field]).unwrap();
    assert_eq!(message.id, expected["id"]);
    assert_eq!(message.kind == MessageKind::Test, expected["status"] == "Test");
    assert_eq!(message.kind == MessageKind::Cancellation, expected["message_type"] == "Cancel");
    assert_eq!(message.event, expected["event"]);
    assert_eq!(format!("{:?}", message.severity), expected["severity"]);
    assert_eq!(Some(message.start), read_time("onset").or(read_time("sent")));
    assert_eq!(Some(message.end), read_time("ends").or(read_time("expires")));
    assert_eq!(json!(message.referenced_ids), expected["references"]);
    assert_eq!(json!(message.zone_codes), expected["ugc"]);
    assert_eq!(json!(message.county_codes.iter().map(|code| format!("0{code}")).collect_vec()), expected["same"]);
    assert_eq!(message.polygon.as_ref().map_or(0, CoordsIter::coords_count), expected["polygon_vertex_count"]);
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn parses_real_messages() {
    for file_name in [
        "alerts/flash_flood_warning.1_alert.geojson",
        "alerts/flash_flood_warning.2_update.geojson",
        "alerts/flood_warning.cancel_chain.geojson",
        "alerts/test_message.geojson",
        "alerts/winter_storm_watch.1_alert.geojson",
        "alerts/winter_storm_watch.2_update.geojson",
    ] {
        let expected = read_expected(file_name);

        for (message, expected) in parse_sample(file_name).iter().zip_eq(expected["messages"].as_array().unwrap()) {
            assert_message_matches(message, expected);
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn keeps_series_id_across_real_updates() {
    for series in ["flash_flood_warning", "winter_storm_watch"] {
        let original = parse_sample(&format!("alerts/{series}.1_alert.geojson"));
        let update = parse_sample(&format!("alerts/{series}.2_update.geojson"));

        assert_eq!(original[0].series_id, update[0].series_id);
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn parses_real_national_list() {
    let expected = read_expected(NATIONAL_ALERTS);

    let messages = parse_sample(NATIONAL_ALERTS);

    assert_eq!(json!(messages.iter().counts_by(|message| &message.event)), expected["event_counts"]);
    assert_eq!(
        json!(messages.iter().counts_by(|message| format!("{:?}", message.severity))),
        expected["severity_counts"]
    );
    assert_eq!(messages.iter().filter(|message| message.polygon.is_some()).count(), expected["polygon_count"]);
    assert_eq!(
        messages.iter().flat_map(|message| &message.zone_codes).unique().count(),
        expected["distinct_ugc_count"]
    );
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn parses_real_zones() {
    for file_name in [LAND_ZONES, MARINE_ZONES] {
        let expected = read_expected(file_name);
        let text = std::io::read_to_string(GzDecoder::new(&read_sample(file_name)[..])).unwrap();

        let (zones, skip_counts) = parse_zones(text.as_bytes()).unwrap();

        assert_eq!(skip_counts.total_count(), expected["null_geometry_count"], "{skip_counts:?}");
        assert_eq!(zones.0.len() + skip_counts.total_count(), expected["feature_count"]);
        for expected_point in expected["points"].as_array().unwrap() {
            let point = Point::from(Coordinate::deserialize(expected_point).unwrap());
            let codes = zones.0.iter().filter(|(_, shape)| shape.intersects(&point)).map(|(code, _)| code.clone());
            let expected_codes = Vec::<String>::deserialize(&expected_point["ugc"]).unwrap();
            assert_eq!(codes.collect_vec(), expected_codes.into_iter().sorted().collect_vec());
        }
    }
}

#[tokio::test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
async fn serves_real_alerts_at_expected_points() {
    let builder = TestApp::builder().with_time("2026-10-13T00:00:00Z");
    let feeds = [("alerts", "nws-alerts"), ("land", "nws-zones"), ("marine", "nws-zones")];
    let fixture = AlertFixture::start_with(builder, &feeds).await;
    for (feed_id, file_name) in [("land", LAND_ZONES), ("marine", MARINE_ZONES), ("alerts", NATIONAL_ALERTS)] {
        fixture.publish_document(feed_id, read_sample(file_name)).await;
    }

    for point in read_expected(NATIONAL_ALERTS)["points"].as_array().unwrap() {
        let ids = fixture.list_alert_ids(&format!("lat={}&lng={}", point["lat"], point["lng"])).await;

        let expected_ids = point["area_matches"].as_array().unwrap().iter().map(|alert| alert["id"].as_str().unwrap());
        assert_eq!(ids.iter().sorted().collect_vec(), expected_ids.sorted().collect_vec(), "{}", point["name"]);
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn covers_expected_outline_points() {
    let bytes = std::fs::read(get_sample_path("roads/us_outline_test_points.json")).unwrap();

    for point in serde_json::from_slice::<Vec<Value>>(&bytes).unwrap() {
        assert_eq!(
            is_in_us(Coordinate::deserialize(&point).unwrap()),
            point["expected_inside_us"],
            "{}",
            point["name"]
        );
    }
}
