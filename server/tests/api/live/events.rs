use ambermile_dev::samples::CHICAGO;
use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::schema::IncidentType;
use chrono::TimeDelta;
use serde_json::json;

use super::client::{CHICAGO_BBOX, LiveClient};
use super::start_with_watched_report;
use crate::support::TestApp;
use crate::support::incident::{build_provider_record, build_provider_records};

const FIJI: Coordinate = Coordinate { lat: -16.8, lng: -179.9 };

#[tokio::test]
async fn delivers_report_posted_to_another_instance() {
    let app = TestApp::start().await;
    let peer = app.build_peer().start().await;
    let mut client = LiveClient::connect_to_viewport(&peer, CHICAGO_BBOX).await;

    app.create_user().await.create_incident("accident", CHICAGO).await;

    let summary = &app.list_incidents(CHICAGO_BBOX).await.incidents[0];
    assert_eq!(client.receive_event().await, json!({ "type": "incident_changed", "incident": summary }));
}

#[tokio::test]
async fn delivers_edit() {
    let (_app, reporter, report, mut client) = start_with_watched_report().await;

    reporter.patch_incident(report.id, json!({ "note": "Left lane" })).await;

    assert_eq!(client.receive_event().await["incident"]["note"], "Left lane");
}

#[tokio::test]
async fn delivers_each_vote_once() {
    let (app, _, report, mut client) = start_with_watched_report().await;

    app.cast_votes(report.id, "confirm", 2).await;

    assert_eq!(client.receive_event().await["incident"]["confirmCount"], 1);
    assert_eq!(client.receive_event().await["incident"]["confirmCount"], 2);
}

#[tokio::test]
async fn delivers_deletion() {
    let (_app, reporter, report, mut client) = start_with_watched_report().await;

    reporter.delete_incident(report.id).await;

    assert_eq!(client.receive_event().await, json!({ "type": "incident_removed", "id": report.id }));
}

#[tokio::test]
async fn delivers_expiry_without_a_request() {
    let (app, _, report, mut client) = start_with_watched_report().await;

    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(client.receive_event().await, json!({ "type": "incident_removed", "id": report.id }));
}

#[tokio::test]
async fn delivers_only_events_of_the_latest_viewport() {
    let (_app, reporter, _, mut client) = start_with_watched_report().await;
    client.subscribe_to_viewport("179,-17,-179,-16").await;

    reporter.create_incident("pothole", CHICAGO).await;
    let visible_report = reporter.create_incident("pothole", FIJI).await;

    assert_eq!(client.receive_event().await["incident"]["id"], json!(visible_report.id));
}

#[tokio::test]
async fn marker_that_moves_out_of_the_viewport_is_removed() {
    let app = TestApp::start().await;
    let mut client = LiveClient::connect_to_viewport(&app, CHICAGO_BBOX).await;
    app.publish_provider_records(vec![build_provider_record("a", IncidentType::Closure, CHICAGO)]).await;
    let id = client.receive_event().await["incident"]["id"].take();

    app.publish_provider_records(vec![build_provider_record("a", IncidentType::Closure, FIJI)]).await;

    assert_eq!(client.receive_event().await, json!({ "type": "incident_removed", "id": id }));
}

#[tokio::test]
async fn large_import_requests_a_resync() {
    let app = TestApp::start().await;
    let mut client = LiveClient::connect_to_viewport(&app, CHICAGO_BBOX).await;

    app.publish_provider_records(build_provider_records(IncidentType::Construction, CHICAGO, 101)).await;

    assert_eq!(client.receive_event().await, json!({ "type": "resync_required" }));
}
