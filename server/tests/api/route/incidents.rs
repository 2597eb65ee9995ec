use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::provider::ProviderRecord;
use ambermile_server::incidents::schema::IncidentType::{self, Accident, Closure, Construction, Debris};
use chrono::TimeDelta;
use serde_json::json;

use super::{collect_field, get_route};
use crate::support::TestApp;
use crate::support::incident::{build_provider_record, build_provider_records, offset_north};

const METRES_PER_DEGREE: f64 = 111_195.08;
const ORIGIN: Coordinate = locate_on_equator(0.0);
const DESTINATION: Coordinate = locate_on_equator(50_000.0);

const fn locate_on_equator(east_m: f64) -> Coordinate {
    Coordinate { lat: 0.0, lng: east_m / METRES_PER_DEGREE }
}

async fn start_with_incidents(incidents: &[(IncidentType, Coordinate)]) -> TestApp {
    let app = TestApp::start().await;
    let records = incidents.iter().map(|&(kind, position)| build_provider_record(&format!("{kind:?}"), kind, position));
    app.publish_provider_records(records.collect()).await;
    app
}

#[tokio::test]
async fn orders_incidents_by_distance_from_origin() {
    let app =
        start_with_incidents(&[(Closure, locate_on_equator(40_000.0)), (Debris, locate_on_equator(7_000.0))]).await;

    let route = get_route(&app, ORIGIN, DESTINATION).await;

    assert_eq!(collect_field(&route["incidents"], "distanceFromOriginM"), json!([7_000, 40_000]));
}

#[tokio::test]
async fn corridor_ends_2_km_beside_line() {
    let midpoint = locate_on_equator(25_000.0);
    let incidents = [(Accident, offset_north(midpoint, 1_990.0)), (Debris, offset_north(midpoint, 2_010.0))];
    let app = start_with_incidents(&incidents).await;

    let route = get_route(&app, ORIGIN, DESTINATION).await;

    assert_eq!(collect_field(&route["incidents"], "type"), json!(["accident"]));
}

#[tokio::test]
async fn corridor_ends_2_km_past_destination() {
    let app =
        start_with_incidents(&[(Accident, locate_on_equator(51_990.0)), (Debris, locate_on_equator(52_010.0))]).await;

    let route = get_route(&app, ORIGIN, DESTINATION).await;

    assert_eq!(collect_field(&route["incidents"], "type"), json!(["accident"]));
}

#[tokio::test]
async fn includes_work_zone_that_crosses_line_far_from_its_marker() {
    let app = TestApp::start().await;
    let crossing = locate_on_equator(25_000.0);
    let line = vec![offset_north(crossing, 13_000.0), offset_north(crossing, -14_000.0)];
    let work_zone = build_provider_record("zone", Construction, line[0]);
    app.publish_provider_records(vec![ProviderRecord { line, ..work_zone }]).await;

    let route = get_route(&app, ORIGIN, DESTINATION).await;

    let expected = json!([{ "startM": 24_000, "endM": 26_000, "congestion": "slow", "incidentCount": 1 }]);
    assert_eq!(route["slowSegments"], expected);
}

#[tokio::test]
async fn counts_incidents_within_5_km_of_each_end() {
    let incidents = [(Accident, offset_north(ORIGIN, 4_990.0)), (Debris, offset_north(DESTINATION, 5_010.0))];
    let app = start_with_incidents(&incidents).await;

    let route = get_route(&app, ORIGIN, DESTINATION).await;

    assert_eq!([&route["originIncidentCount"], &route["destinationIncidentCount"]], [1, 0]);
}

#[tokio::test]
async fn omits_expired_report() {
    let app = TestApp::start().await;
    app.create_user().await.create_incident("accident", ORIGIN).await;
    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(get_route(&app, ORIGIN, DESTINATION).await["totalCount"], 0);
}

#[tokio::test]
async fn lists_500_incidents_and_counts_all() {
    let app = TestApp::start().await;
    app.publish_provider_records(build_provider_records(Construction, ORIGIN, 501)).await;

    let route = get_route(&app, ORIGIN, offset_north(ORIGIN, 10_000.0)).await;

    assert_eq!(route["incidents"].as_array().unwrap().len(), 500);
    assert_eq!(route["totalCount"], 501);
}

#[tokio::test]
async fn zero_length_route_lists_incidents_without_segments() {
    let app = start_with_incidents(&[(Accident, offset_north(ORIGIN, 1_500.0))]).await;

    let route = get_route(&app, ORIGIN, ORIGIN).await;

    assert_eq!(collect_field(&route["incidents"], "distanceFromOriginM"), json!([1_500]));
    assert_eq!(route["slowSegments"], json!([]));
}

#[tokio::test]
async fn takes_short_way_across_antimeridian() {
    let app = start_with_incidents(&[(Accident, Coordinate { lat: 0.0, lng: -179.9 }), (Debris, ORIGIN)]).await;

    let route = get_route(&app, Coordinate { lat: 0.0, lng: 179.5 }, Coordinate { lat: 0.0, lng: -179.5 }).await;

    assert_eq!(collect_field(&route["incidents"], "type"), json!(["accident"]));
}

#[tokio::test]
async fn follows_great_circle_across_continent() {
    let great_circle_midpoint = Coordinate { lat: 49.1066, lng: -90.0 };
    let parallel_midpoint = Coordinate { lat: 45.0, lng: -90.0 };
    let app = start_with_incidents(&[(Accident, great_circle_midpoint), (Debris, parallel_midpoint)]).await;

    let route = get_route(&app, Coordinate { lat: 45.0, lng: -120.0 }, Coordinate { lat: 45.0, lng: -60.0 }).await;

    assert_eq!(collect_field(&route["incidents"], "type"), json!(["accident"]));
}

#[tokio::test]
async fn answers_between_antipodes() {
    let app = TestApp::start().await;

    let route = get_route(&app, Coordinate { lat: 90.0, lng: 0.0 }, Coordinate { lat: -90.0, lng: 0.0 }).await;

    assert_eq!(route["distanceM"], 20_015_114);
}
