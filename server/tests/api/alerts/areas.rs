use std::f64::consts::TAU;

use ambermile_server::alerts::schema::AlertArea;
use serde_json::{Value, json};

use super::fixtures::{
    AlertFixture, DOWNTOWN, SOUTH_SUBURBS, WEST_SIDE, build_alert, build_box, build_central_zone, build_zone,
};

/// Returns those of the three test locations that have an alert.
async fn list_alerted_locations(fixture: &AlertFixture) -> Vec<&'static str> {
    let mut locations = Vec::new();
    for location in [DOWNTOWN, WEST_SIDE, SOUTH_SUBURBS] {
        if !fixture.list_alert_ids(location).await.is_empty() {
            locations.push(location);
        }
    }
    locations
}

async fn list_area_rings(fixture: &AlertFixture) -> Vec<Vec<[f64; 2]>> {
    let area = fixture.get_first_alert().await["area"].take();
    let AlertArea::MultiPolygon { coordinates } = serde_json::from_value(area).unwrap();
    coordinates.concat()
}

fn build_polygon_alert(geometry: Value) -> Value {
    let mut alert = build_alert("first", json!({}));
    alert["geometry"] = geometry;
    alert
}

fn build_two_zone_alert() -> Value {
    build_alert("first", json!({ "geocode": { "UGC": ["ILZ104", "ILZ013"], "SAME": ["017031"] } }))
}

#[tokio::test]
async fn prefers_polygon_to_zones() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone()]).await;

    fixture.publish_alerts(&[build_polygon_alert(build_box(-87.7, -87.6))]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN]);
}

#[tokio::test]
async fn uses_zones_when_polygon_is_unreadable() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone()]).await;

    fixture.publish_alerts(&[build_polygon_alert(build_box(-870.7, -87.6))]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN, WEST_SIDE]);
}

#[tokio::test]
async fn uses_zones_that_arrive_before_alerts() {
    let fixture = AlertFixture::start().await;

    fixture.publish_zones(&[build_central_zone()]).await;
    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN, WEST_SIDE]);
}

#[tokio::test]
async fn uses_zones_that_arrive_after_alerts() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;
    fixture.publish_zones(&[build_central_zone()]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN, WEST_SIDE]);
}

#[tokio::test]
async fn reads_zone_from_geometry_collection() {
    let fixture = AlertFixture::start().await;
    let geometry = json!({ "type": "GeometryCollection", "geometries": [build_box(-87.8, -87.7)] });
    fixture.publish_zones(&[build_zone("ILZ104", geometry)]).await;

    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [WEST_SIDE]);
}

#[tokio::test]
async fn uses_counties_without_zones() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN, WEST_SIDE, SOUTH_SUBURBS]);
}

#[tokio::test]
async fn excludes_adjacent_county() {
    let fixture = AlertFixture::start().await;
    let dupage_county = "lat=41.86&lng=-88.1";

    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    assert!(fixture.list_alert_ids(dupage_county).await.is_empty());
}

#[tokio::test]
async fn adds_counties_when_one_zone_is_unknown() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone()]).await;

    fixture.publish_alerts(&[build_two_zone_alert()]).await;

    assert_eq!(list_alerted_locations(&fixture).await, [DOWNTOWN, WEST_SIDE, SOUTH_SUBURBS]);
}

#[tokio::test]
async fn includes_point_on_zone_boundary() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone()]).await;

    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    for location in ["lat=42&lng=-87.7", "lat=41.8&lng=-87.7", "lat=41.9&lng=-87.8"] {
        assert_eq!(fixture.list_alert_ids(location).await, ["first"], "{location}");
    }
}

#[tokio::test]
async fn merges_adjacent_zones_into_one_ring() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone(), build_zone("ILZ013", build_box(-88.0, -87.8))]).await;
    fixture.publish_alerts(&[build_two_zone_alert()]).await;

    let rings = list_area_rings(&fixture).await;

    assert_eq!(rings, [[[-88.0, 42.0], [-88.0, 41.8], [-87.6, 41.8], [-87.6, 42.0], [-88.0, 42.0]]]);
}

#[tokio::test]
async fn simplifies_area_to_500_positions() {
    let fixture = AlertFixture::start().await;
    let build_position = |index: u32| {
        let angle = f64::from(index) * TAU / 5000.0;
        let radius_deg = 1.0 + 0.05 * (angle * 60.0).sin();
        [-87.65 + radius_deg * angle.cos(), 41.88 + radius_deg * angle.sin()]
    };
    let ring: Vec<_> = (0..5000).map(build_position).collect();
    fixture.publish_alerts(&[build_polygon_alert(json!({ "type": "Polygon", "coordinates": [ring] }))]).await;

    let position_count = list_area_rings(&fixture).await.concat().len();

    assert!((200..=500).contains(&position_count), "{position_count}");
}

#[tokio::test]
async fn removes_sliver_hole_but_keeps_large_one() {
    let fixture = AlertFixture::start().await;
    let exterior = build_box(-88.0, -87.6)["coordinates"][0].take();
    let large_hole = json!([[-87.95, 41.85], [-87.9, 41.95], [-87.85, 41.85]]);
    let sliver_hole = json!([[-87.7, 41.9], [-87.7, 41.91], [-87.69, 41.9]]);
    let geometry = json!({ "type": "Polygon", "coordinates": [exterior, large_hole, sliver_hole] });

    fixture.publish_alerts(&[build_polygon_alert(geometry)]).await;

    assert_eq!(list_area_rings(&fixture).await.len(), 2);
}
