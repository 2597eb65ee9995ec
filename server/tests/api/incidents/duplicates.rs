use ambermile_dev::samples::CHICAGO;
use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::schema::IncidentType;
use chrono::TimeDelta;
use serde_json::{Value, json};

use super::start_with_report;
use crate::support::TestApp;
use crate::support::incident::{build_provider_record, offset_north};

#[tokio::test]
async fn rejects_same_type_within_200_m() {
    let (app, _, _) = start_with_report("pothole").await;
    let user = app.create_user().await;

    assert_eq!(user.post_report("pothole", offset_north(CHICAGO, 199.0)).await.error_code(), "duplicate_incident");
    assert_eq!(user.post_report("pothole", offset_north(CHICAGO, 201.0)).await.status, 201);
}

#[tokio::test]
async fn accepts_report_236_m_away_diagonally() {
    let (_app, reporter, _) = start_with_report("pothole").await;

    let response =
        reporter.post_report("pothole", Coordinate { lat: CHICAGO.lat + 0.0015, lng: CHICAGO.lng + 0.002 }).await;

    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn names_the_nearest_duplicate() {
    let (_app, reporter, _) = start_with_report("pothole").await;
    let nearest = reporter.create_incident("pothole", offset_north(CHICAGO, 300.0)).await;

    let response = reporter.post_report("pothole", offset_north(CHICAGO, 170.0)).await;

    assert_eq!(serde_json::from_slice::<Value>(&response.body).unwrap()["existingId"], json!(nearest.id));
}

#[tokio::test]
async fn finds_duplicate_across_antimeridian() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_incident("pothole", Coordinate { lat: -16.8, lng: 179.9995 }).await;

    let response = user.post_report("pothole", Coordinate { lat: -16.8, lng: -179.9995 }).await;

    assert_eq!(response.error_code(), "duplicate_incident");
}

#[tokio::test]
async fn another_type_is_no_duplicate() {
    let (_app, reporter, _) = start_with_report("pothole").await;

    assert_eq!(reporter.post_report("debris", CHICAGO).await.status, 201);
}

#[tokio::test]
async fn expired_report_is_no_duplicate() {
    let (app, reporter, _) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(reporter.post_report("accident", CHICAGO).await.status, 201);
}

#[tokio::test]
async fn deleted_report_is_no_duplicate() {
    let (_app, reporter, report) = start_with_report("accident").await;
    reporter.delete_incident(report.id).await;

    assert_eq!(reporter.post_report("accident", CHICAGO).await.status, 201);
}

#[tokio::test]
async fn provider_incident_is_no_duplicate() {
    let app = TestApp::start().await;
    app.publish_provider_records(vec![build_provider_record("a", IncidentType::Accident, CHICAGO)]).await;

    assert_eq!(app.create_user().await.post_report("accident", CHICAGO).await.status, 201);
}
