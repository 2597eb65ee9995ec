use ambermile_dev::samples::CHICAGO;
use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::schema::IncidentType::{Closure, Construction, Event};
use itertools::Itertools;
use serde_json::json;

use super::start_with_report;
use crate::support::TestApp;
use crate::support::incident::{WORLD_BBOX, build_provider_record, build_provider_records};

#[tokio::test]
async fn lists_summaries_without_null_fields() {
    let (app, reporter, report) = start_with_report("accident").await;

    let response = app.get("/incidents?bbox=-88,41,-87,42").await;

    let summary = json!({
        "id": report.id, "source": "community", "type": "accident", "lat": CHICAGO.lat, "lng": CHICAGO.lng,
        "reporterName": reporter.display_name, "createdAt": report.created_at, "expiresAt": report.expires_at,
        "confirmCount": 0, "dismissCount": 0,
    });
    assert_eq!(response.headers["content-type"], "application/json");
    assert_eq!(response.json(), json!({ "incidents": [summary], "totalCount": 1, "isProviderDataStale": false }));
}

#[tokio::test]
async fn omits_incidents_outside_the_viewport() {
    let (app, _, _) = start_with_report("accident").await;

    let list = app.list_incidents("-87,41,-86,42").await;

    assert_eq!((list.incidents.len(), list.total_count), (0, 0));
}

#[tokio::test]
async fn viewport_crosses_antimeridian() {
    let app = TestApp::start().await;
    let build_record = |lng: f64| build_provider_record(&lng.to_string(), Closure, Coordinate { lat: -16.8, lng });
    app.publish_provider_records([179.5, -179.5, 0.0].map(build_record).into()).await;

    let list = app.list_incidents("179,-17,-179,-16").await;

    assert_eq!(list.incidents.iter().map(|incident| incident.lng).collect_vec(), [179.5, -179.5]);
}

#[tokio::test]
async fn full_viewport_returns_the_500_of_highest_priority_and_the_total() {
    let app = TestApp::start().await;
    let records =
        [Construction, Event, Closure].map(|incident_type| build_provider_records(incident_type, CHICAGO, 200));
    app.publish_provider_records(records.concat()).await;

    let list = app.list_incidents(WORLD_BBOX).await;

    let type_runs = list.incidents.iter().map(|incident| incident.incident_type).dedup_with_count().collect_vec();
    assert_eq!(type_runs, [(200, Closure), (200, Event), (100, Construction)]);
    assert_eq!(list.total_count, 600);
}

#[tokio::test]
async fn malformed_bbox_error_names_the_format() {
    let app = TestApp::start().await;

    assert!(app.get("/incidents?bbox=1,2,3").await.error_message().contains("west,south,east,north"));
}
