use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::schema::Incident;
use chrono::TimeDelta;
use serde_json::{Value, json};

use super::start_with_report;

#[tokio::test]
async fn edit_changes_the_listed_report() {
    let (app, reporter, report) = start_with_report("accident").await;

    reporter.patch_incident(report.id, json!({ "type": "debris", "note": "A ladder" })).await;

    let list = app.get("/incidents?bbox=-88,41,-87,42").await.json();
    assert_eq!(list["totalCount"], 1);
    assert_eq!(list["incidents"][0]["type"], "debris");
    assert_eq!(list["incidents"][0]["note"], "A ladder");
}

#[tokio::test]
async fn absent_note_keeps_its_value() {
    let (_app, reporter, report) = start_with_report("accident").await;
    reporter.patch_incident(report.id, json!({ "note": "Left lane" })).await;

    let response = reporter.patch_incident(report.id, json!({ "type": "debris" })).await;

    assert_eq!(response.json()["note"], "Left lane");
}

#[tokio::test]
async fn empty_note_removes_the_note() {
    let (_app, reporter, report) = start_with_report("accident").await;
    reporter.patch_incident(report.id, json!({ "note": "Left lane" })).await;

    let response = reporter.patch_incident(report.id, json!({ "note": "" })).await;

    assert_eq!(response.json()["note"], Value::Null);
}

#[tokio::test]
async fn edit_window_closes_after_10_minutes() {
    let (app, reporter, report) = start_with_report("accident").await;

    app.clock.advance_by(TimeDelta::minutes(10));
    assert_eq!(reporter.patch_incident(report.id, json!({ "note": "a" })).await.status, 200);

    app.clock.advance_by(TimeDelta::seconds(1));
    assert_eq!(reporter.patch_incident(report.id, json!({ "note": "b" })).await.error_code(), "edit_window_closed");
}

#[tokio::test]
async fn rejects_edit_by_another_user() {
    let (app, _, report) = start_with_report("accident").await;

    let response = app.create_user().await.patch_incident(report.id, json!({ "note": "a" })).await;

    assert_eq!(response.error_code(), "not_reporter");
}

#[tokio::test]
async fn rejects_edit_of_dismissed_report() {
    let (app, reporter, report) = start_with_report("accident").await;
    app.cast_votes(report.id, "dismiss", 3).await;

    assert_eq!(reporter.patch_incident(report.id, json!({ "note": "a" })).await.error_code(), "incident_inactive");
}

#[tokio::test]
async fn type_change_repeats_the_duplicate_check() {
    let (app, reporter, report) = start_with_report("accident").await;
    app.create_user().await.create_incident("debris", CHICAGO).await;

    assert_eq!(
        reporter.patch_incident(report.id, json!({ "type": "debris" })).await.error_code(),
        "duplicate_incident"
    );
}

#[tokio::test]
async fn report_is_no_duplicate_of_itself() {
    let (_app, reporter, report) = start_with_report("accident").await;

    assert_eq!(reporter.patch_incident(report.id, json!({ "type": "accident" })).await.status, 200);
}

#[tokio::test]
async fn type_change_keeps_the_votes() {
    let (app, reporter, report) = start_with_report("accident").await;
    app.cast_votes(report.id, "confirm", 2).await;

    assert_eq!(reporter.patch_incident(report.id, json!({ "type": "debris" })).await.json()["confirmCount"], 2);
}

#[tokio::test]
async fn type_change_recomputes_expiry_from_creation() {
    let (app, reporter, report) = start_with_report("pothole").await;
    app.clock.advance_by(TimeDelta::minutes(5));

    let edited: Incident = reporter.patch_incident(report.id, json!({ "type": "accident" })).await.parse_body();

    assert_eq!(edited.expires_at, Some(report.created_at + TimeDelta::minutes(60)));
}
